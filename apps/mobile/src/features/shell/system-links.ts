import { PAYMENT_RETURN_PATH } from '../../interfaces/payment-service';

/** The return link of 3-D Secure is for the payment SDK. It must not navigate away from checkout. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(PAYMENT_RETURN_PATH)) return path;
  return initial ? '/tickets' : null;
}
