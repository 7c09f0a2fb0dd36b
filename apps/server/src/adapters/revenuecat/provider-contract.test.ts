import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { FAKE_WEBHOOK_AUTHORIZATION } from '../../../../../dev/billing-fake';
import { createStoreTransaction } from '../../../../../dev/revenuecat-format';
import { SANDBOX_MONTHLY_PLAN } from '../../../../../dev/server/sandbox/sandbox-store-api';
import { createTransactionWebhook } from '../../../../../test/support/factories/billing';
import { startRevenueCatServer } from '../../../../../test/support/revenuecat-server';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { BillingFailureReason } from '../../interfaces/billing-provider';
import { createBillingProvider } from '../billing-provider';
import { createRevenueCatProvider } from './provider';
import { parseRevenueCatSubscriber } from './subscriber';

const fake = (await setUpTestServer()).billing.provider;
const revenueCat = await startRevenueCatServer();
afterAll(() => revenueCat.close());

/** Puts the same purchase in both stores. */
async function purchaseProduct(userId: string, productId: string) {
  const transaction = await fake.purchaseProduct({ userId, productId });
  revenueCat.transactions.push(transaction);
  return transaction;
}

describe.each([
  {
    name: 'the fake',
    provider: fake,
    authorization: FAKE_WEBHOOK_AUTHORIZATION,
    setFault: (apiFailure: BillingFailureReason | null) => fake.updateSettings({ apiFailure }),
  },
  {
    name: 'the RevenueCat adapter',
    provider: createRevenueCatProvider(revenueCat.environment),
    authorization: revenueCat.environment.REVENUECAT_WEBHOOK_AUTHORIZATION,
    setFault: revenueCat.setFault,
  },
])('$name', ({ provider, authorization, setFault }) => {
  afterEach(() => setFault(null));

  const transaction = createStoreTransaction({ userId: randomUUID(), productId: 'ppv_88' });
  const webhookBody = createTransactionWebhook('NON_RENEWING_PURCHASE', transaction);

  test('lists the subscription and the purchases of one account', async () => {
    const userId = randomUUID();
    const period = await purchaseProduct(userId, SANDBOX_MONTHLY_PLAN.id);
    const purchase = await purchaseProduct(userId, 'ppv_88');

    const reports = await provider.listTransactions(userId);

    expect(reports).toMatchObject([
      { id: period.id, userId: { value: userId }, expiresAt: { value: period.expiresAt } },
      { id: purchase.id, userId: { value: userId }, productId: 'ppv_88' },
    ]);
    expect(reports[1].expiresAt).toBeUndefined();
    expect(await provider.listTransactions(randomUUID())).toEqual([]);
  });

  test.each(['rate_limited', 'server_error', 'timeout'] as const)(
    'rejects with the reason %s, and works again afterwards',
    async (reason) => {
      await setFault(reason);
      await expect(provider.listTransactions(randomUUID())).rejects.toMatchObject({
        name: 'BillingProviderError',
        reason,
      });

      await setFault(null);
      expect(await provider.listTransactions(randomUUID())).toEqual([]);
    },
  );

  test('reads a webhook that has the configured authorization', () => {
    expect(provider.parseWebhook(authorization, webhookBody)).toMatchObject({
      id: webhookBody.event.id,
      transaction: {
        id: transaction.id,
        store: 'app_store',
        userId: { value: transaction.userId },
      },
    });
  });

  test('refuses a webhook with any other authorization', () => {
    for (const header of [undefined, '', authorization.slice(0, -1), `${authorization}x`]) {
      expect(() => provider.parseWebhook(header, webhookBody)).toThrow(
        expect.objectContaining({ status: 401 }),
      );
    }
  });
});

test('a subscriber’s numeric transaction id, grace period and refund are read', () => {
  const subscription = {
    store: 'app_store',
    store_transaction_id: 2000000123456789,
    is_sandbox: true,
    purchase_date: '2026-01-10T20:00:00Z',
    expires_date: '2026-02-10T20:00:00Z',
    grace_period_expires_date: '2026-02-26T20:00:00Z',
    unsubscribe_detected_at: '2026-02-11T08:00:00Z',
    refunded_at: '2026-02-12T09:00:00Z',
  };
  const subscriber = { subscriptions: { monthly: subscription }, non_subscriptions: {} };

  expect(parseRevenueCatSubscriber(randomUUID(), { request_date_ms: 0, subscriber })).toMatchObject(
    [
      {
        id: '2000000123456789',
        isSandbox: true,
        graceExpiresAt: { value: new Date(subscription.grace_period_expires_date) },
        willRenew: { value: false },
        isRefunded: { value: true, asOf: new Date(subscription.refunded_at) },
      },
    ],
  );
});

test('no settings disable the provider, and half of them name the missing variable', () => {
  expect(createBillingProvider({})).toBeNull();
  expect(() => createBillingProvider({ REVENUECAT_SECRET_KEY: 'sk_1' })).toThrow(
    'REVENUECAT_WEBHOOK_AUTHORIZATION: Required',
  );
});
