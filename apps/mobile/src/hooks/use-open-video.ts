import { canAccessVideo, type VideoAccessRule } from '@combat/domain';
import { type Href, useRouter } from 'expo-router';

import { useViewerAccess } from '../queries/billing';
import { usePlayerPreload } from './use-player-preload';

type VideoReference = VideoAccessRule & { id: string };

/** The Paywall that sells access to `video`, and opens it after the purchase. */
export function getPaywallHref({ id, access, eventId }: VideoReference): Href {
  return access === 'ppv' ? `/paywall?eventId=${eventId}&videoId=${id}` : `/paywall?videoId=${id}`;
}

export function useIsVideoLocked(video: VideoAccessRule): boolean {
  return !canAccessVideo(video, useViewerAccess());
}

export function getVideoHref(video: VideoReference, isLocked: boolean): Href {
  return isLocked ? getPaywallHref(video) : `/videos/${video.id}`;
}

/** Returns a function that opens the Player, or the Paywall for a video that is locked. */
export function useOpenVideo(): (video: VideoReference) => void {
  const router = useRouter();
  const viewer = useViewerAccess();
  usePlayerPreload();
  return (video) => router.push(getVideoHref(video, !canAccessVideo(video, viewer)));
}
