import { sql } from 'kysely';

import type { Database } from '../../database/connection';

const LOCK_KEY = sql`hashtext('alert-delivery')`;

/**
 * Runs `task` unless another job, in any process, is delivering. The lock belongs to the connection
 * that `task` receives, so it ends with a killed process, and `task` cannot write without it.
 */
export async function runWithDeliveryLock(
  database: Database,
  task: (connection: Database) => Promise<void>,
): Promise<void> {
  await database.connection().execute(async (connection) => {
    const { isLocked } = await connection
      .selectNoFrom(sql<boolean>`pg_try_advisory_lock(${LOCK_KEY})`.as('isLocked'))
      .executeTakeFirstOrThrow();
    if (!isLocked) return;
    try {
      // A host that loses power closes no connection. One request to the push service is shorter.
      await sql`set idle_session_timeout = '60s'`.execute(connection);
      await task(connection);
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(connection);
      await sql`reset idle_session_timeout`.execute(connection);
    }
  });
}
