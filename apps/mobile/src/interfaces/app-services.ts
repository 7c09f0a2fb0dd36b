import type { BillingService } from './billing-service';
import type { ErrorReporter } from './error-reporter';
import type { KeyValueStorage } from './key-value-storage';
import type { LocationProvider } from './location-provider';
import type { NetworkMonitor } from './network-monitor';
import type { NotificationScheduler } from './notification-scheduler';
import type { NotificationTaps } from './notification-taps';
import type { PaymentService } from './payment-service';
import type { PushTokenProvider } from './push-token-provider';

/** Services of the device itself. */
export interface DeviceServices {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  storage: KeyValueStorage;
  /** For credentials. Values must stay under 2 kB. */
  secureStorage: KeyValueStorage;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  notificationTaps: NotificationTaps;
  /** Null in a browser, which receives no pushes. */
  pushTokenProvider: PushTokenProvider | null;
}

/** Everything outside the app. An entry point passes it to `registerApp`. */
export interface AppServices extends DeviceServices {
  billing: BillingService;
  errorReporter: ErrorReporter;
  paymentService: PaymentService;
}
