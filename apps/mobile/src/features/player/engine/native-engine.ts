import { SECOND_MS } from '@combat/domain';
import type { VideoPlayer } from 'expo-video';

import type { MediaEngine, MediaListener, MediaSource } from './media-engine';

const TIME_UPDATE_INTERVAL_SEC = 0.25;
const TARGET_LIVE_OFFSET_SEC = 3;

/** The server counts a device as playing only while it makes requests. */
const FORWARD_BUFFER_SEC = 30;

/** A native player can keep waiting after a network change without reporting an error. */
export const STALL_TIMEOUT_MS = 20 * SECOND_MS;

export function createNativeEngine(
  player: VideoPlayer,
  listener: MediaListener,
): Omit<MediaEngine, 'startPictureInPicture'> & { removeListeners(): void } {
  /** The source that has not become ready yet. A seek before that is lost. */
  let pendingSource: MediaSource | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SEC };

  function resetStallTimer(isBuffering: boolean): void {
    clearTimeout(stallTimer);
    if (isBuffering)
      stallTimer = setTimeout(() => listener.onError({ description: 'Stall' }), STALL_TIMEOUT_MS);
  }

  function setPaused(isPaused: boolean): void {
    if (pendingSource) pendingSource = { ...pendingSource, shouldPlay: !isPaused };
    if (isPaused) player.pause();
    else player.play();
    listener.onStatusChange({ isPaused });
  }

  function startPendingSource(): void {
    if (!pendingSource) return;
    const { startPositionSec, shouldPlay } = pendingSource;
    pendingSource = undefined;
    if (startPositionSec === null) player.targetOffsetFromLive = TARGET_LIVE_OFFSET_SEC;
    else player.currentTime = startPositionSec;
    setPaused(!shouldPlay);
  }

  function replaceSource(source: MediaSource | undefined): void {
    pendingSource = source;
    // A player that is already loading emits no `statusChange` for the new source.
    resetStallTimer(source !== undefined);
    player.replaceAsync(source ? { uri: source.url, contentType: 'hls' } : null).catch((error) => {
      if (source) listener.onError({ description: String(error) });
    });
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status, error }) => {
      resetStallTimer(status === 'loading');
      listener.onStatusChange({ isBuffering: status === 'loading' });
      if (status === 'readyToPlay') startPendingSource();
      if (status === 'error') listener.onError({ description: error?.message ?? 'Unknown error' });
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      // `isPlaying` is also false while the player buffers.
      if (isPlaying || player.status === 'readyToPlay')
        listener.onStatusChange({ isPaused: !isPlaying });
    }),
    player.addListener('timeUpdate', ({ currentTime, currentLiveTimestamp }) => {
      if (!pendingSource && player.status === 'readyToPlay')
        listener.onTimeUpdate(currentTime, currentLiveTimestamp);
    }),
    player.addListener('playToEnd', () => {
      if (!pendingSource) listener.onEnd();
    }),
    player.addListener('mutedChange', ({ muted }) => listener.onStatusChange({ isMuted: muted })),
    player.addListener('availableSubtitleTracksChange', ({ availableSubtitleTracks }) =>
      listener.onStatusChange({ captionTracks: availableSubtitleTracks }),
    ),
    player.addListener('subtitleTrackChange', ({ subtitleTrack }) =>
      listener.onStatusChange({ captionLanguage: subtitleTrack?.language ?? null }),
    ),
  ];

  return {
    load: replaceSource,
    unload: () => replaceSource(undefined),
    play: () => setPaused(false),
    pause: () => setPaused(true),
    seekTo(positionSec) {
      if (pendingSource) pendingSource = { ...pendingSource, startPositionSec: positionSec };
      else player.currentTime = positionSec;
    },
    setMuted: (isMuted) => void (player.muted = isMuted),
    setCaptionLanguage(language) {
      player.subtitleTrack =
        player.availableSubtitleTracks.find((track) => track.language === language) ?? null;
    },
    removeListeners: () => subscriptions.forEach((subscription) => subscription.remove()),
  };
}
