import { setStaffRole } from '@combat/server/modules/accounts';
import type { ServerContext } from '@combat/server/server-context';
import { sql } from 'kysely';

import { createArtwork } from './artwork';
import { DEMO_ADMIN_EMAIL, type DemoSeed } from './demo-seed';
import { seedEvents } from './seed-events';
import { seedFighters } from './seed-fighters';
import { seedNews } from './seed-news';
import { seedPhotos } from './seed-photos';
import { seedPicks } from './seed-picks';
import { seedPurchases } from './seed-purchases';
import { seedTickets } from './seed-tickets';
import { seedVenues } from './seed-venues';
import { seedVideos } from './seed-videos';

/** Seeds a new database, and on later starts adds what keeps a live event and upcoming ones. */
export async function seedDemoData({
  database,
  mediaStore,
}: Pick<ServerContext, 'database' | 'mediaStore'>): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await sql`create table if not exists dev.demo_marker (is_seeded boolean primary key)`.execute(
      transaction,
    );
    const { numAffectedRows } =
      await sql`insert into dev.demo_marker values (true) on conflict do nothing`.execute(
        transaction,
      );
    const seed: DemoSeed = {
      transaction,
      mediaStore,
      artwork: createArtwork(mediaStore),
      now: new Date(),
      isFirstRun: numAffectedRows === 1n,
    };

    if (seed.isFirstRun) {
      await setStaffRole(transaction, DEMO_ADMIN_EMAIL, 'admin');
      await seedFighters(seed);
    }
    const newEventIds = await seedEvents(seed);
    for (const seedContent of [
      seedVideos,
      seedNews,
      seedPhotos,
      seedVenues,
      seedTickets,
      seedPicks,
      seedPurchases,
    ]) {
      await seedContent(seed, newEventIds);
    }
  });
  await sql`analyze`.execute(database);
}
