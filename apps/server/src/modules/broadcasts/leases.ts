import { randomUUID } from 'node:crypto';

import type { BroadcastHealth } from '@combat/contract/admin';
import { addMs, SECOND_MS } from '@combat/domain';
import { sql, type Updateable } from 'kysely';

import type { Database } from '../../database/connection';
import type { Broadcasts } from '../../database/generated-types';
import type { BroadcastRow } from './broadcasts';

export const LEASE_DURATION_MS = 5 * SECOND_MS;

/** A broadcast as it was when this worker acquired its lease. */
export type LeasedBroadcast = BroadcastRow & { leaseId: string };

/** The broadcast has ended, or another worker has taken it over. */
export class LeaseLostError extends Error {
  override readonly name = 'LeaseLostError';
}

/** Takes at most one open broadcast that no worker holds, so that several spread over the workers. */
export function acquireLease(
  database: Database,
  excludedIds: readonly string[],
): Promise<LeasedBroadcast | undefined> {
  const candidate = database
    .selectFrom('broadcasts')
    .select('id')
    .where('endedAt', 'is', null)
    .where('leaseExpiresAt', '<=', new Date())
    .where(sql<boolean>`id <> all(${excludedIds})`)
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('broadcasts')
    .set({ leaseId: randomUUID(), leaseExpiresAt: addMs(Date.now(), LEASE_DURATION_MS) })
    .where('id', '=', candidate)
    .returningAll()
    .$castTo<LeasedBroadcast>()
    .executeTakeFirst();
}

export function renewLease(
  database: Database,
  broadcast: LeasedBroadcast,
  health: BroadcastHealth,
): Promise<void> {
  const leaseExpiresAt = addMs(Date.now(), LEASE_DURATION_MS);
  return updateLeasedBroadcast(database, broadcast, { leaseExpiresAt, health });
}

export function releaseLease(database: Database, broadcast: LeasedBroadcast): Promise<void> {
  return updateLeasedBroadcast(database, broadcast, { leaseId: null, leaseExpiresAt: new Date() });
}

/** In a transaction, the row lock also fences the later writes: no takeover precedes the commit. */
export async function updateLeasedBroadcast(
  database: Database,
  { id, leaseId }: LeasedBroadcast,
  columns: Updateable<Broadcasts>,
): Promise<void> {
  await database
    .updateTable('broadcasts')
    .set({ leaseId, ...columns })
    .where('id', '=', id)
    .where('leaseId', '=', leaseId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new LeaseLostError(`Lost the lease on broadcast ${id}`));
}
