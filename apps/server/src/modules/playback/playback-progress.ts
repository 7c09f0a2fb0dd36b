import type { listPlaybackProgress, PageQuery } from '@combat/contract';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../database/pagination';
import type { HandlerOutput } from '../../http/router';
import { videoCursorSchema } from '../videos';

export async function saveProgress(
  database: Database,
  key: { userId: string; videoId: string },
  positionSec: number,
): Promise<void> {
  const values = { positionSec, updatedAt: new Date() };
  await database
    .insertInto('playbackProgress')
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(['userId', 'videoId']).doUpdateSet(values))
    .execute();
}

export async function listProgress(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<HandlerOutput<typeof listPlaybackProgress>> {
  let selection = database
    .selectFrom('playbackProgress')
    .innerJoin('videos', 'videos.id', 'videoId')
    .select(['videoId', 'positionSec', 'durationSec', 'updatedAt'])
    .where('userId', '=', userId)
    .where('isListed', '=', true)
    .orderBy('updatedAt', 'desc')
    .orderBy('videoId', 'desc')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, videoCursorSchema);
  if (sortKey) {
    const [updatedAtMs, videoId] = sortKey;
    selection = selection.where(
      sql<boolean>`(updated_at, video_id) < (${new Date(updatedAtMs)}, ${videoId})`,
    );
  }
  const rows = await selection.execute();
  return createPage(rows, limit, (row) => [row.updatedAt.getTime(), row.videoId]);
}
