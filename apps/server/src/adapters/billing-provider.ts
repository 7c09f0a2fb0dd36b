import type { Environment } from '../config/parse-environment';
import type { BillingProvider } from '../interfaces/billing-provider';

export async function createBillingProvider(
  _environment: Environment,
): Promise<BillingProvider | null> {
  return null;
}
