import { userInfo } from 'node:os';

import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';

import type { DB } from './generated-types';

/** Also accepts a `Transaction`. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const CONNECTION_TIMEOUT_MS = 5000;

const SESSION_OPTIONS = [
  // JIT compilation takes longer than any of this server's queries.
  '-c jit=off',
  // PostgreSQL releases the row locks of a host that lost power after 25 s, instead of 2 hours.
  '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3',
].join(' ');

// libpq defaults to the operating system's user name; pg reads only USER, which may be unset.
pg.defaults.user ??= userInfo().username;
// Counts and sums are far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg's default parser shifts a calendar date into the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  onError: (error: Error) => void,
): pg.Pool {
  const pool = new pg.Pool({
    ...getClientConfig(databaseUrl),
    max: maxConnections,
    options: SESSION_OPTIONS,
  });
  // Without both listeners, a lost connection is an unhandled 'error' event that ends the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
