import {
  addMs,
  DAY_MS,
  formatEventLocation,
  formatSegmentChannel,
  getEventTitles,
  HOUR_MS,
  joinDetails,
  SEGMENT_KIND_LABELS,
  toEpochMs,
} from '@combat/domain';
import { memoize } from 'es-toolkit';
import { type ICalEventData, ICalEventStatus } from 'ical-generator';

import type { EventSummaryRow } from '../events';

/** Assumed length of an event's last segment. */
const LAST_SEGMENT_DURATION_MS = 3 * HOUR_MS;

/** A calendar replaces the entry that has the same `id` and a lower `sequence`. Times are in UTC. */
export function toCalendarEntry(event: EventSummaryRow, publicUrl: string): ICalEventData {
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
