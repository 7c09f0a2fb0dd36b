import * as api from '@combat/contract';
import { addMs, HOUR_MS } from '@combat/domain';
import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createTier,
  getAvailableCount,
  reserveTickets,
} from '../../../../../test/support/factories/tickets';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { createSeatReserver } from './reservation';

const server = await setUpTestServer();
const { database } = server;

test('parallel buyers cannot take more seats than the capacity', async () => {
  const tier = await createTier(database, { capacity: 7 });
  const buyers = await Promise.all(Array.from({ length: 20 }, () => server.createUser()));

  const outcomes = await Promise.all(
    buyers.map((buyer) =>
      reserveTickets(buyer, tier.id, 2).then(
        (order) => order.status,
        (error) => error.code,
      ),
    ),
  );

  expect(countBy(outcomes, String)).toEqual({ pending: 3, sold_out: 17 });
  expect(await getAvailableCount(database, tier.id)).toBe(1);
});

test('a repeated request returns the same order and the same payment', async () => {
  const tier = await createTier(database);
  const buyer = await server.createUser();

  const orders = await Promise.all(
    Array.from({ length: 6 }, () => reserveTickets(buyer, tier.id, 3, 'same-key')),
  );
  const payments = await Promise.all(
    orders.map(({ id }) => buyer.call(api.startTicketPayment, { params: { id } })),
  );

  expect(new Set(orders.map((order) => order.id)).size).toBe(1);
  expect(new Set(payments.map((payment) => payment.clientSecret)).size).toBe(1);
  expect(await getAvailableCount(database, tier.id)).toBe(7);
  await expect(reserveTickets(buyer, tier.id, 4, 'same-key')).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test('an account has one pending order per event, across tiers', async () => {
  const floor = await createTier(database);
  const cageside = await createTier(database, { eventId: floor.eventId, name: 'Cageside' });
  const buyer = await server.createUser();

  const outcomes = await Promise.all(
    [floor, cageside, floor, cageside].map((tier) =>
      reserveTickets(buyer, tier.id, 1).then(
        (order) => order.status,
        (error) => error.code,
      ),
    ),
  );

  expect(countBy(outcomes, String)).toEqual({ pending: 1, order_pending: 3 });
  expect(
    (await getAvailableCount(database, floor.id)) +
      (await getAvailableCount(database, cageside.id)),
  ).toBe(19);
});

test('a refused request does not get the order of its account’s other request in the batch', async () => {
  const { id: tierId } = await createTier(database, { capacity: 3 });
  const [firstBuyer, buyer] = [await server.createUser(), await server.createUser()];
  const reserveSeats = createSeatReserver(database);

  // The first call runs alone, and the other two share the next batch.
  const [, ...results] = await Promise.allSettled([
    reserveSeats({ userId: firstBuyer.id, tierId, quantity: 1 }, 'first'),
    reserveSeats({ userId: buyer.id, tierId, quantity: 8 }, 'too-many'),
    reserveSeats({ userId: buyer.id, tierId, quantity: 2 }, 'available'),
  ]);

  expect(results).toMatchObject([{ reason: { status: 409 } }, { value: { quantity: 2 } }]);
});

test.each([0, 9, 1.5])('a quantity of %d is refused', async (quantity) => {
  await expect(
    reserveTickets(await server.createUser(), (await createTier(database)).id, quantity),
  ).rejects.toMatchObject({ status: 400, fields: { quantity: expect.any(String) } });
});

test('a tier sells from its on-sale time', async () => {
  const tier = await createTier(database, { onSaleAt: addMs(Date.now(), HOUR_MS) });
  const buyer = await server.createUser();
  await expect(reserveTickets(buyer, tier.id, 1)).rejects.toMatchObject({
    status: 409,
    code: 'not_on_sale',
  });

  await server.advanceTime(HOUR_MS);

  expect((await reserveTickets(buyer, tier.id, 1)).status).toBe('pending');
});
