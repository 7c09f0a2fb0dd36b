import { brand, HOUR_MS, SECOND_MS } from '@combat/domain';
import createCalendar, { foldLines, ICalEvent, type ICalEventData } from 'ical-generator';

import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { type EventSummaryRow, selectEventSummaries } from '../events';
import { toCalendarEntry } from './calendar-entry';

/** Other requests are served between two batches. */
export const FEED_BATCH_SIZE = 100;
const FEED_REFRESH_INTERVAL_MS = HOUR_MS;

/** Serializing dominates the cost, so the renderer reuses the text of each unchanged entry. */
export function createFeedRenderer(database: Database, publicUrl: string): () => Promise<string> {
  const calendar = createCalendar({
    name: `${brand.name} events`,
    ttl: FEED_REFRESH_INTERVAL_MS / SECOND_MS,
  });
  // `foldLines` appends character by character, so its string retains far more memory than a Buffer.
  let previousTexts = new Map<string, Buffer>();

  function serializeEntry(entry: ICalEventData): Buffer {
    return Buffer.from(foldLines(new ICalEvent(entry, calendar).toString()));
  }

  return async () => {
    const texts = new Map<string, Buffer>();
    for await (const event of readAllEvents(database)) {
      const entry = toCalendarEntry(event, publicUrl);
      const key = JSON.stringify(entry);
      texts.set(key, previousTexts.get(key) ?? serializeEntry(entry));
    }
    previousTexts = texts;
    return calendar
      .toString()
      .replace(/END:VCALENDAR$/, (end) => [...texts.values(), end].join(''));
  };
}

/** It has no calendar name, so that a calendar app adds the entry to an existing calendar. */
export async function renderEventCalendar(
  database: Database,
  publicUrl: string,
  eventId: string,
): Promise<string> {
  const event = await selectEventSummaries(database)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
  return createCalendar({ events: [toCalendarEntry(event, publicUrl)] }).toString();
}

async function* readAllEvents(database: Database): AsyncIterable<EventSummaryRow> {
  const selection = selectEventSummaries(database).orderBy('id').limit(FEED_BATCH_SIZE);
  let events = await selection.execute();
  for (let lastEvent = events.at(-1); lastEvent; lastEvent = events.at(-1)) {
    yield* events;
    events = await selection.where('id', '>', lastEvent.id).execute();
  }
}
