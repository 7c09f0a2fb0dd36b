import { randomBytes } from 'node:crypto';

import { createDatabase, createPool } from '@combat/server/database/connection';
import { migrateDatabase } from '@combat/server/database/migrate';
import { markBundledCitiesLoaded } from '@combat/server/modules/locations';

import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from './database-server';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a copy of `templateName`, or an empty database without one. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `combat_temporary_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfAbsent(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** A server that starts on this database skips its background import of the world's cities. */
export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, 2, () => undefined);
  try {
    await migrateDatabase(pool);
    await markBundledCitiesLoaded(createDatabase(pool));
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  } finally {
    await pool.end();
  }
}
