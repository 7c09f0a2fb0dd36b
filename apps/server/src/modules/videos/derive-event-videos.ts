import {
  adjustRange,
  getEventTitles,
  getSegmentAccessLevel,
  getSegmentRange,
  SEGMENT_KIND_LABELS,
  type TimeRange,
  type VideoAccessLevel,
  type VideoKind,
} from '@combat/domain';

import type { CardBout, CardEvent, CardSegment } from './event-card';

/** A video whose fields follow from the event's card. */
export interface DerivedVideo {
  title: string;
  kind: VideoKind;
  /** Null while a broadcaster holds the rights. */
  access: VideoAccessLevel | null;
  isIncludedInPpv: boolean;
  assetId: string | null;
  range: TimeRange;
}

export function deriveStream(
  event: CardEvent,
  segment: CardSegment & { assetEndedAt: Date | null },
  eventSegments: readonly CardSegment[],
  nowMs: number,
): DerivedVideo {
  const range = getSegmentRange(segment, eventSegments);
  const isEventOver = event.status === 'completed' || event.status === 'cancelled';
  const isEndedByNextSegment =
    range.endMs <= nowMs &&
    eventSegments.some((other) => getSegmentRange(other, eventSegments).startMs === range.endMs);
  if (isEventOver && !isEndedByNextSegment) {
    // The first derivation after the event's end stores that time, and later ones keep it.
    const eventEndMs = Math.min(nowMs, segment.rangeEndsAt?.getTime() ?? nowMs);
    range.endMs = Math.max(range.startMs, Math.min(range.endMs, eventEndMs));
  }
  const hasFeedEnded = (segment.assetEndedAt?.getTime() ?? -Infinity) > range.startMs;
  const { overline, headline } = getEventTitles({ name: event.name, mainBout: null });
  return {
    title: `${overline ?? headline}: ${SEGMENT_KIND_LABELS[segment.kind]}`,
    kind: isEventOver || hasFeedEnded || range.endMs <= nowMs ? 'replay' : 'live',
    access: getSegmentAccessLevel(segment.channel, event.libraryReleaseAt, nowMs),
    isIncludedInPpv: segment.channel === 'ppv',
    assetId: segment.assetId,
    range,
  };
}

/** A fight has its stream's access level, so its range never extends beyond the stream's. */
export function deriveFight(bout: CardBout, stream: DerivedVideo): DerivedVideo | undefined {
  if (!bout.startedAt || !bout.endedAt || stream.assetId === null) return undefined;
  return {
    ...stream,
    title: `${bout.redName} vs ${bout.blueName}`,
    kind: 'fight',
    range: adjustRange(
      { startMs: bout.startedAt.getTime(), endMs: bout.endedAt.getTime() },
      { startOffsetSec: bout.startOffsetSec ?? 0, endOffsetSec: bout.endOffsetSec ?? 0 },
      stream.range,
    ),
  };
}
