import type { EventStatus } from '../events';
import { addMs, hasPassed, type Instant, MINUTE_MS, toEpochMs } from '../time';

export const REMINDER_LEAD_TIME_MS = 15 * MINUTE_MS;

export function isEventOver(event: { status: EventStatus | 'unknown' }): boolean {
  return event.status === 'cancelled' || event.status === 'completed';
}

export function canSetReminder(
  event: { status: EventStatus | 'unknown' },
  segment: { broadcastAt: Instant },
  now: Instant,
): boolean {
  return !isEventOver(event) && !hasPassed(segment.broadcastAt, now);
}

/** A reminder that is set inside the lead time fires at once. */
export function getReminderTime(broadcastAt: Instant, now: Instant): Date {
  const fireAt = addMs(broadcastAt, -REMINDER_LEAD_TIME_MS);
  return hasPassed(fireAt, now) ? new Date(now) : fireAt;
}

/**
 * When `reminder` fires, given its segment's current `broadcastAt`. Null when it has fired already
 * and the segment has not moved far enough for a full lead time.
 */
export function getNextReminderTime(
  reminder: { fireAt: Instant },
  broadcastAt: Instant,
  now: Instant,
): Date | null {
  const fireAt = getReminderTime(broadcastAt, now);
  return hasPassed(reminder.fireAt, now) && hasPassed(fireAt, now) ? null : fireAt;
}

/** At least 1. */
export function getMinutesUntilBroadcast(reminder: {
  fireAt: Instant;
  broadcastAt: Instant;
}): number {
  const remainingMs = toEpochMs(reminder.broadcastAt) - toEpochMs(reminder.fireAt);
  return Math.max(1, Math.round(remainingMs / MINUTE_MS));
}
