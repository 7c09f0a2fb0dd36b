import type { StaffRole } from '@combat/domain';
import { partition } from 'es-toolkit';
import { type Insertable, sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import type { Videos } from '../../database/generated-types';
import { enqueueJob } from '../../jobs/enqueue-job';
import { measureRecordings } from '../media';
import { assignAsset, getFeedAudience } from './asset-sharing';
import { deriveEventVideos } from './derive-event-videos';
import { type EventCard, lockEventCard } from './event-card';
import { getMediaColumns, getVideoSearchText } from './video-columns';

/** Makes `assetId` the feed of a segment's stream; null detaches the feed. */
export async function setSegmentStream(
  transaction: Transaction,
  segmentId: string,
  assetId: string | null,
  staffRole: StaffRole | null,
): Promise<void> {
  const { eventId } = await transaction
    .selectFrom('segments')
    .select('eventId')
    .where('id', '=', segmentId)
    .executeTakeFirstOrThrow();
  if (assetId !== null)
    await assignAsset(transaction, { assetId, audience: getFeedAudience(eventId) }, staffRole);
  await setFeed(transaction, eventId, assetId, (segment) => segment.id === segmentId);
}

/** Makes `assetId` the feed of each of the event's segments that has no recording yet. */
export async function setEventStream(
  transaction: Transaction,
  eventId: string,
  assetId: string,
): Promise<void> {
  await assignAsset(transaction, { assetId, audience: getFeedAudience(eventId) });
  await setFeed(transaction, eventId, assetId, (segment) => !segment.durationSec);
}

/** Brings the event's streams, replays and fight videos in line with its card. Idempotent. */
export async function syncEventVideos(transaction: Transaction, eventId: string): Promise<void> {
  const card = await lockEventCard(transaction, eventId);
  if (card) await storeEventVideos(transaction, card);
}

async function setFeed(
  transaction: Transaction,
  eventId: string,
  assetId: string | null,
  isSelected: (segment: EventCard['segments'][number]) => boolean,
): Promise<void> {
  const card = await lockEventCard(transaction, eventId);
  if (!card) return;
  const asset = await transaction
    .selectFrom('mediaAssets')
    .select('endedAt')
    .where('id', '=', assetId)
    .executeTakeFirst();
  const segments = card.segments.map((segment) =>
    isSelected(segment) ? { ...segment, assetId, assetEndedAt: asset?.endedAt ?? null } : segment,
  );
  await storeEventVideos(transaction, { ...card, segments });
}

async function storeEventVideos(transaction: Transaction, card: EventCard): Promise<void> {
  const { event } = card;
  const nowMs = Date.now();
  const videos = deriveEventVideos(card, nowMs);
  const recordings = await measureRecordings(transaction, videos);
  const rows = videos.map(({ keys, fighterNames, range, access, ...fields }, index) => {
    const mediaColumns = getMediaColumns({ kind: fields.kind, range }, recordings[index]);
    return {
      ...keys,
      ...fields,
      ...mediaColumns,
      access: access ?? 'subscription',
      isAvailable: mediaColumns.isAvailable && access !== null,
      eventId: event.id,
      promotionId: event.promotionId,
      discipline: event.discipline,
      startsAt: new Date(range.startMs),
      searchText: getVideoSearchText([fields.title, event.name, event.promotion, ...fighterNames]),
    };
  });
  const [streams, fights] = partition(rows, (row) => row.kind !== 'fight');
  await upsertVideos(transaction, 'segmentId', streams);
  const fightIds = await upsertVideos(transaction, 'boutId', fights);
  await sql`
    delete from videos
    where event_id = ${event.id} and stream_id is not null and id <> all(${fightIds})
  `.execute(transaction);

  const changeTimesMs = videos
    .flatMap(({ range }) => [range.startMs, range.endMs, event.libraryReleaseAt?.getTime() ?? 0])
    .filter((timeMs) => timeMs > nowMs);
  if (changeTimesMs.length > 0) {
    const options = { runAt: new Date(Math.min(...changeTimesMs)), jobKey: `videos:${event.id}` };
    await enqueueJob(transaction, 'syncEventVideos', { eventId: event.id }, options);
  }
  await publishChange(transaction, ['videos', 'events', `event:${event.id}`]);
}

/** All `rows` must have the same columns. Returns their ids. */
async function upsertVideos(
  transaction: Transaction,
  uniqueColumn: 'segmentId' | 'boutId',
  rows: Insertable<Videos>[],
): Promise<string[]> {
  if (!rows[0]) return [];
  const newValues = Object.fromEntries(
    Object.keys(rows[0]).map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  const videos = await transaction
    .insertInto('videos')
    .values(rows)
    .onConflict((conflict) => conflict.column(uniqueColumn).doUpdateSet(newValues))
    .returning('id')
    .execute();
  return videos.map((video) => video.id);
}
