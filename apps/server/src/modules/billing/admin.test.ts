import { getMyBilling, reportCheckout } from '@combat/contract';
import * as api from '@combat/contract/admin';
import { addMs, HOUR_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { createStoreTransaction } from '../../../../../dev/revenuecat-format';
import {
  createTransactionWebhook,
  grantPpv,
  postWebhook,
  refundPurchase,
} from '../../../../../test/support/factories/billing';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const admin = await server.createUser({ staffRole: 'admin' });

test('a purchase of an unmapped product is kept, and granted while the product is mapped', async () => {
  const [fan, event] = [await server.createUser(), await createEventWithCard(server)];
  const productId = 'ppv_misspelled';
  await grantPpv(server, fan.id, { ppvProductId: productId });
  await grantPpv(server, admin.id, event);
  expect(await fan.call(getMyBilling)).toMatchObject({
    ppvEventIds: [],
    purchases: [{ status: 'pending', eventId: null }],
  });
  expect((await admin.call(api.listUnmappedProducts, { query: {} })).items).toMatchObject([
    { id: productId, purchaseCount: 1, eventName: null },
  ]);

  await admin.call(api.setProductMapping, { body: { productId, eventId: event.id } });
  expect(await fan.call(getMyBilling)).toMatchObject({
    ppvEventIds: [event.id],
    purchases: [{ status: 'granted', eventName: event.name }],
  });

  await admin.call(api.setProductMapping, { body: { productId, eventId: null } });
  expect((await fan.call(getMyBilling)).ppvEventIds).toEqual([]);
});

test('an event that takes a product later grants its earlier purchases, and keeps the product', async () => {
  const fan = await server.createUser();
  await grantPpv(server, fan.id, { ppvProductId: 'ppv_early' });

  const event = await createEventWithCard(server, { ppvProductId: 'ppv_early' });

  expect((await fan.call(getMyBilling)).ppvEventIds).toEqual([event.id]);
  const body = { productId: 'ppv_early', eventId: (await createEventWithCard(server)).id };
  await expect(admin.call(api.setProductMapping, { body })).rejects.toMatchObject({
    fields: { productId: expect.stringContaining(event.name) },
  });
});

test('purchases are found by event, email prefix and transaction id', async () => {
  const event = await createEventWithCard(server);
  const fan = await server.createUser({ email: 'southpaw@example.com' });
  const id = await grantPpv(server, fan.id, event);
  await grantPpv(server, admin.id, await createEventWithCard(server));

  for (const query of [{ eventId: event.id }, { q: 'SouthP' }, { q: id }]) {
    expect(await admin.call(api.listPurchases, { query })).toMatchObject({
      items: [{ id, email: fan.email, eventName: event.name, status: 'granted' }],
      total: 1,
    });
  }
  expect((await admin.call(api.listPurchases, { query: { q: '%' } })).total).toBe(0);
});

test('pending buyers are those who reported a payment, not those who await approval', async () => {
  const [buyer, child] = [await server.createUser(), await server.createUser()];
  await buyer.call(reportCheckout, { body: { eventId: null, status: 'confirming' } });
  await child.call(reportCheckout, { body: { eventId: null, status: 'awaiting_approval' } });

  expect((await admin.call(api.listPendingBuyers, { query: {} })).items).toMatchObject([
    { email: buyer.email, eventName: null, temporaryAccessUntil: null },
  ]);
  expect((await admin.call(api.getBillingStatus)).pendingBuyerCount).toBe(1);
  await expect(
    admin.call(api.grantTemporaryAccess, { params: { id: child.id } }),
  ).rejects.toMatchObject({ code: 'no_pending_buyer' });
});

test('an editor sees the purchase counts of an event, without refunds', async () => {
  const editor = await server.createUser({ staffRole: 'editor' });
  const event = await createEventWithCard(server);
  const nowMs = Date.now();
  for (const ageHours of [30, 2, 1, 1]) {
    const purchase = createStoreTransaction({
      userId: admin.id,
      productId: String(event.ppvProductId),
      purchasedAt: addMs(nowMs, -ageHours * HOUR_MS),
    });
    await postWebhook(server, createTransactionWebhook('NON_RENEWING_PURCHASE', purchase));
  }
  await refundPurchase(server, await grantPpv(server, editor.id, event));

  const counts = await editor.call(api.getPurchaseCounts, { params: { id: event.id } });

  expect(counts.totalCount).toBe(4);
  expect(counts.points.map((point) => point.purchaseCount).filter(Boolean)).toEqual([1, 2]);
});
