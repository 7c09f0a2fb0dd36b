import { getClientConfig } from '@combat/server/database/connection';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost/combat_dev';

const CONNECTION_HELP = `Set DATABASE_URL in .env or the environment, with a role that may create databases:
  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/combat_dev
To create such a role: createuser --createdb --pwprompt USER`;

/** The development database. Tests and benchmarks create their own on the same server. */
export function getDevDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres') || !getDatabaseName(databaseUrl))
    throw new Error(
      `DATABASE_URL is not a postgres:// URL with a database name.\n${CONNECTION_HELP}`,
    );
  return databaseUrl;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount !== 0) return;
  await queryServer(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // DROP's own FORCE option fails for a non-superuser while autovacuum is connected.
  await queryServer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await queryServer(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}

async function queryServer(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(getClientConfig(getDatabaseUrl('postgres')));
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as "${client.user}".\n${CONNECTION_HELP}`,
      { cause },
    );
  } finally {
    await client.end();
  }
}
