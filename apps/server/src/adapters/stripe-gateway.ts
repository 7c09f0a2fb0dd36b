import pRetry from 'p-retry';
import Stripe from 'stripe';

import {
  type Payment,
  type PaymentEvent,
  type PaymentGateway,
  PaymentUnavailableError,
  type RefundStatus,
} from '../interfaces/payment-gateway';

/** Below the app's 10 s request timeout. */
const DEFAULT_TIMEOUT_MS = 6000;

const RATE_LIMIT_RETRY_OPTIONS = { retries: 3, minTimeout: 150, randomize: true };

export interface StripeOptions {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  apiUrl: string;
  timeoutMs?: number;
}

export function createStripeGateway({
  secretKey,
  publishableKey,
  webhookSecret,
  apiUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: StripeOptions): PaymentGateway {
  const { hostname, port, protocol } = new URL(apiUrl);
  const stripe = new Stripe(secretKey, {
    host: hostname,
    port: port || undefined,
    protocol: protocol === 'http:' ? 'http' : 'https',
    timeout: timeoutMs,
    maxNetworkRetries: 0,
    telemetry: false,
  });

  async function getPayment(paymentId: string): Promise<Payment> {
    return toPayment(await callStripe(() => stripe.paymentIntents.retrieve(paymentId)));
  }

  // No call sends an idempotency key: Stripe would replay a 500 for 24 hours. A duplicate intent
  // cannot be paid, as only one secret leaves the server, and Stripe refuses a second full refund.
  return {
    publishableKey,
    getPayment,
    async createPayment({ orderId, amountMinor, currency }) {
      const intent = await callStripe(() =>
        stripe.paymentIntents.create({
          amount: amountMinor,
          currency: currency.toLowerCase(),
          allowed_payment_method_types: ['card'],
          metadata: { orderId },
        }),
      );
      return toPayment(intent);
    },
    async cancelPayment(paymentId) {
      try {
        return toPayment(await callStripe(() => stripe.paymentIntents.cancel(paymentId)));
      } catch (error) {
        if (hasErrorCode(error, 'payment_intent_unexpected_state')) return getPayment(paymentId);
        throw error;
      }
    },
    async refundPayment(paymentId) {
      try {
        return toRefundStatus(
          await callStripe(() => stripe.refunds.create({ payment_intent: paymentId })),
        );
      } catch (error) {
        if (hasErrorCode(error, 'charge_already_refunded')) return 'succeeded';
        if (error instanceof Stripe.errors.StripeInvalidRequestError) return 'failed';
        throw error;
      }
    },
    parseWebhook(rawBody, signature) {
      try {
        return toPaymentEvent(stripe.webhooks.constructEvent(rawBody, signature, webhookSecret));
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) return undefined;
        throw error;
      }
    },
    async verifyCredentials() {
      await stripe.paymentIntents.list({ limit: 1 });
    },
  };
}

/** Retries a 429, which is normal when a sale opens and which the SDK does not retry. */
async function callStripe<Result>(request: () => Promise<Result>): Promise<Result> {
  const { StripeAPIError, StripeConnectionError, StripeRateLimitError } = Stripe.errors;
  try {
    return await pRetry(request, {
      ...RATE_LIMIT_RETRY_OPTIONS,
      shouldRetry: (error) => error instanceof StripeRateLimitError,
    });
  } catch (cause) {
    const isTemporary = [StripeAPIError, StripeConnectionError, StripeRateLimitError].some(
      (type) => cause instanceof type,
    );
    throw isTemporary ? new PaymentUnavailableError('Stripe is unavailable', { cause }) : cause;
  }
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Stripe.errors.StripeError && error.code === code;
}

function toPayment(intent: Stripe.PaymentIntent): Payment {
  const statuses: Record<string, Payment['status']> = {
    succeeded: 'succeeded',
    processing: 'processing',
    canceled: 'cancelled',
  };
  return {
    id: intent.id,
    status: statuses[intent.status] ?? 'open',
    amountMinor: intent.amount,
    currency: intent.currency.toUpperCase(),
    clientSecret: intent.client_secret ?? '',
  };
}

function toRefundStatus({ status }: Stripe.Refund): RefundStatus {
  if (status === 'failed' || status === 'canceled') return 'failed';
  return status === 'succeeded' ? 'succeeded' : 'pending';
}

function toPaymentEvent(event: Stripe.Event): PaymentEvent {
  switch (event.type) {
    case 'payment_intent.succeeded':
      return { type: 'succeeded', payment: toPayment(event.data.object) };
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
      return toReversal(event.data.object, toRefundStatus(event.data.object));
    case 'charge.refunded':
      return toReversal(event.data.object, 'pending');
    case 'charge.dispute.created':
      return toReversal(event.data.object, null);
    default:
      return { type: 'ignored' };
  }
}

/** Webhook payloads are never expanded, so `payment_intent` is an id, or null for other charges. */
function toReversal(
  { payment_intent: paymentId }: Stripe.Refund | Stripe.Charge | Stripe.Dispute,
  refundStatus: RefundStatus | null,
): PaymentEvent {
  return typeof paymentId === 'string'
    ? { type: 'reversed', paymentId, refundStatus }
    : { type: 'ignored' };
}
