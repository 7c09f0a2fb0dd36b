import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PlayerController } from './player-controller';
import type { PlayerState } from './player-state';

export const PlayerContext = createContext<PlayerController | null>(null);

export function usePlayer(): PlayerController {
  const controller = use(PlayerContext);
  if (!controller) throw new Error('usePlayer was called outside PlayerContext');
  return controller;
}

/** The position changes several times a second, so select only what the component shows. */
export function usePlayerState<Selection>(selector: (state: PlayerState) => Selection): Selection {
  return useStore(usePlayer().store, selector);
}
