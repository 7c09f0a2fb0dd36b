import type { ReactNode } from 'react';

import type { StoreItemStatus } from '../queries/billing';
import { Notice } from '../ui';

const MESSAGES: Partial<Record<StoreItemStatus, string>> = {
  confirming:
    'Confirming your purchase. This usually takes under a minute, and you won’t be charged again.',
  awaiting_approval:
    'Your payment is waiting for approval. You can watch as soon as the store confirms it.',
};

/** Explains a payment that has not unlocked its item yet. */
export function CheckoutNotice({ status }: { status: StoreItemStatus }): ReactNode {
  const message = MESSAGES[status];
  return message === undefined ? null : <Notice message={message} />;
}
