import { hash, randomBytes, randomUUID } from 'node:crypto';

import { ApiError } from '@combat/contract';
import {
  addMs,
  encodeOrderCode,
  formatCount,
  hasPassed,
  ORDER_CODE_LENGTH,
  TICKET_RESERVATION_MS,
} from '@combat/domain';
import { sql } from 'kysely';
import pg from 'pg';

import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { buildEnqueueExpression } from '../../jobs/enqueue-job';
import { type Order, selectOrders } from './order-queries';
import { buildOnSaleCondition } from './tiers';

const UNIQUE_VIOLATION = '23505';

interface OrderRequest {
  userId: string;
  tierId: string;
  quantity: number;
  idempotencyKey: string;
}

/** Reserves the seats. A request with the `idempotencyKey` of an earlier one returns that order. */
export async function reserveSeats(database: Database, request: OrderRequest): Promise<Order> {
  const order =
    (await insertOrder(database, request)) ?? (await findRepeatedOrder(database, request));
  if (!order) throw await explainRefusal(database, request);
  return order;
}

/**
 * One statement, because every buyer of a tier waits for the same row lock: the lock is held for no
 * network round trip, and is taken after the expiry job is stored and only when seats seem free.
 */
async function insertOrder(
  database: Database,
  { userId, tierId, quantity, idempotencyKey }: OrderRequest,
): Promise<Order | undefined> {
  const orderId = randomUUID();
  const now = new Date();
  const expiresAt = addMs(now, TICKET_RESERVATION_MS);
  const keyHash = hashIdempotencyKey(idempotencyKey);
  try {
    // The last CTE has the table's name, so that selectOrders reads the inserted row.
    const { rows } = await sql<Order>`
      with expiry_job as (
        select ${buildEnqueueExpression('cancelTicketOrder', { orderId }, { runAt: expiresAt })}
        from ticket_tiers
        where ${buildOnSaleCondition(tierId, quantity, now)} and not exists (
          select from ticket_orders
          where user_id = ${userId} and (
            idempotency_hash = ${keyHash} or (status = 'pending' and event_id = ticket_tiers.event_id)
          )
        )
      ), tier as (
        update ticket_tiers set reserved_count = reserved_count + ${quantity}
        where id = ${tierId} and available_count >= ${quantity} and exists (select from expiry_job)
        returning *
      ), ticket_orders as (
        insert into ticket_orders (
          id, user_id, event_id, tier_id, quantity, total_minor, currency,
          code, idempotency_hash, created_at, expires_at
        )
        select
          ${orderId}, ${userId}, event_id, id, ${quantity}, price_minor * ${quantity}, currency,
          ${encodeOrderCode(randomBytes(ORDER_CODE_LENGTH))}, ${keyHash}, ${now}, ${expiresAt}
        from tier
        returning *
      )
      ${selectOrders(database)}
    `.execute(database);
    return rows[0];
  } catch (error) {
    // A parallel request of the same user was first. The failed statement reserved nothing.
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) return undefined;
    throw error;
  }
}

async function findRepeatedOrder(
  database: Database,
  { userId, tierId, quantity, idempotencyKey }: OrderRequest,
): Promise<Order | undefined> {
  const order = await selectOrders(database)
    .where('userId', '=', userId)
    .where('idempotencyHash', '=', hashIdempotencyKey(idempotencyKey))
    .executeTakeFirst();
  if (order && (order.tierId !== tierId || order.quantity !== quantity)) {
    throw new ApiError(
      409,
      'idempotency_key_reused',
      'Idempotency-Key: This key was used for a different order.',
    );
  }
  return order;
}

async function explainRefusal(
  database: Database,
  { userId, tierId }: OrderRequest,
): Promise<ApiError> {
  const tier = await database
    .selectFrom('ticketTiers')
    .innerJoin('events', 'events.id', 'ticketTiers.eventId')
    .leftJoin('ticketOrders', (join) =>
      join
        .onRef('ticketOrders.eventId', '=', 'events.id')
        .on('userId', '=', userId)
        .on('ticketOrders.status', '=', 'pending'),
    )
    .select([
      'availableCount',
      'onSaleAt',
      'events.status as eventStatus',
      'ticketOrders.id as pendingOrderId',
    ])
    .where('ticketTiers.id', '=', tierId)
    .executeTakeFirst();
  if (!tier) return createNotFoundError('ticket tier');
  if (tier.eventStatus === 'cancelled')
    return new ApiError(409, 'event_cancelled', 'This event has been cancelled.');
  if (tier.eventStatus === 'completed')
    return new ApiError(409, 'not_on_sale', 'This event is over.');
  if (!hasPassed(tier.onSaleAt, Date.now()))
    return new ApiError(409, 'not_on_sale', 'These tickets are not on sale yet.');
  if (tier.pendingOrderId)
    return new ApiError(
      409,
      'order_pending',
      'You already have seats reserved for this event. Pay for them or release them first.',
    );
  return new ApiError(
    409,
    'sold_out',
    tier.availableCount === 0
      ? 'These seats have sold out.'
      : `Only ${formatCount(tier.availableCount, 'seat')} left at this price.`,
  );
}

function hashIdempotencyKey(idempotencyKey: string): Buffer {
  return hash('sha256', idempotencyKey, 'buffer');
}
