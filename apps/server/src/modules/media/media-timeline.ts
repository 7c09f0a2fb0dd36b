import { SECOND_MS, type TimeRange } from '@combat/domain';
import { isEqual } from 'es-toolkit';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/connection';
import type { CaptionTrack, Rendition } from './media-assets';
import { getMediaSegmentEndMs, listMediaSegments, type MediaSegment } from './media-segments';

/** How long after a range's end its last media segments are awaited from a silent feed. */
const FEED_TIMEOUT_MS = 20 * SECOND_MS;

/** Everything that the playlists of one time range of an asset are derived from. */
export interface MediaTimeline {
  assetId: string;
  directory: string;
  range: TimeRange;
  renditions: Rendition[];
  captions: CaptionTrack[];
  segments: MediaSegment[];
  /** False while the range can still gain media segments. */
  isComplete: boolean;
}

/** With the `previous` timeline of the same range, only newer media segments are read. */
export async function loadMediaTimeline(
  database: Database,
  assetId: string,
  range: TimeRange,
  previous?: MediaTimeline,
): Promise<MediaTimeline | undefined> {
  // Read before the media segments, so that a complete timeline lacks none of them.
  const asset = await database
    .selectFrom('mediaAssets')
    .select((builder) => [
      'directory',
      'endedAt',
      builder
        .selectFrom('mediaSegments')
        .select(({ fn }) => fn.max('startsAt').as('startsAt'))
        .where('assetId', '=', assetId)
        .as('lastSegmentStartsAt'),
      jsonArrayFrom(
        builder
          .selectFrom('mediaRenditions')
          .selectAll()
          .where('assetId', '=', assetId)
          .orderBy('bandwidth'),
      ).as('renditions'),
      jsonArrayFrom(
        builder
          .selectFrom('mediaCaptions')
          .selectAll()
          .where('assetId', '=', assetId)
          .orderBy('language'),
      ).as('captions'),
    ])
    .where('id', '=', assetId)
    .executeTakeFirst();
  if (!asset) return undefined;

  const { directory, renditions, captions, endedAt, lastSegmentStartsAt } = asset;
  const isSameRange = previous?.assetId === assetId && isEqual(previous.range, range);
  const knownSegments = isSameRange ? previous.segments : [];
  const lastKnownSegment = knownSegments.at(-1);
  const startMs = lastKnownSegment ? getMediaSegmentEndMs(lastKnownSegment) : range.startMs;
  const newSegments = await listMediaSegments(database, { assetId, range: { ...range, startMs } });
  const feedTimeMs = Math.max(lastSegmentStartsAt?.getTime() ?? 0, Date.now() - FEED_TIMEOUT_MS);
  return {
    assetId,
    directory,
    range,
    renditions,
    captions,
    segments: newSegments.length > 0 ? knownSegments.concat(newSegments) : knownSegments,
    isComplete: endedAt !== null || feedTimeMs >= range.endMs,
  };
}

export function findMediaSegment(
  { segments }: MediaTimeline,
  sequence: number,
): MediaSegment | undefined {
  return segments[sequence - (segments[0]?.sequence ?? 0)];
}

export function getTimelineDurationMs({ segments }: MediaTimeline): number {
  const [first, last] = [segments[0], segments.at(-1)];
  return first && last ? last.offsetMs + last.durationMs - first.offsetMs : 0;
}
