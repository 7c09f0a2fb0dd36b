import {
  type Fighter,
  type FighterBout,
  type FighterProfile,
  type FighterSummary,
  getFighter,
  listFighterBouts,
  listFighters,
  listWeightClasses,
  MAX_PAGE_SIZE,
} from '@combat/contract';
import { isFighterMatch } from '@combat/domain';

import { useApiPagedQuery, useApiQuery } from './api';
import { addFallbackData } from './fallback-data';
import { useIsOnline } from './online-status';
import type { PagedQueryResult, QueryResult } from './results';

const RECENT_BOUT_COUNT = 5;

export interface FighterFilter {
  query?: string;
  weightClass?: string;
  /** Must not be empty. */
  ids?: string[];
}

/** Offline, a filter that has no saved response is applied to the saved part of the roster. */
export function useFighters(filter: FighterFilter): PagedQueryResult<FighterSummary> {
  const { query, weightClass, ids } = filter;
  const result = useRoster(filter, { keepsPreviousData: useIsOnline() });
  const savedFighters = useSavedRoster();
  if (!result.isPaused) return result;
  const savedMatches = savedFighters.filter(
    (fighter) =>
      (!query || isFighterMatch(fighter, query)) &&
      (!weightClass || fighter.weightClass === weightClass) &&
      (!ids || ids.includes(fighter.id)),
  );
  return addFallbackData(result, savedMatches.length > 0 ? savedMatches : undefined);
}

/** Disabled for null. Offline, a fighter on the saved roster has a profile without wins by method. */
export function useFighter(fighterId: string | null): QueryResult<FighterProfile> {
  const result = useApiQuery(
    getFighter,
    { params: { id: fighterId ?? '' } },
    { enabled: fighterId !== null, isPersisted: true },
  );
  const savedFighters = useSavedRoster();
  if (!result.isPaused) return result;
  const savedFighter = savedFighters.find(({ id }) => id === fighterId);
  return addFallbackData(result, savedFighter && toBasicProfile(savedFighter));
}

/** Latest first, so booked bouts precede completed ones. */
export function useFighterBouts(fighterId: string): PagedQueryResult<FighterBout> {
  return useApiPagedQuery(
    listFighterBouts,
    { params: { id: fighterId }, query: {} },
    { isPersisted: true },
  );
}

/** The last few completed bouts before the ISO 8601 time `before`. Disabled for null. */
export function useRecentBouts(
  fighterId: string | null,
  before: string,
): PagedQueryResult<FighterBout> {
  return useApiPagedQuery(
    listFighterBouts,
    { params: { id: fighterId ?? '' }, query: { before, limit: RECENT_BOUT_COUNT } },
    { enabled: fighterId !== null },
  );
}

export function useWeightClasses(): string[] {
  const { data } = useApiQuery(listWeightClasses, {}, { isPersisted: true });
  return data?.items.map(({ name }) => name) ?? [];
}

function useRoster(
  filter: FighterFilter,
  options: { enabled?: boolean; keepsPreviousData?: boolean },
): PagedQueryResult<Fighter> {
  const isSearch = Boolean(filter.query);
  return useApiPagedQuery(
    listFighters,
    { query: { ...filter, limit: isSearch ? undefined : MAX_PAGE_SIZE } },
    { ...options, isPersisted: !isSearch },
  );
}

/** The pages of the unfiltered roster that are in the cache. It sends no request. */
function useSavedRoster(): Fighter[] {
  return useRoster({}, { enabled: false }).data ?? [];
}

function toBasicProfile(fighter: Fighter): FighterProfile {
  const { weightClass, rank, isInterim } = fighter;
  return {
    ...fighter,
    winsByMethod: { koTko: 0, submission: 0, decision: 0 },
    rankings: weightClass === null || rank === null ? [] : [{ weightClass, rank, isInterim }],
  };
}
