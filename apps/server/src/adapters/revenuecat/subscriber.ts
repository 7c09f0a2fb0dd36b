import { hash } from 'node:crypto';

import { z } from 'zod';

import type { TransactionReport } from '../../interfaces/billing-provider';
import { identifierSchema, removeBasePlan, storeSchema } from './fields';

const dateSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const purchaseSchema = z.object({
  store_transaction_id: identifierSchema.nullish(),
  store: storeSchema,
  is_sandbox: z.boolean(),
  purchase_date: dateSchema,
});

const subscriptionSchema = purchaseSchema.extend({
  expires_date: dateSchema.nullable(),
  grace_period_expires_date: dateSchema.nullish(),
  unsubscribe_detected_at: dateSchema.nullish(),
  refunded_at: dateSchema.nullish(),
});

const responseSchema = z.object({
  request_date_ms: z.int(),
  subscriber: z.object({
    subscriptions: z.record(z.string(), subscriptionSchema),
    non_subscriptions: z.record(z.string(), z.array(purchaseSchema)),
  }),
});

/** Reads the body of `GET /v1/subscribers/{userId}`. It can report a refund, but never undo one. */
export function parseRevenueCatSubscriber(userId: string, body: unknown): TransactionReport[] {
  const { request_date_ms: requestDateMs, subscriber } = responseSchema.parse(body);
  const asOf = new Date(requestDateMs);

  function createReport(
    productId: string,
    purchase: z.output<typeof purchaseSchema>,
  ): TransactionReport {
    const { store_transaction_id: id, purchase_date: purchasedAt } = purchase;
    return {
      id: id ?? getProvisionalId(userId, productId, purchasedAt),
      originalId: null,
      isProvisional: !id,
      productId,
      store: purchase.store,
      isSandbox: purchase.is_sandbox,
      purchasedAt,
      userId: { value: userId, asOf },
    };
  }

  const periods = Object.entries(subscriber.subscriptions).flatMap(
    ([productId, subscription]): TransactionReport | [] =>
      subscription.expires_date
        ? {
            ...createReport(removeBasePlan(productId), subscription),
            expiresAt: { value: subscription.expires_date, asOf },
            graceExpiresAt: { value: subscription.grace_period_expires_date ?? null, asOf },
            willRenew: { value: !subscription.unsubscribe_detected_at, asOf },
            ...(subscription.refunded_at && {
              isRefunded: { value: true, asOf: subscription.refunded_at },
            }),
          }
        : [],
  );
  const purchases = Object.entries(subscriber.non_subscriptions).flatMap(([productId, entries]) =>
    entries.map((purchase) => createReport(productId, purchase)),
  );
  return [...periods, ...purchases];
}

/** Hashed, because the row outlives the account. */
function getProvisionalId(userId: string, productId: string, purchasedAt: Date): string {
  return `provisional-${hash('sha1', [userId, productId, purchasedAt.getTime()].join())}`;
}
