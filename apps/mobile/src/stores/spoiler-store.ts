import { MAX_MODE_CHANGE_AGE_MS } from '@combat/contract';
import {
  DEFAULT_SPOILER_SETTINGS,
  mergeSpoilerSettings,
  type SpoilerSettings,
} from '@combat/domain';
import { clamp } from 'es-toolkit/math/clamp';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createPersistedStore } from './persisted-store';
import { type SessionStore, subscribeToSignOut } from './session-store';

export type SpoilerChanges = Partial<SpoilerSettings>;

export interface SpoilerState {
  /** What applies on this device: the account's last known settings with `unsentChanges`. */
  settings: SpoilerSettings;
  /** Changes that no account has yet. A guest's are sent at sign-in. */
  unsentChanges: SpoilerChanges | null;
  /** When the fan set `isEnabled` on this device. A guest's choice dates from the sign-in. */
  modeChangedAtMs: number;
  hasAnsweredOffer: boolean;
  getModeChangeAgeMs: () => number;
  changeSettings: (changes: SpoilerChanges) => void;
  dismissOffer: () => void;
  /** Pass `sentChanges` when `accountSettings` is the server's answer to them. */
  applyAccountSettings: (accountSettings: SpoilerSettings, sentChanges?: SpoilerChanges) => void;
}

const GUEST_STATE = { settings: DEFAULT_SPOILER_SETTINGS, unsentChanges: null };

export async function createSpoilerStore(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
): Promise<StoreApi<SpoilerState>> {
  const store = await createPersistedStore<SpoilerState>(
    storage,
    { name: 'spoilers', version: 1 },
    (set, get) => ({
      ...GUEST_STATE,
      modeChangedAtMs: 0,
      hasAnsweredOffer: false,
      getModeChangeAgeMs: () =>
        clamp(Date.now() - get().modeChangedAtMs, 0, MAX_MODE_CHANGE_AGE_MS),
      dismissOffer: () => void set({ hasAnsweredOffer: true }),
      changeSettings(changes) {
        const unsentChanges = combineChanges(get().unsentChanges, changes);
        // A guest's "off" must not turn off the mode of the account that signs in later.
        if (!sessionStore.getState().session) unsentChanges.isEnabled ||= undefined;
        const settings = mergeSpoilerSettings(get().settings, changes);
        set({
          settings,
          unsentChanges,
          ...(changes.isEnabled !== undefined && {
            modeChangedAtMs: Date.now(),
            hasAnsweredOffer: true,
          }),
        });
      },
      applyAccountSettings(accountSettings, sentChanges) {
        const unsentChanges = get().unsentChanges === sentChanges ? null : get().unsentChanges;
        // The server dated the sent change with its latency, possibly after the one that replaces it.
        const isModeReplaced =
          sentChanges?.isEnabled !== undefined &&
          unsentChanges?.isEnabled === !sentChanges.isEnabled;
        set({
          settings: mergeSpoilerSettings(accountSettings, unsentChanges ?? {}),
          unsentChanges,
          hasAnsweredOffer: get().hasAnsweredOffer || accountSettings.isEnabled,
          ...(isModeReplaced && { modeChangedAtMs: Date.now() }),
        });
      },
    }),
  );
  subscribeToSignOut(sessionStore, () => store.setState(GUEST_STATE));
  sessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session && !previousSession) store.setState({ modeChangedAtMs: Date.now() });
  });
  return store;
}

function combineChanges(earlier: SpoilerChanges | null, later: SpoilerChanges): SpoilerChanges {
  const { revealedIds } = mergeSpoilerSettings({ ...DEFAULT_SPOILER_SETTINGS, ...earlier }, later);
  return { isEnabled: later.isEnabled ?? earlier?.isEnabled, revealedIds };
}
