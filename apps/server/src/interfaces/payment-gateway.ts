export interface Payment {
  id: string;
  /** A declined payment stays `open`: another card can still pay it. */
  status: 'open' | 'processing' | 'succeeded' | 'cancelled';
  amountMinor: number;
  /** ISO 4217, in upper case. */
  currency: string;
  /** Lets the app pay at the provider, so that card numbers never reach this server. */
  clientSecret: string;
}

export type RefundStatus = 'pending' | 'succeeded' | 'failed';

export type PaymentEvent =
  | { type: 'succeeded'; payment: Payment }
  /** A refund, also one made in the provider's dashboard, or a dispute (`refundStatus` null). */
  | { type: 'reversed'; paymentId: string; refundStatus: RefundStatus | null }
  | { type: 'ignored' };

/** The provider is rate limiting, failing or not answering. The same call may work later. */
export class PaymentUnavailableError extends Error {
  override readonly name = 'PaymentUnavailableError';
}

export interface PaymentGateway {
  readonly publishableKey: string;
  createPayment(order: {
    orderId: string;
    amountMinor: number;
    currency: string;
  }): Promise<Payment>;
  getPayment(paymentId: string): Promise<Payment>;
  /** Resolves to the payment's state, which is not `cancelled` when it was too late. */
  cancelPayment(paymentId: string): Promise<Payment>;
  /** Refunds what has not been refunded yet. A repeated call refunds nothing more. */
  refundPayment(paymentId: string): Promise<RefundStatus>;
  /** Returns undefined when the signature is missing, wrong or too old. */
  parseWebhook(rawBody: Buffer, signature: string): PaymentEvent | undefined;
  /** Rejects when the provider refuses the credentials. */
  verifyCredentials(): Promise<void>;
}
