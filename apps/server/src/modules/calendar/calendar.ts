import { brand, HOUR_MS, SECOND_MS } from '@combat/domain';
import createCalendar, { ICalEvent } from 'ical-generator';

import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { type EventSummaryRow, selectEventSummaries } from '../events';
import { toCalendarEntry } from './calendar-entry';

/** Other requests are served between two batches. */
export const FEED_BATCH_SIZE = 100;
const FEED_REFRESH_INTERVAL_MS = HOUR_MS;

/** RFC 5545 allows 75 bytes in a line, and a continuation line starts with a space. */
const LINE_BUFFER = new Uint8Array(74);
const textEncoder = new TextEncoder();

export async function renderCalendarFeed(database: Database, publicUrl: string): Promise<string> {
  const calendar = createCalendar({
    name: `${brand.name} events`,
    ttl: FEED_REFRESH_INTERVAL_MS / SECOND_MS,
  });
  const entryTexts: string[] = [];
  for await (const event of readAllEvents(database)) {
    const entry = new ICalEvent(toCalendarEntry(event, publicUrl), calendar);
    entryTexts.push(entry.toString().split('\r\n').map(foldLine).join('\r\n'));
  }
  return calendar.toString().replace(/END:VCALENDAR$/, (end) => entryTexts.join('') + end);
}

/** ical-generator's `foldLines` encodes each character separately, which would triple a render. */
function foldLine(line: string): string {
  const { read } = textEncoder.encodeInto(line, LINE_BUFFER);
  return read === line.length ? line : `${line.slice(0, read)}\r\n ${foldLine(line.slice(read))}`;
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
