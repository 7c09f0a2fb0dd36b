import { createDeviceServices } from '@combat/mobile/src/adapters/device-services';
import { registerApp } from '@combat/mobile/src/register-app';

import { createFakePushDevice } from './fake-push-device';
import { PushBanners } from './push-banners';
import { createSandboxBilling } from './sandbox-billing';
import { SandboxCardForm } from './sandbox-card-form';

/** Starts the app with stand-ins for the store, the card form, pushes and error reporting. */
export function registerDevApp(): void {
  const deviceServices = createDeviceServices();
  const billing = createSandboxBilling(deviceServices);
  const pushDevice = createFakePushDevice(deviceServices);
  registerApp(
    require.context('../../apps/mobile/src/app', true, /\.tsx$/),
    {
      ...deviceServices,
      ...pushDevice.services,
      billing: billing.service,
      paymentService: { PaymentForm: SandboxCardForm },
      errorReporter: {
        setUserId: () => undefined,
        reportError: (error, tags) => console.error(error, tags),
      },
    },
    <>
      {billing.overlay}
      <PushBanners device={pushDevice} />
    </>,
  );
}
