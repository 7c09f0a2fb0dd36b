import { SECOND_MS } from '@combat/domain';
import { z } from 'zod';

import { type BillingProvider, BillingProviderError } from '../../interfaces/billing-provider';
import { parseRevenueCatSubscriber } from './subscriber';
import { parseRevenueCatWebhook } from './webhook';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

export const revenueCatConfigSchema = z.object({
  REVENUECAT_SECRET_KEY: z.string(),
  /** The whole value of the Authorization header, as entered in RevenueCat's webhook settings. */
  REVENUECAT_WEBHOOK_AUTHORIZATION: z.string().min(32),
  REVENUECAT_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.revenuecat.com'),
});
type RevenueCatConfig = z.output<typeof revenueCatConfigSchema>;

export function createRevenueCatProvider(config: RevenueCatConfig): BillingProvider {
  return {
    requestIntervalMs: SECOND_MS,
    parseWebhook: (authorization, body) =>
      parseRevenueCatWebhook(config.REVENUECAT_WEBHOOK_AUTHORIZATION, authorization, body),
    async listTransactions(userId) {
      try {
        return parseRevenueCatSubscriber(userId, await fetchSubscriber(config, userId));
      } catch (error) {
        if (error instanceof BillingProviderError) throw error;
        const isTimeout = error instanceof Error && error.name === 'TimeoutError';
        throw new BillingProviderError(isTimeout ? 'timeout' : 'server_error', { cause: error });
      }
    },
  };
}

async function fetchSubscriber(config: RevenueCatConfig, userId: string): Promise<unknown> {
  const response = await fetch(new URL(`/v1/subscribers/${userId}`, config.REVENUECAT_API_URL), {
    headers: { authorization: `Bearer ${config.REVENUECAT_SECRET_KEY}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response.json();
  await response.body?.cancel();
  throw new BillingProviderError(response.status === 429 ? 'rate_limited' : 'server_error', {
    cause: new Error(`GET /v1/subscribers returned status ${response.status}`),
  });
}
