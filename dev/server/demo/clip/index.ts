import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { TimeRange } from '@combat/domain';
import type { Database } from '@combat/server/database/connection';
import type { MediaSource } from '@combat/server/database/generated-types';
import type { MediaStore } from '@combat/server/interfaces/media-store';
import {
  appendMediaSegments,
  createMediaAsset,
  findLastMediaSegment,
  getMediaSegmentEndMs,
  getMediaSegmentKey,
} from '@combat/server/modules/media';
import { chunk, range } from 'es-toolkit';

import manifest from './manifest.json' with { type: 'json' };

/** Every demo asset lists the files of this one directory in a loop. */
export const CLIP_DIRECTORY = 'demo-clip';

/** How many clip files make one media segment. Longer ones keep hours of video to few rows. */
const FILE_COUNTS = { live: 1, archive: 6 };
type ClipLayout = keyof typeof FILE_COUNTS;

export async function storeClip(mediaStore: MediaStore): Promise<void> {
  const storeRendition = async ({ name }: { name: string }): Promise<void> => {
    const files = await Promise.all(
      range(manifest.segmentCount).map((index) =>
        readFile(path.join(import.meta.dirname, name, `${index}.mpegts`)),
      ),
    );
    await Promise.all(
      Object.entries(FILE_COUNTS).flatMap(([layout, fileCount]) =>
        chunk(files, fileCount).map((parts, index) =>
          mediaStore.putObject(
            getMediaSegmentKey(CLIP_DIRECTORY, name, getFileName(layout, index)),
            Buffer.concat(parts),
          ),
        ),
      ),
    );
  };
  await Promise.all(manifest.renditions.map(storeRendition));
}

/** Returns the id of a new asset that has no media segments yet. */
export async function createClipAsset(
  database: Database,
  asset: { name: string; source: MediaSource },
): Promise<string> {
  const { renditions } = manifest;
  return (
    await createMediaAsset(database, { ...asset, renditions, sharedDirectory: CLIP_DIRECTORY })
  ).id;
}

/** Continues the asset's loop through the part of `timeRange` that follows its last media segment. */
export async function appendClip(
  database: Database,
  assetId: string,
  timeRange: TimeRange,
  layout: ClipLayout = 'live',
): Promise<void> {
  const durationMs = manifest.segmentDurationMs * FILE_COUNTS[layout];
  const loopLength = manifest.segmentCount / FILE_COUNTS[layout];
  const last = await findLastMediaSegment(database, assetId);
  const lastEndMs = last ? getMediaSegmentEndMs(last) : timeRange.startMs;
  const startMs = Math.max(lastEndMs, timeRange.startMs);
  const segmentCount = Math.floor((timeRange.endMs - startMs) / durationMs);
  if (segmentCount <= 0) return;

  const segments = range(segmentCount).map((index) => {
    const loopIndex = ((last?.sequence ?? -1) + 1 + index) % loopLength;
    const followsGap = index === 0 && startMs > lastEndMs;
    return {
      fileName: getFileName(layout, loopIndex),
      startsAt: new Date(startMs + index * durationMs),
      durationMs,
      isDiscontinuity: loopIndex === 0 || followsGap,
    };
  });
  await appendMediaSegments(database, assetId, segments);
}

function getFileName(layout: string, index: number): string {
  return `${layout}-${index}.mpegts`;
}
