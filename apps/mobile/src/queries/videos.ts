import {
  getVideo,
  type LibraryRow,
  listLibraryRows,
  listVideos,
  MAX_PAGE_SIZE,
  type Page,
  type Video,
  type VideoDetails,
  type VideoListQuery,
} from '@combat/contract';
import type { Discipline } from '@combat/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useApiPagedQuery, useApiQuery } from './api';
import { invalidateTags } from './query-client';
import type { PagedQueryResult, QueryResult } from './results';

const LIBRARY_ROWS_PER_PAGE = 6;

export type VideoFilter = Pick<
  VideoListQuery,
  'query' | 'ids' | 'kind' | 'access' | 'discipline' | 'promotionId' | 'year'
>;

function selectItems(page: Page<Video>): Video[] {
  return page.items;
}

/** Disabled without a `videoId`. */
export function useVideo(videoId: string | null | undefined): QueryResult<VideoDetails> {
  return useApiQuery(getVideo, { params: { id: videoId ?? '' } }, { enabled: Boolean(videoId) });
}

/** Current and upcoming streams, soonest first. `getVideoStatus` distinguishes them. */
export function useLiveVideos(): QueryResult<Video[]> {
  return useApiQuery(
    listVideos,
    { query: { kind: 'live', limit: 40 } },
    { isPersisted: true, select: selectItems },
  );
}

/** The event's videos that can be played now, newest first. */
export function useEventVideos(eventId: string): QueryResult<Video[]> {
  return useApiQuery(
    listVideos,
    { query: { eventId, limit: MAX_PAGE_SIZE } },
    { select: selectItems },
  );
}

export function useVideos(filter: VideoFilter): PagedQueryResult<Video> {
  return useApiPagedQuery(listVideos, { query: filter }, { keepsPreviousData: true });
}

export function useLibraryRows(discipline: Discipline | undefined): PagedQueryResult<LibraryRow> {
  return useApiPagedQuery(
    listLibraryRows,
    { query: { discipline, limit: LIBRARY_ROWS_PER_PAGE } },
    { isPersisted: discipline === undefined },
  );
}

export function useRefreshVideos(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, ['videos', 'my-progress']);
}
