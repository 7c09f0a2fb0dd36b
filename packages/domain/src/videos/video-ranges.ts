import { clamp } from 'es-toolkit/math/clamp';

import { SEGMENT_KINDS, type SegmentKind } from '../events';
import { HOUR_MS, type Instant, SECOND_MS, toEpochMs } from '../time';

/** Ends the last stream of an event that staff never finish. */
const MAX_STREAM_DURATION_MS = 12 * HOUR_MS;

/** Epoch milliseconds. An unbounded side is infinite. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

interface ScheduledSegment {
  kind: SegmentKind;
  broadcastAt: Instant;
  startedAt: Instant | null;
}

/** Staff can start a segment early. A late or missed click does not delay it. */
export function getSegmentStartMs({ broadcastAt, startedAt }: ScheduledSegment): number {
  return Math.min(toEpochMs(broadcastAt), toEpochMs(startedAt ?? broadcastAt));
}

/**
 * The part of an event's feed that belongs to `segment`: from its start to the next one's.
 * The ranges of an event never overlap, even when staff enter equal or out-of-order times.
 */
export function getSegmentRange(
  segment: ScheduledSegment,
  eventSegments: readonly ScheduledSegment[],
): TimeRange {
  const startMs = getSegmentStartMs(segment);
  const laterStartsMs = eventSegments
    .filter(
      (other) =>
        SEGMENT_KINDS.indexOf(other.kind) > SEGMENT_KINDS.indexOf(segment.kind) ||
        getSegmentStartMs(other) > startMs,
    )
    .map(getSegmentStartMs);
  const endMs = Math.min(startMs + MAX_STREAM_DURATION_MS, ...laterStartsMs);
  return { startMs, endMs: Math.max(startMs, endMs) };
}

/** Moves each side of `range` by its offset. The result lies inside `bounds`, and may be empty. */
export function adjustRange(
  range: TimeRange,
  offsets: { startOffsetSec: number; endOffsetSec: number },
  bounds: TimeRange,
): TimeRange {
  const clampToBounds = (timeMs: number): number => clamp(timeMs, bounds.startMs, bounds.endMs);
  const startMs = clampToBounds(range.startMs + offsets.startOffsetSec * SECOND_MS);
  const endMs = clampToBounds(range.endMs + offsets.endOffsetSec * SECOND_MS);
  return { startMs, endMs: Math.max(startMs, endMs) };
}
