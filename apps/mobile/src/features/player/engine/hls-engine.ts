import type { default as Hls, HlsConfig } from 'hls.js';

import type { MediaEngine, MediaListener, MediaSource } from './media-engine';

const LATENCY_STEP_SEC = 1;
const MAX_TARGET_LATENCY_SEC = 10;

const HLS_CONFIG: Partial<HlsConfig> = {
  // With 1 s media segments, two behind the playlist's end is about 3 s behind the encoder.
  liveSyncDurationCount: 2,
  // hls.js would add one media segment at most; `raiseTargetLatency` goes further.
  liveSyncOnStallIncrease: 0,
  startFragPrefetch: true,
  // The server counts a device as playing only while it makes requests.
  maxMaxBufferLength: 40,
  backBufferLength: 60,
};

/** Low enough that catching up with the live edge is not audible. */
const CATCH_UP_PLAYBACK_RATE = 1.05;

/** hls.js raises the playback rate only within a few seconds of the target latency. */
const MAX_EXCESS_LATENCY_SEC = 8;

export function createHlsEngine(video: HTMLVideoElement, listener: MediaListener): MediaEngine {
  let hls: Hls | undefined;
  let currentSource: MediaSource | undefined;
  let captionLanguage: string | null = null;

  const listCaptionTracks = (): TextTrack[] =>
    Array.from(video.textTracks).filter((track) => track.kind === 'subtitles');

  function setCaptionLanguage(language: string | null): void {
    captionLanguage = language;
    const tracks = listCaptionTracks();
    for (const track of tracks) track.mode = track.language === language ? 'showing' : 'disabled';
    listener.onStatusChange({ captionTracks: tracks, captionLanguage });
  }

  async function startPlayback(): Promise<void> {
    try {
      await video.play();
    } catch (error) {
      // Any other rejection is a load that was replaced, or is also reported by an error event.
      if ((error as DOMException).name !== 'NotAllowedError') return;
      if (video.muted) return listener.onStatusChange({ isPaused: true });
      // Browsers refuse sound, but not muted playback, until the fan has used the page.
      video.muted = true;
      await startPlayback();
    }
  }

  function unloadSource(): void {
    currentSource = undefined;
    hls?.destroy();
    hls = undefined;
    video.removeAttribute('src');
    video.load();
  }

  async function loadSource(source: MediaSource): Promise<void> {
    unloadSource();
    currentSource = source;
    const { default: HlsClass } = await import('hls.js');
    if (currentSource !== source) return;
    if (HlsClass.isSupported()) {
      hls = startHls(HlsClass, source, listener);
      hls.attachMedia(video);
    } else {
      // Safari on iOS before 17.1 has no Media Source Extensions, and plays HLS itself.
      video.src =
        source.url + (source.startPositionSec === null ? '' : `#t=${source.startPositionSec}`);
    }
    if (source.shouldPlay) await startPlayback();
  }

  video.onplay = video.onpause = () => listener.onStatusChange({ isPaused: video.paused });
  video.onwaiting = video.onseeking = () => listener.onStatusChange({ isBuffering: true });
  video.oncanplay =
    video.onplaying =
    video.onseeked =
      () => listener.onStatusChange({ isBuffering: false });
  video.onvolumechange = () => listener.onStatusChange({ isMuted: video.muted });
  video.onenterpictureinpicture = () => listener.onStatusChange({ isPictureInPicture: true });
  video.onleavepictureinpicture = () => listener.onStatusChange({ isPictureInPicture: false });
  video.textTracks.onaddtrack = () => setCaptionLanguage(captionLanguage);
  video.onended = () => listener.onEnd();
  video.onerror = () => listener.onError({ description: `MediaError ${video.error?.code}` });
  video.ontimeupdate = () => {
    if (video.readyState >= video.HAVE_CURRENT_DATA)
      listener.onTimeUpdate(video.currentTime, getFrameTimeMs(video, hls));
  };

  return {
    load: (source) =>
      void loadSource(source).catch((error) => listener.onError({ description: String(error) })),
    unload: unloadSource,
    play: () => void startPlayback(),
    pause: () => video.pause(),
    seekTo: (positionSec) => void (video.currentTime = positionSec),
    setMuted: (isMuted) => void (video.muted = isMuted),
    setCaptionLanguage,
    startPictureInPicture: () => video.requestPictureInPicture(),
  };
}

function startHls(HlsClass: typeof Hls, source: MediaSource, listener: MediaListener): Hls {
  const isAtLiveEdge = source.startPositionSec === null;
  const hls = new HlsClass({
    ...HLS_CONFIG,
    startPosition: source.startPositionSec ?? -1,
    maxLiveSyncPlaybackRate: isAtLiveEdge ? CATCH_UP_PLAYBACK_RATE : 1,
  });
  hls.on(HlsClass.Events.ERROR, (_event, { details, fatal, response }) => {
    // A revoked token is refused in every rendition, so retrying it only delays the recovery.
    const isForbidden = response?.code === 403;
    if (fatal || isForbidden) listener.onError({ description: details, isForbidden });
    else if (isAtLiveEdge && details === HlsClass.ErrorDetails.BUFFER_STALLED_ERROR)
      raiseTargetLatency(hls);
  });
  if (isAtLiveEdge) hls.on(HlsClass.Events.LEVEL_UPDATED, () => limitLatency(hls));
  hls.loadSource(source.url);
  return hls;
}

/** A network that stalls needs a longer buffer more than it needs low latency. */
function raiseTargetLatency(hls: Hls): void {
  if (hls.targetLatency !== null && hls.targetLatency < MAX_TARGET_LATENCY_SEC)
    hls.targetLatency += LATENCY_STEP_SEC;
}

/** Not `liveMaxLatencyDuration`, with which hls.js would also move a paused playhead. */
function limitLatency({ media, liveSyncPosition, latestLevelDetails }: Hls): void {
  if (!media?.readyState || media.paused || !latestLevelDetails?.live) return;
  if (liveSyncPosition !== null && liveSyncPosition - media.currentTime > MAX_EXCESS_LATENCY_SEC)
    media.currentTime = liveSyncPosition;
}

function getFrameTimeMs(
  video: HTMLVideoElement & { getStartDate?: () => Date },
  hls: Hls | undefined,
): number | null {
  if (hls) return hls.playingDate?.getTime() ?? null;
  const startMs = video.getStartDate?.().getTime();
  return startMs ? startMs + video.currentTime * 1000 : null;
}
