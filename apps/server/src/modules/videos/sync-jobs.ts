import { compact, partition, uniq } from 'es-toolkit';
import { type Expression, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { JobHandlers } from '../../server-module';
import { isStandaloneVideo } from './asset-sharing';
import { syncStandaloneVideo } from './standalone-videos';
import { syncEventVideos } from './sync-event-videos';

export const syncJobs: JobHandlers = {
  syncEventVideos: ({ database }, { eventId }) =>
    database.transaction().execute((transaction) => syncEventVideos(transaction, eventId)),
  syncAssetVideos: ({ database }, { assetId }) => syncVideos(database, sql`asset_id = ${assetId}`),
  syncFighterVideos: ({ database }, { fighterId }) =>
    syncVideos(
      database,
      sql`event_id in (
        select event_id from bouts where ${fighterId} in (red_fighter_id, blue_fighter_id)
      )`,
    ),
};

async function syncVideos(database: Database, condition: Expression<boolean>): Promise<void> {
  const videos = await database
    .selectFrom('videos')
    .select(['id', 'eventId', 'segmentId', 'streamId'])
    .where(condition)
    .execute();
  const [standaloneVideos, derivedVideos] = partition(videos, isStandaloneVideo);
  for (const { id } of standaloneVideos) {
    await database.transaction().execute((transaction) => syncStandaloneVideo(transaction, id));
  }
  for (const eventId of uniq(compact(derivedVideos.map((video) => video.eventId)))) {
    await database.transaction().execute((transaction) => syncEventVideos(transaction, eventId));
  }
}
