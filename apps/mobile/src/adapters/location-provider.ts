import { MINUTE_MS, SECOND_MS } from '@combat/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider, PositionResult } from '../interfaces/location-provider';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export const locationProvider: LocationProvider = {
  async getPosition() {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const { status } = await requestForegroundPermissionsAsync();
      if (status !== PermissionStatus.GRANTED) return { status: 'denied' };
      // expo-location has no timeout, and waits indefinitely where there is no signal.
      const timeout = new Promise<PositionResult>((resolve) => {
        timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
      });
      return await Promise.race([readPosition(), timeout]);
    } catch {
      return { status: 'unavailable' };
    } finally {
      clearTimeout(timer);
    }
  },
};

async function readPosition(): Promise<PositionResult> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
}
