import { createHmac, randomBytes, randomUUID } from 'node:crypto';

import {
  type Payment,
  type PaymentEvent,
  type PaymentGateway,
  PaymentUnavailableError,
} from '@combat/server/interfaces/payment-gateway';
import type pg from 'pg';

export const APPROVED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

const DECLINE_MESSAGES: Record<string, string> = {
  [DECLINED_CARD_NUMBER]: 'Your card was declined.',
  '4000000000009995': 'Your card has insufficient funds.',
};

const PAYMENT_COLUMNS =
  'id, status, amount_minor as "amountMinor", currency, client_secret as "clientSecret"';

export type CardResult = { isApproved: true } | { isApproved: false; message: string };
export type ProviderFault = 'rate_limit' | 'server_error' | 'timeout';

export interface SignedWebhook {
  body: string;
  signature: string;
}

/** What happens at a payment provider without the server's involvement. */
export interface PaymentProviderControls {
  submitCard(clientSecret: string, cardNumber: string): Promise<CardResult>;
  /** A refund from the provider's dashboard. */
  refundExternally(paymentId: string): Promise<void>;
  setFault(fault: ProviderFault | null): void;
}

export type PaymentFake = PaymentGateway & PaymentProviderControls;

export function evaluateCard(cardNumber: string): CardResult {
  const digits = cardNumber.replace(/\D/g, '');
  return digits === APPROVED_CARD_NUMBER
    ? { isApproved: true }
    : { isApproved: false, message: DECLINE_MESSAGES[digits] ?? 'This is not a test card number.' };
}

/** A payment provider that approves or declines test cards. Its state is in the `dev` schema. */
export async function createPaymentFake(
  pool: pg.Pool,
  deliverWebhook: (webhook: SignedWebhook) => Promise<void>,
): Promise<PaymentFake> {
  await pool.query(`
    create table if not exists dev.payments (
      id text primary key,
      client_secret text not null unique,
      amount_minor integer not null,
      currency text not null,
      status text not null default 'open',
      is_refunded boolean not null default false
    )
  `);
  const webhookSecret = randomBytes(32);
  let currentFault: ProviderFault | null = null;

  function signBody(body: string | Buffer): string {
    return createHmac('sha256', webhookSecret).update(body).digest('hex');
  }

  function sendEvent(event: PaymentEvent): Promise<void> {
    const body = JSON.stringify(event);
    return deliverWebhook({ body, signature: signBody(body) });
  }

  async function findPayment(statement: string, values: unknown[]): Promise<Payment | undefined> {
    return (await pool.query<Payment>(statement, values)).rows[0];
  }

  async function callProvider(statement: string, values: unknown[]): Promise<Payment> {
    if (currentFault) throw new PaymentUnavailableError(`Simulated fault: ${currentFault}`);
    const payment = await findPayment(statement, values);
    if (!payment) throw new Error(`Payment ${String(values[0])} does not exist`);
    return payment;
  }

  function markRefunded(paymentId: string): Promise<Payment> {
    return callProvider(
      `update dev.payments set is_refunded = status = 'succeeded' where id = $1 returning ${PAYMENT_COLUMNS}`,
      [paymentId],
    );
  }

  return {
    publishableKey: 'pk_fake',
    createPayment: ({ amountMinor, currency }) =>
      callProvider(
        `insert into dev.payments values ($1, $2, $3, $4) returning ${PAYMENT_COLUMNS}`,
        [`pay_${randomUUID()}`, randomUUID(), amountMinor, currency],
      ),
    getPayment: (paymentId) =>
      callProvider(`select ${PAYMENT_COLUMNS} from dev.payments where id = $1`, [paymentId]),
    cancelPayment: (paymentId) =>
      callProvider(
        `update dev.payments set status = replace(status, 'open', 'cancelled') where id = $1 returning ${PAYMENT_COLUMNS}`,
        [paymentId],
      ),
    refundPayment: async (paymentId) =>
      (await markRefunded(paymentId)).status === 'succeeded' ? 'succeeded' : 'failed',
    parseWebhook: (rawBody, signature) =>
      signature === signBody(rawBody)
        ? (JSON.parse(rawBody.toString()) as PaymentEvent)
        : undefined,
    verifyCredentials: () => Promise.resolve(),

    async submitCard(clientSecret, cardNumber) {
      const result = evaluateCard(cardNumber);
      if (!result.isApproved) return result;
      const payment = await findPayment(
        `update dev.payments set status = 'succeeded' where client_secret = $1 and status = 'open' returning ${PAYMENT_COLUMNS}`,
        [clientSecret],
      );
      if (!payment) return { isApproved: false, message: 'This payment is no longer open.' };
      await sendEvent({ type: 'succeeded', payment });
      return result;
    },
    async refundExternally(paymentId) {
      await markRefunded(paymentId);
      await sendEvent({ type: 'reversed', paymentId, refundStatus: 'succeeded' });
    },
    setFault(fault) {
      currentFault = fault;
    },
  };
}
