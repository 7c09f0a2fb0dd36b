// Must be the first import, for Fast Refresh on the web.
import '@expo/metro-runtime';

import { createDeviceServices } from '@combat/mobile/src/adapters/device-services';
import { registerApp } from '@combat/mobile/src/register-app';

registerApp({
  ...createDeviceServices(),
  errorReporter: {
    setUserId: () => undefined,
    reportError: (error, tags) => console.error(error, tags),
  },
});
