import { getTicketOrder } from '@combat/contract';
import * as api from '@combat/contract/admin';
import { countBy } from 'es-toolkit';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import {
  buyTickets,
  createTier,
  getAvailableCount,
  reserveTickets,
} from '../../../../../test/support/factories/tickets';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { EXPORT_BATCH_SIZE } from './admin-orders';

const server = await setUpTestServer();
const { database } = server;
const provider = server.payments.gateway;
const admin = await server.createUser({ staffRole: 'admin' });
const scanner = await server.createUser({ staffRole: 'ticket_scanner' });

async function createPaidOrder(tierId?: string) {
  const buyer = await server.createUser();
  const order = await buyTickets(provider, buyer, tierId ?? (await createTier(database)).id, 3);
  const { paymentId } = await database
    .selectFrom('ticketOrders')
    .select('paymentId')
    .where('id', '=', order.id)
    .executeTakeFirstOrThrow();
  return { ...order, buyer, paymentId };
}

function checkIn({ eventId, code }: { eventId: string; code: string }) {
  return scanner.call(api.checkInTicketOrder, { body: { eventId, code } });
}

async function isRefundedAtProvider(paymentId: string) {
  return (
    await server.context.pool.query('select is_refunded from dev.payments where id = $1', [
      paymentId,
    ])
  ).rows[0].is_refunded;
}

test('an order code admits its quantity once, however it is typed and however many scan it', async () => {
  const { eventId, code } = await createPaidOrder();

  const results = await Promise.all(
    [code, code.toLowerCase(), code.replaceAll('-', ' '), code.replaceAll('0', 'O')].map((text) =>
      checkIn({ eventId, code: text }),
    ),
  );

  expect(countBy(results, (result) => result.outcome)).toEqual({ admitted: 1, already_used: 3 });
  expect(results).toContainEqual(
    expect.objectContaining({
      outcome: 'already_used',
      quantity: 3,
      checkedInAt: expect.any(String),
    }),
  );
});

test('check-in names why it refuses a code, and a refusal does not use the ticket', async () => {
  const order = await createPaidOrder();
  const otherTier = await createTier(database);

  expect((await checkIn({ ...order, code: 'AAAA-AAAA-AAAA' })).outcome).toBe('unknown_code');
  expect((await checkIn(await reserveTickets(order.buyer, otherTier.id, 1))).outcome).toBe(
    'unpaid',
  );
  expect((await checkIn({ ...order, eventId: otherTier.eventId })).outcome).toBe('other_event');
  expect((await checkIn(order)).outcome).toBe('admitted');
});

test('a scanner finds a ticketed event by its name', async () => {
  const { eventId } = await createTier(database);
  await database
    .updateTable('events')
    .set({ name: 'Winter Classic' })
    .where('id', '=', eventId)
    .execute();

  expect(await scanner.call(api.listCheckInEvents, { query: { q: 'classic' } })).toMatchObject({
    total: 1,
    items: [{ id: eventId }],
  });
});

test('a staff refund returns the money and the seats, notifies the fan and invalidates the code', async () => {
  const order = await createPaidOrder();

  await admin.call(api.refundTicketOrder, { params: { id: order.id } });
  await server.runDueJobs();

  expect([
    await isRefundedAtProvider(order.paymentId),
    await getAvailableCount(database, order.tierId),
  ]).toEqual([true, 10]);
  expect(server.email.listEmails(order.buyer.email)[0].subject).toContain('was cancelled');
  expect((await checkIn(order)).outcome).toBe('refunded');
  await expect(
    admin.call(api.refundTicketOrder, { params: { id: order.id } }),
  ).rejects.toMatchObject({ code: 'not_refundable' });
});

test('a refund at the provider invalidates the code and frees the seats once', async () => {
  const order = await createPaidOrder();

  await provider.refundExternally(order.paymentId);
  await provider.refundExternally(order.paymentId);

  expect([(await checkIn(order)).outcome, await getAvailableCount(database, order.tierId)]).toEqual(
    ['refunded', 10],
  );
});

