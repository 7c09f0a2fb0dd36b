import type { DateFormatter } from './date-formatter';

interface EventStart {
  startsAt: string;
  hasStartTime: boolean;
}

/** An event without a start time has the same date in every time zone. */
export function formatEventDate(event: EventStart, formatter: DateFormatter): string {
  return formatter.formatDate(event.startsAt, event.hasStartTime ? undefined : 'UTC');
}

/** The date, with the local time when the event has one. */
export function formatEventStart(event: EventStart, formatter: DateFormatter): string {
  return event.hasStartTime
    ? formatter.formatDateTime(event.startsAt)
    : formatEventDate(event, formatter);
}

/** The local time, with its date when that is not the event's date: main cards often air after midnight. */
export function formatBroadcastTime(
  event: EventStart,
  broadcastAt: string,
  formatter: DateFormatter,
): string {
  return formatter.formatDate(broadcastAt) === formatEventDate(event, formatter)
    ? formatter.formatTime(broadcastAt)
    : formatter.formatDateTime(broadcastAt);
}
