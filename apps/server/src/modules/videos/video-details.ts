import type { VideoChapter } from '@combat/contract';
import { formatMatchup, hasPassed } from '@combat/domain';
import { type Selectable, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { Videos } from '../../database/generated-types';
import { createNotFoundError } from '../../http/errors';
import { measureRangeSec } from '../media';
import { getStoredRange } from './video-columns';
import { describeVideos, selectListedVideos, type VideoRow } from './video-queries';

export type StoredVideo = Selectable<Videos>;

/** Undefined for a video that fans cannot see: hidden, without media or not yet published. */
export async function findVisibleVideo(
  database: Database,
  videoId: string,
): Promise<StoredVideo | undefined> {
  const video = await selectListedVideos(database)
    .selectAll()
    .where('id', '=', videoId)
    .executeTakeFirst();
  return video && (video.kind === 'live' || hasPassed(video.startsAt, Date.now()))
    ? video
    : undefined;
}

export async function getVideoDetails(
  database: Database,
  videoId: string,
): Promise<VideoRow & { chapters: VideoChapter[]; nextVideo: VideoRow | null }> {
  const storedVideo = await findVisibleVideo(database, videoId);
  const selection = selectListedVideos(database).selectAll().where('id', '=', videoId);
  const [video] = await describeVideos(database, selection);
  if (!storedVideo || !video) throw createNotFoundError('video');
  const [chapters, nextVideo] = await Promise.all([
    listChapters(database, storedVideo),
    findNextStream(database, storedVideo),
  ]);
  return { ...video, chapters, nextVideo: nextVideo ?? null };
}

async function findNextStream(
  database: Database,
  video: StoredVideo,
): Promise<VideoRow | undefined> {
  if (video.segmentId === null) return undefined;
  const selection = selectListedVideos(database)
    .selectAll()
    .where('eventId', '=', video.eventId)
    .where('segmentId', 'is not', null)
    .where('startsAt', '>', video.startsAt)
    .orderBy('startsAt')
    .limit(1);
  return (await describeVideos(database, selection))[0];
}

/** A chapter has the boundaries of the bout's video, and the bout's own times until that exists. */
async function listChapters(database: Database, video: StoredVideo): Promise<VideoChapter[]> {
  const { assetId, eventId, kind } = video;
  if (assetId === null || (kind !== 'live' && kind !== 'replay')) return [];
  const { startMs, endMs } = getStoredRange(video);
  const bouts = await database
    .selectFrom('bouts')
    .innerJoin('fighters as red', 'red.id', 'redFighterId')
    .innerJoin('fighters as blue', 'blue.id', 'blueFighterId')
    .leftJoin('videos', (join) => join.onRef('boutId', '=', 'bouts.id').on('assetId', '=', assetId))
    .select(['bouts.id', 'red.name as redName', 'blue.name as blueName'])
    .select([
      sql<Date>`coalesce(range_starts_at, started_at)`.as('chapterStartsAt'),
      sql<Date | null>`coalesce(range_ends_at, ended_at)`.as('chapterEndsAt'),
    ])
    .where('bouts.eventId', '=', eventId)
    .where('bouts.status', '<>', 'cancelled')
    .where(sql<boolean>`coalesce(range_starts_at, started_at) is not null`)
    .orderBy('chapterStartsAt')
    .execute();

  const measurePositionSec = (time: Date): Promise<number> =>
    measureRangeSec(database, assetId, { startMs, endMs: Math.min(time.getTime(), endMs) });
  const chapters: VideoChapter[] = [];
  for (const { id, redName, blueName, chapterStartsAt, chapterEndsAt } of bouts) {
    const isInRange =
      chapterStartsAt.getTime() < endMs && (chapterEndsAt?.getTime() ?? Infinity) > startMs;
    if (!isInRange) continue;
    chapters.push({
      boutId: id,
      title: formatMatchup(redName, blueName),
      startSec: await measurePositionSec(chapterStartsAt),
      endSec: chapterEndsAt && (await measurePositionSec(chapterEndsAt)),
    });
  }
  return chapters;
}
