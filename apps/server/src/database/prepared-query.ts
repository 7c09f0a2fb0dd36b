import { hash } from 'node:crypto';

import { memoize } from 'es-toolkit';
import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import { createDatabase, type Database } from './connection';
import type { ConnectionPool } from './outage-guard';

/**
 * Returns a `Database` whose statements are parsed and planned once per connection. Each distinct
 * SQL text stays prepared, so use it only for a fixed text: `= any(array)`, never an `in` list.
 */
export function createPreparedDatabase(pool: ConnectionPool): Database {
  const getStatementName = memoize((text: string) => hash('sha1', text));
  return createDatabase({
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: getStatementName(text), text, values });
      return {
        query: query as unknown as PostgresPoolClient['query'],
        release: () => client.release(),
      };
    },
    end: () => pool.end(),
  });
}
