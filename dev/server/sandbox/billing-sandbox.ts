import { idSchema } from '@combat/contract';
import { createFieldError } from '@combat/server/http/errors';
import type { ServerContext } from '@combat/server/server-context';
import { z } from 'zod';

import { BillingFake, isTransactionActive, SUBSCRIPTION_STATES } from '../../billing-fake';
import { openFakeStoreDatabase } from '../../billing-fake-state';
import { renderBillingPanel } from './billing-panel';
import type { DevScope, Sandbox, SandboxOptions } from './sandbox';
import {
  createSandboxPurchase,
  getSandboxEntitlements,
  restoreSandboxPurchases,
} from './sandbox-store-api';

const config = { access: 'public' } as const;

export interface BillingSandbox extends Sandbox {
  provider: BillingFake;
}

export async function createBillingSandbox({
  pool,
  getServerUrl,
}: SandboxOptions): Promise<BillingSandbox> {
  const store = new BillingFake(await openFakeStoreDatabase(pool), getServerUrl);
  return {
    title: 'Store billing',
    provider: store,
    registerRoutes(scope, context) {
      registerStoreRoutes(scope, store);
      registerControlRoutes(scope, store, context);
    },
    renderPanel: (context) => renderBillingPanel(store, context),
  };
}

/** What the dev app's `BillingService` calls in place of a store's SDK. */
function registerStoreRoutes(scope: DevScope, store: BillingFake): void {
  registerAction(scope, 'purchases', createSandboxPurchase.body, async (order) => {
    const { storeAccountId, productId, needsApproval } = order;
    const earlierPurchases = await store.findTransactions({ storeAccountId, productId });
    if (earlierPurchases.some(isTransactionActive)) return { outcome: 'already_owned' };
    await store.purchaseProduct(order);
    return { outcome: needsApproval ? 'pending' : 'purchased' };
  });
  registerAction(scope, 'restorations', restoreSandboxPurchases.body, (buyer) =>
    store.restorePurchases(buyer.userId, buyer.storeAccountId),
  );
  scope.get(
    '/billing/entitlements',
    { config, schema: { querystring: getSandboxEntitlements.query } },
    async ({ query }) => {
      const transactions = await store.findTransactions(query);
      return {
        productIds: transactions.filter(isTransactionActive).map(({ productId }) => productId),
      };
    },
  );
}

function registerControlRoutes(
  scope: DevScope,
  store: BillingFake,
  { database }: ServerContext,
): void {
  const subscriptionSchema = z.object({ userId: idSchema, state: z.enum(SUBSCRIPTION_STATES) });
  registerAction(scope, 'subscriptions', subscriptionSchema, async ({ userId, state }) => {
    await database
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(() => createFieldError('userId', 'No account has this id'));
    await store.setSubscriptionState(userId, state);
  });

  const transactionSchema = z.object({ transactionId: idSchema });
  registerAction(scope, 'approvals', transactionSchema, ({ transactionId }) =>
    store.approvePurchase(transactionId),
  );
  registerAction(scope, 'cancellations', transactionSchema, ({ transactionId }) =>
    store.cancelRenewal(transactionId),
  );
  registerAction(scope, 'refunds', transactionSchema, ({ transactionId }) =>
    store.refundPurchase(transactionId),
  );

  registerAction(scope, 'webhook-delay', z.object({ isDelayed: z.stringbool() }), ({ isDelayed }) =>
    store.updateSettings({ areWebhooksDelayed: isDelayed }),
  );
  registerAction(scope, 'api-outage', z.object({ isDown: z.stringbool() }), ({ isDown }) =>
    store.updateSettings({ apiFailure: isDown ? 'server_error' : null }),
  );
}

function registerAction<Body>(
  scope: DevScope,
  name: string,
  bodySchema: z.ZodType<Body>,
  action: (body: Body) => Promise<object | void>,
): void {
  scope.post(
    `/billing/${name}`,
    { config, schema: { body: bodySchema } },
    async ({ body }) => (await action(body as Body)) ?? {},
  );
}
