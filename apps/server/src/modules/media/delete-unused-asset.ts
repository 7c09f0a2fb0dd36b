import { ApiError } from '@combat/contract';

import type { Transaction } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { enqueueJob } from '../../jobs/enqueue-job';

/**
 * Deletes the asset with its broadcast, and its files after the commit. A video that uses the
 * asset prevents the deletion through its foreign key.
 */
export async function deleteUnusedAsset(transaction: Transaction, assetId: string): Promise<void> {
  const { endedAt } = await transaction
    .selectFrom('mediaAssets')
    .select('endedAt')
    .where('id', '=', assetId)
    .executeTakeFirstOrThrow(() => createNotFoundError('recording'));
  if (endedAt === null) throw new ApiError(409, 'in_use', 'This recording is still in progress.');
  await transaction.deleteFrom('mediaAssets').where('id', '=', assetId).execute();
  await enqueueJob(transaction, 'deleteAssetFiles', { assetId });
}
