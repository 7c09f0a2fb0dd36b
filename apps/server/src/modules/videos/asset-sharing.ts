import { ApiError } from '@combat/contract';
import type { StaffRole } from '@combat/domain';
import type { Selectable } from 'kysely';

import type { Transaction } from '../../database/connection';
import type { Videos } from '../../database/generated-types';
import { createFieldError } from '../../http/errors';

type AssetUse = Pick<Selectable<Videos>, 'access' | 'eventId' | 'segmentId' | 'streamId'>;

interface AssetAssignment {
  assetId: string;
  /** Equal for two videos exactly when they may share an asset. */
  audience: string;
}

export function isStandaloneVideo(video: Pick<AssetUse, 'segmentId' | 'streamId'>): boolean {
  return video.segmentId === null && video.streamId === null;
}

/** An event's feed serves only the videos that are derived from that event's card. */
export function getFeedAudience(eventId: string | null): string {
  return `feed:${eventId}`;
}

/** Standalone videos share an asset only when the same fans can watch all of them. */
export function getVideoAudience(video: AssetUse): string {
  if (!isStandaloneVideo(video)) return getFeedAudience(video.eventId);
  return video.access === 'ppv' ? `ppv:${video.eventId}` : video.access;
}

/**
 * Call this for each new use of an asset. Changing its audience changes the access level of its
 * media, so that takes an admin, also when no video uses the asset any more.
 */
export async function assignAsset(
  transaction: Transaction,
  assignment: AssetAssignment,
  staffRole?: StaffRole | null,
): Promise<void> {
  await assertSingleAudience(transaction, assignment);
  const sourceTable = staffRole === 'admin' ? 'excluded' : 'assetAudiences';
  const { audience } = await transaction
    .insertInto('assetAudiences')
    .values(assignment)
    .onConflict((conflict) =>
      conflict
        .column('assetId')
        .doUpdateSet((builder) => ({ audience: builder.ref(`${sourceTable}.audience`) })),
    )
    .returning('audience')
    .executeTakeFirstOrThrow();
  if (audience !== assignment.audience)
    throw new ApiError(403, 'forbidden', 'Only an admin can give this media another audience.');
}

async function assertSingleAudience(
  transaction: Transaction,
  { assetId, audience }: AssetAssignment,
): Promise<void> {
  const videos = await transaction
    .selectFrom('videos')
    .select(['title', 'access', 'eventId', 'segmentId', 'streamId'])
    .where('assetId', '=', assetId)
    .execute();
  const conflictingVideo = videos.find((video) => getVideoAudience(video) !== audience);
  if (conflictingVideo) {
    throw createFieldError(
      'assetId',
      `"${conflictingVideo.title}" already uses this media for a different audience`,
    );
  }
}
