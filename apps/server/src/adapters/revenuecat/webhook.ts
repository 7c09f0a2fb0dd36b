import { hash, timingSafeEqual } from 'node:crypto';

import { ApiError } from '@combat/contract';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

import { createValidationError } from '../../http/errors';
import type {
  BillingWebhook,
  Observation,
  TransactionReport,
  Transfer,
} from '../../interfaces/billing-provider';
import { identifierSchema, removeBasePlan, storeSchema } from './fields';

const MAX_EPOCH_MS = Date.UTC(9999, 0);

const epochMsSchema = z
  .int()
  .min(0)
  .max(MAX_EPOCH_MS)
  .transform((epochMs) => new Date(epochMs));

const transactionTypeSchema = z.enum([
  'INITIAL_PURCHASE',
  'RENEWAL',
  'UNCANCELLATION',
  'SUBSCRIPTION_EXTENDED',
  'BILLING_ISSUE',
  'CANCELLATION',
  'SUBSCRIPTION_PAUSED',
  'EXPIRATION',
  'NON_RENEWING_PURCHASE',
  'REFUND_REVERSED',
]);

const envelopeSchema = z.object({
  event: z.object({ id: identifierSchema, type: identifierSchema }),
});

const transactionBodySchema = z.object({
  event: z.object({
    type: transactionTypeSchema,
    event_timestamp_ms: epochMsSchema,
    app_user_id: z.string().nullish(),
    aliases: z.array(z.string()).nullish(),
    product_id: identifierSchema,
    transaction_id: identifierSchema,
    original_transaction_id: identifierSchema.nullish(),
    purchased_at_ms: epochMsSchema.nullish(),
    expiration_at_ms: epochMsSchema.nullish(),
    grace_period_expiration_at_ms: epochMsSchema.nullish(),
    store: storeSchema,
    environment: z.string(),
    cancel_reason: z.string().nullish(),
  }),
});
type TransactionEvent = z.output<typeof transactionBodySchema>['event'];

const transferBodySchema = z.object({
  event: z.object({
    event_timestamp_ms: epochMsSchema,
    transferred_from: z.array(z.string()),
    transferred_to: z.array(z.string()),
    store: storeSchema.nullish(),
    environment: z.string().nullish(),
  }),
});

const getExpectedDigest = memoize(getDigest);

export function parseRevenueCatWebhook(
  expectedAuthorization: string,
  authorization: string | undefined,
  body: unknown,
): BillingWebhook {
  if (!timingSafeEqual(getDigest(authorization ?? ''), getExpectedDigest(expectedAuthorization))) {
    throw new ApiError(401, 'invalid_signature', 'authorization: Not the configured value');
  }
  const { id, type } = parseEvent(envelopeSchema, body);
  if (type === 'TRANSFER') return { id, type, transfer: parseTransfer(body) };
  if (!transactionTypeSchema.safeParse(type).success) return { id, type };
  return { id, type, transaction: toTransactionReport(parseEvent(transactionBodySchema, body)) };
}

function parseTransfer(body: unknown): Transfer | undefined {
  const event = parseEvent(transferBodySchema, body);
  const [toUserId] = listUserIds(event.transferred_to);
  if (toUserId === undefined) return undefined;
  return {
    fromUserIds: listUserIds(event.transferred_from),
    toUserId,
    store: event.store ?? null,
    isSandbox: event.environment ? event.environment !== 'PRODUCTION' : null,
    occurredAt: event.event_timestamp_ms,
  };
}

function toTransactionReport(event: TransactionEvent): TransactionReport {
  const { event_timestamp_ms: asOf, expiration_at_ms: expiresAt } = event;
  const [userId] = listUserIds([event.app_user_id, ...(event.aliases ?? [])]);
  return {
    id: event.transaction_id,
    originalId: event.original_transaction_id ?? null,
    isProvisional: false,
    productId: expiresAt ? removeBasePlan(event.product_id) : event.product_id,
    store: event.store,
    isSandbox: event.environment !== 'PRODUCTION',
    purchasedAt: event.purchased_at_ms ?? asOf,
    ...(userId && { userId: { value: userId, asOf } }),
    // Holds only until an event arrives that decides the expiry.
    ...(expiresAt && { expiresAt: { value: expiresAt, asOf: new Date(0) } }),
    ...getDecidedFields(event),
  };
}

/** The fields that each type of event has authority over. */
function getDecidedFields(event: TransactionEvent): Partial<TransactionReport> {
  const { event_timestamp_ms: asOf, expiration_at_ms: expiresAt } = event;
  const observeValue = <Value>(value: Value): Observation<Value> => ({ value, asOf });
  const expiry = expiresAt && { expiresAt: observeValue(expiresAt) };

  switch (event.type) {
    case 'INITIAL_PURCHASE':
    case 'RENEWAL':
    case 'UNCANCELLATION':
      return { ...expiry, willRenew: observeValue(true) };
    case 'SUBSCRIPTION_EXTENDED':
    case 'NON_RENEWING_PURCHASE':
      return { ...expiry };
    case 'BILLING_ISSUE':
      return {
        ...expiry,
        graceExpiresAt: observeValue(event.grace_period_expiration_at_ms ?? null),
      };
    case 'CANCELLATION':
      if (event.cancel_reason === 'CUSTOMER_SUPPORT') return { isRefunded: observeValue(true) };
      // After a billing error the store keeps trying to charge.
      return event.cancel_reason === 'BILLING_ERROR' ? {} : { willRenew: observeValue(false) };
    case 'SUBSCRIPTION_PAUSED':
      return { willRenew: observeValue(false) };
    case 'EXPIRATION':
      return {
        expiresAt: observeValue(expiresAt && expiresAt < asOf ? expiresAt : asOf),
        graceExpiresAt: observeValue(null),
        willRenew: observeValue(false),
      };
    case 'REFUND_REVERSED':
      return { ...expiry, isRefunded: observeValue(false) };
  }
}

/** Drops `$RCAnonymousID:` aliases, and every other id that this server did not issue. */
function listUserIds(appUserIds: readonly unknown[]): string[] {
  return appUserIds
    .map((appUserId) => String(appUserId).toLowerCase())
    .filter((appUserId) => z.regexes.guid.test(appUserId));
}

function parseEvent<Event>(schema: z.ZodType<{ event: Event }>, body: unknown): Event {
  const result = schema.safeParse(body);
  if (result.success) return result.data.event;
  throw createValidationError(
    Object.fromEntries(
      result.error.issues.map(({ path, message }) => [path.join('.') || 'body', message]),
    ),
  );
}

/** `timingSafeEqual` needs inputs of equal length. */
function getDigest(text: string): Buffer {
  return hash('sha256', text, 'buffer');
}
