import {
  addMs,
  brand,
  DAY_MS,
  formatEventLocation,
  formatSegmentChannel,
  getEventTitles,
  HOUR_MS,
  joinDetails,
  SECOND_MS,
  SEGMENT_KIND_LABELS,
  toEpochMs,
} from '@combat/domain';
import { memoize } from 'es-toolkit';
import createCalendar, { type ICalEventData, ICalEventStatus } from 'ical-generator';

import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { type EventSummaryRow, selectEventSummaries } from '../events';

/** Every upcoming event and years of history. It bounds the time that rendering blocks the process. */
const MAX_FEED_EVENT_COUNT = 250;
const FEED_REFRESH_INTERVAL_MS = HOUR_MS;
/** Assumed length of an event's last segment. */
const LAST_SEGMENT_DURATION_MS = 3 * HOUR_MS;

export async function renderCalendarFeed(database: Database, publicUrl: string): Promise<string> {
  const events = await selectEventSummaries(database)
    .orderBy('startsAt', 'desc')
    .limit(MAX_FEED_EVENT_COUNT)
    .execute();
  return createCalendar({
    name: `${brand.name} events`,
    ttl: FEED_REFRESH_INTERVAL_MS / SECOND_MS,
    events: events.map((event) => toCalendarEntry(event, publicUrl)),
  }).toString();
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

/** A calendar replaces the entry that has the same `id` and a lower `sequence`. Times are in UTC. */
function toCalendarEntry(event: EventSummaryRow, publicUrl: string): ICalEventData {
  const { overline, headline } = getEventTitles(event);
  const isCancelled = event.status === 'cancelled';
  const url = `${publicUrl}/events/${event.id}`;
  const lastStartMs = Math.max(
    ...[event.startsAt, ...event.segments.map(({ broadcastAt }) => broadcastAt)].map(toEpochMs),
  );
  return {
    id: event.id,
    sequence: event.rowVersion,
    // Some calendars do not show the status of a subscribed entry.
    summary: [isCancelled && 'Cancelled', overline, headline].filter(Boolean).join(': '),
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    allDay: !event.hasStartTime,
    start: event.startsAt,
    end: addMs(lastStartMs, event.hasStartTime ? LAST_SEGMENT_DURATION_MS : DAY_MS),
    location: formatEventLocation(event) || null,
    description: [...describeSegments(event), url].join('\n'),
    url,
  };
}

/** "Main card · 21:00 CET · Pay-per-view", in the venue's time zone. */
function describeSegments({ segments, timeZone }: EventSummaryRow): string[] {
  return segments.map((segment) =>
    joinDetails(
      SEGMENT_KIND_LABELS[segment.kind],
      getTimeFormat(timeZone).format(toEpochMs(segment.broadcastAt)),
      formatSegmentChannel(segment),
    ),
  );
}

const getTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
);
