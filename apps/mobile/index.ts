import { createDeviceServices } from './src/adapters/device-services';
import { createSentryErrorReporter } from './src/adapters/sentry-error-reporter';
import { registerApp } from './src/register-app';

registerApp({
  ...createDeviceServices(),
  errorReporter: createSentryErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
});
