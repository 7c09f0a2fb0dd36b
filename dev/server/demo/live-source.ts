import { MINUTE_MS } from '@combat/domain';
import type { Database } from '@combat/server/database/connection';
import { startPolling } from '@combat/server/jobs/polling';
import type { ServerContext } from '@combat/server/server-context';
import type { StopFunction } from '@combat/server/server-module';
import { limitAsync } from 'es-toolkit';

import { appendClip, CLIP_DIRECTORY } from './clip';

const POLLING_INTERVAL_MS = 500;

/** A longer pause, such as a restart on the next day, leaves a gap as an encoder outage would. */
const MAX_CATCH_UP_MS = 20 * MINUTE_MS;

/** Stands in for the encoder and ffmpeg on each demo feed whose stream is live. */
export async function startDemoLiveSource({
  database,
  logger,
}: Pick<ServerContext, 'database' | 'logger'>): Promise<StopFunction> {
  const options = { logger, name: 'Demo live source', intervalMs: POLLING_INTERVAL_MS };
  await extendDemoFeeds(database);
  return startPolling(options, () => extendDemoFeeds(database));
}

/** Calls run one at a time: an asset has one writer, and tests call this beside the polling. */
export const extendDemoFeeds = limitAsync(appendDueMediaSegments, 1);

async function appendDueMediaSegments(database: Database): Promise<void> {
  const feeds = await database
    .selectFrom('videos')
    .innerJoin('mediaAssets', 'mediaAssets.id', 'assetId')
    .select('mediaAssets.id')
    .distinct()
    .where('kind', '=', 'live')
    .where('startsAt', '<=', new Date())
    .where('directory', '=', CLIP_DIRECTORY)
    .where('endedAt', 'is', null)
    .execute();
  for (const { id } of feeds) {
    await appendClip(database, id, { startMs: Date.now() - MAX_CATCH_UP_MS, endMs: Date.now() });
  }
}
