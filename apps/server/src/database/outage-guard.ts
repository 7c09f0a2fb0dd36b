import type pg from 'pg';

import type { ChangeListener } from './change-listener';

export class DatabaseUnreachableError extends Error {
  override name = 'DatabaseUnreachableError';
}

export interface ConnectionPool {
  connect(): Promise<pg.PoolClient>;
  end(): Promise<void>;
}

/**
 * Makes queries fail at once while the database is unreachable, so that the caches serve their
 * stale values. Without it, a query to a host that drops packets waits for TCP's 15-minute timeout.
 */
export function createGuardedPool(pool: pg.Pool, changes: ChangeListener): ConnectionPool {
  const clients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => clients.add(client));
  pool.on('remove', (client) => clients.delete(client));
  // A failover or a firewall restart silences idle connections too. `client.end` waits for a reply.
  changes.on('unresponsive', () => {
    for (const client of clients) client.connection.stream.destroy();
  });
  return {
    connect: () =>
      changes.isUnreachable
        ? Promise.reject(new DatabaseUnreachableError('The database accepts no connections'))
        : pool.connect(),
    end: () => pool.end(),
  };
}
