import type { AdminEvent } from '@combat/contract/admin';
import {
  isOpponentReplaced,
  SEGMENT_CHANNEL_LABELS,
  SEGMENT_KIND_LABELS,
  toEpochMs,
} from '@combat/domain';
import { compact } from 'es-toolkit';

import type { EventDraft, SegmentDraft } from './event-draft';

export interface Consequences {
  /** The bouts whose picks become void. */
  voidedBoutIds: string[];
  /** The other effects that fans notice. */
  descriptions: string[];
}

/** Returns undefined when saving `draft` needs no confirmation. */
export function findConsequences(saved: AdminEvent, draft: EventDraft): Consequences | undefined {
  const voidedBoutIds = saved.bouts
    .filter((before) => {
      const after = draft.bouts.find(({ id }) => id === before.id);
      return (
        !before.isCancelled && (!after || after.isCancelled || isOpponentReplaced(before, after))
      );
    })
    .map(({ id }) => id);
  const descriptions = compact([
    saved.ppvProductId !== null &&
      saved.ppvProductId !== draft.ppvProductId &&
      `Purchases of ${saved.ppvProductId} stop unlocking this event.`,
    draft.libraryReleaseAt !== null &&
      draft.libraryReleaseAt !== saved.libraryReleaseAt &&
      'From the library release, every subscriber can watch the pay-per-view and TV recordings.',
    ...saved.segments.flatMap((before) =>
      describeSegmentChanges(
        before,
        draft.segments.find(({ kind }) => kind === before.kind),
      ),
    ),
  ]);
  return voidedBoutIds.length + descriptions.length > 0
    ? { voidedBoutIds, descriptions }
    : undefined;
}

function describeSegmentChanges(before: SegmentDraft, after: SegmentDraft | undefined): string[] {
  const changes = after
    ? compact([
        before.broadcastAt !== after.broadcastAt &&
          'reminders, alerts and open picks follow the new time. Locked picks stay locked.',
        before.channel !== 'subscription' &&
          toEpochMs(after.broadcastAt ?? 0) > toEpochMs(before.broadcastAt ?? 0) &&
          'viewers of the previous segment get the feed until the new time, also in its replay.',
        before.channel !== after.channel &&
          `moves to the ${SEGMENT_CHANNEL_LABELS[after.channel]} channel, which changes who can watch.`,
        before.streamAssetId !== null &&
          before.streamAssetId !== after.streamAssetId &&
          'viewers and replays lose the current stream.',
      ])
    : ['its stream, replay, fight videos and reminders are deleted.'];
  return changes.map((change) => `${SEGMENT_KIND_LABELS[before.kind]}: ${change}`);
}
