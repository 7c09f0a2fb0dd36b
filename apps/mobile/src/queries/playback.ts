import {
  createPlaybackSession,
  getPlaybackStatus,
  type PlaybackOptions,
  type PlaybackSession,
} from '@combat/contract';
import { ENTITLEMENT_CHECK_INTERVAL_MS, type PlaybackStatus, SECOND_MS } from '@combat/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useUserId } from '../stores/app-context';
import { getQueryKey, useApiClient } from './api';
import { invalidateTags } from './query-client';

const BOUT_END_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Not a query or a mutation, so that no cache ever holds a signed URL. */
export function useOpenPlaybackSession(
  videoId: string,
): (options: PlaybackOptions) => Promise<PlaybackSession> {
  const api = useApiClient();
  return (body) => api.call(createPlaybackSession, { params: { id: videoId }, body });
}

/** Checks the entitlement every 10 minutes of a playback session, and whenever it changes. */
export function usePlaybackStatus(sessionId: string | undefined): PlaybackStatus | 'unknown' {
  const api = useApiClient();
  const userId = useUserId();
  const input = { params: { id: sessionId ?? '' } };
  return useQuery({
    queryKey: getQueryKey(getPlaybackStatus, input, userId),
    queryFn: async () => (await api.call(getPlaybackStatus, input)).status,
    enabled: sessionId !== undefined,
    // Opening the playback session was the first check.
    initialData: 'active' as const,
    staleTime: ENTITLEMENT_CHECK_INTERVAL_MS,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data === 'finishing_bout' ? BOUT_END_CHECK_INTERVAL_MS : ENTITLEMENT_CHECK_INTERVAL_MS,
    refetchIntervalInBackground: true,
    meta: { tags: getPlaybackStatus.tags, isPersisted: false, userId },
  }).data;
}

export function useRefreshViewerAccess(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => invalidateTags(queryClient, ['my-billing']), [queryClient]);
}
