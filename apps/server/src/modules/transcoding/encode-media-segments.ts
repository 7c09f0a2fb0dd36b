import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { constants, setPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { SECOND_MS } from '@combat/domain';

import type { BroadcastConfig } from '../../config/broadcast-config';
import { buildFfmpegArguments, type EncodingOptions } from './ffmpeg-arguments';
import { startProgram } from './programs';

const LIST_ENTRY_PATTERN = /^\d+-(\d+)\.ts,[\d.]+,([\d.]+)$/;

export interface EncodedMediaSegment {
  durationMs: number;
  /** MPEG-TS content by rendition name. */
  contents: Record<string, Buffer>;
}

/**
 * Runs ffmpeg, and yields each media segment once every rendition has it. However the iteration
 * ends, it leaves no process and no file. Only live encoding runs at normal CPU priority.
 */
export async function* encodeMediaSegments(
  { FFMPEG_PATH }: BroadcastConfig,
  options: EncodingOptions,
  signal: AbortSignal,
): AsyncGenerator<EncodedMediaSegment, void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'combat-encoding-'));
  const { subprocess, assertSuccess } = startProgram(FFMPEG_PATH, buildFfmpegArguments(options), {
    cwd: directory,
    signal,
  });
  try {
    if (!options.isLive && subprocess.pid) {
      setPriority(subprocess.pid, constants.priority.PRIORITY_LOW);
    }
    const renditionCounts = new Map<string, number>();
    let startMs = 0;
    for await (const line of createInterface({ input: subprocess.stdout, signal })) {
      const [, segmentIndex, endSec] = LIST_ENTRY_PATTERN.exec(line) ?? [];
      if (segmentIndex === undefined) continue;
      renditionCounts.set(segmentIndex, (renditionCounts.get(segmentIndex) ?? 0) + 1);
      if (renditionCounts.get(segmentIndex) !== options.ladder.length) continue;
      renditionCounts.delete(segmentIndex);

      const endMs = Math.round(Number(endSec) * SECOND_MS);
      const contents: EncodedMediaSegment['contents'] = {};
      for (const [renditionIndex, { name }] of options.ladder.entries()) {
        const filePath = path.join(directory, `${renditionIndex}-${segmentIndex}.ts`);
        contents[name] = await readFile(filePath);
        await rm(filePath);
      }
      if (endMs > startMs) yield { durationMs: endMs - startMs, contents };
      startMs = endMs;
    }
    await assertSuccess();
  } finally {
    subprocess.kill();
    subprocess.stdout.destroy();
    await subprocess;
    await rm(directory, { recursive: true, force: true });
  }
}
