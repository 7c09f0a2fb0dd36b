import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../interfaces/app-services';
import { getApiUrl } from './api-url';
import { networkMonitor } from './network-monitor';
import { secureStorage } from './secure-storage';
import { notificationScheduler, notificationTaps, pushTokenProvider } from './notifications';
import { locationProvider } from './location-provider';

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
