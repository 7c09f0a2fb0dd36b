import { addMs, SECOND_MS } from '@combat/domain';

import type { Database } from '../../database/connection';
import { startPolling } from '../../jobs/polling';
import type { ServerContext } from '../../server-context';
import type { StopFunction } from '../../server-module';
import { failExpiredOrders } from './order-transitions';

/** How long after its expiry an order's cancellation job may still find it paid. */
const GRACE_PERIOD_MS = 20 * SECOND_MS;
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/**
 * While the payment provider hangs, each cancellation job takes a whole timeout, and seats would
 * stay reserved behind that backlog. This frees them; the jobs still cancel the payments later.
 */
export function startOverdueOrderService({ database, logger }: ServerContext): StopFunction {
  const options = { logger, name: 'Release of overdue seats', intervalMs: POLL_INTERVAL_MS };
  return startPolling(options, () => failOverdueOrders(database));
}

async function failOverdueOrders(database: Database): Promise<void> {
  const cutoff = addMs(Date.now(), -GRACE_PERIOD_MS);
  const tiers = await database
    .selectFrom('ticketOrders')
    .select('tierId')
    .distinct()
    .where('status', '=', 'pending')
    .where('expiresAt', '<', cutoff)
    .execute();
  for (const { tierId } of tiers) await failExpiredOrders(database, tierId, cutoff);
}
