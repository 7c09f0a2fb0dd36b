import * as api from '@combat/contract';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@combat/domain';
import { afterEach, expect, test } from 'vitest';

import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../../../../../test/payment-fake';
import {
  buyTickets,
  createTier,
  getAvailableCount,
  reserveTickets,
} from '../../../../../test/support/factories/tickets';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { settlePayment } from './order-transitions';

const server = await setUpTestServer({
  dependencies: { errorReporter: { reportError: () => undefined } },
});
const { database } = server;
const provider = server.payments.gateway;
afterEach(() => provider.setFault(null));

async function startCheckout(tierId: string, quantity: number) {
  const buyer = await server.createUser();
  const params = { id: (await reserveTickets(buyer, tierId, quantity)).id };
  const { clientSecret } = await buyer.call(api.startTicketPayment, { params });
  return {
    buyer,
    params,
    clientSecret,
    getStatus: async () => (await buyer.call(api.getTicketOrder, { params })).status,
    getProviderState: async () =>
      (
        await server.context.pool.query(
          'select id, status, is_refunded from dev.payments where client_secret = $1',
          [clientSecret],
        )
      ).rows[0],
  };
}

/** The provider is down at 10:00, so the seats are freed while the payment stays payable. */
async function expireDuringOutage() {
  provider.setFault('timeout');
  await server.advanceTime(10 * MINUTE_MS + SECOND_MS);
  provider.setFault(null);
}

test('a paid order has a server-computed total, takes its seats and is emailed once with a QR code', async () => {
  const tier = await createTier(database, { name: '<b>Floor</b>' });
  const buyer = await server.createUser();

  const order = await buyTickets(provider, buyer, tier.id, 2);
  await buyer.call(api.confirmTicketOrder, { params: { id: order.id } });
  await server.advanceTime(HOUR_MS);

  expect(order).toMatchObject({
    status: 'paid',
    totalMinor: 9000,
    currency: 'EUR',
    quantity: 2,
    userId: buyer.id,
  });
  expect((await buyer.call(api.listMyTicketOrders, { query: {} })).items).toEqual([order]);
  expect(
    (await server.guest.call(api.listTicketTiers, { params: { id: tier.eventId }, query: {} }))
      .items,
  ).toMatchObject([{ availableCount: 8 }]);
  expect(server.email.listEmails(buyer.email)).toMatchObject([
    {
      text: expect.stringContaining(order.code),
      html: expect.stringContaining('&lt;b&gt;Floor&lt;/b&gt;'),
      attachmentNames: ['order-code.png'],
    },
  ]);
});

test('cancelling after a decline cancels the payment and frees the seats', async () => {
  const tier = await createTier(database);
  const { buyer, params, clientSecret, getProviderState } = await startCheckout(tier.id, 4);
  await provider.submitCard(clientSecret, DECLINED_CARD_NUMBER);
  expect((await buyer.call(api.confirmTicketOrder, { params })).status).toBe('pending');

  expect((await buyer.call(api.cancelTicketOrder, { params })).status).toBe('failed');

  expect((await getProviderState()).status).toBe('cancelled');
  expect(await getAvailableCount(database, tier.id)).toBe(10);
  expect((await buyTickets(provider, buyer, tier.id, 4)).status).toBe('paid');
});

test('a reservation ends after 10 minutes, and not before', async () => {
  const tier = await createTier(database);
  const { getStatus, getProviderState } = await startCheckout(tier.id, 4);
  await server.advanceTime(9 * MINUTE_MS);
  expect(await getStatus()).toBe('pending');

  await server.advanceTime(MINUTE_MS);

  expect([
    await getStatus(),
    (await getProviderState()).status,
    await getAvailableCount(database, tier.id),
  ]).toEqual(['failed', 'cancelled', 10]);
});

test('when the provider is down at expiry, the seats are freed and the cancellation is repeated', async () => {
  const tier = await createTier(database);
  const { getProviderState } = await startCheckout(tier.id, 4);

  await expireDuringOutage();
  expect([(await getProviderState()).status, await getAvailableCount(database, tier.id)]).toEqual([
    'open',
    10,
  ]);

  await server.advanceTime(MINUTE_MS);
  expect((await getProviderState()).status).toBe('cancelled');
});

