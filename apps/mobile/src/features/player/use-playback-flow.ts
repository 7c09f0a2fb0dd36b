import type { VideoDetails } from '@combat/contract';
import { MINUTE_MS, SECOND_MS, toEpochMs } from '@combat/domain';
import { type Href, useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { getPaywallHref } from '../../hooks/use-open-video';
import { useIsOnline } from '../../queries/online-status';
import { usePlaybackStatus, useRefreshViewerAccess } from '../../queries/playback';
import { usePlayer, usePlayerState } from './player-context';

const START_POLLING_INTERVAL_MS = 2 * SECOND_MS;

/** Connects the player to what happens around it: entitlement, network, start time and routes. */
export function usePlaybackFlow(video: VideoDetails | undefined): { isFinishingBout: boolean } {
  const player = usePlayer();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const status = usePlaybackStatus(usePlayerState((state) => state.sessionId));
  useStartPolling(video?.startsAt);
  useExitRoute(isFocused ? video : undefined);

  // The answer to a new request says why the playback session ended.
  useEffect(() => {
    if (status === 'ended') void player.openSession();
  }, [player, status]);

  useEffect(() => {
    if (isOnline && player.state.phase === 'reconnecting') void player.openSession();
  }, [player, isOnline]);

  const isAudible = usePlayerState(
    (state) => state.hasPicture && !state.isPaused && !state.isPictureInPicture,
  );
  useEffect(() => {
    if (isAudible && !isFocused) player.togglePlayback();
  }, [player, isAudible, isFocused]);

  return { isFinishingBout: status === 'finishing_bout' };
}

/** Starts an upcoming stream. Each viewer polls at a different rate, which spreads the peak. */
function useStartPolling(startsAt: string | undefined): void {
  const player = usePlayer();
  const isWaiting = usePlayerState((state) => state.phase === 'not_started');
  useEffect(() => {
    if (!isWaiting || startsAt === undefined) return;
    let requestedAtMs = Date.now();
    const timer = setInterval(
      () => {
        // One request a minute before the start time covers a device clock that is slow.
        if (Date.now() < Math.min(toEpochMs(startsAt), requestedAtMs + MINUTE_MS)) return;
        requestedAtMs = Date.now();
        void player.openSession();
      },
      START_POLLING_INTERVAL_MS * (1 + Math.random()),
    );
    return () => clearInterval(timer);
  }, [player, isWaiting, startsAt]);
}

/** Replaces the Player with the Paywall after a refusal, and with the next segment at the end. */
function useExitRoute(video: VideoDetails | undefined): void {
  const router = useRouter();
  const refreshViewerAccess = useRefreshViewerAccess();
  const phase = usePlayerState((state) => state.phase);
  const paywallHref = phase === 'not_entitled' && video ? getPaywallHref(video) : undefined;
  const nextVideoId = phase === 'ended' ? video?.nextVideo?.id : undefined;

  useEffect(() => {
    if (nextVideoId !== undefined) router.replace(`/videos/${nextVideoId}`);
  }, [router, nextVideoId]);

  // The Paywall sends an owner back here, so it must not act on an entitlement that has ended.
  useEffect(() => {
    let href: Href | undefined = paywallHref;
    if (href) void refreshViewerAccess().then(() => href && router.replace(href));
    return () => (href = undefined);
  }, [router, refreshViewerAccess, paywallHref]);
}
