import { z } from 'zod';

export const billingConfigSchema = z.object({
  /** Comma-separated email addresses of the accounts that a store's sandbox purchases unlock. */
  BILLING_SANDBOX_ACCOUNTS: z
    .string()
    .transform((list) => list.split(',').map((email) => email.trim().toLowerCase()))
    .pipe(z.array(z.email()))
    .default([]),
});
