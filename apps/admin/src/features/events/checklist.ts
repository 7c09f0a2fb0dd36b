import { formatCount, SEGMENT_KIND_LABELS, SEGMENT_KINDS } from '@combat/domain';
import { compact } from 'es-toolkit';

import type { EventDraft, SegmentDraft } from './event-draft';

/** What the event still needs before it airs. None of it prevents saving. */
export function listOpenTasks(draft: EventDraft): string[] {
  const { segments } = draft;
  const bouts = draft.bouts.filter((bout) => !bout.isCancelled);
  const unmatchedCount = bouts.filter((bout) => !bout.blueFighterId).length;
  const unassignedCount = bouts.filter((bout) => !bout.segmentKind).length;
  const hasPpvSegment = segments.some(({ channel }) => channel === 'ppv');
  return compact([
    !(draft.hasStartTime && draft.startsAt) && 'Set the start time. Picks stay closed without it.',
    segments.length === 0 && 'Add a segment with its broadcast time.',
    hasPpvSegment &&
      !draft.ppvProductId &&
      'Enter the pay-per-view product, so that fans can buy it.',
    !hasPpvSegment &&
      draft.ppvProductId &&
      'The product is on sale, but no segment is pay-per-view.',
    ...segments.flatMap((segment) => listSegmentTasks(segment, draft)),
    bouts.length === 0 && 'Add a bout.',
    unmatchedCount > 0 && `Find an opponent for ${formatCount(unmatchedCount, 'bout')}.`,
    unassignedCount > 0 && `Choose a segment for ${formatCount(unassignedCount, 'bout')}.`,
  ]);
}

function listSegmentTasks(segment: SegmentDraft, { startsAt, segments }: EventDraft): string[] {
  const { kind, broadcastAt, channel } = segment;
  const earlierTimes = segments
    .filter((other) => SEGMENT_KINDS.indexOf(other.kind) < SEGMENT_KINDS.indexOf(kind))
    .map((other) => other.broadcastAt);
  // ISO 8601 timestamps in UTC sort as text.
  const isTooEarly = [startsAt, ...earlierTimes].some(
    (time) => time && broadcastAt && broadcastAt < time,
  );
  return compact([
    !broadcastAt && 'set the broadcast time.',
    isTooEarly && 'it airs before the event or an earlier segment starts.',
    channel !== 'tv' && !segment.streamAssetId && 'choose a stream.',
    channel === 'tv' && !segment.broadcasterName && 'name the broadcaster.',
  ]).map((task) => `${SEGMENT_KIND_LABELS[kind]}: ${task}`);
}
