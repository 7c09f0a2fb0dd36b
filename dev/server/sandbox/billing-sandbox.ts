import { html } from '@combat/server/http/html';
import type { BillingProvider } from '@combat/server/interfaces/billing-provider';

import type { Sandbox, SandboxOptions } from './sandbox';

export interface BillingSandbox extends Sandbox {
  provider: BillingProvider;
}

export async function createBillingSandbox(_options: SandboxOptions): Promise<BillingSandbox> {
  return { title: 'Billing', provider: {}, registerRoutes() {}, renderPanel: () => html`` };
}
