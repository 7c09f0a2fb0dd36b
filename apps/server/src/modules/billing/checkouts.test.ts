import { randomUUID } from 'node:crypto';

import {
  checkPurchase,
  getBillingAvailability,
  getMyBilling,
  refreshMyBilling,
  reportCheckout,
} from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import { DAY_MS, HOUR_MS, TEMPORARY_ACCESS_HOURS } from '@combat/domain';
import { afterEach, describe, expect, test } from 'vitest';

import { advanceClock } from '../../../../../test/support/clock';
import {
  grantPpv,
  refundPurchase,
  runBillingJob,
  setEntitlement,
} from '../../../../../test/support/factories/billing';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { WEBHOOK_TIMEOUT_MS } from './customer-refreshes';

const server = await setUpTestServer({
  dependencies: { errorReporter: { reportError: () => undefined } },
});
const unconfiguredServer = await setUpTestServer({ dependencies: { billingProvider: null } });
const store = server.billing.provider;
const event = await createEventWithCard(server);
const item = { eventId: event.id };

afterEach(() => store.updateSettings({ areWebhooksDelayed: false, apiFailure: null }));

async function createPendingBuyer(eventId: string | null = event.id) {
  const fan = await server.createUser();
  await fan.call(reportCheckout, { body: { eventId, status: 'confirming' } });
  return fan;
}

describe('the check before a purchase', () => {
  test('treats the subscription and a pay-per-view as separate items', async () => {
    const fan = await server.createUser();
    await fan.call(checkPurchase, { body: { eventId: null } });
    await setEntitlement(server, fan.id, 'grace');
    await fan.call(checkPurchase, { body: item });
    await grantPpv(server, fan.id, event);

    for (const body of [item, { eventId: null }]) {
      await expect(fan.call(checkPurchase, { body })).rejects.toMatchObject({
        code: 'already_owned',
      });
    }
  });

  test('refuses an event that is cancelled, has no product or does not exist', async () => {
    const fan = await server.createUser();
    const eventIds = {
      event_cancelled: (await createEventWithCard(server, { status: 'cancelled' })).id,
      not_on_sale: (await createEventWithCard(server, { ppvProductId: null })).id,
      not_found: randomUUID(),
    };

    for (const [code, eventId] of Object.entries(eventIds)) {
      await expect(fan.call(checkPurchase, { body: { eventId } })).rejects.toMatchObject({ code });
    }
  });

  test('refuses everything, with a message, when no provider is configured', async () => {
    const fan = await unconfiguredServer.createUser();
    const { unavailableMessage: message } = await fan.call(getBillingAvailability);

    expect(message).toContain('aren’t on sale');
    await expect(fan.call(checkPurchase, { body: { eventId: null } })).rejects.toMatchObject({
      message,
    });
    await expect(fan.call(refreshMyBilling)).rejects.toMatchObject({ message });
    expect(await server.guest.call(getBillingAvailability)).toEqual({ unavailableMessage: null });
  });
});

