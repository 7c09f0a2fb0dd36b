import { stat } from 'node:fs/promises';

import { ApiError } from '@combat/contract';
import type { AdminListQuery } from '@combat/contract/admin';
import { Upload } from '@tus/server';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import type { BroadcastConfig } from '../../config/broadcast-config';
import { selectAdminList } from '../../database/admin-list';
import type { Database, Transaction } from '../../database/connection';
import type { Uploads } from '../../database/generated-types';
import { matchSubstring } from '../../database/like-pattern';
import { createFieldError, createNotFoundError } from '../../http/errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import { getUploadFilePath, openFileStore } from './upload-files';

const BYTES_PER_GIGABYTE = 1e9;

/** One ffmpeg process uses every core, so the queue runs one transcode at a time. */
const TRANSCODE_JOB_OPTIONS = { queueName: 'transcodes', maxAttempts: 4 };

const CAPTION_LABELS = sql<string[]>`
  array(select label from media_captions where asset_id = uploads.asset_id order by label)
`.as('captionLabels');

export type UploadRow = Selectable<Uploads> & { captionLabels: string[] };

type NewUpload = Pick<
  Insertable<Uploads>,
  'fileName' | 'sizeBytes' | 'kind' | 'promotionId' | 'isHidden'
> & { modifiedAt: Date };

export function selectUploads(
  database: Database,
  query: AdminListQuery,
): Promise<{ items: UploadRow[]; total: number }> {
  const selection = database
    .selectFrom('uploads')
    .selectAll()
    .select(CAPTION_LABELS)
    .where(matchSubstring('fileName', query.q));
  return selectAdminList(database, selection, query);
}

/** Locks the row when `database` is a transaction. */
export function loadUpload(database: Database, id: string): Promise<UploadRow> {
  return database
    .selectFrom('uploads')
    .selectAll()
    .select(CAPTION_LABELS)
    .where('id', '=', id)
    .$if(database.isTransaction, (selection) => selection.forUpdate())
    .executeTakeFirstOrThrow(() => createNotFoundError('upload'));
}

export async function updateUpload(
  database: Database,
  id: string,
  columns: Updateable<Uploads>,
): Promise<void> {
  await database.updateTable('uploads').set(columns).where('id', '=', id).execute();
}

/** A file is identified by its name, size and modification time, so choosing it again resumes it. */
export async function findOrCreateUpload(
  transaction: Transaction,
  config: BroadcastConfig,
  file: NewUpload,
): Promise<UploadRow> {
  if (file.sizeBytes > config.MAX_UPLOAD_GIGABYTES * BYTES_PER_GIGABYTE) {
    throw createFieldError('sizeBytes', `The limit is ${config.MAX_UPLOAD_GIGABYTES} GB`);
  }
  // The video needs a promotion, and that must not come to light after hours of transcoding.
  await transaction
    .selectFrom('promotions')
    .select('id')
    .limit(1)
    .executeTakeFirstOrThrow(() => createFieldError('promotionId', 'Create a promotion first'));

  const created = await transaction
    .insertInto('uploads')
    .values({ ...file, createdAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) {
    const fileStore = await openFileStore(config);
    await fileStore.create(new Upload({ id: created.id, size: file.sizeBytes, offset: 0 }));
  }
  const { fileName, sizeBytes, modifiedAt } = file;
  return transaction
    .selectFrom('uploads')
    .selectAll()
    .select(CAPTION_LABELS)
    .where((builder) => builder.and({ fileName, sizeBytes, modifiedAt }))
    .where('status', '<>', 'failed')
    .executeTakeFirstOrThrow();
}

/** Idempotent. */
export async function queueUpload(
  transaction: Transaction,
  config: BroadcastConfig,
  uploadId: string,
): Promise<void> {
  const { status, sizeBytes } = await loadUpload(transaction, uploadId);
  if (status !== 'uploading') return;
  const { size } = await stat(getUploadFilePath(config, uploadId));
  if (size !== sizeBytes) {
    throw new ApiError(409, 'upload_incomplete', `Only ${size} of ${sizeBytes} bytes arrived.`);
  }
  await updateUpload(transaction, uploadId, { status: 'queued' });
  await enqueueJob(transaction, 'transcodeUpload', { uploadId }, TRANSCODE_JOB_OPTIONS);
}
