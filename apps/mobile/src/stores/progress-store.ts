import type { PlaybackProgress } from '@combat/contract';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createPersistedStore } from './persisted-store';
import { type SessionStore, subscribeToSignOut } from './session-store';

const MAX_ENTRY_COUNT = 100;

/** Resume positions from this device. They are all that a guest has, and an account's newest. */
export interface ProgressState {
  /** Most recent first. */
  entries: PlaybackProgress[];
  setProgress: (progress: PlaybackProgress) => void;
}

export async function createProgressStore(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
): Promise<StoreApi<ProgressState>> {
  const store = await createPersistedStore<ProgressState>(
    storage,
    { name: 'playback-progress', version: 1 },
    (set, get) => ({
      entries: [],
      setProgress(progress) {
        const others = get().entries.filter((entry) => entry.videoId !== progress.videoId);
        set({ entries: [progress, ...others].slice(0, MAX_ENTRY_COUNT) });
      },
    }),
  );
  subscribeToSignOut(sessionStore, () => store.setState({ entries: [] }));
  return store;
}
