import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';

import { createDatabase } from './connection';
import { MIGRATIONS } from './migrations';

/** Safe when several processes start together. Needs a pool of at least two connections. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const migrator = new Migrator({
      db: createDatabase(pool).withoutPlugins(),
      provider: { getMigrations: () => Promise.resolve(createMigrations()) },
    });
    const { error, results } = await migrator.migrateToLatest();
    if (error) {
      throw new Error(`Migration ${results?.at(-1)?.migrationName ?? 'set-up'} failed`, {
        cause: error,
      });
    }
  } finally {
    // Closing the connection releases the advisory lock.
    lockClient.release(true);
  }
}

function createMigrations(): Record<string, Migration> {
  return Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
      name,
      { up: async (database) => void (await sql.raw(statements).execute(database)) },
    ]),
  );
}
