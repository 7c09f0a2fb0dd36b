import {
  type CheckoutStatus,
  isKnownAccessStale,
  NO_VIEWER_ACCESS,
  type ViewerAccess,
} from '@combat/domain';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createPersistedStore } from './persisted-store';
import { type SessionStore, subscribeToSignOut } from './session-store';

/** A purchase attempt on this device that the server has not been told about. */
export interface UnsentCheckout {
  /** Null for the subscription. */
  eventId: string | null;
  productId: string;
  /** `open` while the store's sheet is shown; `interrupted` when it gave no outcome. */
  status: 'open' | 'interrupted' | CheckoutStatus;
}

export interface BillingState {
  /** The server's last answer. */
  access: ViewerAccess;
  confirmedAtMs: number;
  unsentCheckouts: UnsentCheckout[];
  confirmAccess: (access: ViewerAccess, confirmedAtMs: number) => void;
  discardStaleAccess: (nowMs: number) => void;
  /** Replaces an earlier checkout for the same item. */
  saveCheckout: (checkout: UnsentCheckout) => void;
  removeCheckout: (checkout: UnsentCheckout) => void;
}

const GUEST_STATE = { access: NO_VIEWER_ACCESS, confirmedAtMs: 0, unsentCheckouts: [] };

export async function createBillingStore(
  storage: KeyValueStorage,
  sessionStore: SessionStore,
): Promise<StoreApi<BillingState>> {
  const store = await createPersistedStore<BillingState>(
    storage,
    { name: 'billing', version: 1, partialize: getPersistedState },
    (set, get) => ({
      ...GUEST_STATE,
      confirmAccess(access, confirmedAtMs) {
        // After a restart, the saved response can be older than this store, which is saved at once.
        const knownAtMs = get().confirmedAtMs;
        const isOutdated = confirmedAtMs < knownAtMs && knownAtMs <= Date.now();
        if (!isOutdated) set({ access, confirmedAtMs });
      },
      discardStaleAccess(nowMs) {
        const { access, confirmedAtMs } = get();
        if (access !== NO_VIEWER_ACCESS && isKnownAccessStale(confirmedAtMs, nowMs)) {
          set({ access: NO_VIEWER_ACCESS });
        }
      },
      saveCheckout(checkout) {
        const others = get().unsentCheckouts.filter(({ eventId }) => eventId !== checkout.eventId);
        set({ unsentCheckouts: [...others, checkout] });
      },
      removeCheckout(checkout) {
        set({ unsentCheckouts: get().unsentCheckouts.filter((other) => other !== checkout) });
      },
    }),
  );
  if (!sessionStore.getState().session) store.setState(GUEST_STATE);
  subscribeToSignOut(sessionStore, () => store.setState(GUEST_STATE));
  return store;
}

/** A sheet that is open when the app ends is interrupted at the next start. */
function getPersistedState(state: BillingState): BillingState {
  return {
    ...state,
    unsentCheckouts: state.unsentCheckouts.map((checkout) =>
      checkout.status === 'open' ? { ...checkout, status: 'interrupted' } : checkout,
    ),
  };
}
