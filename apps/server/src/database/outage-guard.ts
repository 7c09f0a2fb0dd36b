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
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  changes.on('unreachable', () => {
    for (const client of acquiredClients) void client.end();
    acquiredClients.clear();
  });
  return {
    connect: () =>
      changes.isUnreachable
        ? Promise.reject(new DatabaseUnreachableError('The database accepts no connections'))
        : pool.connect(),
    end: () => pool.end(),
  };
}
