import type { Selectable } from 'kysely';

import type { Transaction } from '../../database/connection';
import type { Videos } from '../../database/generated-types';
import { createFieldError } from '../../http/errors';

// Without these two rules, choosing an asset would give away pay-per-view media at a lower access
// level, also for an editor, who may not set access levels.

type AssetUse = Pick<Selectable<Videos>, 'title' | 'access' | 'eventId' | 'segmentId' | 'streamId'>;

export function isStandaloneVideo(video: Pick<AssetUse, 'segmentId' | 'streamId'>): boolean {
  return video.segmentId === null && video.streamId === null;
}

/** An event's feed serves only the videos that are derived from that event's card. */
export function assertFeedIsExclusive(
  transaction: Transaction,
  assetId: string,
  eventId: string,
): Promise<void> {
  return assertEveryUse(
    transaction,
    assetId,
    (other) => !isStandaloneVideo(other) && other.eventId === eventId,
  );
}

/** Standalone videos share an asset only when the same fans can watch all of them. */
export function assertSameAudience(
  transaction: Transaction,
  assetId: string,
  video: AssetUse,
): Promise<void> {
  return assertEveryUse(
    transaction,
    assetId,
    (other) =>
      isStandaloneVideo(other) &&
      other.access === video.access &&
      (video.access !== 'ppv' || other.eventId === video.eventId),
  );
}

async function assertEveryUse(
  transaction: Transaction,
  assetId: string,
  isCompatible: (video: AssetUse) => boolean,
): Promise<void> {
  const videos = await transaction
    .selectFrom('videos')
    .select(['title', 'access', 'eventId', 'segmentId', 'streamId'])
    .where('assetId', '=', assetId)
    .execute();
  const conflictingVideo = videos.find((video) => !isCompatible(video));
  if (conflictingVideo) {
    throw createFieldError(
      'assetId',
      `"${conflictingVideo.title}" already uses this media for a different audience`,
    );
  }
}
