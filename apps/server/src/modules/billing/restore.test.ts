import { deleteMe, getMyBilling, refreshMyBilling } from '@combat/contract';
import { addMs, DAY_MS } from '@combat/domain';
import { afterAll, expect, test } from 'vitest';

import { createStoreTransaction } from '../../../../../dev/revenuecat-format';
import { createTransactionWebhook } from '../../../../../test/support/factories/billing';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { startRevenueCatServer } from '../../../../../test/support/revenuecat-server';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { TestUser } from '../../../../../test/support/test-server';
import { createRevenueCatProvider } from '../../adapters/revenuecat/provider';

const revenueCat = await startRevenueCatServer();
afterAll(() => revenueCat.close());
const billingProvider = createRevenueCatProvider(revenueCat.environment);
const server = await setUpTestServer({ dependencies: { billingProvider } });
const event = await createEventWithCard(server);
const productId = String(event.ppvProductId);

async function restorePurchases(fan: TestUser) {
  await fan.call(refreshMyBilling);
  await server.runDueJobs();
  return fan.call(getMyBilling);
}

test('a restore rebuilds a subscription and a purchase whose webhooks were lost', async () => {
  const fan = await server.createUser();
  const expiresAt = addMs(Date.now(), DAY_MS);
  revenueCat.transactions.push(
    createStoreTransaction({ userId: fan.id, productId }),
    createStoreTransaction({ userId: fan.id, productId: 'monthly', expiresAt }),
  );

  expect(await restorePurchases(fan)).toMatchObject({
    entitlement: 'active',
    subscription: { willRenew: true, expiresAt: expiresAt.toISOString() },
    ppvEventIds: [event.id],
    isRefreshPending: false,
  });
});

test.each([
  ['with', {}],
  ['without', { id: undefined }],
])('a snapshot %s the store’s transaction id never undoes a refund', async (_name, overrides) => {
  const fan = await server.createUser();
  const purchase = createStoreTransaction({ userId: fan.id, productId });
  revenueCat.transactions.push(Object.assign({ ...purchase }, overrides));
  expect((await restorePurchases(fan)).ppvEventIds).toEqual([event.id]);

  await server.fetch('/webhooks/revenuecat', {
    json: createTransactionWebhook('CANCELLATION', purchase, { cancel_reason: 'CUSTOMER_SUPPORT' }),
    headers: { authorization: revenueCat.environment.REVENUECAT_WEBHOOK_AUTHORIZATION },
  });

  expect(await restorePurchases(fan)).toMatchObject({
    ppvEventIds: [],
    purchases: [{ storeTransactionId: purchase.id, status: 'refunded' }],
  });
});

test('refreshes are coalesced per account, paced, and dropped for a deleted account', async () => {
  const fans = [await server.createUser(), await server.createUser(), await server.createUser()];
  const initialRequestCount = revenueCat.getRequestCount();
  for (const fan of [...fans, ...fans, ...fans]) await fan.call(refreshMyBilling);
  expect((await fans[0].call(getMyBilling)).isRefreshPending).toBe(true);
  await fans[2].call(deleteMe);

  const startMs = performance.now();
  await server.runDueJobs();

  expect(revenueCat.getRequestCount() - initialRequestCount).toBe(2);
  expect(performance.now() - startMs).toBeGreaterThan(1.9 * billingProvider.requestIntervalMs);
});
