import { addMs, hasPassed, type Instant, MINUTE_MS } from '../time';

export const ENTITLEMENT_CHECK_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_BOUT_EXTENSION_MS = 40 * MINUTE_MS;

/** `finishing_bout`: the subscription has expired, and playback lasts until the bout ends. */
export const PLAYBACK_STATUSES = ['active', 'finishing_bout', 'ended'] as const;
export type PlaybackStatus = (typeof PLAYBACK_STATUSES)[number];

const MIN_RESUME_POSITION_SEC = 5;
const WATCHED_FRACTION = 0.97;

export type VideoStatus = 'upcoming' | 'live' | 'on_demand';

export function getVideoStatus(
  video: { kind: string; startsAt: Instant; endsAt: Instant | null },
  now: Instant,
): VideoStatus {
  if (!hasPassed(video.startsAt, now)) return 'upcoming';
  const hasEnded = video.endsAt !== null && hasPassed(video.endsAt, now);
  return video.kind === 'live' && !hasEnded ? 'live' : 'on_demand';
}

/** Whether a viewer whose entitlement has ended may keep watching the bout that is in progress. */
export function canFinishBout(
  boutStartedAt: Instant,
  entitlementEndedAt: Instant,
  now: Instant,
): boolean {
  return (
    hasPassed(boutStartedAt, entitlementEndedAt) &&
    !hasPassed(addMs(entitlementEndedAt, MAX_BOUT_EXTENSION_MS), now)
  );
}

/** False for a video that was barely started or was watched to its end. */
export function isResumable(positionSec: number, durationSec: number | null): boolean {
  return (
    durationSec !== null &&
    positionSec >= MIN_RESUME_POSITION_SEC &&
    positionSec < durationSec * WATCHED_FRACTION
  );
}
