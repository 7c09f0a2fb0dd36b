export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A `Date` (database rows), an ISO 8601 string (API responses) or epoch milliseconds. */
export type Instant = Date | string | number;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function addMs(instant: Instant, durationMs: number): Date {
  return new Date(toEpochMs(instant) + durationMs);
}

/** True from `instant` onwards, including `instant` itself. */
export function hasPassed(instant: Instant, now: Instant): boolean {
  return toEpochMs(instant) <= toEpochMs(now);
}
