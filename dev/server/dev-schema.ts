import { migrateDatabase } from '@combat/server/database/migrate';
import { isProductionDatabase } from '@combat/server/database/production-marker';
import type pg from 'pg';

export async function assertNotProductionDatabase(pool: pg.Pool): Promise<void> {
  if (await isProductionDatabase(pool)) {
    throw new Error(
      'A production server has used the database at DATABASE_URL. Choose another database for development.',
    );
  }
}

/** Migrates the database and adds the `dev` schema, in which the fakes keep their state. */
export async function prepareDevDatabase(pool: pg.Pool): Promise<void> {
  await assertNotProductionDatabase(pool);
  await migrateDatabase(pool);
  await pool.query('create schema if not exists dev');
}
