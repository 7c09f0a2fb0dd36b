import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDiskMediaStore } from '@combat/server/adapters/disk-media-store';
import { ChangeListener } from '@combat/server/database/change-listener';
import { createDatabase, createPool } from '@combat/server/database/connection';
import { createLogger } from '@combat/server/logger';

import { createMigratedDatabase } from '../../dev/temporary-database';

/** A database and a media directory that factories can fill and a production server accepts. */
export async function createProductionStorage() {
  const temporaryDatabase = await createMigratedDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'combat-media-'));
  const database = createDatabase(createPool(temporaryDatabase.url, 4, () => undefined));
  const changes = new ChangeListener(temporaryDatabase.url, createLogger('silent'));
  await changes.start();
  return {
    database,
    databaseUrl: temporaryDatabase.url,
    mediaDirectory,
    context: { database, changes, mediaStore: createDiskMediaStore(mediaDirectory) },
    async close() {
      await Promise.all([changes.stop(), database.destroy()]);
      await Promise.all([temporaryDatabase.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}
