import {
  type BoutPick,
  type EndpointResponse,
  getMyEventPicks,
  getMyPoints,
  getPickCard,
  getPickGame,
  listMyPickHistory,
  type PickCardBout,
  type PickGame,
  type PickHistoryEvent,
  type PickInput,
  savePick,
} from '@combat/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient, useApiPagedQuery, useApiQuery } from './api';
import { invalidateTags } from './query-client';
import type { MutationResult, PagedQueryResult, QueryResult } from './results';
import type { Masked } from './spoilers';

const HISTORY_PAGE_SIZE = 5;

export type PickSubmission = PickInput & { boutId: string };

interface PickSaveReport {
  savedPicks: PickSubmission[];
  /** By bout id. */
  errors: Map<string, unknown>;
}

function indexByBout<Item extends { boutId: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.boutId, item]));
}

function indexPicks({ picks }: { picks: BoutPick[] }): Map<string, BoutPick> {
  return indexByBout(picks);
}

function indexPickCard({ bouts }: { bouts: PickCardBout[] }): Map<string, PickCardBout> {
  return indexByBout(bouts);
}

export function usePickGame(): QueryResult<PickGame> {
  return useApiQuery(getPickGame, {}, { isPersisted: true });
}

/** Lock times and tallies by bout id. Disabled without an `eventId`. */
export function usePickCard(eventId: string | undefined): QueryResult<Map<string, PickCardBout>> {
  return useApiQuery(
    getPickCard,
    { params: { id: eventId ?? '' } },
    { enabled: Boolean(eventId), isPersisted: true, select: indexPickCard },
  );
}

/** The fan's picks by bout id. A result does not refetch them: use `scorePick` with the bout. */
export function useMyEventPicks(eventId: string | undefined): QueryResult<Map<string, BoutPick>> {
  return useApiQuery(
    getMyEventPicks,
    { params: { id: eventId ?? '' } },
    { enabled: Boolean(eventId), isPersisted: true, select: indexPicks },
  );
}

/** Each pick is saved or refused separately, so one locked bout does not cost the others. */
export function useSavePicks(
  onSaved: (report: PickSaveReport) => void,
): MutationResult<PickSubmission[], PickSaveReport> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(picks: PickSubmission[]) {
      const errors = new Map<string, unknown>();
      await Promise.all(
        picks.map(({ boutId, ...body }) =>
          api
            .call(savePick, { params: { id: boutId }, body })
            .catch((error: unknown) => errors.set(boutId, error)),
        ),
      );
      const savedPicks = picks.filter((pick) => !errors.has(pick.boutId));
      if (savedPicks.length > 0) await invalidateTags(queryClient, savePick.tags);
      return { savedPicks, errors };
    },
    onSuccess: onSaved,
  });
}

export function useMyPoints(): QueryResult<Masked<EndpointResponse<typeof getMyPoints>>> {
  return useApiQuery(getMyPoints, {}, { isPersisted: true });
}

export function useMyPickHistory(): PagedQueryResult<PickHistoryEvent> {
  return useApiPagedQuery(listMyPickHistory, { query: { limit: HISTORY_PAGE_SIZE } });
}
