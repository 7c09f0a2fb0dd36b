import { isSubscribed, type ViewerAccess } from '../billing';
import type { SegmentChannel } from '../events';
import { hasPassed, type Instant } from '../time';

export const VIDEO_KINDS = ['live', 'replay', 'interview', 'press', 'fight'] as const;
export type VideoKind = (typeof VIDEO_KINDS)[number];

export const VIDEO_ACCESS_LEVELS = ['free', 'subscription', 'ppv'] as const;
export type VideoAccessLevel = (typeof VIDEO_ACCESS_LEVELS)[number];

export interface VideoAccessRule {
  /** An installed app reads a level that a later server added as `unknown`. */
  access: VideoAccessLevel | 'unknown';
  eventId: string | null;
  /** Buyers of the event keep such a video after it has moved to the subscription library. */
  isIncludedInPpv?: boolean;
}

export function canAccessVideo(video: VideoAccessRule, viewer: ViewerAccess): boolean {
  const ownsEvent = video.eventId !== null && viewer.ppvEventIds.includes(video.eventId);
  switch (video.access) {
    case 'free':
      return true;
    case 'subscription':
      return isSubscribed(viewer.entitlement) || (video.isIncludedInPpv === true && ownsEvent);
    case 'ppv':
      return ownsEvent;
    case 'unknown':
      return false;
  }
}

/** The access level of a segment's stream, replay and fights. Null: a broadcaster holds the rights. */
export function getSegmentAccessLevel(
  channel: SegmentChannel,
  libraryReleaseAt: Instant | null,
  now: Instant,
): VideoAccessLevel | null {
  if (libraryReleaseAt !== null && hasPassed(libraryReleaseAt, now)) return 'subscription';
  return channel === 'tv' ? null : channel;
}
