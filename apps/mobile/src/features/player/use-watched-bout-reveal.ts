import type { VideoDetails } from '@combat/contract';
import { SECOND_MS } from '@combat/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useReveal } from '../../hooks/use-reveal';
import { useEvent } from '../../queries/events';
import type { Masked } from '../../queries/spoilers';
import { getBoutProgress, isBoutInVideo } from './bout-progress';
import { usePlayer } from './player-context';
import type { PlayerState } from './player-state';

/** A longer step of the playhead is a seek. The skip buttons stay under it. */
const MAX_WATCHED_STEP_SEC = 15;

/** In spoiler mode, reveals a bout when playback passes its end. Seeking past it does not. */
export function useWatchedBoutReveal(video: Masked<VideoDetails> | undefined): void {
  const player = usePlayer();
  const reveal = useReveal();
  const bouts = useEvent(video?.isHidden ? video.eventId : null).data?.bouts;
  const unfinishedBoutIds = useRef(new Set<string>());

  const revealWatchedBouts = useEffectEvent((state: PlayerState, previous: PlayerState) => {
    if (!video || !bouts) return;
    for (const bout of bouts.filter((candidate) => isBoutInVideo(candidate, video))) {
      if (getBoutProgress(bout, video, state) !== 'completed') {
        unfinishedBoutIds.current.add(bout.id);
      } else if (unfinishedBoutIds.current.delete(bout.id) && !isSeek(state, previous)) {
        reveal(bout.id);
      }
    }
  });
  useEffect(
    () => player.store.subscribe((state, previous) => revealWatchedBouts(state, previous)),
    [player],
  );
}

/** The first frame of a live stream counts too, so that joining late reveals no earlier bout. */
function isSeek(state: PlayerState, previous: PlayerState): boolean {
  const stepsSec = [
    state.positionSec - previous.positionSec,
    ((state.playheadAtMs ?? 0) - (previous.playheadAtMs ?? 0)) / SECOND_MS,
  ];
  return Math.max(...stepsSec) > MAX_WATCHED_STEP_SEC;
}
