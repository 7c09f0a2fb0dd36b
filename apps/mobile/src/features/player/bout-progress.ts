import type { Bout, FightEvent, VideoDetails } from '@combat/contract';
import { hasPassed } from '@combat/domain';

import { removeBoutResult } from '../../components/fight-card';
import type { Masked } from '../../queries/spoilers';
import type { PlayerState } from './player-state';

/** A bout's status at the playhead. */
export type BoutProgress = 'scheduled' | 'live' | 'completed';

/** The bouts that the video shows: a segment's card, or the one bout of a fight video. */
export function isBoutInVideo(bout: Bout, { boutId, segmentId }: VideoDetails): boolean {
  return boutId === null ? bout.segmentId === segmentId : bout.id === boutId;
}

/** Undefined for a bout whose times were not recorded. `bout` must be in `video`. */
export function getBoutProgress(
  bout: Bout,
  video: VideoDetails,
  { phase, mode, positionSec, playheadAtMs }: PlayerState,
): BoutProgress | undefined {
  if (video.boutId !== null) return phase === 'ended' ? 'completed' : 'live';
  const { startedAt, endedAt } = bout;
  const latestTime = bout.status === 'completed' ? endedAt : startedAt;
  if (bout.status === 'cancelled' || latestTime === null) return undefined;
  const chapter = video.chapters.find(({ boutId }) => boutId === bout.id);

  // Phones report a frame's wall-clock time in live streams only.
  function hasReached(time: string | null, chapterSec: number | null = null): boolean {
    if (time === null) return false;
    if (phase === 'ended') return true;
    if (mode === 'on_demand' && chapterSec !== null) return positionSec >= chapterSec;
    return playheadAtMs !== null && hasPassed(time, playheadAtMs);
  }

  if (hasReached(endedAt, chapter?.endSec)) return 'completed';
  return hasReached(startedAt, chapter?.startSec) ? 'live' : 'scheduled';
}

/** The bout as it was at `progress`: without its result, also in the fighters' records. */
export function rewindBout(
  bout: Bout,
  progress: BoutProgress | undefined,
  event: FightEvent,
): Masked<Bout> {
  if (progress === undefined || progress === 'completed' || progress === bout.status) return bout;
  return {
    ...removeBoutResult(bout, event),
    status: progress,
    startedAt: progress === 'live' ? bout.startedAt : null,
    endedAt: null,
    isHidden: false,
  };
}
