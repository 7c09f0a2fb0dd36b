import {
  listPlaybackProgress,
  listVideos,
  MAX_PAGE_SIZE,
  type PlaybackProgress,
  savePlaybackProgress,
  type Video,
} from '@combat/contract';
import { isResumable } from '@combat/domain';

import { useAppContext, useAppStore, useUserId } from '../stores/app-context';
import { useApiClient, useApiQuery } from './api';
import type { QueryResult } from './results';

const MAX_CONTINUE_WATCHING_COUNT = 12;

function useAccountProgress(enabled: boolean): QueryResult<{ items: PlaybackProgress[] }> {
  return useApiQuery(listPlaybackProgress, { query: { limit: MAX_PAGE_SIZE } }, { enabled });
}

/** Seconds by video id for the videos that were left unfinished, most recently watched first. */
function getResumePositions(
  deviceEntries: PlaybackProgress[],
  accountEntries: PlaybackProgress[] = [],
): Map<string, number> {
  const entries = [...deviceEntries, ...accountEntries].sort((left, right) =>
    right.updatedAt.localeCompare(left.updatedAt),
  );
  return new Map(
    entries
      .filter((entry) => entries.find(({ videoId }) => videoId === entry.videoId) === entry)
      .filter((entry) => isResumable(entry.positionSec, entry.durationSec))
      .map((entry) => [entry.videoId, entry.positionSec]),
  );
}

/** The returned function asks the server, since the fan may have just left another device. */
export function useResumePositionLoader(videoId: string): () => Promise<number> {
  const { stores } = useAppContext();
  const isSignedIn = useUserId() !== null;
  const { refetch } = useAccountProgress(false);
  return async () => {
    const accountEntries = isSignedIn ? (await refetch()).data?.items : [];
    return getResumePositions(stores.progress.getState().entries, accountEntries).get(videoId) ?? 0;
  };
}

export function useContinueWatching(): (Video & { positionSec: number })[] {
  const deviceEntries = useAppStore('progress', (state) => state.entries);
  const positions = getResumePositions(deviceEntries, useAccountProgress(true).data?.items);
  const entries = [...positions].slice(0, MAX_CONTINUE_WATCHING_COUNT);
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

export function useSaveProgress(): (progress: Omit<PlaybackProgress, 'updatedAt'>) => void {
  const api = useApiClient();
  const { stores } = useAppContext();
  const userId = useUserId();
  return ({ videoId, positionSec, durationSec }) => {
    // A sign-out closes the player, whose last position belongs to the previous user.
    if ((stores.session.getState().session?.userId ?? null) !== userId) return;
    const updatedAt = new Date().toISOString();
    stores.progress.getState().setProgress({ videoId, positionSec, durationSec, updatedAt });
    if (userId === null) return;
    // A failure needs no message: the device keeps the position, and the next save replaces it.
    api
      .call(savePlaybackProgress, { params: { videoId }, body: { positionSec } })
      .catch(() => undefined);
  };
}
