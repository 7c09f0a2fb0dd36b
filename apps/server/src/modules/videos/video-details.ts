import type { VideoChapter } from '@combat/contract';
import { formatMatchup, hasPassed, SECOND_MS } from '@combat/domain';
import { type Selectable, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { Videos } from '../../database/generated-types';
import { createNotFoundError } from '../../http/errors';
import { measureRecordings } from '../media';
import { getStoredRange } from './video-columns';
import { describeVideos, selectListedVideos, type VideoRow } from './video-queries';

export type StoredVideo = Selectable<Videos>;

export function findStoredVideo(
  database: Database,
  videoId: string,
): Promise<StoredVideo | undefined> {
  return database.selectFrom('videos').selectAll().where('id', '=', videoId).executeTakeFirst();
}

/** An upcoming stream is announced; any other video is a secret until its publication time. */
export function isVisibleToFans({ isListed, kind, startsAt }: StoredVideo): boolean {
  return isListed && (kind === 'live' || hasPassed(startsAt, Date.now()));
}

export async function getVideoDetails(
  database: Database,
  videoId: string,
): Promise<VideoRow & { chapters: VideoChapter[]; nextVideo: VideoRow | null }> {
  const storedVideo = await findStoredVideo(database, videoId);
  const selection = selectListedVideos(database).selectAll().where('id', '=', videoId);
  const [video] = await describeVideos(database, selection);
  if (!storedVideo || !video || !isVisibleToFans(storedVideo)) throw createNotFoundError('video');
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
  const chapterStart = sql<Date>`coalesce(range_starts_at, started_at)`;
  const chapterEnd = sql<Date | null>`coalesce(range_ends_at, ended_at)`;
  const bouts = await database
    .selectFrom('bouts')
    .innerJoin('fighters as red', 'red.id', 'redFighterId')
    .innerJoin('fighters as blue', 'blue.id', 'blueFighterId')
    .leftJoin('videos', (join) => join.onRef('boutId', '=', 'bouts.id').on('assetId', '=', assetId))
    .select(['bouts.id', 'red.name as redName', 'blue.name as blueName'])
    .select([chapterStart.as('chapterStartsAt'), chapterEnd.as('chapterEndsAt')])
    .where('bouts.eventId', '=', eventId)
    .where('bouts.status', '<>', 'cancelled')
    .where(sql<boolean>`${chapterStart} < to_timestamp(${endMs / SECOND_MS})`)
    .where(sql<boolean>`(${chapterEnd} > to_timestamp(${startMs / SECOND_MS})) is not false`)
    .orderBy('chapterStartsAt')
    .execute();

  const measureUntil = (times: (Date | null)[]): ReturnType<typeof measureRecordings> =>
    measureRecordings(
      database,
      times.map((time) => ({
        assetId,
        range: { startMs, endMs: Math.min(time?.getTime() ?? Infinity, endMs) },
      })),
    );
  const [beforeStarts, beforeEnds] = await Promise.all([
    measureUntil(bouts.map((bout) => bout.chapterStartsAt)),
    measureUntil(bouts.map((bout) => bout.chapterEndsAt)),
  ]);
  return bouts.map((bout, index) => ({
    boutId: bout.id,
    title: formatMatchup(bout.redName, bout.blueName),
    startSec: beforeStarts[index]?.durationSec ?? 0,
    endSec: bout.chapterEndsAt && (beforeEnds[index]?.durationSec ?? 0),
  }));
}
