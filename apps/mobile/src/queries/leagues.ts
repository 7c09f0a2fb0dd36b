import {
  createLeague,
  type EndpointResponse,
  getLeague,
  getLeagueInvite,
  getMyLeagues,
  joinLeague,
  type League,
  type LeagueSummary,
  leaveLeague,
  removeLeagueMember,
} from '@combat/contract';

import { useApiMutation, useApiQuery } from './api';
import type { EndpointMutation, QueryResult } from './results';
import type { Masked } from './spoilers';

function selectLeagues({ leagues }: { leagues: LeagueSummary[] }): LeagueSummary[] {
  return leagues;
}

export function useMyLeagues(): QueryResult<LeagueSummary[]> {
  return useApiQuery(getMyLeagues, {}, { isPersisted: true, select: selectLeagues });
}

/** Without a `leaderboardId`, points are summed over all events. */
export function useLeague(
  leagueId: string,
  leaderboardId: string | undefined,
): QueryResult<Masked<League>> {
  return useApiQuery(
    getLeague,
    { params: { id: leagueId }, query: { leaderboardId } },
    { keepsPreviousData: true },
  );
}

export function useLeagueInvite(
  code: string,
): QueryResult<EndpointResponse<typeof getLeagueInvite>> {
  return useApiQuery(getLeagueInvite, { params: { code } });
}

export function useCreateLeague(
  onCreated: (league: LeagueSummary) => void,
): EndpointMutation<typeof createLeague> {
  return useApiMutation(createLeague, onCreated);
}

export function useJoinLeague(
  onJoined: (league: LeagueSummary) => void,
): EndpointMutation<typeof joinLeague> {
  return useApiMutation(joinLeague, onJoined);
}

export function useLeaveLeague(onLeft: () => void): EndpointMutation<typeof leaveLeague> {
  return useApiMutation(leaveLeague, onLeft);
}

export function useRemoveLeagueMember(
  onRemoved: () => void,
): EndpointMutation<typeof removeLeagueMember> {
  return useApiMutation(removeLeagueMember, onRemoved);
}
