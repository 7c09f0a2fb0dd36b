import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createPersistedStore } from './persisted-store';
import { type SessionStore, subscribeToSignOut } from './session-store';

/** Favourites that are not in an account yet. They move there at sign-in. */
export interface GuestFavouritesState {
  fighterIds: string[];
  addFighter: (fighterId: string) => void;
  removeFighters: (fighterIds: readonly string[]) => void;
}

export async function createGuestFavouritesStore(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
): Promise<StoreApi<GuestFavouritesState>> {
  const store = await createPersistedStore<GuestFavouritesState>(
    storage,
    { name: 'guest-favourites', version: 1 },
    (set, get) => ({
      fighterIds: [],
      addFighter: (fighterId) =>
        void set({ fighterIds: [...new Set([...get().fighterIds, fighterId])] }),
      removeFighters: (removedIds) =>
        void set({ fighterIds: get().fighterIds.filter((id) => !removedIds.includes(id)) }),
    }),
  );
  subscribeToSignOut(sessionStore, () => store.setState({ fighterIds: [] }));
  return store;
}
