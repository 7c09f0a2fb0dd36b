import { getMe, getMyBilling } from '@combat/contract';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@combat/domain';
import { describe, expect, test } from 'vitest';

import { createStoreTransaction } from '../../../../../dev/revenuecat-format';
import { advanceClock } from '../../../../../test/support/clock';
import {
  createTransactionWebhook,
  postWebhook,
  runBillingJob,
  setEntitlement,
} from '../../../../../test/support/factories/billing';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const store = server.billing.provider;

const PERIOD_MS = 30 * DAY_MS;

/** A subscriber whose webhooks the test writes itself. */
async function createSubscriber() {
  const fan = await server.createUser();
  const expiresAt = addMs(Date.now(), PERIOD_MS);
  const period = createStoreTransaction({ userId: fan.id, productId: 'pass:monthly', expiresAt });
  async function sendEvent(type: string, fields = {}) {
    advanceClock(1);
    const response = await postWebhook(server, createTransactionWebhook(type, period, fields));
    expect(response.status).toBe(200);
  }
  await sendEvent('INITIAL_PURCHASE');
  const getEntitlement = async () => (await fan.call(getMe)).entitlement;
  return { ...fan, expiresAt, sendEvent, getEntitlement };
}

test('the dev route moves an account through every state, and replies after delivery', async () => {
  const fan = await server.createUser();
  expect(await fan.call(getMe)).toMatchObject({ entitlement: 'none', entitlementExpiresAt: null });

  for (const state of ['grace', 'active', 'active', 'expired', 'active', 'grace', 'expired']) {
    await server.fetch('/dev/billing/subscriptions', { json: { userId: fan.id, state } });
    expect((await fan.call(getMe)).entitlement).toBe(state);
  }
});

test.each([
  ['CANCELLATION', { cancel_reason: 'UNSUBSCRIBE' }],
  ['SUBSCRIPTION_PAUSED', {}],
])('after %s, access lasts until the expiry and ends without a webhook', async (type, fields) => {
  const fan = await createSubscriber();
  await fan.sendEvent(type, fields);
  expect(await fan.call(getMyBilling)).toMatchObject({
    entitlement: 'active',
    subscription: { willRenew: false, expiresAt: fan.expiresAt.toISOString() },
  });

  advanceClock(PERIOD_MS);

  expect(await fan.getEntitlement()).toBe('expired');
});

test('an uncancellation restores the renewal, and an extension moves its date', async () => {
  const fan = await createSubscriber();
  const expiresAt = addMs(fan.expiresAt, 7 * DAY_MS);
  await fan.sendEvent('CANCELLATION', { cancel_reason: 'UNSUBSCRIBE' });
  await fan.sendEvent('UNCANCELLATION');
  await fan.sendEvent('SUBSCRIPTION_EXTENDED', { expiration_at_ms: expiresAt.getTime() });

  expect((await fan.call(getMyBilling)).subscription).toMatchObject({
    willRenew: true,
    expiresAt: expiresAt.toISOString(),
  });
});

test('a billing error keeps access through the grace period only', async () => {
  const fan = await createSubscriber();
  advanceClock(PERIOD_MS);
  await fan.sendEvent('CANCELLATION', { cancel_reason: 'BILLING_ERROR' });
  expect(await fan.getEntitlement()).toBe('active');

  await fan.sendEvent('BILLING_ISSUE', { grace_period_expiration_at_ms: Date.now() + DAY_MS });
  await fan.sendEvent('CANCELLATION', { cancel_reason: 'BILLING_ERROR' });
  expect(await fan.getEntitlement()).toBe('grace');

  advanceClock(DAY_MS);
  expect(await fan.getEntitlement()).toBe('expired');
});

test('a refund ends the subscription at once, until it is reversed', async () => {
  const fan = await createSubscriber();

  await fan.sendEvent('CANCELLATION', { cancel_reason: 'CUSTOMER_SUPPORT' });
  expect(await fan.getEntitlement()).toBe('expired');

  await fan.sendEvent('REFUND_REVERSED');
  expect(await fan.getEntitlement()).toBe('active');
});

describe('an auto-renewing subscription past its expiry', () => {
  test('stays active for one hour when nothing is heard', async () => {
    const fan = await createSubscriber();

    advanceClock(PERIOD_MS + HOUR_MS - 5 * MINUTE_MS);
    expect(await fan.getEntitlement()).toBe('active');

    advanceClock(5 * MINUTE_MS);
    expect(await fan.getEntitlement()).toBe('expired');
  });

  test('ends with the expiration webhook', async () => {
    const fan = await createSubscriber();
    advanceClock(PERIOD_MS);

    await fan.sendEvent('EXPIRATION');

    expect(await fan.getEntitlement()).toBe('expired');
  });

  test('is decided by a refresh when its webhook is late', async () => {
    const [renewedFan, lapsedFan] = [await server.createUser(), await server.createUser()];
    await setEntitlement(server, renewedFan.id, 'active');
    await setEntitlement(server, lapsedFan.id, 'active');
    await store.updateSettings({ areWebhooksDelayed: true });
    advanceClock(PERIOD_MS + 2 * MINUTE_MS);
    await setEntitlement(server, renewedFan.id, 'active');
    expect((await lapsedFan.call(getMe)).entitlement).toBe('active');

    await runBillingJob(server, 'refreshOverdueCustomers');

    expect((await lapsedFan.call(getMe)).entitlement).toBe('expired');
    advanceClock(HOUR_MS);
    expect((await renewedFan.call(getMe)).entitlement).toBe('active');
    await store.updateSettings({ areWebhooksDelayed: false });
  });
});
