import type { Environment } from '../config/parse-environment';
import type { PaymentGateway } from '../interfaces/payment-gateway';

export async function createPaymentGateway(
  _environment: Environment,
): Promise<PaymentGateway | null> {
  return null;
}
