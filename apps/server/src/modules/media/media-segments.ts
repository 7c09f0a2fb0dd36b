import { SECOND_MS, type TimeRange } from '@combat/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';

export interface NewMediaSegment {
  /** The same in every rendition. */
  fileName: string;
  /** Wall-clock time of the first frame. */
  startsAt: Date;
  durationMs: number;
  /** True when its timestamps do not continue those of the previous media segment. */
  isDiscontinuity?: boolean;
}

export interface MediaSegment {
  sequence: number;
  discontinuitySequence: number;
  startsAt: Date;
  /** Total duration of the asset's earlier media segments. */
  offsetMs: number;
  durationMs: number;
  fileName: string;
}

export interface AssetRange {
  assetId: string | null;
  range: TimeRange;
}

/** From the start of a range's first media segment to the end of its last. */
export interface Recording extends TimeRange {
  /** The playing time, which omits the gaps of the feed. */
  durationSec: number;
}

const COLUMNS = sql`sequence, discontinuity_sequence, starts_at, offset_ms, duration_ms, file_name`;

export function getMediaSegmentEndMs({ startsAt, durationMs }: MediaSegment): number {
  return startsAt.getTime() + durationMs;
}

export function findLastMediaSegment(
  database: Database,
  assetId: string,
): Promise<MediaSegment | undefined> {
  return database
    .selectFrom('mediaSegments')
    .selectAll()
    .where('assetId', '=', assetId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/**
 * Adds media segments whose files are already stored in every rendition. An asset has one writer:
 * a concurrent call fails on the primary key.
 */
export async function appendMediaSegments(
  database: Database,
  assetId: string,
  newSegments: readonly NewMediaSegment[],
): Promise<void> {
  let previous = await findLastMediaSegment(database, assetId);
  const rows = newSegments.map((segment) => (previous = indexMediaSegment(segment, previous)));
  await sql`
    insert into media_segments (asset_id, ${COLUMNS})
    select ${assetId}, * from json_to_recordset(${JSON.stringify(rows)}) as new_segments (
      sequence integer, "discontinuitySequence" integer, "startsAt" timestamptz,
      "offsetMs" bigint, "durationMs" integer, "fileName" text
    )
  `.execute(database);
}

function indexMediaSegment(segment: NewMediaSegment, previous?: MediaSegment): MediaSegment {
  const { fileName, startsAt, isDiscontinuity = false } = segment;
  const durationMs = Math.round(segment.durationMs);
  if (!previous)
    return { sequence: 0, discontinuitySequence: 0, startsAt, offsetMs: 0, durationMs, fileName };
  return {
    sequence: previous.sequence + 1,
    discontinuitySequence: previous.discontinuitySequence + Number(isDiscontinuity),
    // Without overlaps, every time range selects consecutive sequence numbers.
    startsAt: new Date(Math.max(startsAt.getTime(), getMediaSegmentEndMs(previous))),
    offsetMs: previous.offsetMs + previous.durationMs,
    durationMs,
    fileName,
  };
}

/** Lists the media segments that lie wholly inside `range`, in order. */
export async function listMediaSegments(
  database: Database,
  { assetId, range }: AssetRange,
): Promise<MediaSegment[]> {
  const condition = isInRange(assetId, range.startMs / SECOND_MS, range.endMs / SECOND_MS);
  const { rows } = await sql<MediaSegment>`
    select ${COLUMNS} from media_segments where ${condition} order by starts_at
  `.execute(database);
  return rows;
}

/** Describes what was recorded in each range; undefined for a range without a media segment. */
export async function measureRecordings(
  database: Database,
  ranges: readonly AssetRange[],
): Promise<(Recording | undefined)[]> {
  const condition = isInRange(sql`ranges.id`, sql`start_sec`, sql`end_sec`);
  const { rows } = await sql<{ startsAt: Date | null; endsAt: Date; durationMs: number }>`
    select
      first.starts_at,
      last.starts_at + last.duration_ms * interval '1 millisecond' as ends_at,
      last.offset_ms + last.duration_ms - first.offset_ms as duration_ms
    from unnest(
      ${ranges.map(({ assetId }) => assetId)}::uuid[],
      ${ranges.map(({ range }) => range.startMs / SECOND_MS)}::float8[],
      ${ranges.map(({ range }) => range.endMs / SECOND_MS)}::float8[]
    ) with ordinality as ranges (id, start_sec, end_sec)
    left join lateral (
      select * from media_segments where ${condition} order by starts_at limit 1
    ) as first on true
    left join lateral (
      select * from media_segments where ${condition} order by starts_at desc limit 1
    ) as last on true
    order by ordinality
  `.execute(database);
  return rows.map(({ startsAt, endsAt, durationMs }) =>
    startsAt
      ? {
          startMs: startsAt.getTime(),
          endMs: endsAt.getTime(),
          durationSec: durationMs / SECOND_MS,
        }
      : undefined,
  );
}

/** A media segment that crosses a boundary is in neither range, so no range reveals another. */
function isInRange(assetId: unknown, startSec: unknown, endSec: unknown): RawBuilder<boolean> {
  return sql`
    asset_id = ${assetId}
    and starts_at >= to_timestamp(${startSec}) and starts_at < to_timestamp(${endSec})
    and starts_at + duration_ms * interval '1 millisecond' <= to_timestamp(${endSec})
  `;
}
