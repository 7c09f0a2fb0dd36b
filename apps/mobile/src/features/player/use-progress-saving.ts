import { SECOND_MS } from '@combat/domain';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useSaveProgress } from '../../queries/playback-progress';
import { usePlayer } from './player-context';

const SAVE_INTERVAL_MS = 15 * SECOND_MS;

/** Saves the resume position periodically, and on pause, in the background and on leaving. */
export function useProgressSaving(videoId: string): void {
  const player = usePlayer();
  const saveProgress = useEffectEvent(useSaveProgress());

  useEffect(() => {
    let saved = { positionSec: 0, atMs: Date.now() };

    function savePosition(): void {
      const { mode, durationSec } = player.state;
      const positionSec = Math.floor(player.state.positionSec);
      if (mode !== 'on_demand' || positionSec === saved.positionSec) return;
      saved = { positionSec, atMs: Date.now() };
      saveProgress({ videoId, positionSec, durationSec: Math.ceil(durationSec) });
    }

    // Driven by the player's events, because Android suspends timers in picture-in-picture.
    const unsubscribe = player.store.subscribe((state, previous) => {
      const hasStopped = (state.isPaused && !previous.isPaused) || state.phase === 'ended';
      if (hasStopped || Date.now() - saved.atMs >= SAVE_INTERVAL_MS) savePosition();
    });
    const subscription = AppState.addEventListener('change', savePosition);
    return () => {
      unsubscribe();
      subscription.remove();
      savePosition();
    };
  }, [player, videoId]);
}
