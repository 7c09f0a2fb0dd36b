import { ApiError, type PlaybackOptions, type PlaybackSession } from '@combat/contract';
import { SECOND_MS, toEpochMs } from '@combat/domain';
import { clamp } from 'es-toolkit/math/clamp';
import { createStore } from 'zustand/vanilla';

import type { MediaEngine, MediaListener, MediaStatus } from './engine/media-engine';
import { INITIAL_PLAYER_STATE, type PlayerPhase, type PlayerState } from './player-state';

/** A position this close to the end of a live stream means "live". */
const LIVE_SNAP_SEC = 8;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;
export const MAX_CONSECUTIVE_MEDIA_ERRORS = 4;

/** Playing for this long shows that a recovery has worked. */
const STABLE_PLAYBACK_MS = 10 * SECOND_MS;

/** Media URLs and paths contain the token. */
const URL_PATTERN = /\S*\/\S*/g;

export interface PlayerDependencies {
  openSession(options: PlaybackOptions): Promise<PlaybackSession>;
  /** Resolves to the second at which an on-demand video starts. */
  loadResumePosition(): Promise<number>;
  reportError(error: Error): void;
}

/** Owns one video's playback sessions: it opens, replaces and recovers them, on any engine. */
export class PlayerController implements MediaListener {
  readonly store = createStore<PlayerState>(() => INITIAL_PLAYER_STATE);
  private engine: MediaEngine | undefined;
  private session: (PlaybackSession & { openedAtMs: number }) | undefined;
  private requestCount = 0;
  private isSourceReady = false;
  private retryCount = 0;
  private mediaErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: PlayerDependencies) {}

  get state(): PlayerState {
    return this.store.getState();
  }

  attachEngine(engine: MediaEngine): () => void {
    this.engine = engine;
    void this.openSession();
    return () => {
      this.cancelRequests();
      this.engine = undefined;
      engine.unload();
    };
  }

  /**
   * Asks for a new playback session, and continues at the current position. After a long outage a
   * live viewer is therefore behind the live edge, and has missed nothing.
   */
  async openSession(options?: Pick<PlaybackOptions, 'shouldTakeOver'>): Promise<void> {
    const requestNumber = this.cancelRequests();
    const isRewindable = this.session !== undefined && !this.isNearLiveEdge();
    try {
      const session = await this.dependencies.openSession({
        ...options,
        isRewindable,
        previousSessionId: this.session?.id,
      });
      const shouldResume = this.session === undefined && session.liveOriginAt === null;
      const resumeSec = shouldResume
        ? await this.dependencies.loadResumePosition()
        : this.state.positionSec;
      if (requestNumber === this.requestCount) this.loadSession(session, isRewindable, resumeSec);
    } catch (error) {
      if (requestNumber === this.requestCount) this.stopPlayback(getErrorPhase(error));
    }
  }

  togglePlayback(): void {
    const { isPaused, phase } = this.state;
    // Loading the next source discards the engine's pending report of this change.
    if (phase !== 'loaded') this.store.setState({ isPaused: !isPaused });
    if (isPaused) this.engine?.play();
    else this.engine?.pause();
  }

  seekTo(targetSec: number): void {
    const { mode, phase } = this.state;
    if (!this.session) return;
    const positionSec = clamp(targetSec, 0, this.getDurationSec());
    this.store.setState({ positionSec });
    // A source that is still loading would move to its start position after the seek.
    const canSeekInSource = phase === 'loaded' && this.isSourceReady && mode !== 'live_window';
    if (canSeekInSource && !this.isNearLiveEdge()) {
      this.engine?.seekTo(positionSec);
    } else {
      this.store.setState({ phase: 'opening' });
      void this.openSession();
    }
  }

  playFrom(positionSec: number): void {
    this.store.setState({ isPaused: false });
    this.seekTo(positionSec);
    if (this.state.phase === 'loaded') this.engine?.play();
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.state.positionSec + offsetSec);
  }

  toggleMuted(): void {
    this.engine?.setMuted(!this.state.isMuted);
  }

  /** Selects the next caption track; after the last one, none. */
  cycleCaptions(): void {
    const { captionTracks, captionLanguage } = this.state;
    const index = captionTracks.findIndex((track) => track.language === captionLanguage);
    this.engine?.setCaptionLanguage(captionTracks[index + 1]?.language ?? null);
  }

  async startPictureInPicture(): Promise<void> {
    await this.engine?.startPictureInPicture();
  }

  onStatusChange(status: Partial<MediaStatus>): void {
    const { isPaused, mode, phase, positionSec } = this.state;
    this.store.setState(status);
    if (phase !== 'loaded') return;
    if (status.isBuffering === false) {
      this.isSourceReady = true;
      this.store.setState({ hasPicture: true });
    }
    // The live window slides past a paused playhead, so resuming needs the whole stream.
    const hasResumedLive = mode === 'live_window' && isPaused && status.isPaused === false;
    if (hasResumedLive && !this.isNearLiveEdge()) this.seekTo(positionSec);
  }

  onTimeUpdate(currentTimeSec: number, frameTimeMs: number | null): void {
    const { mode, phase, isPaused } = this.state;
    if (!this.session || phase !== 'loaded') return;
    const { liveOriginAt, openedAtMs } = this.session;
    let positionSec = currentTimeSec;
    if (mode === 'live_window') {
      if (isPaused || frameTimeMs === null || liveOriginAt === null) return;
      positionSec = (frameTimeMs - toEpochMs(liveOriginAt)) / SECOND_MS;
    }
    const durationSec = Math.max(positionSec, this.getDurationSec());
    this.store.setState({ positionSec, durationSec, playheadAtMs: frameTimeMs });
    if (Date.now() - openedAtMs > STABLE_PLAYBACK_MS) this.retryCount = this.mediaErrorCount = 0;
  }

  onEnd(): void {
    if (this.state.phase === 'loaded')
      this.store.setState({ phase: 'ended', positionSec: this.state.durationSec });
  }

  onError({ description, isForbidden }: Parameters<MediaListener['onError']>[0]): void {
    if (this.state.phase !== 'loaded') return;
    if (!isForbidden) {
      const message = `Playback failed: ${description.replace(URL_PATTERN, '[url]')}`;
      this.dependencies.reportError(new Error(message));
    }
    const shouldRetry = ++this.mediaErrorCount <= MAX_CONSECUTIVE_MEDIA_ERRORS;
    this.stopPlayback(shouldRetry ? 'reconnecting' : 'failed');
  }

  private loadSession(session: PlaybackSession, isRewindable: boolean, resumeSec: number): void {
    const { id: sessionId, hlsUrl: url, durationSec, liveOriginAt } = session;
    const liveMode = isRewindable ? 'live_rewound' : 'live_window';
    const mode = liveOriginAt === null ? 'on_demand' : liveMode;
    const startPositionSec = mode === 'live_window' ? null : Math.min(resumeSec, durationSec);
    const positionSec = startPositionSec ?? durationSec;

    this.session = { ...session, openedAtMs: Date.now() };
    this.isSourceReady = false;
    this.store.setState({
      phase: 'loaded',
      isBuffering: true,
      mode,
      sessionId,
      positionSec,
      durationSec,
    });
    this.engine?.load({ url, startPositionSec, shouldPlay: !this.state.isPaused });
  }

  private stopPlayback(phase: PlayerPhase): void {
    this.cancelRequests();
    // A recovery can continue the same playback session, so its status is kept.
    const sessionId = phase === 'reconnecting' ? this.state.sessionId : undefined;
    this.store.setState({ phase, sessionId, hasPicture: false });
    this.engine?.unload();
    if (phase !== 'reconnecting') return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS);
    // The jitter spreads the viewers of one stream, who all fail at the same moment.
    const jitterFactor = 0.5 + Math.random() / 2;
    this.retryTimer = setTimeout(() => void this.openSession(), delayMs * jitterFactor);
  }

  /** Returns the number of the next request; the answers to earlier ones are ignored. */
  private cancelRequests(): number {
    clearTimeout(this.retryTimer);
    return ++this.requestCount;
  }

  /** Measured from the server's answer, so a wrong device clock has no effect. */
  private getDurationSec(): number {
    if (!this.session) return 0;
    const { durationSec, liveOriginAt, openedAtMs } = this.session;
    return durationSec + (liveOriginAt === null ? 0 : (Date.now() - openedAtMs) / SECOND_MS);
  }

  private isNearLiveEdge(): boolean {
    const { mode, positionSec } = this.state;
    return mode !== 'on_demand' && this.getDurationSec() - positionSec < LIVE_SNAP_SEC;
  }
}

function getErrorPhase(error: unknown): PlayerPhase {
  if (!(error instanceof ApiError) || error.status >= 500 || error.status === 429)
    return 'reconnecting';
  if (error.status === 401 || error.status === 403) return 'not_entitled';
  return error.code === 'not_started' || error.code === 'device_limit' ? error.code : 'failed';
}
