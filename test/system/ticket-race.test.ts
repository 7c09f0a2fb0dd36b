import { randomUUID } from 'node:crypto';

import * as api from '@combat/contract';
import { countBy, retry } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { postPaymentWebhook } from '../../dev/server/sandbox/payment-sandbox';
import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../payment-fake';
import { runConcurrently } from '../support/concurrency';
import { createSignedInFans, createSignedInUser } from '../support/factories/sessions';
import { createTier, reserveTickets } from '../support/factories/tickets';
import { createProductionStorage } from '../support/production-storage';
import { startServerProcess } from '../support/server-process';
import { startStripeServer } from '../support/stripe-server';
import { expectSeatsAndChargesToBalance, expireReservations } from '../support/ticket-orders';

const storage = await createProductionStorage();
const { database, databaseUrl } = storage;

let webhookUrl: string | undefined;
const stripe = await startStripeServer(
  async (webhook) => webhookUrl && (await postPaymentWebhook(webhookUrl, webhook)).text(),
);
const startProcess = () => startServerProcess({ databaseUrl, environment: stripe.environment });
const processes = [await startProcess(), await startProcess()];

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await stripe.close();
  await storage.close();
});

/** Repeats a request that timed out on a slow machine, as a buyer would. Each is idempotent. */
function createClient(baseUrl: string, token: string) {
  const client = api.createApiClient({ baseUrl, getToken: () => token });
  const shouldRetry = (error: unknown) => !(error instanceof api.ApiError) || error.status >= 500;
  const callEndpoint = (endpoint: api.Endpoint, input: never) =>
    retry(() => client.call(endpoint, input), { retries: 3, shouldRetry });
  return { call: callEndpoint } as api.ApiClient;
}

/** Ends the tier's reservations, checks the balance, and returns the number of orders by status. */
async function settleOrders(tierId: string) {
  await expireReservations(database, { tierId });
  await expectSeatsAndChargesToBalance(database, stripe);
  const orders = await database
    .selectFrom('ticketOrders')
    .select('status')
    .where('tierId', '=', tierId)
    .execute();
  return countBy(orders, (order) => order.status);
}

test('2,000 buyers race through two API processes for 500 seats', async () => {
  webhookUrl = processes[0].url;
  const tier = await createTier(database, { capacity: 500 });
  const fans = await createSignedInFans(database, 2000);
  const errorCodes: string[] = [];

  await runConcurrently(fans.length, 32, async (index) => {
    const clients = processes.map(({ url }) => createClient(url, fans[index].token));
    // A retried request repeats its key; a double tap sends two keys.
    const retryKey = index % 2 === 0 ? randomUUID() : undefined;
    const results = await Promise.all(
      clients.map((client) =>
        reserveTickets(client, tier.id, 1 + (index % 3), retryKey).catch(
          (error) => void errorCodes.push(error.code),
        ),
      ),
    );
    const orderIds = new Set(results.flatMap((order) => order?.id ?? []));
    expect(orderIds.size).toBeLessThanOrEqual(1);

    for (const id of orderIds) {
      const [{ clientSecret }] = await Promise.all(
        clients.map((client) => client.call(api.startTicketPayment, { params: { id } })),
      );
      const submitCard = (cardNumber: string) => stripe.submitCard(clientSecret, cardNumber);
      const callBoth = (endpoint: typeof api.confirmTicketOrder | typeof api.cancelTicketOrder) =>
        Promise.all(clients.map((client) => client.call(endpoint, { params: { id } })));
      const scenarios = [
        () => submitCard(APPROVED_CARD_NUMBER).then(() => callBoth(api.confirmTicketOrder)),
        () => submitCard(APPROVED_CARD_NUMBER),
        () => submitCard(DECLINED_CARD_NUMBER).then(() => callBoth(api.cancelTicketOrder)),
        () => submitCard(DECLINED_CARD_NUMBER),
        () => Promise.all([callBoth(api.cancelTicketOrder), submitCard(APPROVED_CARD_NUMBER)]),
      ];
      await scenarios[index % scenarios.length]();
    }
  });

  const statusCounts = await settleOrders(tier.id);
  expect(statusCounts.paid).toBeGreaterThan(100);
  expect(statusCounts.failed).toBeGreaterThan(50);
  expect(new Set(errorCodes)).toEqual(new Set(['sold_out', 'order_pending']));
  for (const { getOutput } of processes) expect(getOutput()).not.toContain('deadlock');
});

test('payments at 10:01 take the seats that are still free, and the others are refunded', async () => {
  webhookUrl = processes[1].url;
  const tier = await createTier(database, { capacity: 20 });
  const clients = (await createSignedInFans(database, 14)).map((fan) =>
    createClient(processes[0].url, fan.token),
  );
  const startCheckout = async (client: api.ApiClient) =>
    client.call(api.startTicketPayment, {
      params: { id: (await reserveTickets(client, tier.id, 2)).id },
    });
  const latePayments = await Promise.all(clients.slice(0, 10).map(startCheckout));
  stripe.setFault('server_error');
  await expireReservations(database, { tierId: tier.id });
  await Promise.all(clients.slice(10).map((client) => reserveTickets(client, tier.id, 2)));

  await Promise.all(
    latePayments.map(({ clientSecret }) => stripe.submitCard(clientSecret, APPROVED_CARD_NUMBER)),
  );
  stripe.setFault(null);

  expect(await settleOrders(tier.id)).toEqual({ paid: 6, refunded: 4, failed: 4 });
});

test('an order is paid when its process is killed between charge and confirmation and no webhook arrives', async () => {
  webhookUrl = undefined;
  const tier = await createTier(database);
  const fan = await createSignedInUser(database);
  const client = createClient(processes[0].url, fan.token);
  const { clientSecret } = await client.call(api.startTicketPayment, {
    params: { id: (await reserveTickets(client, tier.id, 2)).id },
  });

  await stripe.submitCard(clientSecret, APPROVED_CARD_NUMBER);
  await processes[0].stop('SIGKILL');

  expect(await settleOrders(tier.id)).toEqual({ paid: 1 });
});
