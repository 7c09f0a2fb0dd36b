import {
  type Contest,
  type EndpointResponse,
  getMyPrizes,
  getMyStanding,
  type LeaderboardEntry,
  listContests,
  listLeaderboardEntries,
} from '@combat/contract';
import { LEADERBOARD_SIZE } from '@combat/domain';

import { useApiPagedQuery, useApiQuery } from './api';
import type { PagedQueryResult, QueryResult } from './results';
import type { Masked } from './spoilers';

export function useLeaderboard(leaderboardId: string): PagedQueryResult<LeaderboardEntry> {
  return useApiPagedQuery(listLeaderboardEntries, {
    params: { id: leaderboardId },
    query: { limit: LEADERBOARD_SIZE },
  });
}

/** Disabled without a `leaderboardId`. */
export function useMyStanding(
  leaderboardId: string | undefined,
): QueryResult<Masked<EndpointResponse<typeof getMyStanding>>> {
  return useApiQuery(
    getMyStanding,
    { params: { id: leaderboardId ?? '' } },
    { enabled: Boolean(leaderboardId) },
  );
}

/** All contests, or the one that is played on a leaderboard. */
export function useContests(leaderboardId?: string): PagedQueryResult<Contest> {
  return useApiPagedQuery(listContests, { query: { leaderboardId } });
}

export function useMyPrizes(): QueryResult<EndpointResponse<typeof getMyPrizes>> {
  return useApiQuery(getMyPrizes, {});
}
