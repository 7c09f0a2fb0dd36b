import type { Bout, BoutPick, PickCardBout } from '@combat/contract';
import { hasPassed } from '@combat/domain';

import type { PickDraft } from '../../stores/pick-draft-store';

/** A draft has `expired` when its bout locked, changed or was cancelled before it was saved. */
type DraftStatus = 'none' | 'incomplete' | 'complete' | 'expired';

/** One bout of the pick form. */
export interface PickRow extends Omit<PickCardBout, 'boutId'> {
  id: string;
  bout: Bout;
  /** What the controls show: the draft, or else the saved pick. */
  selection: PickDraft;
  draftStatus: DraftStatus;
  savedStatus: 'none' | 'valid' | 'replaced';
}

interface PickRowSources {
  cardBout: PickCardBout | undefined;
  savedPick: BoutPick | undefined;
  draft: PickDraft | undefined;
}

export function createPickRow(
  bout: Bout,
  { cardBout, savedPick, draft }: PickRowSources,
  nowMs: number,
): PickRow {
  const { matchupVersion } = bout;
  const { locksAt = null, tallies = [], status: cachedStatus = 'unannounced' } = cardBout ?? {};
  const status = locksAt && hasPassed(locksAt, nowMs) ? 'locked' : cachedStatus;
  const validPick = savedPick?.matchupVersion === matchupVersion ? savedPick : undefined;
  const savedSelection = {
    matchupVersion,
    winnerId: validPick?.winnerId,
    method: validPick?.method === 'unknown' ? undefined : validPick?.method,
  };
  const draftStatus = getDraftStatus(draft, savedSelection, status === 'open');
  return {
    id: bout.id,
    bout,
    status,
    locksAt,
    tallies,
    selection: draft && draftStatus !== 'expired' ? draft : savedSelection,
    draftStatus,
    savedStatus: validPick ? 'valid' : savedPick ? 'replaced' : 'none',
  };
}

function getDraftStatus(
  draft: PickDraft | undefined,
  saved: PickDraft,
  isOpen: boolean,
): DraftStatus {
  if (!draft) return 'none';
  if (draft.matchupVersion !== saved.matchupVersion) return 'expired';
  if (draft.winnerId === saved.winnerId && draft.method === saved.method) return 'none';
  if (!isOpen) return 'expired';
  return draft.winnerId && draft.method ? 'complete' : 'incomplete';
}
