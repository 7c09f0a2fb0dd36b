import pg from 'pg';

import { startTcpProxy } from './tcp-proxy';

/** The returned `url` reaches the database at `databaseUrl` through a proxy that can fail. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = proxy.host;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}
