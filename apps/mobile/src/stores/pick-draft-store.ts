import type { PickMethod } from '@combat/domain';
import { omit } from 'es-toolkit/object/omit';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createPersistedStore } from './persisted-store';
import { type SessionStore, subscribeToSignOut } from './session-store';

/** A selection that is not saved yet. It applies only to the matchup that the fan saw. */
export interface PickDraft {
  matchupVersion: number;
  winnerId?: string;
  method?: PickMethod;
}

export interface PickDraftState {
  /** By bout id. */
  drafts: Record<string, PickDraft>;
  setDraft: (boutId: string, draft: PickDraft) => void;
  removeDrafts: (boutIds: string[]) => void;
}

/** Drafts outlive the screen, a sign-in and a restart of the app, but not a sign-out. */
export async function createPickDraftStore(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
): Promise<StoreApi<PickDraftState>> {
  const store = await createPersistedStore<PickDraftState>(
    storage,
    { name: 'pick-drafts', version: 1 },
    (set, get) => ({
      drafts: {},
      setDraft: (boutId, draft) => void set({ drafts: { ...get().drafts, [boutId]: draft } }),
      removeDrafts: (boutIds) => void set({ drafts: omit(get().drafts, boutIds) }),
    }),
  );
  subscribeToSignOut(sessionStore, () => store.setState({ drafts: {} }));
  return store;
}
