import { adjustRange, brand, type TimeRange } from '@combat/domain';
import type { Insertable } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import type { Videos } from '../../database/generated-types';
import { createFieldError } from '../../http/errors';
import { measureRecordings } from '../media';
import { assignAsset, getVideoAudience } from './asset-sharing';
import { getMediaColumns, getVideoSearchText } from './video-columns';

type NewVideo = Pick<Insertable<Videos>, 'title' | 'kind'> & Partial<Insertable<Videos>>;

/** Creates a standalone video and returns its id. It defaults to now and to the brand's promotion. */
export async function createVideo(transaction: Transaction, video: NewVideo): Promise<string> {
  const promotionId = video.promotionId ?? (await getDefaultPromotionId(transaction));
  const { id, assetId, ...columns } = await transaction
    .insertInto('videos')
    .values({ startsAt: new Date(), ...video, promotionId })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (assetId !== null)
    await assignAsset(transaction, { assetId, audience: getVideoAudience(columns) });
  await syncStandaloneVideo(transaction, id);
  return id;
}

/** Recomputes the range, duration and search text from the fields that staff set. */
export async function syncStandaloneVideo(
  transaction: Transaction,
  videoId: string,
): Promise<void> {
  const video = await transaction
    .selectFrom('videos')
    .innerJoin('promotions', 'promotions.id', 'videos.promotionId')
    .leftJoin('mediaAssets', 'mediaAssets.id', 'videos.assetId')
    .leftJoin('events', 'events.id', 'videos.eventId')
    .leftJoin('bouts', 'bouts.id', 'videos.boutId')
    .leftJoin('fighters as red', 'red.id', 'redFighterId')
    .leftJoin('fighters as blue', 'blue.id', 'blueFighterId')
    .select(['title', 'kind', 'assetId', 'videos.startsAt', 'startOffsetSec', 'endOffsetSec'])
    .select(['source', 'mediaAssets.endedAt as assetEndedAt'])
    .select(['promotions.name as promotion', 'events.name as eventName'])
    .select(['red.searchText as redNames', 'blue.searchText as blueNames'])
    .where('videos.id', '=', videoId)
    .executeTakeFirstOrThrow();
  const { assetId, assetEndedAt, title, eventName, promotion, redNames, blueNames } = video;

  // What a feed carries before the announced start is a rehearsal.
  const bounds: TimeRange = {
    startMs: video.source === 'broadcast' ? video.startsAt.getTime() : -Infinity,
    endMs: Infinity,
  };
  const [fullRecording] = assetEndedAt
    ? await measureRecordings(transaction, [{ assetId, range: bounds }])
    : [];
  const range = fullRecording ? adjustRange(fullRecording, video, fullRecording) : bounds;
  const [trimmed] = fullRecording ? await measureRecordings(transaction, [{ assetId, range }]) : [];
  const kind = video.kind === 'live' && fullRecording ? 'replay' : video.kind;
  await transaction
    .updateTable('videos')
    .set({
      ...getMediaColumns({ kind, range }, trimmed),
      kind,
      searchText: getVideoSearchText([title, eventName, promotion, redNames, blueNames]),
    })
    .where('id', '=', videoId)
    .execute();
  await publishChange(transaction, ['videos']);
}

async function getDefaultPromotionId(transaction: Transaction): Promise<string> {
  const { id } = await transaction
    .selectFrom('promotions')
    .select('id')
    .orderBy((builder) => builder('name', '=', brand.name), 'desc')
    .orderBy('name')
    .limit(1)
    .executeTakeFirstOrThrow(() => createFieldError('promotionId', 'Create a promotion first'));
  return id;
}
