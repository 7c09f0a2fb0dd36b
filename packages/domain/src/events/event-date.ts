import { DAY_MS, type Instant, toEpochMs } from '../time';

/** The `startsAt` of an event without a start time: 12:00 UTC on the UTC date of `instant`. */
export function getDateOnlyInstant(instant: Instant): Date {
  return new Date((Math.floor(toEpochMs(instant) / DAY_MS) + 0.5) * DAY_MS);
}
