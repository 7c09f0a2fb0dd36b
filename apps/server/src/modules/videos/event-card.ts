import { type Selectable, sql } from 'kysely';

import type { Transaction } from '../../database/connection';
import type { Events, Segments } from '../../database/generated-types';

interface CardEvent extends Selectable<Events> {
  promotion: string;
}

/** A segment with the stored columns of its stream. */
export interface CardSegment extends Selectable<Segments> {
  streamId: string;
  assetId: string | null;
  assetEndedAt: Date | null;
  rangeEndsAt: Date | null;
  durationSec: number | null;
}

/** A bout with the staff adjustments of its video. */
export interface CardBout {
  id: string;
  segmentId: string | null;
  redName: string;
  blueName: string;
  /** Both fighters' names, nicknames and aliases. */
  fighterNames: string;
  startedAt: Date | null;
  endedAt: Date | null;
  startOffsetSec: number | null;
  endOffsetSec: number | null;
  hasStandaloneVideo: boolean;
}

export interface EventCard {
  event: CardEvent;
  segments: CardSegment[];
  bouts: CardBout[];
}

/** Locks the event's row, so that concurrent synchronizations run one after the other. */
export async function lockEventCard(
  transaction: Transaction,
  eventId: string,
): Promise<EventCard | undefined> {
  const event = await transaction
    .selectFrom('events')
    .innerJoin('promotions', 'promotions.id', 'events.promotionId')
    .selectAll('events')
    .select('promotions.name as promotion')
    .where('events.id', '=', eventId)
    .forNoKeyUpdate('events')
    .executeTakeFirst();
  if (!event) return undefined;

  const segments = await transaction
    .selectFrom('segments')
    .leftJoin('videos', 'videos.segmentId', 'segments.id')
    .leftJoin('mediaAssets', 'mediaAssets.id', 'assetId')
    .selectAll('segments')
    .select(['assetId', 'mediaAssets.endedAt as assetEndedAt', 'rangeEndsAt', 'durationSec'])
    .select(sql<string>`coalesce(videos.id, gen_random_uuid())`.as('streamId'))
    .where('segments.eventId', '=', eventId)
    .execute();
  const bouts = await transaction
    .selectFrom('bouts')
    .innerJoin('fighters as red', 'red.id', 'redFighterId')
    .innerJoin('fighters as blue', 'blue.id', 'blueFighterId')
    .leftJoin('videos', 'videos.boutId', 'bouts.id')
    .select(['bouts.id', 'bouts.segmentId', 'startedAt', 'endedAt'])
    .select(['red.name as redName', 'blue.name as blueName', 'startOffsetSec', 'endOffsetSec'])
    .select([
      sql<string>`red.search_text || ' ' || blue.search_text`.as('fighterNames'),
      sql<boolean>`videos.id is not null and videos.stream_id is null`.as('hasStandaloneVideo'),
    ])
    .where('bouts.eventId', '=', eventId)
    .where('bouts.status', '<>', 'cancelled')
    .orderBy('cardOrder')
    .execute();
  return { event, segments: shareRunningFeed(segments), bouts };
}

/** A segment that was added after the broadcast was set up has no stored range yet, and joins its feed. */
function shareRunningFeed(segments: CardSegment[]): CardSegment[] {
  const assetId =
    segments.find((segment) => segment.assetId && !segment.assetEndedAt)?.assetId ?? null;
  return segments.map((segment) => (segment.rangeEndsAt ? segment : { ...segment, assetId }));
}
