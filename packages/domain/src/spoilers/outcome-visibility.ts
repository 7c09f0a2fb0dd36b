import { addMs, DAY_MS, hasPassed, HOUR_MS, type Instant } from '../time';
import type { SpoilerSettings } from './spoiler-settings';

export const SPOILER_WINDOW_DAYS = 7;
export const SPOILER_WINDOW_MS = SPOILER_WINDOW_DAYS * DAY_MS;

/** From midnight UTC to the end of that date in the last time zone. */
const DATE_END_OFFSET_MS = 36 * HOUR_MS;

/** The bouts of one event whose outcomes a result, an article, a video or a push gives away. */
export interface OutcomeScope {
  eventId: string;
  startsAt: Instant;
  boutIds: readonly string[];
}

/** The one rule for screens and pushes. */
export function isOutcomeHidden(
  { isEnabled, revealedIds }: SpoilerSettings,
  { eventId, startsAt, boutIds }: OutcomeScope,
  now: Instant,
): boolean {
  return (
    isEnabled &&
    !hasPassed(addMs(startsAt, SPOILER_WINDOW_MS), now) &&
    !revealedIds.includes(eventId) &&
    boutIds.some((boutId) => !revealedIds.includes(boutId))
  );
}

/** A ranking list has a date but no time, so one from the day of an event may reflect its results. */
export function canRankingReflectEvent(publishedOn: string, eventStartsAt: Instant): boolean {
  return !hasPassed(addMs(publishedOn, DATE_END_OFFSET_MS), eventStartsAt);
}