test('one action refunds all orders of a cancelled event, and no others', async () => {
  const tier = await createTier(database);
  const orders = [
    await createPaidOrder(tier.id),
    await createPaidOrder(tier.id),
    await createPaidOrder(),
  ];
  const params = { id: tier.eventId };
  await expect(admin.call(api.refundEventOrders, { params })).rejects.toMatchObject({
    code: 'event_not_cancelled',
  });
  await database
    .updateTable('events')
    .set({ status: 'cancelled' })
    .where('id', '=', tier.eventId)
    .execute();

  expect(await admin.call(api.refundEventOrders, { params })).toEqual({ refundCount: 2 });
  await server.runDueJobs();

  expect(
    await Promise.all(
      orders.map(
        async ({ buyer, id }) => (await buyer.call(getTicketOrder, { params: { id } })).status,
      ),
    ),
  ).toEqual(['refunded', 'refunded', 'paid']);
  expect(await Promise.all(orders.map((order) => isRefundedAtProvider(order.paymentId)))).toEqual([
    true,
    true,
    false,
  ]);
});

test('a tier cannot shrink below its sold seats, or be deleted with orders', async () => {
  const { tierId } = await createPaidOrder();
  const path = `/v1/admin/ticket-tiers/${tierId}`;
  const tier = await (await server.fetch(path, { token: admin.token })).json();

  const updateResponse = await server.fetch(path, {
    token: admin.token,
    method: 'PUT',
    json: { ...tier, capacity: 2 },
  });
  const deleteResponse = await server.fetch(path, { token: admin.token, method: 'DELETE' });

  expect((await updateResponse.json()).error.message).toContain('capacity covers sold seats');
  expect((await deleteResponse.json()).error.message).toBe(
    'This record is still used by ticket orders.',
  );
});

test('orders are found by code or email address', async () => {
  const order = await createPaidOrder();

  for (const q of [order.code.toLowerCase(), order.buyer.email.slice(0, 20).toUpperCase()]) {
    expect(await admin.call(api.listTicketOrders, { query: { q } })).toMatchObject({
      total: 1,
      items: [{ id: order.id, email: order.buyer.email }],
    });
  }
});

test('the export is audited, and keeps a formula in a name as text', async () => {
  const tier = await createTier(database, { name: '=SUM(A1),"x"\n+1' });
  const order = await createPaidOrder(tier.id);

  const response = await server.fetch(`${api.TICKET_ORDER_EXPORT_PATH}?eventId=${tier.eventId}`, {
    token: admin.token,
  });

  expect(Papa.parse(await response.text(), { header: true }).data).toMatchObject([
    { 'Order code': order.code, Tier: `'${tier.name}`, Total: '135', Email: order.buyer.email },
  ]);
  expect(await database.selectFrom('auditEntries').selectAll().execute()).toContainEqual(
    expect.objectContaining({
      actorId: admin.id,
      route: `GET ${api.TICKET_ORDER_EXPORT_PATH}`,
      action: expect.stringContaining('Export'),
    }),
  );
});

test('an export of several batches has each order once', async () => {
  const { id, eventId } = await createTier(database);
  const { rows: orders } = await sql<{ code: string }>`
    insert into ticket_orders (
      id, event_id, tier_id, quantity, total_minor, currency, code, idempotency_hash, created_at, expires_at
    )
    select gen_random_uuid(), ${eventId}, ${id}, 1, 4500, 'EUR', index, '', ${new Date()}, ${new Date()}
    from generate_series(0, ${2 * EXPORT_BATCH_SIZE}) as index
    returning code
  `.execute(database);

  const response = await server.fetch(`${api.TICKET_ORDER_EXPORT_PATH}?eventId=${eventId}`, {
    token: admin.token,
  });

  const rows = Papa.parse<string[]>(await response.text()).data.slice(1);
  expect(rows.map(([code]) => code).sort()).toEqual(orders.map(({ code }) => code).sort());
});
