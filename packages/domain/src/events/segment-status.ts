import { hasPassed, type Instant } from '../time';
import type { EventStatus } from './event-types';

export type SegmentStatus = 'upcoming' | 'live' | 'ended';

interface SegmentTimes {
  id: string;
  broadcastAt: Instant;
  startedAt: Instant | null;
}

/** A segment is live from its start until a later one starts. `segments` is in broadcast order. */
export function getSegmentStatus(
  event: { status: EventStatus | 'unknown'; segments: readonly SegmentTimes[] },
  segmentId: string,
  now: Instant,
): SegmentStatus {
  if (event.status === 'completed') return 'ended';
  const segmentIndex = event.segments.findIndex(({ id }) => id === segmentId);
  const liveIndex = event.segments
    .map(({ startedAt, broadcastAt }) => startedAt !== null || hasPassed(broadcastAt, now))
    .lastIndexOf(true);
  if (segmentIndex === liveIndex) return 'live';
  return segmentIndex < liveIndex ? 'ended' : 'upcoming';
}
