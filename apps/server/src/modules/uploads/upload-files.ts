import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { FileStore } from '@tus/file-store';

import type { BroadcastConfig } from '../../config/broadcast-config';

export function getUploadFilePath({ UPLOAD_DIRECTORY }: BroadcastConfig, uploadId: string): string {
  return path.resolve(UPLOAD_DIRECTORY, uploadId);
}

export async function openFileStore({ UPLOAD_DIRECTORY }: BroadcastConfig): Promise<FileStore> {
  // FileStore also creates the directory, but reports a failure as an uncaught exception.
  await mkdir(UPLOAD_DIRECTORY, { recursive: true });
  return new FileStore({ directory: UPLOAD_DIRECTORY });
}

/** Deletes the content and FileStore's metadata file. Either may be absent. */
export async function deleteUploadFiles(config: BroadcastConfig, uploadId: string): Promise<void> {
  const filePath = getUploadFilePath(config, uploadId);
  await Promise.all([rm(filePath, { force: true }), rm(`${filePath}.json`, { force: true })]);
}
