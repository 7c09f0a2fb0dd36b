import {
  idSchema,
  type listPlaybackProgress,
  type PageQuery,
  timestampInputSchema,
} from '@combat/contract';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import type { HandlerOutput } from '../../http/router';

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

export function listProgress(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<HandlerOutput<typeof listPlaybackProgress>> {
  const selection = database
    .selectFrom('playbackProgress')
    .innerJoin('videos', 'videos.id', 'videoId')
    .select(['userId', 'videoId', 'positionSec', 'durationSec', 'updatedAt'])
    .where('userId', '=', userId)
    .where('isListed', '=', true);
  return selectPage(selection, query, 'desc', {
    updatedAt: timestampInputSchema,
    videoId: idSchema,
  });
}
