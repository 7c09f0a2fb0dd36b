import * as api from '@combat/contract';

import { createRateLimit } from '../../http/rate-limit';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { requireBillingProvider, UNAVAILABLE_MESSAGE } from './availability';
import { createBillingSummaryReader } from './billing-summary';
import { assertPurchasable, saveCheckout } from './checkouts';
import { requestRefreshes } from './customer-refreshes';
import { createWebhookRecorder } from './webhooks';

export const BILLING_WEBHOOK_PATH = '/webhooks/revenuecat';

/** All accounts share the provider's rate limit. */
const ACCOUNT_REFRESHES_PER_MINUTE = 5;

export function registerBillingRoutes(router: Router, context: ServerContext): void {
  const { database, preparedDatabase, billingProvider } = context;
  const getBillingSummary = createBillingSummaryReader(preparedDatabase);
  const recordWebhook = createWebhookRecorder(context);
  const limitRefreshes = createRateLimit(ACCOUNT_REFRESHES_PER_MINUTE);

  router.app.post(
    BILLING_WEBHOOK_PATH,
    { config: { access: 'signature' }, schema: { hide: true } },
    async ({ headers, body }) => {
      await recordWebhook(
        requireBillingProvider(context).parseWebhook(headers.authorization, body),
      );
      // The provider retries on every status but 200, including 204.
      return {};
    },
  );

  router.register(api.getBillingAvailability, () => ({
    unavailableMessage: billingProvider ? null : UNAVAILABLE_MESSAGE,
  }));
  router.register(api.getMyBilling, ({ session }) => getBillingSummary(session.userId));
  router.register(api.checkPurchase, ({ session, body }) => {
    requireBillingProvider(context);
    return assertPurchasable(preparedDatabase, session.userId, body.eventId);
  });
  router.register(api.reportCheckout, ({ session, body }) =>
    saveCheckout(preparedDatabase, session.userId, body),
  );
  router.register(api.refreshMyBilling, async ({ session }) => {
    requireBillingProvider(context);
    await limitRefreshes(session.userId);
    await database
      .transaction()
      .execute((transaction) => requestRefreshes(transaction, [session.userId]));
  });
}
