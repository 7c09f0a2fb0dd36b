import { buffer } from 'node:stream/consumers';

import { SECOND_MS } from '@combat/domain';

import type { BroadcastConfig } from '../../config/broadcast-config';
import {
  formatOptions,
  probeSource,
  ProgramExitError,
  type SourceFormat,
  startProgram,
} from '../transcoding';

/** Only self-contained formats: a playlist (hls, dash, concat, imf) names other files and URLs. */
const ACCEPTED_FORMATS = 'mov,matroska,mpegts,mpeg,mxf,avi,flv,asf,dv,ogg';

/** Containers round their declared duration, and some count the longest track. */
const DURATION_TOLERANCE_SEC = 1;

/** The file itself is at fault, so a retry cannot succeed. Staff see the message. */
export class InvalidVideoError extends Error {
  override readonly name = 'InvalidVideoError';
}

export function getFileInputArguments(filePath: string): string[] {
  return formatOptions({
    protocol_whitelist: 'file',
    format_whitelist: ACCEPTED_FORMATS,
    i: `file:${filePath}`,
  });
}

export async function probeVideoFile(
  config: BroadcastConfig,
  inputArguments: readonly string[],
  signal: AbortSignal,
): Promise<SourceFormat> {
  const source = await probeSource(config, inputArguments, signal).catch((error: unknown) => {
    if (!(error instanceof ProgramExitError)) throw error;
    throw new InvalidVideoError(
      error.errorOutput.includes('moov atom not found')
        ? 'The file is incomplete: its index is missing.'
        : 'The file is not a video in a supported format, such as MP4, MOV, MKV or MXF.',
    );
  });
  if (!source) throw new InvalidVideoError('The file has no video track.');
  return source;
}

/** ffmpeg exits with success at the end of a truncated file, so only the duration reveals one. */
export function assertCompleteVideo(source: SourceFormat, encodedDurationMs: number): void {
  const { durationSec = 0, isDurationExact } = source;
  const encodedSec = encodedDurationMs / SECOND_MS;
  if (encodedSec === 0) throw new InvalidVideoError('The file has no video frames.');
  if (isDurationExact && encodedSec < durationSec - DURATION_TOLERANCE_SEC) {
    throw new InvalidVideoError(
      `The file is incomplete: the picture ends after ${Math.floor(encodedSec)} of ${Math.round(durationSec)} seconds.`,
    );
  }
}

/** Returns the first frame of an MPEG-TS media segment as a PNG image. */
export async function extractFirstFrame(
  { FFMPEG_PATH }: BroadcastConfig,
  mediaSegment: Buffer,
  signal: AbortSignal,
): Promise<Buffer> {
  const { subprocess, assertSuccess } = startProgram(
    FFMPEG_PATH,
    [
      ...formatOptions({ loglevel: 'error', f: 'mpegts', i: 'pipe:0' }),
      ...formatOptions({ 'frames:v': 1, 'c:v': 'png', f: 'image2pipe' }),
      'pipe:1',
    ],
    { signal, input: mediaSegment },
  );
  const [image] = await Promise.all([buffer(subprocess.stdout), assertSuccess()]);
  return image;
}
