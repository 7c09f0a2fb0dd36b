import {
  listPlaybackProgress,
  listVideos,
  MAX_PAGE_SIZE,
  type PlaybackProgress,
  savePlaybackProgress,
  type Video,
} from '@combat/contract';
import { isResumable } from '@combat/domain';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppStore, useUserId } from '../stores/app-context';
import { useApiClient, useApiQuery } from './api';

const MAX_CONTINUE_WATCHING_COUNT = 12;

interface ResumePositions {
  /** Seconds by video id, most recently watched first, for videos that were left unfinished. */
  positions: ReadonlyMap<string, number>;
  /** True until the account's positions from its other devices have arrived or failed. */
  isLoading: boolean;
}

/** Joins this device's positions with the account's. For each video the newer one wins. */
export function useResumePositions(): ResumePositions {
  const deviceEntries = useAppStore('progress', (state) => state.entries);
  const { data, isLoading } = useApiQuery(
    listPlaybackProgress,
    { query: { limit: MAX_PAGE_SIZE } },
    { isPersisted: true },
  );
  const positions = useMemo(
    () => getResumePositions([...deviceEntries, ...(data?.items ?? [])]),
    [deviceEntries, data],
  );
  return { positions, isLoading };
}

function getResumePositions(entries: PlaybackProgress[]): Map<string, number> {
  const newestEntries = new Map<string, PlaybackProgress>();
  for (const entry of entries.sort((left, right) =>
    right.updatedAt.localeCompare(left.updatedAt),
  )) {
    if (!newestEntries.has(entry.videoId)) newestEntries.set(entry.videoId, entry);
  }
  return new Map(
    [...newestEntries.values()]
      .filter((entry) => isResumable(entry.positionSec, entry.durationSec))
      .map((entry) => [entry.videoId, entry.positionSec]),
  );
}

export function useContinueWatching(): (Video & { positionSec: number })[] {
  const entries = [...useResumePositions().positions].slice(0, MAX_CONTINUE_WATCHING_COUNT);
  const ids = entries.map(([videoId]) => videoId).sort();
  const { data } = useApiQuery(
    listVideos,
    { query: { ids } },
    { enabled: ids.length > 0, keepsPreviousData: true },
  );
  return entries.flatMap(([videoId, positionSec]) => {
    const video = data?.items.find((item) => item.id === videoId);
    return video ? [{ ...video, positionSec }] : [];
  });
}

/** A failed request needs no message: the device keeps the position, and the next save replaces it. */
export function useSaveProgress(): (progress: Omit<PlaybackProgress, 'updatedAt'>) => void {
  const api = useApiClient();
  const isSignedIn = useUserId() !== null;
  const setProgress = useAppStore('progress', (state) => state.setProgress);
  const { mutate } = useMutation({
    mutationFn: ({ videoId, positionSec }: PlaybackProgress) =>
      api.call(savePlaybackProgress, { params: { videoId }, body: { positionSec } }),
  });
  return (position) => {
    const progress = { ...position, updatedAt: new Date().toISOString() };
    setProgress(progress);
    if (isSignedIn) mutate(progress);
  };
}
