import type { ErrorReporter } from './error-reporter';
import type { KeyValueStorage } from './key-value-storage';
import type { NetworkMonitor } from './network-monitor';

/** Services of the device itself, which are the same in production and in development. */
export interface DeviceServices {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  storage: KeyValueStorage;
  /** For credentials. Values must stay under 2 kB. */
  secureStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
}

/** Everything outside the app. An entry point passes it to `registerApp`. */
export interface AppServices extends DeviceServices {
  errorReporter: ErrorReporter;
}
