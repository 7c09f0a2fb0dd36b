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
  assetId: string,
  range: TimeRange,
): Promise<MediaSegment[]> {
  const { rows } = await sql<MediaSegment>`
    ${selectRange(assetId, range)} order by starts_at
  `.execute(database);
  return rows;
}

/** The playing time of `range`, which is shorter than the range where the feed had gaps. */
export async function measureRangeSec(
  database: Database,
  assetId: string,
  range: TimeRange,
): Promise<number> {
  const [first, last] = await listOuterMediaSegments(database, assetId, range);
  return first && last ? (last.offsetMs + last.durationMs - first.offsetMs) / SECOND_MS : 0;
}

/** Narrows `range` to its first and last media segment. Undefined when it contains none. */
export async function getRecordedRange(
  database: Database,
  assetId: string,
  range: TimeRange,
): Promise<TimeRange | undefined> {
  const [first, last] = await listOuterMediaSegments(database, assetId, range);
  return first && last && { startMs: first.startsAt.getTime(), endMs: getMediaSegmentEndMs(last) };
}

async function listOuterMediaSegments(
  database: Database,
  assetId: string,
  range: TimeRange,
): Promise<MediaSegment[]> {
  const selection = selectRange(assetId, range);
  const { rows } = await sql<MediaSegment>`
    (${selection} order by starts_at limit 1)
    union all
    (${selection} order by starts_at desc limit 1)
    order by sequence
  `.execute(database);
  return rows;
}

/** A media segment that crosses a boundary is in neither range, so no range reveals another. */
function selectRange(assetId: string, { startMs, endMs }: TimeRange): RawBuilder<unknown> {
  const [start, end] = [startMs, endMs].map((timeMs) => sql`to_timestamp(${timeMs / SECOND_MS})`);
  return sql`
    select ${COLUMNS} from media_segments
    where asset_id = ${assetId} and starts_at >= ${start} and starts_at < ${end}
      and starts_at + duration_ms * interval '1 millisecond' <= ${end}
  `;
}