describe('a reported payment', () => {
  test('grants nothing, and blocks a second payment until its webhook arrives', async () => {
    const fan = await createPendingBuyer();
    expect(await fan.call(getMyBilling)).toMatchObject({ ppvEventIds: [], checkouts: [item] });
    await expect(fan.call(checkPurchase, { body: item })).rejects.toMatchObject({
      code: 'purchase_confirming',
    });

    await setEntitlement(server, fan.id, 'active');
    expect((await fan.call(getMyBilling)).checkouts).toHaveLength(1);
    await grantPpv(server, fan.id, event);

    expect(await fan.call(getMyBilling)).toMatchObject({ ppvEventIds: [event.id], checkouts: [] });
  });

  test('leaves nothing behind when its webhook came first', async () => {
    const fan = await server.createUser();
    const transactionId = await grantPpv(server, fan.id, event);
    await fan.call(reportCheckout, { body: { ...item, status: 'confirming' } });

    await refundPurchase(server, transactionId);

    await expect(fan.call(checkPurchase, { body: item })).resolves.toBeUndefined();
  });

  test('is settled by the REST API only once its webhook is overdue', async () => {
    await store.updateSettings({ areWebhooksDelayed: true });
    const [buyer, nonBuyer] = [await createPendingBuyer(), await createPendingBuyer()];
    await grantPpv(server, buyer.id, event);
    await runBillingJob(server, 'refreshOverdueCustomers');
    expect((await buyer.call(getMyBilling)).ppvEventIds).toEqual([]);

    advanceClock(WEBHOOK_TIMEOUT_MS);
    await runBillingJob(server, 'refreshOverdueCustomers');

    expect(await buyer.call(getMyBilling)).toMatchObject({
      ppvEventIds: [event.id],
      checkouts: [],
    });
    expect(await nonBuyer.call(getMyBilling)).toMatchObject({ ppvEventIds: [], checkouts: [] });
  });

  test('stays pending while the provider is down, and is settled when it recovers', async () => {
    await store.updateSettings({ areWebhooksDelayed: true, apiFailure: 'server_error' });
    const fan = await createPendingBuyer();
    await grantPpv(server, fan.id, event);
    advanceClock(WEBHOOK_TIMEOUT_MS);
    await runBillingJob(server, 'refreshOverdueCustomers');
    expect((await fan.call(getMyBilling)).checkouts).toHaveLength(1);

    await store.updateSettings({ apiFailure: null });
    await server.advanceTime(HOUR_MS);

    expect(await fan.call(getMyBilling)).toMatchObject({ ppvEventIds: [event.id], checkouts: [] });
  });

  test('that awaits approval blocks no other payment, and lapses after three days', async () => {
    const fan = await server.createUser();
    await fan.call(reportCheckout, { body: { ...item, status: 'awaiting_approval' } });
    await fan.call(checkPurchase, { body: item });
    advanceClock(2 * DAY_MS);
    await runBillingJob(server, 'refreshOverdueCustomers');
    await runBillingJob(server, 'deleteExpiredBillingRows');
    expect((await fan.call(getMyBilling)).checkouts).toHaveLength(1);

    advanceClock(DAY_MS);
    await runBillingJob(server, 'deleteExpiredBillingRows');

    expect((await fan.call(getMyBilling)).checkouts).toEqual([]);
  });
});

describe('temporary access', () => {
  test('for one buyer is audited, reaches no one else, and ends by itself', async () => {
    const admin = await server.createUser({ staffRole: 'admin' });
    const [fan, otherFan] = [await createPendingBuyer(), await createPendingBuyer()];

    await admin.call(adminApi.grantTemporaryAccess, { params: { id: fan.id } });

    expect((await fan.call(getMyBilling)).ppvEventIds).toEqual([event.id]);
    expect((await otherFan.call(getMyBilling)).ppvEventIds).toEqual([]);
    expect(
      (await admin.call(adminApi.listAuditEntries, { query: { q: fan.id } })).items,
    ).toMatchObject([{ actorEmail: admin.email, action: adminApi.grantTemporaryAccess.summary }]);
    advanceClock(TEMPORARY_ACCESS_HOURS * HOUR_MS);
    expect((await fan.call(getMyBilling)).ppvEventIds).toEqual([]);
  });

  test('for all gives each buyer their own item, until the store decides', async () => {
    const admin = await server.createUser({ staffRole: 'admin' });
    const [ppvBuyer, subscriber] = [await createPendingBuyer(), await createPendingBuyer(null)];

    await admin.call(adminApi.grantTemporaryAccessToAll);

    expect(await ppvBuyer.call(getMyBilling)).toMatchObject({
      entitlement: 'none',
      ppvEventIds: [event.id],
    });
    expect(await subscriber.call(getMyBilling)).toMatchObject({
      entitlement: 'active',
      ppvEventIds: [],
    });

    await refundPurchase(server, await grantPpv(server, ppvBuyer.id, event));
    advanceClock(WEBHOOK_TIMEOUT_MS);
    await runBillingJob(server, 'refreshOverdueCustomers');

    expect((await ppvBuyer.call(getMyBilling)).ppvEventIds).toEqual([]);
    expect((await subscriber.call(getMyBilling)).entitlement).toBe('none');
  });
});
