import { addMs, DAY_MS } from '@combat/domain';

import type { ServerContext } from '../../server-context';
import { BILLING_CHANGE } from './billing-change';

const WEBHOOK_RETENTION_MS = 90 * DAY_MS;

/** No webhook says that a parent or a bank declined, so the request lapses by itself. */
const APPROVAL_TIMEOUT_MS = 3 * DAY_MS;

export async function deleteExpiredBillingRows({ database }: ServerContext): Promise<void> {
  await database
    .deleteFrom('billingWebhooks')
    .where('receivedAt', '<', addMs(Date.now(), -WEBHOOK_RETENTION_MS))
    .execute();
  await database
    .deleteFrom('checkouts')
    .where('status', '=', 'awaiting_approval')
    .where('createdAt', '<', addMs(Date.now(), -APPROVAL_TIMEOUT_MS))
    .returning(BILLING_CHANGE.as('notification'))
    .execute();
}
