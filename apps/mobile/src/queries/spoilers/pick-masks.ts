import type {
  BoutPick,
  Contest,
  EndpointResponse,
  getMyPoints,
  getMyStanding,
  League,
  PickHistoryEvent,
} from '@combat/contract';

import type { HiddenOutcomes, Masked } from './hidden-outcomes';

type PointTotals = EndpointResponse<typeof getMyPoints>;
type Standing = EndpointResponse<typeof getMyStanding>;

export function maskPick<AnyPick extends BoutPick>(
  pick: AnyPick,
  hidden: HiddenOutcomes,
): Masked<AnyPick> {
  return pick.points !== null && hidden.includes(pick)
    ? { ...pick, outcome: 'pending', points: null, isHidden: true }
    : pick;
}

export function maskPickHistory(event: PickHistoryEvent, hidden: HiddenOutcomes): PickHistoryEvent {
  return {
    ...event,
    picks: event.picks.map((pick) =>
      hidden.includes(pick) ? { ...maskPick(pick, hidden), resultMethod: null } : pick,
    ),
  };
}

export function maskPointTotals(totals: PointTotals, hidden: HiddenOutcomes): Masked<PointTotals> {
  if (!hidden.includesPoints(null)) return totals;
  return {
    totalPoints: 0,
    scoredPickCount: 0,
    correctWinnerCount: 0,
    correctMethodCount: 0,
    isHidden: true,
  };
}

export function maskStanding(
  standing: Standing,
  hidden: HiddenOutcomes,
  leaderboardId: string | null,
): Masked<Standing> {
  return hidden.includesPoints(leaderboardId)
    ? { ...standing, position: null, rank: null, points: 0, rankedPlayerCount: 0, isHidden: true }
    : standing;
}

/** Ignores the selected leaderboard: the previous one's response is shown while the next loads. */
export function maskLeague(league: League, hidden: HiddenOutcomes): Masked<League> {
  if (!hidden.includesPoints(null)) return league;
  const members = league.members
    .map((member) => ({ ...member, points: 0, rank: 1 }))
    .sort((left, right) => left.displayName.localeCompare(right.displayName));
  return { ...league, members, isHidden: true };
}

export function maskContest(contest: Contest, hidden: HiddenOutcomes): Masked<Contest> {
  if (contest.closedAt === null || !hidden.includesPoints(contest.leaderboardId)) return contest;
  const prizes = contest.prizes.map((prize) => ({ ...prize, winner: null }));
  return { ...contest, prizes, isHidden: true };
}
