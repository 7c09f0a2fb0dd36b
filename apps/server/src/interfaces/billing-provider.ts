/** Of two observations of one field, the one with the later `asOf` holds. */
export interface Observation<Value> {
  value: Value;
  asOf: Date;
}

/** What the provider says about one store transaction. An absent field is left as it is. */
export interface TransactionReport {
  id: string;
  /** Shared by the periods of one subscription. */
  originalId: string | null;
  /** The provider omitted the store's id, so `id` is a substitute. */
  isProvisional: boolean;
  productId: string;
  store: string;
  isSandbox: boolean;
  purchasedAt: Date;
  userId?: Observation<string>;
  /** Present for every subscription period, and absent for a one-time purchase. */
  expiresAt?: Observation<Date>;
  graceExpiresAt?: Observation<Date | null>;
  willRenew?: Observation<boolean>;
  isRefunded?: Observation<boolean>;
}

/** A restore moved purchases between accounts. A null `store` or `isSandbox` matches all of them. */
export interface Transfer {
  fromUserIds: string[];
  toUserId: string;
  store: string | null;
  isSandbox: boolean | null;
  occurredAt: Date;
}

/** A webhook that changes no access has neither `transaction` nor `transfer`. */
export interface BillingWebhook {
  id: string;
  type: string;
  transaction?: TransactionReport;
  transfer?: Transfer;
}

export type BillingFailureReason = 'rate_limited' | 'server_error' | 'timeout';

export class BillingProviderError extends Error {
  override readonly name = 'BillingProviderError';

  constructor(
    readonly reason: BillingFailureReason,
    options?: ErrorOptions,
  ) {
    super(`Billing provider request failed: ${reason}`, options);
  }
}

export interface BillingProvider {
  /** The provider's rate limit, as the time between two calls of `listTransactions`. */
  requestIntervalMs: number;
  /** Throws a 401 for a wrong `authorization` header, and a 400 for a malformed `body`. */
  parseWebhook(authorization: string | undefined, body: unknown): BillingWebhook;
  /** The account's current transactions. Rejects with a `BillingProviderError`. */
  listTransactions(userId: string): Promise<TransactionReport[]>;
}
