/** Writes store transactions in RevenueCat's formats, for the fake store, tests and benchmarks. */
import { randomUUID } from 'node:crypto';

import { groupBy, keyBy, mapValues, partition } from 'es-toolkit';

const STORE = 'APP_STORE';

/** A subscription period, or without `expiresAt` a one-time purchase. */
export interface StoreTransaction {
  id: string;
  originalId: string;
  userId: string;
  productId: string;
  purchasedAt: Date;
  expiresAt: Date | null;
  graceExpiresAt: Date | null;
  unsubscribedAt: Date | null;
  refundedAt: Date | null;
}

export interface WebhookBody {
  api_version: string;
  event: Record<string, unknown>;
}

export function createStoreTransaction(
  values: Pick<StoreTransaction, 'userId' | 'productId'> & Partial<StoreTransaction>,
): StoreTransaction {
  const id = randomUUID();
  return {
    id,
    originalId: id,
    purchasedAt: new Date(),
    expiresAt: null,
    graceExpiresAt: null,
    unsubscribedAt: null,
    refundedAt: null,
    ...values,
  };
}

export function createWebhookBody(type: string, fields: object): WebhookBody {
  return {
    api_version: '1.0',
    event: {
      id: randomUUID(),
      type,
      event_timestamp_ms: Date.now(),
      store: STORE,
      environment: 'PRODUCTION',
      ...fields,
    },
  };
}

export function getTransactionFields(transaction: StoreTransaction): object {
  return {
    app_user_id: transaction.userId,
    aliases: [transaction.userId],
    product_id: transaction.productId,
    entitlement_ids: null,
    transaction_id: transaction.id,
    original_transaction_id: transaction.originalId,
    purchased_at_ms: transaction.purchasedAt.getTime(),
    expiration_at_ms: transaction.expiresAt?.getTime() ?? null,
    grace_period_expiration_at_ms: transaction.graceExpiresAt?.getTime() ?? null,
  };
}

/** The body of `GET /v1/subscribers/{id}`, for one account's `transactions`, oldest first. */
export function createSubscriberBody(
  transactions: readonly StoreTransaction[],
  requestDateMs: number,
): object {
  const [purchases, periods] = partition(transactions, ({ expiresAt }) => expiresAt === null);
  const getProductId = ({ productId }: StoreTransaction): string => productId;
  return {
    request_date_ms: requestDateMs,
    subscriber: {
      subscriptions: mapValues(keyBy(periods, getProductId), (period) => ({
        ...getPurchaseFields(period),
        expires_date: period.expiresAt?.toISOString(),
        grace_period_expires_date: period.graceExpiresAt?.toISOString() ?? null,
        unsubscribe_detected_at: period.unsubscribedAt?.toISOString() ?? null,
        refunded_at: period.refundedAt?.toISOString() ?? null,
      })),
      non_subscriptions: mapValues(groupBy(purchases, getProductId), (group) =>
        group.map(getPurchaseFields),
      ),
    },
  };
}

function getPurchaseFields({ id, purchasedAt }: StoreTransaction): object {
  return {
    store_transaction_id: id,
    store: STORE.toLowerCase(),
    is_sandbox: false,
    purchase_date: purchasedAt.toISOString(),
  };
}
