import { randomUUID } from 'node:crypto';

import * as api from '@combat/contract';
import { createDatabase, createPool } from '@combat/server/database/connection';
import { countBy, sumBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { postPaymentWebhook } from '../../dev/server/sandbox/payment-sandbox';
import { createMigratedDatabase } from '../../dev/temporary-database';
import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../payment-fake';
import { runConcurrently } from '../support/concurrency';
import { createSignedInFans } from '../support/factories/sessions';
import { createTier, getAvailableCount, reserveTickets } from '../support/factories/tickets';
import { startServerProcess } from '../support/server-process';
import { startStripeServer } from '../support/stripe-server';

const POLL_OPTIONS = { timeout: 120_000, interval: 250 };

const temporaryDatabase = await createMigratedDatabase();
const pool = createPool(temporaryDatabase.url, 3, () => undefined);
const database = createDatabase(pool);

let webhookUrl: string | undefined;
const stripe = await startStripeServer(
  async (webhook) => webhookUrl && (await postPaymentWebhook(webhookUrl, webhook)).text(),
);
const startProcess = () =>
  startServerProcess({ databaseUrl: temporaryDatabase.url, environment: stripe.environment });
const processes = [await startProcess(), await startProcess()];

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await stripe.close();
  await pool.end();
  await temporaryDatabase.drop();
});

function createClient(baseUrl: string, token: string) {
  return api.createApiClient({ baseUrl, getToken: () => token });
}

function listOrders(tierId: string) {
  return database.selectFrom('ticketOrders').selectAll().where('tierId', '=', tierId).execute();
}

/** Another process's clock cannot be moved, so the stored times move 10 minutes back instead. */
async function expireReservations(tierId: string) {
  await pool.query(
    "update ticket_orders set expires_at = expires_at - interval '10 minutes' where tier_id = $1",
    [tierId],
  );
  await pool.query(
    "select graphile_worker.reschedule_jobs(array_agg(id), run_at => $1) from graphile_worker.jobs where task_identifier = 'cancelTicketOrder'",
    [new Date()],
  );
  await expect
    .poll(
      async () => (await listOrders(tierId)).filter((order) => order.status === 'pending').length,
      POLL_OPTIONS,
    )
    .toBe(0);
}

/** Returns the number of orders by status. */
async function expectSeatsAndChargesToBalance(tier: { id: string; capacity: number }) {
  await expect
    .poll(
      async () => {
        const paidOrders = await database
          .selectFrom('ticketOrders')
          .select(['paymentId', 'totalMinor'])
          .where('status', '=', 'paid')
          .execute();
        const orderKeys = paidOrders.map((order) => `${order.paymentId} ${order.totalMinor}`);
        const chargeKeys = stripe
          .listCharges()
          .filter((charge) => !charge.isRefunded)
          .map((charge) => `${charge.paymentId} ${charge.amountMinor}`);
        return orderKeys.sort().join() === chargeKeys.sort().join();
      },
      { ...POLL_OPTIONS, message: 'Each charge has exactly one paid order or a refund' },
    )
    .toBe(true);
  const orders = await listOrders(tier.id);
  expect(
    sumBy(orders, (order) => (order.status === 'paid' ? order.quantity : 0)) +
      (await getAvailableCount(database, tier.id)),
  ).toBe(tier.capacity);
  return countBy(orders, (order) => order.status);
}

test('2,000 buyers race through two API processes for 500 seats', async () => {
  webhookUrl = processes[0].url;
  const tier = await createTier(database, { capacity: 500 });
  const fans = await createSignedInFans(database, 2000);
  const refusalCodes: string[] = [];

  await runConcurrently(fans.length, 100, async (index) => {
    const clients = processes.map(({ url }) => createClient(url, fans[index].token));
    // A retried request repeats its key; a double tap sends two keys.
    const retryKey = index % 2 === 0 ? randomUUID() : undefined;
    const results = await Promise.all(
      clients.map((client) =>
        reserveTickets(client, tier.id, 1 + (index % 3), retryKey).catch(
          (error) => void refusalCodes.push(error.code),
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
      const behaviours = [
        () => submitCard(APPROVED_CARD_NUMBER).then(() => callBoth(api.confirmTicketOrder)),
        () => submitCard(APPROVED_CARD_NUMBER),
        () => submitCard(DECLINED_CARD_NUMBER).then(() => callBoth(api.cancelTicketOrder)),
        () => submitCard(DECLINED_CARD_NUMBER),
        () => Promise.all([callBoth(api.cancelTicketOrder), submitCard(APPROVED_CARD_NUMBER)]),
      ];
      await behaviours[index % behaviours.length]();
    }
  });
  await expireReservations(tier.id);

  const statusCounts = await expectSeatsAndChargesToBalance(tier);
  expect(statusCounts.paid).toBeGreaterThan(100);
  expect(statusCounts.failed).toBeGreaterThan(50);
  expect(new Set(refusalCodes)).toEqual(new Set(['sold_out', 'order_pending']));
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
  await expireReservations(tier.id);
  await Promise.all(clients.slice(10).map((client) => reserveTickets(client, tier.id, 2)));

  await Promise.all(
    latePayments.map(({ clientSecret }) => stripe.submitCard(clientSecret, APPROVED_CARD_NUMBER)),
  );
  stripe.setFault(null);
  await expireReservations(tier.id);

  expect(await expectSeatsAndChargesToBalance(tier)).toEqual({ paid: 6, refunded: 4, failed: 4 });
});

test('an order is paid when its process is killed between charge and confirmation and no webhook arrives', async () => {
  webhookUrl = undefined;
  const tier = await createTier(database);
  const [fan] = await createSignedInFans(database, 1);
  const client = createClient(processes[0].url, fan.token);
  const { clientSecret } = await client.call(api.startTicketPayment, {
    params: { id: (await reserveTickets(client, tier.id, 2)).id },
  });

  await stripe.submitCard(clientSecret, APPROVED_CARD_NUMBER);
  await processes[0].stop('SIGKILL');
  await expireReservations(tier.id);

  expect(await expectSeatsAndChargesToBalance(tier)).toEqual({ paid: 1 });
});
