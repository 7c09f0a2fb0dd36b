import { databaseConfigSchema } from '../config/core-config';
import { parseEnvironment } from '../config/parse-environment';
import { createDatabase, createPool, type Database } from '../database/connection';
import { migrateDatabase } from '../database/migrate';

const COMMAND_POOL_SIZE = 3;

/** Runs `action` on the migrated database at DATABASE_URL, and closes the connections. */
export async function withDatabase(
  action: (database: Database) => void | Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(databaseConfigSchema, process.env);
  const pool = createPool(DATABASE_URL, COMMAND_POOL_SIZE, (error) => console.error(error.message));
  try {
    await migrateDatabase(pool).catch((cause: unknown) => {
      throw new Error('Cannot prepare the database at DATABASE_URL', { cause });
    });
    await action(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
