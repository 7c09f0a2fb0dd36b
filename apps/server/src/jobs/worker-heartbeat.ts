import { addMs } from '@combat/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import type { ServerContext } from '../server-context';
import type { StopFunction } from '../server-module';
import { startPolling } from './polling';

const HEARTBEAT_INTERVAL_MS = 5000;
const MAX_MISSED_HEARTBEATS = 6;

/**
 * graphile-worker keeps a killed worker's jobs locked for 4 hours. Each worker therefore records a
 * heartbeat, and unlocks the jobs of any worker whose heartbeat has stopped for 30 s.
 */
export function startHeartbeat({ database, logger }: ServerContext, poolId: string): StopFunction {
  let hasPreviousHeartbeat = false;
  return startPolling(
    { logger, name: 'Worker heartbeat', intervalMs: HEARTBEAT_INTERVAL_MS },
    async () => {
      // After a database outage every heartbeat is old, so the others get one interval to write.
      const canUnlock = hasPreviousHeartbeat;
      hasPreviousHeartbeat = false;
      const updatedAt = new Date();
      await database
        .insertInto('workerHeartbeats')
        .values({ poolId, updatedAt })
        .onConflict((conflict) => conflict.column('poolId').doUpdateSet({ updatedAt }))
        .execute();
      hasPreviousHeartbeat = true;
      if (canUnlock)
        await unlockStoppedWorkers(
          database,
          addMs(updatedAt, -MAX_MISSED_HEARTBEATS * HEARTBEAT_INTERVAL_MS),
        );
    },
  );
}

/** The runner with `poolId` must have stopped. */
export async function unlockJobs(database: Database, poolId: string): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${[poolId]})`.execute(database);
}

async function unlockStoppedWorkers(database: Database, cutoff: Date): Promise<void> {
  await sql`
    with stopped as (delete from worker_heartbeats where updated_at < ${cutoff} returning pool_id)
    select graphile_worker.force_unlock_workers(array_agg(pool_id)) from stopped having count(*) > 0
  `.execute(database);
}
