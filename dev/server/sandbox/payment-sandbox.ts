import { html } from '@combat/server/http/html';
import type { PaymentGateway } from '@combat/server/interfaces/payment-gateway';

import type { Sandbox, SandboxOptions } from './sandbox';

export interface PaymentSandbox extends Sandbox {
  gateway: PaymentGateway;
}

export async function createPaymentSandbox(_options: SandboxOptions): Promise<PaymentSandbox> {
  return { title: 'Payment', gateway: {}, registerRoutes() {}, renderPanel: () => html`` };
}
