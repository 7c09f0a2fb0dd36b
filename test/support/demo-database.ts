import { createDiskMediaStore } from '@combat/server/adapters/disk-media-store';
import { createDatabase, createPool } from '@combat/server/database/connection';

import { seedDemoData } from '../../dev/server/demo';
import { prepareDevDatabase } from '../../dev/server/dev-schema';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/temporary-database';

export async function createDemoDatabase(mediaDirectory: string): Promise<TemporaryDatabase> {
  const demoDatabase = await createTemporaryDatabase();
  const pool = createPool(demoDatabase.url, 3, () => undefined);
  try {
    await prepareDevDatabase(pool);
    await seedDemoData({
      database: createDatabase(pool),
      mediaStore: createDiskMediaStore(mediaDirectory),
    });
  } finally {
    await pool.end();
  }
  return demoDatabase;
}
