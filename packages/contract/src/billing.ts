import { CHECKOUT_STATUSES, ENTITLEMENTS, PURCHASE_STATUSES } from '@combat/domain';
import { z } from 'zod';

import { createOpenEnum, defineEndpoint, idSchema, timestampSchema } from './core';

/** `eventId` names a pay-per-view, and null the subscription. */
const storeItemSchema = z.object({ eventId: idSchema.nullable() });

export const purchaseSchema = z.object({
  id: z.string(),
  /** Null for a deleted account, and for a sandbox purchase that unlocked nothing. */
  userId: idSchema.nullable(),
  kind: createOpenEnum(['ppv']),
  storeTransactionId: z.string(),
  /** Null while the product is mapped to no event. */
  eventId: idSchema.nullable(),
  eventName: z.string().nullable(),
  status: createOpenEnum(PURCHASE_STATUSES),
  purchasedAt: timestampSchema,
});
export type Purchase = z.output<typeof purchaseSchema>;

export const billingSummarySchema = z.object({
  entitlement: createOpenEnum(ENTITLEMENTS),
  /** The events whose pay-per-view the account can watch, temporary access included. */
  ppvEventIds: z.array(idSchema).readonly(),
  subscription: z
    .object({
      /** In a grace period, the end of that period. */
      expiresAt: timestampSchema,
      willRenew: z.boolean(),
      /** Null for temporary access. */
      store: z.string().nullable(),
    })
    .nullable(),
  purchases: z.array(purchaseSchema),
  checkouts: z.array(storeItemSchema.extend({ status: createOpenEnum(CHECKOUT_STATUSES) })),
  isRefreshPending: z.boolean(),
});
export type BillingSummary = z.output<typeof billingSummarySchema>;

export const getBillingAvailability = defineEndpoint({
  method: 'GET',
  path: '/v1/billing/availability',
  summary: 'Get whether subscriptions and pay-per-views can be bought',
  access: 'public',
  response: z.object({ unavailableMessage: z.string().nullable() }),
  tags: ['products'],
});

export const getMyBilling = defineEndpoint({
  method: 'GET',
  path: '/v1/me/billing',
  summary: 'Get the subscription, purchases and unconfirmed payments of the signed-in user',
  access: 'user',
  response: billingSummarySchema,
  tags: ['my-billing'],
});

export const checkPurchase = defineEndpoint({
  method: 'POST',
  path: '/v1/me/billing/purchase-checks',
  summary: 'Check that an item can be bought, before the store sheet opens',
  access: 'user',
  body: storeItemSchema,
});

export const reportCheckout = defineEndpoint({
  method: 'POST',
  path: '/v1/me/billing/checkouts',
  summary: 'Report a payment that the provider has yet to confirm; this grants nothing',
  access: 'user',
  body: storeItemSchema.extend({ status: z.enum(CHECKOUT_STATUSES) }),
  tags: ['my-billing'],
});

export const refreshMyBilling = defineEndpoint({
  method: 'POST',
  path: '/v1/me/billing/refreshes',
  summary: 'Queue a rebuild of the purchases and entitlement from the provider',
  access: 'user',
  tags: ['my-billing'],
});
