import { ApiError, type TicketPayment } from '@combat/contract';
import { hasPassed } from '@combat/domain';

import {
  type PaymentEvent,
  type PaymentGateway,
  PaymentUnavailableError,
} from '../../interfaces/payment-gateway';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { ServerContext } from '../../server-context';
import { getUserOrder, type Order } from './order-queries';
import { failPendingOrder, recordReversal, settlePayment } from './order-transitions';

export function requirePaymentGateway({ paymentGateway }: ServerContext): PaymentGateway {
  if (!paymentGateway)
    throw new ApiError(
      503,
      'tickets_disabled',
      'Tickets can’t be bought in the app at the moment.',
    );
  return paymentGateway;
}

/** Returns the order's one payment, and creates it on the first call. */
export async function startPayment(
  context: ServerContext,
  userId: string,
  orderId: string,
): Promise<TicketPayment> {
  const gateway = requirePaymentGateway(context);
  const order = await getUserOrder(context.database, userId, orderId);
  if (
    order.status !== 'pending' ||
    order.event.status === 'cancelled' ||
    hasPassed(order.expiresAt, Date.now())
  ) {
    throw new ApiError(409, 'order_not_pending', 'This reservation has ended.');
  }
  const payment = await (
    order.paymentId
      ? gateway.getPayment(order.paymentId)
      : gateway.createPayment({ orderId, amountMinor: order.totalMinor, currency: order.currency })
  ).catch(rethrowAsApiError);
  const { numUpdatedRows } = await context.database
    .updateTable('ticketOrders')
    .set({ paymentId: payment.id })
    .where('id', '=', orderId)
    .where('status', '=', 'pending')
    .where('paymentId', 'is not distinct from', order.paymentId)
    .executeTakeFirstOrThrow();
  // A parallel request attached its payment or ended the order. This secret never leaves the server.
  if (numUpdatedRows === 0n) return startPayment(context, userId, orderId);
  return { clientSecret: payment.clientSecret, publishableKey: gateway.publishableKey };
}

export async function confirmOrder(
  context: ServerContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  const order = await getUserOrder(context.database, userId, orderId);
  if (order.status === 'paid' || order.paymentId === null) return order;
  await settlePayment(
    context.database,
    await requirePaymentGateway(context).getPayment(order.paymentId).catch(rethrowAsApiError),
  );
  return getUserOrder(context.database, userId, orderId);
}

export async function cancelUserOrder(
  context: ServerContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  await getUserOrder(context.database, userId, orderId);
  try {
    await cancelOrder(context, orderId);
  } catch (error) {
    if (!(error instanceof PaymentUnavailableError)) throw error;
    await enqueueJob(context.database, 'cancelTicketOrder', { orderId });
  }
  return getUserOrder(context.database, userId, orderId);
}

/**
 * Cancels the payment, then frees the seats. When the provider is unavailable, the seats are still
 * freed and the call rejects, so that the job repeats the cancellation.
 */
export async function cancelOrder(context: ServerContext, orderId: string): Promise<void> {
  const { database } = context;
  const order = await database
    .selectFrom('ticketOrders')
    .select('paymentId')
    .where('id', '=', orderId)
    .where('status', 'in', ['pending', 'failed'])
    .executeTakeFirst();
  if (!order) return;
  try {
    if (order.paymentId !== null) await cancelPayment(context, order.paymentId);
  } finally {
    // A payment that was attached in the meantime has to be cancelled first.
    if (!(await failPendingOrder(database, orderId, order.paymentId)))
      await cancelOrder(context, orderId);
  }
}

async function cancelPayment(context: ServerContext, paymentId: string): Promise<void> {
  const payment = await requirePaymentGateway(context).cancelPayment(paymentId);
  if (payment.status === 'succeeded') return settlePayment(context.database, payment);
  if (payment.status !== 'cancelled')
    throw new PaymentUnavailableError(`Payment ${paymentId} is still ${payment.status}`);
}

export async function refundPayment(context: ServerContext, orderId: string): Promise<void> {
  const order = await context.database
    .selectFrom('ticketOrders')
    .select('paymentId')
    .where('id', '=', orderId)
    .where('refundStatus', '=', 'pending')
    .executeTakeFirst();
  if (!order?.paymentId) return;
  await recordReversal(
    context.database,
    order.paymentId,
    await requirePaymentGateway(context).refundPayment(order.paymentId),
  );
}

export async function applyPaymentEvent(
  { database }: ServerContext,
  event: PaymentEvent,
): Promise<void> {
  if (event.type === 'succeeded') await settlePayment(database, event.payment);
  if (event.type === 'reversed')
    await recordReversal(database, event.paymentId, event.refundStatus);
}

function rethrowAsApiError(error: unknown): never {
  if (!(error instanceof PaymentUnavailableError)) throw error;
  throw new ApiError(
    503,
    'payment_unavailable',
    'The payment service is busy. Your seats are still reserved, so try again in a moment.',
  );
}
