import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createPersistedStore } from './persisted-store';

interface Session {
  token: string;
  userId: string;
}

export interface SessionState {
  /** Null for a guest. */
  session: Session | null;
  /** Outlives the session and identifies no one; it gives this device its own sign-in limits. */
  deviceToken: string | undefined;
  startSession: (session: Session, deviceToken: string) => void;
  endSession: () => void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secureStorage: KeyValueStorage): Promise<SessionStore> {
  return createPersistedStore<SessionState>(
    secureStorage,
    { name: 'session', version: 1 },
    (set) => ({
      session: null,
      deviceToken: undefined,
      startSession: (session, deviceToken) => void set({ session, deviceToken }),
      endSession: () => void set({ session: null }),
    }),
  );
}

/** Calls `listener` when a user signs out or is replaced, so that their data can be removed. */
export function subscribeToSignOut(sessionStore: SessionStore, listener: () => void): () => void {
  return sessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession && previousSession.userId !== session?.userId) listener();
  });
}
