import { defineEndpoint, idSchema } from '@combat/contract';
import { z } from 'zod';

export const SANDBOX_CURRENCY = 'EUR';
export const SANDBOX_PPV_PRICE = 24.99;
export const SANDBOX_MONTHLY_PLAN = { id: 'subscription_1m', monthCount: 1, price: 9.99 } as const;
export const SANDBOX_PLANS = [
  { id: 'subscription_12m', monthCount: 12, price: 95.99 },
  { id: 'subscription_6m', monthCount: 6, price: 53.99 },
  SANDBOX_MONTHLY_PLAN,
] as const;

/** `storeAccountId` stands for the device's Apple ID or Google account. */
const buyerSchema = z.object({ userId: idSchema, storeAccountId: z.string().min(1).max(100) });

export const createSandboxPurchase = defineEndpoint({
  method: 'POST',
  path: '/dev/billing/purchases',
  summary: 'Buy a product in the sandbox store',
  access: 'public',
  body: buyerSchema.extend({ productId: z.string().min(1).max(200), needsApproval: z.boolean() }),
  response: z.object({ outcome: z.enum(['purchased', 'pending', 'already_owned']) }),
});

export const restoreSandboxPurchases = defineEndpoint({
  method: 'POST',
  path: '/dev/billing/restorations',
  summary: 'Move the purchases of a store account to a user',
  access: 'public',
  body: buyerSchema,
});

export const getSandboxEntitlements = defineEndpoint({
  method: 'GET',
  path: '/dev/billing/entitlements',
  summary: 'List the products that a user has in the sandbox store',
  access: 'public',
  query: z.object({ userId: idSchema }),
  response: z.object({ productIds: z.array(z.string()) }),
});
