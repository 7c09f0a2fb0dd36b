import { hash } from 'node:crypto';

import { ApiError } from '@combat/contract';
import { formatCount, hasPassed } from '@combat/domain';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../database/connection';
import { createQueryBatcher } from '../../database/query-batcher';
import { createNotFoundError } from '../../http/errors';
import { insertOrders, type OrderRequest } from './order-insertion';
import { type Order, selectOrders } from './order-queries';

const MAX_BATCHED_TIER_COUNT = 1000;

/** Reserves the seats. A request with the `idempotencyKey` of an earlier one returns that order. */
type SeatReserver = (
  request: Omit<OrderRequest, 'keyHash'>,
  idempotencyKey: string,
) => Promise<Order>;

/** Every buyer of a tier waits for the same row lock, so concurrent buyers share one statement. */
export function createSeatReserver(database: Database): SeatReserver {
  const batchersByTierId = new LRUCache<string, (request: OrderRequest) => Promise<Order[]>>({
    max: MAX_BATCHED_TIER_COUNT,
    memoMethod: (tierId) =>
      createQueryBatcher((requests: OrderRequest[]) => insertOrders(database, tierId, requests)),
  });

  return async (values, idempotencyKey) => {
    const request = { ...values, keyHash: hash('sha256', idempotencyKey) };
    const batchOrders = await batchersByTierId.memo(request.tierId)(request);
    const order =
      batchOrders.find((batchOrder) => isOrderOfRequest(batchOrder, request)) ??
      // The last seats can be enough for this request, though not for its whole batch.
      (await insertOrders(database, request.tierId, [request]))[0] ??
      (await findRepeatedOrder(database, request));
    if (!order) throw await createReservationError(database, request);
    return order;
  };
}

function isOrderOfRequest(order: Order, { userId, keyHash }: OrderRequest): boolean {
  return order.userId === userId && order.idempotencyHash.toString('hex') === keyHash;
}

async function findRepeatedOrder(
  database: Database,
  { userId, tierId, quantity, keyHash }: OrderRequest,
): Promise<Order | undefined> {
  const order = await selectOrders(database)
    .where('userId', '=', userId)
    .where('idempotencyHash', '=', Buffer.from(keyHash, 'hex'))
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

async function createReservationError(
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
