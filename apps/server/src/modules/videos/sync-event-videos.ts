import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/enqueue-job';
import { assertFeedIsExclusive } from './asset-sharing';
import { type DerivedVideo, deriveFight, deriveStream } from './derive-event-videos';
import { type EventCard, lockEventCard } from './event-card';
import { getMediaColumns, getVideoSearchText } from './video-columns';

type VideoIdentity = { segmentId: string } | { boutId: string; streamId: string };

/** Makes `assetId` the feed of a segment's stream; null detaches the feed. */
export async function setSegmentStream(
  transaction: Transaction,
  segmentId: string,
  assetId: string | null,
): Promise<void> {
  const { eventId } = await transaction
    .selectFrom('segments')
    .select('eventId')
    .where('id', '=', segmentId)
    .executeTakeFirstOrThrow();
  await setFeed(transaction, eventId, assetId, (segment) => segment.id === segmentId);
}

/** Makes `assetId` the feed of each of the event's segments that has no recording yet. */
export async function setEventStream(
  transaction: Transaction,
  eventId: string,
  assetId: string,
): Promise<void> {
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
  if (assetId !== null) await assertFeedIsExclusive(transaction, assetId, eventId);
  const segments = card.segments.map((segment) =>
    isSelected(segment) ? { ...segment, assetId } : segment,
  );
  await storeEventVideos(transaction, { ...card, segments });
}

async function storeEventVideos(
  transaction: Transaction,
  { event, segments, bouts }: EventCard,
): Promise<void> {
  const nowMs = Date.now();
  const changeTimesMs = [event.libraryReleaseAt?.getTime() ?? nowMs];
  const videoIds: string[] = [];

  async function upsertVideo(
    identity: VideoIdentity,
    video: DerivedVideo,
    fighterNames: string[],
  ): Promise<string> {
    const { range, access, ...fields } = video;
    const mediaColumns = await getMediaColumns(transaction, video);
    const columns = {
      ...identity,
      ...fields,
      ...mediaColumns,
      access: access ?? 'subscription',
      isAvailable: mediaColumns.isAvailable && access !== null,
      eventId: event.id,
      promotionId: event.promotionId,
      discipline: event.discipline,
      startsAt: new Date(range.startMs),
      searchText: getVideoSearchText([video.title, event.name, event.promotion, ...fighterNames]),
    };
    const { id } = await transaction
      .insertInto('videos')
      .values(columns)
      .onConflict((conflict) =>
        conflict.column('segmentId' in identity ? 'segmentId' : 'boutId').doUpdateSet(columns),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    changeTimesMs.push(range.startMs, range.endMs);
    videoIds.push(id);
    return id;
  }

  for (const segment of segments) {
    const segmentBouts = bouts.filter((bout) => bout.segmentId === segment.id);
    const assetEndedAt = await getAssetEndTime(transaction, segment.assetId);
    const stream = deriveStream(event, { ...segment, assetEndedAt }, segments, nowMs);
    const fighterNames = segmentBouts.map((bout) => bout.fighterNames);
    const streamId = await upsertVideo({ segmentId: segment.id }, stream, fighterNames);
    for (const bout of segmentBouts) {
      const fight = bout.hasStandaloneVideo ? undefined : deriveFight(bout, stream);
      if (fight) await upsertVideo({ boutId: bout.id, streamId }, fight, [bout.fighterNames]);
    }
  }
  await sql`
    delete from videos
    where event_id = ${event.id} and stream_id is not null and id <> all(${videoIds})
  `.execute(transaction);

  const nextChangeMs = Math.min(...changeTimesMs.filter((timeMs) => timeMs > nowMs));
  if (Number.isFinite(nextChangeMs)) {
    const jobOptions = { runAt: new Date(nextChangeMs), jobKey: `event-videos:${event.id}` };
    await enqueueJob(transaction, 'syncEventVideos', { eventId: event.id }, jobOptions);
  }
  await publishChange(transaction, ['videos', 'events', `event:${event.id}`]);
}

async function getAssetEndTime(
  transaction: Transaction,
  assetId: string | null,
): Promise<Date | null> {
  const asset = await transaction
    .selectFrom('mediaAssets')
    .select('endedAt')
    .where('id', '=', assetId)
    .executeTakeFirst();
  return asset?.endedAt ?? null;
}
