export interface MediaSource {
  url: string;
  /** Null starts at the live edge. */
  startPositionSec: number | null;
  shouldPlay: boolean;
}

export interface CaptionTrack {
  language: string;
  label: string;
}

export interface MediaStatus {
  isPaused: boolean;
  isBuffering: boolean;
  isMuted: boolean;
  isPictureInPicture: boolean;
  captionTracks: readonly CaptionTrack[];
  captionLanguage: string | null;
}

export interface MediaListener {
  onStatusChange(status: Partial<MediaStatus>): void;
  /** `frameTimeMs` is the wall-clock time at which the current frame was recorded. */
  onTimeUpdate(currentTimeSec: number, frameTimeMs: number | null): void;
  onEnd(): void;
  /** A fatal error. `isForbidden`: the response status was 403. */
  onError(failure: { description: string; isForbidden?: boolean }): void;
}

/** What the shared player needs from expo-video on phones and from hls.js in a browser. */
export interface MediaEngine {
  load(source: MediaSource): void;
  /** Stops all requests. */
  unload(): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setMuted(isMuted: boolean): void;
  setCaptionLanguage(language: string | null): void;
  startPictureInPicture(): Promise<unknown>;
}

export interface VideoSurfaceProps {
  controller: MediaListener & {
    /** Starts playback on `engine`, and returns the function that stops it. */
    attachEngine(engine: MediaEngine): () => void;
  };
}
