import { ApiError } from '@combat/contract';
import { isEqual } from 'es-toolkit';

import type { Transaction } from '../../database/connection';
import type { Session } from '../../http/access-control';
import { createFieldError } from '../../http/errors';
import { assignAsset, getVideoAudience, isStandaloneVideo } from './asset-sharing';
import { syncStandaloneVideo } from './standalone-videos';
import { syncEventVideos } from './sync-event-videos';
import type { StoredVideo } from './video-details';

const DERIVED_FIELDS = [
  'title',
  'kind',
  'access',
  'promotionId',
  'discipline',
  'eventId',
  'boutId',
  'assetId',
  'startsAt',
] as const;

/** Checks a staff write, and recomputes the columns that follow from it. */
export async function completeVideoWrite(
  transaction: Transaction,
  { before, after }: { before?: StoredVideo; after?: StoredVideo },
  { staffRole }: Session,
): Promise<void> {
  if (before?.eventId && !isStandaloneVideo(before)) {
    assertDerivedFieldsUnchanged(before, after);
    await syncEventVideos(transaction, before.eventId);
  } else if (after) {
    await assertBoutIsOnCard(transaction, after);
    const { assetId } = after;
    const audience = getVideoAudience(after);
    const isSameUse = before?.assetId === assetId && getVideoAudience(before) === audience;
    if (assetId !== null && !isSameUse)
      await assignAsset(transaction, { assetId, audience }, staffRole);
    await syncStandaloneVideo(transaction, after.id);
  }
}

function assertDerivedFieldsUnchanged(before: StoredVideo, after: StoredVideo | undefined): void {
  if (!after)
    throw new ApiError(409, 'in_use', 'This video follows its event’s card. Hide it instead.');
  const fields = before.segmentId
    ? ([...DERIVED_FIELDS, 'startOffsetSec', 'endOffsetSec'] as const)
    : DERIVED_FIELDS;
  const changedField = fields.find((field) => !isEqual(before[field], after[field]));
  if (changedField)
    throw createFieldError(changedField, 'This follows the event’s card. Change it on the event');
}

async function assertBoutIsOnCard(transaction: Transaction, video: StoredVideo): Promise<void> {
  if (video.boutId === null) return;
  await transaction
    .selectFrom('bouts')
    .select('id')
    .where('id', '=', video.boutId)
    .where('eventId', '=', video.eventId)
    .executeTakeFirstOrThrow(() =>
      createFieldError('boutId', 'Choose a bout of the video’s event'),
    );
}
