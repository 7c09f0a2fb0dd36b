import { randomUUID } from 'node:crypto';

import {
  type ApiClient,
  confirmTicketOrder,
  createTicketOrder,
  startTicketPayment,
} from '@combat/contract';
import { addMs, DAY_MS } from '@combat/domain';
import type { Database } from '@combat/server/database/connection';
import type { TicketTiers } from '@combat/server/database/generated-types';
import type { Insertable } from 'kysely';

import { APPROVED_CARD_NUMBER, type PaymentProviderControls } from '../../payment-fake';
import { createPromotion } from './events';

/** Creates a tier that is on sale, and its event unless `eventId` is given. */
export async function createTier(
  database: Database,
  values: Partial<Insertable<TicketTiers>> = {},
) {
  const eventId = values.eventId ?? (await insertEvent(database));
  return database
    .insertInto('ticketTiers')
    .values({
      name: 'Floor',
      priceMinor: 4500,
      currency: 'EUR',
      capacity: 10,
      onSaleAt: addMs(Date.now(), -DAY_MS),
      ...values,
      eventId,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function insertEvent(database: Database) {
  const promotion = await createPromotion({ database }, randomUUID());
  const event = await database
    .insertInto('events')
    .values({
      name: 'Fight Night',
      promotionId: promotion.id,
      startsAt: addMs(Date.now(), 30 * DAY_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return event.id;
}

export function reserveTickets(
  buyer: ApiClient,
  tierId: string,
  quantity: number,
  idempotencyKey: string = randomUUID(),
) {
  return buyer.call(createTicketOrder, {
    headers: { 'idempotency-key': idempotencyKey },
    body: { tierId, quantity },
  });
}

export async function buyTickets(
  provider: PaymentProviderControls,
  buyer: ApiClient,
  tierId: string,
  quantity: number,
) {
  const params = { id: (await reserveTickets(buyer, tierId, quantity)).id };
  const { clientSecret } = await buyer.call(startTicketPayment, { params });
  await provider.submitCard(clientSecret, APPROVED_CARD_NUMBER);
  return buyer.call(confirmTicketOrder, { params });
}

export async function getAvailableCount(database: Database, tierId: string) {
  const tier = await database
    .selectFrom('ticketTiers')
    .select('availableCount')
    .where('id', '=', tierId)
    .executeTakeFirstOrThrow();
  return tier.availableCount;
}
