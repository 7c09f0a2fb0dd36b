import { ApiError } from '@combat/contract';
import { addMs, DAY_MS } from '@combat/domain';

import type { BroadcastConfig } from '../../config/broadcast-config';
import type { Transaction } from '../../database/connection';
import type { UploadStatus } from '../../database/generated-types';
import type { ServerContext } from '../../server-context';
import { deleteUploadFiles } from './upload-files';
import { loadUpload } from './uploads';

export const UPLOAD_RETENTION_MS = 7 * DAY_MS;

const REMOVABLE_STATUSES: UploadStatus[] = ['uploading', 'failed'];

export async function removeUpload(
  transaction: Transaction,
  config: BroadcastConfig,
  uploadId: string,
): Promise<void> {
  const { status } = await loadUpload(transaction, uploadId);
  if (!REMOVABLE_STATUSES.includes(status)) {
    throw new ApiError(
      409,
      'upload_complete',
      'This upload is complete. Delete its video instead.',
    );
  }
  await transaction.deleteFrom('uploads').where('id', '=', uploadId).execute();
  await deleteUploadFiles(config, uploadId);
}

export async function deleteExpiredUploads({ config, database }: ServerContext): Promise<void> {
  const uploads = await database
    .selectFrom('uploads')
    .select('id')
    .where('status', 'in', REMOVABLE_STATUSES)
    .where('createdAt', '<', addMs(Date.now(), -UPLOAD_RETENTION_MS))
    .execute();
  for (const { id } of uploads) {
    await database.transaction().execute((transaction) => removeUpload(transaction, config, id));
  }
}
