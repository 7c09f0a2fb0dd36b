import type { VideoChapter } from '@combat/contract';

import type { MediaStatus } from './engine/media-engine';

/** Ordinary latency stays under this, also after the player has raised it. */
const LIVE_EDGE_TOLERANCE_SEC = 15;

export type PlayerPhase =
  | 'opening'
  | 'loaded'
  | 'reconnecting'
  | 'not_started'
  | 'not_entitled'
  | 'device_limit'
  | 'failed'
  | 'ended';

/** `live_window` lists the last minute of a live stream, and `live_rewound` all of it. */
export type PlaylistMode = 'on_demand' | 'live_window' | 'live_rewound';

export interface PlayerState extends MediaStatus {
  phase: PlayerPhase;
  mode: PlaylistMode;
  sessionId: string | undefined;
  /** False until the first frame, and whenever no playlist is loaded. */
  hasPicture: boolean;
  /** Playing time from the start of the video, in every mode. */
  positionSec: number;
  /** For a live stream, the position of the live edge. */
  durationSec: number;
  /** The wall-clock time at which the frame on screen was recorded. */
  playheadAtMs: number | null;
}

export const INITIAL_PLAYER_STATE: PlayerState = {
  phase: 'opening',
  mode: 'on_demand',
  sessionId: undefined,
  hasPicture: false,
  positionSec: 0,
  durationSec: 0,
  playheadAtMs: null,
  isPaused: false,
  isBuffering: true,
  isMuted: false,
  isPictureInPicture: false,
  captionTracks: [],
  captionLanguage: null,
};

export function isAtLiveEdge({ mode, positionSec, durationSec }: PlayerState): boolean {
  return mode === 'live_window' && durationSec - positionSec < LIVE_EDGE_TOLERANCE_SEC;
}

export function findChapter(
  chapters: readonly VideoChapter[],
  positionSec: number,
): VideoChapter | undefined {
  return chapters.find(
    ({ startSec, endSec }) => positionSec >= startSec && positionSec < (endSec ?? Infinity),
  );
}
