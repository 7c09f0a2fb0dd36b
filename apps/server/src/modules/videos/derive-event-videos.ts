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

import type { CardBout, CardSegment, EventCard } from './event-card';

/** A video whose fields follow from the event's card. */
export interface DerivedVideo {
  keys: { id: string; segmentId: string } | { boutId: string; streamId: string };
  title: string;
  fighterNames: string[];
  kind: VideoKind;
  /** Null while a broadcaster holds the rights. */
  access: VideoAccessLevel | null;
  isIncludedInPpv: boolean;
  assetId: string | null;
  range: TimeRange;
}

/** One stream for each segment, and one fight for each of its finished bouts. */
export function deriveEventVideos(card: EventCard, nowMs: number): DerivedVideo[] {
  return card.segments.flatMap((segment) => {
    const bouts = card.bouts.filter((bout) => bout.segmentId === segment.id);
    const stream = deriveStream({ ...card, bouts }, segment, nowMs);
    return [stream, ...bouts.flatMap((bout) => deriveFight(bout, stream, segment.streamId) ?? [])];
  });
}

function deriveStream(
  { event, segments, bouts }: EventCard,
  segment: CardSegment,
  nowMs: number,
): DerivedVideo {
  const range = getSegmentRange(segment, segments);
  const isEventOver = event.status === 'completed' || event.status === 'cancelled';
  const isEndedByNextSegment =
    range.endMs <= nowMs &&
    segments.some((other) => getSegmentRange(other, segments).startMs === range.endMs);
  if (isEventOver && !isEndedByNextSegment) {
    // The first derivation after the event's end stores that time, and later ones keep it.
    const eventEndMs = Math.min(nowMs, segment.rangeEndsAt?.getTime() ?? nowMs);
    range.endMs = Math.max(range.startMs, Math.min(range.endMs, eventEndMs));
  }
  const hasFeedEnded = (segment.assetEndedAt?.getTime() ?? -Infinity) > range.startMs;
  const { overline, headline } = getEventTitles({ name: event.name, mainBout: null });
  return {
    keys: { id: segment.streamId, segmentId: segment.id },
    fighterNames: bouts.map((bout) => bout.fighterNames),
    title: `${overline ?? headline}: ${SEGMENT_KIND_LABELS[segment.kind]}`,
    kind: isEventOver || hasFeedEnded || range.endMs <= nowMs ? 'replay' : 'live',
    access: getSegmentAccessLevel(segment.channel, event.libraryReleaseAt, nowMs),
    isIncludedInPpv: segment.channel === 'ppv',
    assetId: segment.assetId,
    range,
  };
}

/** A fight has its stream's access level, so its range never extends beyond the stream's. */
function deriveFight(
  bout: CardBout,
  stream: DerivedVideo,
  streamId: string,
): DerivedVideo | undefined {
  if (stream.assetId === null || bout.hasStandaloneVideo) return undefined;
  if (!bout.startedAt || !bout.endedAt) return undefined;
  return {
    ...stream,
    keys: { boutId: bout.id, streamId },
    fighterNames: [bout.fighterNames],
    title: `${bout.redName} vs ${bout.blueName}`,
    kind: 'fight',
    range: adjustRange(
      { startMs: bout.startedAt.getTime(), endMs: bout.endedAt.getTime() },
      { startOffsetSec: bout.startOffsetSec ?? 0, endOffsetSec: bout.endOffsetSec ?? 0 },
      stream.range,
    ),
  };
}
