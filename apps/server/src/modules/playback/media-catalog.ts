import { SECOND_MS, type TimeRange } from '@combat/domain';
import { isEqual } from 'es-toolkit';

import type { ServerContext } from '../../server-context';
import { loadMediaTimeline, type MediaTimeline } from '../media';
import { findStoredVideo, getStoredRange, isVisibleToFans, type StoredVideo } from '../videos';
import { type MediaGrant, PREVIEW_SUBJECT } from './media-tokens';
import { RefreshingCache } from './refreshing-cache';

const MAX_AGE_MS = 30 * SECOND_MS;

/** Adds directly to the latency of a live stream. */
const LIVE_TIMELINE_MAX_AGE_MS = 100;

const MAX_CACHED_VIDEO_COUNT = 10_000;

/** About 50 MB. */
const MAX_CACHED_MEDIA_SEGMENT_COUNT = 200_000;

const WHOLE_ASSET: TimeRange = { startMs: -Infinity, endMs: Infinity };

/** One process's view of the videos that are being played, shared by all of their viewers. */
export interface MediaCatalog {
  findVideo(videoId: string): Promise<StoredVideo | undefined>;
  /** Pass the `sequence` of a requested media segment, which another process may have listed first. */
  findTimeline(
    grant: Omit<MediaGrant, 'expiresAtMs'>,
    sequence?: number,
  ): Promise<MediaTimeline | undefined>;
}

export function createMediaCatalog({ database, changes, logger }: ServerContext): MediaCatalog {
  const onStaleValue = (error: unknown): void =>
    logger.warn({ err: error }, 'Serving a cached media index after a failed reload');
  const videos = new RefreshingCache<StoredVideo | undefined>({
    maxSize: MAX_CACHED_VIDEO_COUNT,
    getMaxAgeMs: () => MAX_AGE_MS,
    onStaleValue,
  });
  const timelines = new RefreshingCache<MediaTimeline | undefined>({
    maxSize: MAX_CACHED_MEDIA_SEGMENT_COUNT,
    getSize: (timeline) => 1 + (timeline?.segments.length ?? 0),
    getMaxAgeMs: (timeline) => (timeline?.isComplete ? MAX_AGE_MS : LIVE_TIMELINE_MAX_AGE_MS),
    onStaleValue,
  });

  function invalidateCaches(): void {
    videos.invalidateAll();
    timelines.invalidateAll();
  }
  changes.on('change', ({ tags }) => tags.includes('videos') && invalidateCaches());
  changes.on('reset', invalidateCaches);

  async function findVideo(videoId: string, isPreview = false): Promise<StoredVideo | undefined> {
    const video = await videos.getValue(videoId, () => findStoredVideo(database, videoId));
    return video && (isPreview || isVisibleToFans(video)) ? video : undefined;
  }

  const findTimeline: MediaCatalog['findTimeline'] = async ({ subject, sourceId }, sequence) => {
    const isPreview = subject === PREVIEW_SUBJECT;
    const video = await findVideo(sourceId, isPreview);
    const assetId = isPreview && !video ? sourceId : video?.assetId;
    if (!assetId) return undefined;
    const range = video ? getStoredRange(video) : WHOLE_ASSET;
    return timelines.getValue(
      sourceId,
      (previous) => loadMediaTimeline(database, assetId, range, previous),
      (cached) =>
        cached?.assetId === assetId &&
        isEqual(cached.range, range) &&
        (sequence === undefined || !isSequencePending(cached, sequence)),
    );
  };

  return { findVideo, findTimeline };
}

function isSequencePending({ isComplete, segments }: MediaTimeline, sequence: number): boolean {
  return !isComplete && sequence > (segments.at(-1)?.sequence ?? -1);
}
