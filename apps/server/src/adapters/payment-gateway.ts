import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config/parse-environment';
import type { PaymentGateway } from '../interfaces/payment-gateway';

const stripeConfigSchema = z.object({
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'Expected a secret or restricted key'),
  // The server sends this one to every buyer, so a secret key here would be a leak.
  STRIPE_PUBLISHABLE_KEY: z.string().startsWith('pk_'),
  STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  STRIPE_API_URL: z.url().default('https://api.stripe.com'),
});

/** Returns null, which disables ticket sales, when none of the variables is set. */
export async function createPaymentGateway(
  environment: Environment,
): Promise<PaymentGateway | null> {
  if (!Object.keys(stripeConfigSchema.shape).some((name) => environment[name])) return null;
  const config = parseEnvironment(stripeConfigSchema, environment);
  const { createStripeGateway } = await import('./stripe-gateway');
  return createStripeGateway({
    secretKey: config.STRIPE_SECRET_KEY,
    publishableKey: config.STRIPE_PUBLISHABLE_KEY,
    webhookSecret: config.STRIPE_WEBHOOK_SECRET,
    apiUrl: config.STRIPE_API_URL,
  });
}
