import { ApiError } from '@combat/contract';

import type { BillingProvider } from '../../interfaces/billing-provider';
import type { ServerContext } from '../../server-context';

export const UNAVAILABLE_MESSAGE = 'Subscriptions and pay-per-views aren’t on sale yet.';

export function requireBillingProvider({ billingProvider }: ServerContext): BillingProvider {
  if (!billingProvider) throw new ApiError(503, 'billing_unavailable', UNAVAILABLE_MESSAGE);
  return billingProvider;
}
