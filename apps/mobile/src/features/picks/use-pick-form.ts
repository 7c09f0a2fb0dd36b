import type { FightEvent } from '@combat/contract';
import { formatCount, getEventTitles } from '@combat/domain';
import { useEffect, useEffectEvent } from 'react';

import type { QueryState } from '../../components/query-view';
import { useRequireSession } from '../../hooks/use-require-session';
import { useToast } from '../../hooks/use-toast';
import { useEvent } from '../../queries/events';
import {
  type PickSubmission,
  useMyEventPicks,
  usePickCard,
  useSavePicks,
} from '../../queries/picks';
import { useAppStore, useUserId } from '../../stores/app-context';
import { createPickRow, type PickRow } from './pick-row';
import { useLockClock } from './use-lock-clock';

export interface PickForm {
  query: QueryState<{ event: FightEvent; rows: PickRow[] }>;
  /** Drafts that have both a winner and a method. */
  completeCount: number;
  incompleteCount: number;
  /** Why the last save failed, by bout id. */
  saveErrors: ReadonlyMap<string, unknown>;
  isSaving: boolean;
  savePicks: () => void;
  /** Call it before showing another event, because `savePicks` covers only the current one. */
  warnAboutDrafts: () => void;
}

export function usePickForm(eventId: string | undefined): PickForm {
  const query = usePickRows(eventId);
  const removeDrafts = useAppStore('pickDrafts', (state) => state.removeDrafts);
  const showToast = useToast();
  const save = useSavePicks(({ savedPicks }) => {
    removeDrafts(savedPicks.map((pick) => pick.boutId));
    if (savedPicks.length > 0) showToast(`${formatCount(savedPicks.length, 'pick')} saved`);
  });
  const saveWithSession = useRequireSession((picks: PickSubmission[]) => save.mutate(picks));

  const rows = query.data?.rows ?? [];
  const submissions = rows.flatMap(({ id, draftStatus, selection }) => {
    const { winnerId, method, matchupVersion } = selection;
    return draftStatus === 'complete' && winnerId && method
      ? [{ boutId: id, winnerId, method, matchupVersion }]
      : [];
  });
  const incompleteCount = rows.filter((row) => row.draftStatus === 'incomplete').length;

  function warnAboutDrafts(): void {
    const draftCount = submissions.length + incompleteCount;
    if (!query.data || draftCount === 0) return;
    const { event } = query.data;
    const eventName = getEventTitles(event).overline ?? event.name;
    showToast(
      `${formatCount(draftCount, 'pick')} for ${eventName} not saved yet. Finish in the pick game before the lock.`,
    );
  }

  const warnOnUnmount = useEffectEvent(warnAboutDrafts);
  useEffect(() => () => warnOnUnmount(), []);

  return {
    query,
    completeCount: submissions.length,
    incompleteCount,
    saveErrors: new Map(
      [...(save.data?.errors ?? [])].filter(([boutId]) =>
        submissions.some((pick) => pick.boutId === boutId),
      ),
    ),
    isSaving: save.isPending,
    savePicks: () => saveWithSession(submissions),
    warnAboutDrafts,
  };
}

function usePickRows(eventId: string | undefined): PickForm['query'] {
  const isSignedIn = useUserId() !== null;
  const event = useEvent(eventId);
  const card = usePickCard(eventId);
  const savedPicks = useMyEventPicks(eventId);
  const drafts = useAppStore('pickDrafts', (state) => state.drafts);
  const nowMs = useLockClock(card.data?.values());

  const queries = isSignedIn ? [event, card, savedPicks] : [event, card];
  const rows = event.data?.bouts.map((bout) =>
    createPickRow(
      bout,
      {
        cardBout: card.data?.get(bout.id),
        savedPick: savedPicks.data?.get(bout.id),
        draft: drafts[bout.id],
      },
      nowMs,
    ),
  );
  const isLoaded = queries.every((query) => query.data !== undefined);
  return {
    data: isLoaded && event.data && rows ? { event: event.data, rows } : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
