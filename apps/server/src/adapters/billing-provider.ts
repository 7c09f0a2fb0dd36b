import { type Environment, parseEnvironment } from '../config/parse-environment';
import type { BillingProvider } from '../interfaces/billing-provider';
import { createRevenueCatProvider, revenueCatConfigSchema } from './revenuecat/provider';

/** Null when RevenueCat has no settings. Throws when it has only some of them. */
export function createBillingProvider(environment: Environment): BillingProvider | null {
  if (!environment.REVENUECAT_SECRET_KEY && !environment.REVENUECAT_WEBHOOK_AUTHORIZATION) {
    return null;
  }
  return createRevenueCatProvider(parseEnvironment(revenueCatConfigSchema, environment));
}
