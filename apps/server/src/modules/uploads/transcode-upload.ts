import path from 'node:path';

import { addMs, SECOND_MS } from '@combat/domain';
import { last, sumBy } from 'es-toolkit';

import type { ServerContext } from '../../server-context';
import type { JobExecution } from '../../server-module';
import { storeImage } from '../images';
import {
  appendMediaSegments,
  createMediaAsset,
  deleteMediaAsset,
  endMediaAsset,
  type NewMediaSegment,
} from '../media';
import {
  encodeMediaSegments,
  type EncodingOptions,
  planLadder,
  ProgramExitError,
  storeMediaSegment,
} from '../transcoding';
import { createVideo } from '../videos';
import { deleteUploadFiles, getUploadFilePath } from './upload-files';
import { loadUpload, updateUpload, type UploadRow } from './uploads';
import {
  assertCompleteVideo,
  extractFirstFrame,
  getFileInputArguments,
  InvalidVideoError,
  probeVideoFile,
} from './video-file';

/** Past the opening titles, and early enough not to show a result. */
const POSTER_POSITION_PERCENT = 10;

/** Turns an upload into a video. Whatever the outcome, only a finished video's files remain. */
export async function transcodeUpload(
  context: ServerContext,
  { uploadId }: { uploadId: string },
  { abortSignal, isLastAttempt }: JobExecution,
): Promise<void> {
  const { config, database } = context;
  const upload = await loadUpload(database, uploadId);
  let serverFault: Error | undefined;
  if (upload.status === 'queued' || upload.status === 'transcoding') {
    try {
      // A killed worker leaves the media segments that it had stored.
      await deletePartialAsset(context, uploadId);
      await createVideoFromUpload(context, upload, abortSignal);
    } catch (error) {
      await deletePartialAsset(context, uploadId);
      if (!(error instanceof InvalidVideoError)) serverFault = error as Error;
      if (serverFault && !isLastAttempt) {
        await updateUpload(database, uploadId, { status: 'queued' });
        throw serverFault;
      }
      const failureCause = describeFailure(error as Error);
      await updateUpload(database, uploadId, { status: 'failed', failureCause });
    }
  }
  await deleteUploadFiles(config, uploadId);
  if (serverFault) throw serverFault;
}

async function createVideoFromUpload(
  context: ServerContext,
  upload: UploadRow,
  signal: AbortSignal,
): Promise<void> {
  const { config, database, mediaStore } = context;
  const { id, fileName: name, kind, isHidden } = upload;
  const inputArguments = getFileInputArguments(getUploadFilePath(config, id));
  const source = await probeVideoFile(config, inputArguments, signal);
  const ladder = planLadder(config.VIDEO_LADDER, source);
  const assetId = await database.transaction().execute(async (transaction) => {
    const asset = await createMediaAsset(transaction, {
      name,
      source: 'upload',
      renditions: ladder,
    });
    await updateUpload(transaction, id, {
      assetId: asset.id,
      status: 'transcoding',
      progressPercent: 0,
    });
    return asset.id;
  });

  const options = { inputArguments, source, ladder, isLive: false };
  const { segments, posterSegment } = await encodeAsset(context, { id, assetId }, options, signal);
  assertCompleteVideo(
    source,
    sumBy(segments, (segment) => segment.durationMs),
  );
  const poster = await storeImage(
    mediaStore,
    await extractFirstFrame(config, posterSegment, signal),
  );

  await database.transaction().execute(async (transaction) => {
    await appendMediaSegments(transaction, assetId, segments);
    await endMediaAsset(transaction, assetId, { posterUrl: poster.url });
    const title = path.parse(name).name.replaceAll('_', ' ');
    const promotionId = upload.promotionId ?? undefined;
    const videoId = await createVideo(transaction, { title, kind, isHidden, promotionId, assetId });
    await updateUpload(transaction, id, { status: 'ready', progressPercent: 100, videoId });
  });
}

/** Stores the media segments and reports progress. The caller adds them to the index. */
async function encodeAsset(
  { config, database, mediaStore }: ServerContext,
  upload: { id: string; assetId: string },
  options: EncodingOptions,
  signal: AbortSignal,
): Promise<{ segments: NewMediaSegment[]; posterSegment: Buffer }> {
  const totalMs = (options.source.durationSec || Infinity) * SECOND_MS;
  const startMs = Date.now();
  const segments: NewMediaSegment[] = [];
  let posterSegment: Buffer = Buffer.alloc(0);
  let offsetMs = 0;
  let progressPercent = 0;
  for await (const segment of encodeMediaSegments(config, options, signal)) {
    const fileName = await storeMediaSegment(mediaStore, upload.assetId, segment);
    segments.push({ fileName, durationMs: segment.durationMs, startsAt: addMs(startMs, offsetMs) });
    if (offsetMs === 0 || (progressPercent > 0 && progressPercent <= POSTER_POSITION_PERCENT)) {
      posterSegment = last(Object.values(segment.contents)) ?? posterSegment;
    }
    offsetMs += segment.durationMs;
    progressPercent = Math.min(99, Math.floor((100 * offsetMs) / totalMs));
    await updateUpload(database, upload.id, { progressPercent });
  }
  return { segments, posterSegment };
}

async function deletePartialAsset(
  { database, mediaStore }: ServerContext,
  uploadId: string,
): Promise<void> {
  const { assetId } = await loadUpload(database, uploadId);
  if (assetId) await deleteMediaAsset(database, mediaStore, assetId);
}

function describeFailure(error: Error): string {
  if (error instanceof InvalidVideoError) return error.message;
  const cause =
    error instanceof ProgramExitError ? last(error.errorOutput.split('\n')) : error.message;
  return `Transcoding failed: ${cause}`;
}
