import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';

import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { countTopicRecipients } from './audience';
import { listDeliveryTotals } from './delivery-totals';
import { createDeviceRegistrar } from './devices';
import { getPreferences, updatePreferences } from './preferences';

export function registerAlertRoutes(
  router: Router,
  { database, preparedDatabase }: ServerContext,
): void {
  const registerDevice = createDeviceRegistrar(preparedDatabase);

  router.register(api.registerAlertDevice, ({ body, session }) => registerDevice(body, session));
  router.register(api.getAlertPreferences, ({ session }) =>
    getPreferences(database, session.userId),
  );
  router.register(api.updateAlertPreferences, async ({ body, session }) => {
    await updatePreferences(database, session.userId, body);
    return getPreferences(database, session.userId);
  });

  router.register(adminApi.getAlertRecipientCount, async ({ query }) => ({
    recipientCount: await countTopicRecipients(database, query.topic),
  }));
  router.register(adminApi.getAlertDelivery, async ({ params }) => ({
    points: await listDeliveryTotals(database, params.id),
  }));
}
