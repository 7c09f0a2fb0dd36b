import { Platform } from 'react-native';

import { createDeviceServices } from './src/adapters/device-services';
import { createRevenueCatBillingService } from './src/adapters/revenuecat-billing-service';
import { createSentryErrorReporter } from './src/adapters/sentry-error-reporter';
import { StripePaymentForm } from './src/adapters/stripe-payment-form';
import { scheduleOfflineDownload } from './src/offline-download';
import { registerApp } from './src/register-app';
import { routeContext } from './src/route-context';

const revenueCatApiKey = Platform.select({
  ios: process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY,
  android: process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY,
  web: process.env.EXPO_PUBLIC_REVENUECAT_WEB_KEY,
});

registerApp(routeContext, {
  ...createDeviceServices(),
  billing: createRevenueCatBillingService(revenueCatApiKey),
  paymentService: { PaymentForm: StripePaymentForm },
  errorReporter: createSentryErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
});
scheduleOfflineDownload();
