/**
 * Every change of an order's status. Pending and paid orders hold seats. A transition locks the tier
 * before the order, as a reservation does, and makes no network call.
 */
import { sumBy } from 'es-toolkit';
import { type Expression, sql, type Updateable } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import type { TicketOrders } from '../../database/generated-types';
import type { Payment, RefundStatus } from '../../interfaces/payment-gateway';
import { enqueueJob } from '../../jobs/enqueue-job';
import { type Order, type OrderRow, selectOrders } from './order-queries';
import { buildOnSaleCondition } from './tiers';

type OrderKey = ['id' | 'paymentId', string];

/** Later values win, because webhooks arrive in any order and a succeeded refund can still fail. */
const REFUND_STATUS_ORDER = [null, 'pending', 'succeeded', 'failed'];

/** Applies a succeeded payment. Confirmation, webhook and cancellation all call it, in any order. */
export async function settlePayment(database: Database, payment: Payment): Promise<void> {
  if (payment.status !== 'succeeded') return;
  await database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, ['paymentId', payment.id]);
    if (!order || order.status === 'paid' || order.status === 'refunded') return;
    if (await canAcceptPayment(transaction, order, payment)) {
      await updateOrder(transaction, order, { status: 'paid' });
    } else {
      await startRefund(transaction, order);
    }
  });
}

/** Returns false, and changes nothing, when a pending order has a payment other than `paymentId`. */
export async function failPendingOrder(
  database: Database,
  orderId: string,
  paymentId: string | null,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, ['id', orderId]);
    if (order?.status !== 'pending') return true;
    if (order.paymentId !== paymentId) return false;
    await updateOrder(transaction, order, { status: 'failed' });
    return true;
  });
}

/** Frees the seats of the tier's orders that expired before `cutoff`. Their payments stay open. */
export async function failExpiredOrders(
  database: Database,
  tierId: string,
  cutoff: Date,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockTier(transaction, tierId);
    const orders = await transaction
      .updateTable('ticketOrders')
      .set({ status: 'failed' })
      .where('tierId', '=', tierId)
      .where('status', '=', 'pending')
      .where('expiresAt', '<', cutoff)
      .returning(['userId', 'quantity'])
      .execute();
    await addReservedSeats(transaction, tierId, -sumBy(orders, ({ quantity }) => quantity));
    for (const { userId } of orders) {
      if (userId) await publishUserChange(transaction, userId, ['my-tickets']);
    }
  });
}

/** Refunds a paid order, or repeats a refund that failed. Returns whether it did. */
export async function refundOrder(transaction: Transaction, orderId: string): Promise<boolean> {
  const order = await lockOrder(transaction, ['id', orderId]);
  if (!order || (order.status !== 'paid' && order.refundStatus !== 'failed')) return false;
  await startRefund(transaction, order);
  return true;
}

/** Records a refund or a dispute that the provider reports, which invalidates the order code. */
export async function recordReversal(
  database: Database,
  paymentId: string,
  refundStatus: RefundStatus | null,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, ['paymentId', paymentId]);
    if (!order) return;
    const isNewer =
      REFUND_STATUS_ORDER.indexOf(refundStatus) > REFUND_STATUS_ORDER.indexOf(order.refundStatus);
    await updateOrder(transaction, order, {
      status: 'refunded',
      refundStatus: isNewer ? refundStatus : order.refundStatus,
    });
  });
}

async function canAcceptPayment(
  transaction: Transaction,
  order: Order,
  payment: Payment,
): Promise<boolean> {
  if (payment.amountMinor !== order.totalMinor || payment.currency !== order.currency) return false;
  // The code of a deleted account's order would reach nobody.
  if (order.userId === null) return false;
  if (order.status === 'pending') return order.event.status !== 'cancelled';
  const tier = await transaction
    .selectFrom('ticketTiers')
    .select('id')
    .where(buildOnSaleCondition(order.tierId, order.quantity, new Date()))
    .executeTakeFirst();
  return tier !== undefined;
}

async function startRefund(transaction: Transaction, order: Order): Promise<void> {
  await updateOrder(transaction, order, { status: 'refunded', refundStatus: 'pending' });
  // One at a time, which keeps a whole event's refunds under the provider's rate limit.
  await enqueueJob(
    transaction,
    'refundTicketOrder',
    { orderId: order.id },
    { queueName: 'ticket-refunds' },
  );
}

async function lockTier(
  transaction: Transaction,
  tierId: string | Expression<unknown>,
): Promise<void> {
  await sql`select from ticket_tiers where id = ${tierId} for no key update`.execute(transaction);
}

async function lockOrder(
  transaction: Transaction,
  [column, value]: OrderKey,
): Promise<Order | undefined> {
  await lockTier(
    transaction,
    transaction.selectFrom('ticketOrders').select('tierId').where(column, '=', value),
  );
  return selectOrders(transaction)
    .where(`ticketOrders.${column}`, '=', value)
    .forNoKeyUpdate('ticketOrders')
    .executeTakeFirst();
}

async function updateOrder(
  transaction: Transaction,
  order: Order,
  values: Updateable<TicketOrders> & Pick<OrderRow, 'status'>,
): Promise<void> {
  const { status } = values;
  await transaction.updateTable('ticketOrders').set(values).where('id', '=', order.id).execute();
  if (status === order.status) return;

  const seatDifference = countHeldSeats({ ...order, status }) - countHeldSeats(order);
  if (seatDifference !== 0) await addReservedSeats(transaction, order.tierId, seatDifference);
  if (status === 'paid' || status === 'refunded')
    await enqueueJob(
      transaction,
      'sendTicketEmail',
      { orderId: order.id, status },
      { priority: 1 },
    );
  if (order.userId) await publishUserChange(transaction, order.userId, ['my-tickets']);
}

async function addReservedSeats(
  transaction: Transaction,
  tierId: string,
  seatDifference: number,
): Promise<void> {
  await transaction
    .updateTable('ticketTiers')
    .set({ reservedCount: sql`reserved_count + ${seatDifference}` })
    .where('id', '=', tierId)
    .execute();
}

function countHeldSeats({ status, quantity }: Pick<OrderRow, 'status' | 'quantity'>): number {
  return status === 'pending' || status === 'paid' ? quantity : 0;
}
