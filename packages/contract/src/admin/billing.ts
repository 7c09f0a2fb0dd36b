import { z } from 'zod';

import { billingSummarySchema, purchaseSchema } from '../billing';
import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../core';
import { adminListQuerySchema, createAdminListSchema } from './resource';

const listQuerySchema = adminListQuerySchema.omit({ ids: true });

const adminPurchaseSchema = purchaseSchema.extend({
  email: z.string().nullable(),
  productId: z.string(),
  store: z.string(),
  isSandbox: z.boolean(),
});
export type AdminPurchase = z.output<typeof adminPurchaseSchema>;

export const listPurchases = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/purchases',
  summary: 'List pay-per-view purchases; q is a transaction id or the start of an email address',
  access: 'admin',
  query: listQuerySchema.extend({
    sort: z.enum(['purchasedAt']).default('purchasedAt'),
    eventId: idSchema.optional(),
  }),
  response: createAdminListSchema(adminPurchaseSchema),
});

export const getPurchaseCounts = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/events/:id/purchase-counts',
  summary: 'Count the pay-per-view purchases of an event, in total and per five minutes',
  access: 'editor',
  params: idParamsSchema,
  response: z.object({
    totalCount: z.int(),
    points: z.array(z.object({ time: timestampSchema, purchaseCount: z.int() })),
  }),
});

const pendingBuyerSchema = z.object({
  id: idSchema,
  userId: idSchema,
  email: z.string(),
  /** Null for the subscription. */
  eventName: z.string().nullable(),
  createdAt: timestampSchema,
  temporaryAccessUntil: timestampSchema.nullable(),
});
export type PendingBuyer = z.output<typeof pendingBuyerSchema>;

export const listPendingBuyers = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/pending-buyers',
  summary: 'List payments that the provider has not confirmed; q is the start of an email address',
  access: 'admin',
  query: listQuerySchema.extend({ sort: z.enum(['createdAt']).default('createdAt') }),
  response: createAdminListSchema(pendingBuyerSchema),
});

export const getBillingStatus = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/billing-status',
  summary: 'Get the signs of a provider outage',
  access: 'admin',
  response: z.object({
    isConfigured: z.boolean(),
    lastWebhookAt: timestampSchema.nullable(),
    pendingBuyerCount: z.int(),
  }),
});

export const grantTemporaryAccess = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/users/:id/temporary-access',
  summary: 'Grant temporary access to one pending buyer',
  access: 'admin',
  params: idParamsSchema,
});

export const grantTemporaryAccessToAll = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/pending-buyers/temporary-access',
  summary: 'Grant temporary access to all pending buyers',
  access: 'admin',
});

const unmappedProductSchema = z.object({
  /** The store's product id. */
  id: z.string(),
  purchaseCount: z.int(),
  lastPurchasedAt: timestampSchema,
  /** Present once staff have mapped the product. */
  eventName: z.string().nullable(),
});
export type UnmappedProduct = z.output<typeof unmappedProductSchema>;

export const listUnmappedProducts = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/unmapped-products',
  summary: 'List purchased products that no event names as its pay-per-view product',
  access: 'admin',
  query: listQuerySchema.extend({ sort: unmappedProductSchema.keyof().default('id') }),
  response: createAdminListSchema(unmappedProductSchema),
});

export const setProductMapping = defineEndpoint({
  method: 'PUT',
  path: '/v1/admin/product-mappings',
  summary: 'Set or remove the event that a store product unlocks',
  access: 'admin',
  body: z.object({ productId: createTextSchema(500), eventId: idSchema.nullable() }),
});

export const getUserBilling = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/users/:id/billing',
  summary: 'Get the entitlement and purchases of an account',
  access: 'admin',
  params: idParamsSchema,
  response: billingSummarySchema.extend({ refreshedAt: timestampSchema.nullable() }),
});

export const refreshUserBilling = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/users/:id/billing/refreshes',
  summary: 'Refresh the entitlement and purchases of an account from the store',
  access: 'admin',
  params: idParamsSchema,
});
