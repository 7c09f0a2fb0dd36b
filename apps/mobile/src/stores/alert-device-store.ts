import { type AlertPreferences, DEFAULT_ALERT_PREFERENCES } from '@combat/domain';
import { getRandomValues } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { createPersistedStore } from './persisted-store';
import { type SessionStore, subscribeToSignOut } from './session-store';

const DEVICE_ID_BYTE_COUNT = 32;

export interface AlertDeviceState {
  /** Null until the device first registers for alerts. */
  deviceId: string | null;
  /** The topics that apply while nobody is signed in. */
  guestPreferences: AlertPreferences;
  getOrCreateDeviceId: () => string;
}

export async function createAlertDeviceStore(
  secureStorage: KeyValueStorage,
  sessionStore: SessionStore,
): Promise<StoreApi<AlertDeviceState>> {
  const store = await createPersistedStore<AlertDeviceState>(
    secureStorage,
    { name: 'alert-device', version: 1 },
    (set, get) => ({
      deviceId: null,
      guestPreferences: DEFAULT_ALERT_PREFERENCES,
      getOrCreateDeviceId() {
        const deviceId = get().deviceId ?? generateDeviceId();
        set({ deviceId });
        return deviceId;
      },
    }),
  );
  // The account adopted the guest's topics, so they leave the device with it.
  subscribeToSignOut(sessionStore, () =>
    store.setState({ guestPreferences: DEFAULT_ALERT_PREFERENCES }),
  );
  return store;
}

function generateDeviceId(): string {
  const bytes = getRandomValues(new Uint8Array(DEVICE_ID_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