test('a payment at 10:01 takes the seats again while they are on sale', async () => {
  const tier = await createTier(database);
  const { clientSecret, getStatus } = await startCheckout(tier.id, 4);
  await expireDuringOutage();

  await provider.submitCard(clientSecret, APPROVED_CARD_NUMBER);

  expect([await getStatus(), await getAvailableCount(database, tier.id)]).toEqual(['paid', 6]);
});

test('a payment at 10:01 is refunded when the seats were sold meanwhile', async () => {
  const tier = await createTier(database);
  const { clientSecret, getStatus, getProviderState } = await startCheckout(tier.id, 4);
  await expireDuringOutage();
  await buyTickets(provider, await server.createUser(), tier.id, 8);

  await provider.submitCard(clientSecret, APPROVED_CARD_NUMBER);
  await server.runDueJobs();

  expect([
    await getStatus(),
    (await getProviderState()).is_refunded,
    await getAvailableCount(database, tier.id),
  ]).toEqual(['refunded', true, 2]);
});

test('a cancelled event sells nothing, and a payment that was under way is refunded', async () => {
  const tier = await createTier(database);
  const { clientSecret, getStatus } = await startCheckout(tier.id, 1);
  await database
    .updateTable('events')
    .set({ status: 'cancelled' })
    .where('id', '=', tier.eventId)
    .execute();

  await provider.submitCard(clientSecret, APPROVED_CARD_NUMBER);

  expect(await getStatus()).toBe('refunded');
  await expect(reserveTickets(await server.createUser(), tier.id, 1)).rejects.toMatchObject({
    code: 'event_cancelled',
  });
});

test('a payment that succeeds after the account was deleted is refunded', async () => {
  const tier = await createTier(database);
  const { buyer, clientSecret, getProviderState } = await startCheckout(tier.id, 2);
  await buyer.call(api.deleteMe);
  await provider.submitCard(clientSecret, APPROVED_CARD_NUMBER);
  await server.runDueJobs();
  expect(await getProviderState()).toMatchObject({ status: 'succeeded', is_refunded: true });
  expect(await getAvailableCount(database, tier.id)).toBe(10);
});

test.each([{ amountMinor: 1 }, { currency: 'JPY' }])(
  'a payment with %j does not pay the order',
  async (difference) => {
    const { getStatus, getProviderState } = await startCheckout((await createTier(database)).id, 1);
    const payment = await provider.getPayment((await getProviderState()).id);

    await settlePayment(database, { ...payment, status: 'succeeded', ...difference });

    expect(await getStatus()).toBe('refunded');
  },
);

test('while the provider is busy the seats stay reserved, and the payment can start later', async () => {
  const buyer = await server.createUser();
  const params = { id: (await reserveTickets(buyer, (await createTier(database)).id, 1)).id };
  provider.setFault('rate_limit');
  await expect(buyer.call(api.startTicketPayment, { params })).rejects.toMatchObject({
    status: 503,
    code: 'payment_unavailable',
  });

  provider.setFault(null);

  expect(await buyer.call(api.startTicketPayment, { params })).toHaveProperty('clientSecret');
});

test('another account cannot read, pay, confirm or cancel an order', async () => {
  const { params, getStatus } = await startCheckout((await createTier(database)).id, 1);
  const otherUser = await server.createUser();

  for (const endpoint of [
    api.getTicketOrder,
    api.startTicketPayment,
    api.confirmTicketOrder,
    api.cancelTicketOrder,
  ]) {
    await expect(otherUser.call(endpoint, { params })).rejects.toMatchObject({ status: 404 });
  }
  expect(await getStatus()).toBe('pending');
});

test('an unsigned webhook pays nothing', async () => {
  const { getStatus, getProviderState } = await startCheckout((await createTier(database)).id, 1);
  const payment = {
    ...(await provider.getPayment((await getProviderState()).id)),
    status: 'succeeded',
  };

  const response = await server.fetch('/webhooks/stripe', { json: { type: 'succeeded', payment } });

  expect([response.status, await getStatus()]).toEqual([400, 'pending']);
});
