import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../../../dev/temporary-database';
import { startDatabaseProxy } from '../../../../test/support/faults/database-proxy';
import { createLogger } from '../logger';
import { ChangeListener } from './change-listener';
import { createDatabase, createPool } from './connection';
import { createGuardedPool } from './outage-guard';

const POOL_SIZE = 3;

test('queries resume when the open connections go silent while new ones are accepted', async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  const proxy = await startDatabaseProxy(temporaryDatabase.url);
  const changes = new ChangeListener(proxy.url, createLogger('silent'));
  const pool = createPool(proxy.url, POOL_SIZE, () => undefined);
  const database = createDatabase(createGuardedPool(pool, changes));
  await changes.start();
  onTestFinished(async () => {
    await proxy.close();
    await Promise.all([changes.stop(), database.destroy()]);
    await temporaryDatabase.drop();
  });
  const runQuery = () => sql`select pg_sleep(0.05)`.execute(database);
  const runOnEveryConnection = () => Promise.all(range(POOL_SIZE).map(runQuery));
  await runOnEveryConnection();

  proxy.setFault('hang');
  proxy.setFault(null);

  await expect(runQuery()).rejects.toThrow('Connection terminated');
  await changes.flush();
  await expect(runOnEveryConnection()).resolves.toHaveLength(POOL_SIZE);
});
