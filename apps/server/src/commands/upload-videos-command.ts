import { constants, copyFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { VIDEO_KINDS, type VideoKind } from '@combat/domain';
import { type Command, Option } from 'commander';
import { without } from 'es-toolkit';

import { broadcastConfigSchema } from '../config/broadcast-config';
import { parseEnvironment } from '../config/parse-environment';
import type { Database } from '../database/connection';
import { writeAuditEntry } from '../http/audit-log';
import { findOrCreateUpload, getUploadFilePath, loadUpload, queueUpload } from '../modules/uploads';
import { describeError } from '../process';
import { withDatabase } from './command-database';

const VIDEO_FILE_PATTERN =
  /^[^.].*\.(mp4|m4v|mov|mkv|webm|m?ts|m2ts|mpe?g|vob|mxf|avi|flv|wmv|dv|ogv)$/i;
const POLL_INTERVAL_MS = 500;
const PROGRESS_STEP_PERCENT = 10;

interface CommandOptions {
  kind: VideoKind;
  promotion?: string;
  publish?: boolean;
}

interface VideoSettings {
  kind: VideoKind;
  promotionId?: string;
  isHidden: boolean;
}

export function registerUploadVideosCommand(program: Command): void {
  program
    .command('upload-videos')
    .description('add the video files of a directory to the library; a worker must be running')
    .argument('<directory>', 'searched with its subdirectories')
    .addOption(new Option('--kind <kind>').choices(without(VIDEO_KINDS, 'live')).default('replay'))
    .option('--promotion <name>', "an existing promotion (default: the brand's)")
    .option('--publish', 'list the videos for subscribers at once (default: hidden)')
    .action((directory: string, options: CommandOptions) =>
      withDatabase((database) => uploadDirectory(database, directory, options)),
    );
}

/** Files are queued one at a time, so UPLOAD_DIRECTORY holds one copy and console uploads get a turn. */
async function uploadDirectory(
  database: Database,
  directory: string,
  { kind, promotion, publish }: CommandOptions,
): Promise<void> {
  const promotionId = promotion && (await getPromotionId(database, promotion));
  const relativePaths = (await readdir(directory, { recursive: true }))
    .filter((relativePath) => VIDEO_FILE_PATTERN.test(path.basename(relativePath)))
    .sort();
  if (relativePaths.length === 0) throw new Error(`directory: No video files in ${directory}`);

  let readyCount = 0;
  for (const relativePath of relativePaths) {
    try {
      const settings = { kind, promotionId, isHidden: !publish };
      const uploadId = await queueFile(database, path.join(directory, relativePath), settings);
      await waitUntilReady(database, uploadId, (text) => console.log(`${relativePath}: ${text}`));
      readyCount += 1;
    } catch (error) {
      console.error(`${relativePath}: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
  console.log(`${readyCount} of ${relativePaths.length} files are in the library.`);
}

async function queueFile(
  database: Database,
  filePath: string,
  settings: VideoSettings,
): Promise<string> {
  const config = parseEnvironment(broadcastConfigSchema, process.env);
  const { size: sizeBytes, mtime: modifiedAt } = await stat(filePath);
  const file = { ...settings, fileName: path.basename(filePath), sizeBytes, modifiedAt };
  const { id, status } = await database
    .transaction()
    .execute((transaction) => findOrCreateUpload(transaction, config, file));
  if (status !== 'uploading') return id;

  await copyFile(filePath, getUploadFilePath(config, id), constants.COPYFILE_FICLONE);
  await database.transaction().execute(async (transaction) => {
    await queueUpload(transaction, config, id);
    await writeAuditEntry(transaction, {
      actorId: null,
      action: 'Upload a video',
      route: 'cli upload-videos',
      targetId: id,
      details: file,
    });
  });
  return id;
}

async function waitUntilReady(
  database: Database,
  uploadId: string,
  onProgress: (text: string) => void,
): Promise<void> {
  let previousText = '';
  for (;;) {
    const { status, progressPercent, failureCause } = await loadUpload(database, uploadId);
    if (failureCause) throw new Error(failureCause);
    const roundedPercent = progressPercent - (progressPercent % PROGRESS_STEP_PERCENT);
    const text = status === 'transcoding' ? `${status} ${roundedPercent}%` : status;
    if (text !== previousText) onProgress(text);
    if (status === 'ready') return;
    previousText = text;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function getPromotionId(database: Database, name: string): Promise<string> {
  const { id } = await database
    .selectFrom('promotions')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow(() => new Error(`--promotion: No promotion is named "${name}"`));
  return id;
}
