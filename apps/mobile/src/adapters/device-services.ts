import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../interfaces/app-services';
import { getApiUrl } from './api-url';
import { locationProvider } from './location-provider';
import { networkMonitor } from './network-monitor';
import { notificationScheduler, notificationTaps, pushTokenProvider } from './notifications';
import { secureStorage } from './secure-storage';

export function createDeviceServices(): DeviceServices {
  return {
    apiUrl: getApiUrl(),
    storage: AsyncStorage,
    secureStorage,
    locationProvider,
    networkMonitor,
    notificationScheduler,
    notificationTaps,
    pushTokenProvider,
  };
}
