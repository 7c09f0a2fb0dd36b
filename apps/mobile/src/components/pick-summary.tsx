import type { Bout, BoutPick } from '@combat/contract';
import { isVoidPickOutcome, scorePick } from '@combat/domain';
import type { ReactNode } from 'react';

import {
  formatEarnedPoints,
  formatPick,
  getPickPercentage,
  PICK_OUTCOME_LABELS,
} from '../formatting/pick-labels';
import { useEvent } from '../queries/events';
import { useMyEventPicks, usePickCard } from '../queries/picks';
import { Text } from '../ui';

/** One line about the fan's pick on a bout. Renders nothing without a pick. */
export function PickSummary({ bout }: { bout: Bout }): ReactNode {
  const pick = useMyEventPicks(bout.eventId).data?.get(bout.id);
  if (!pick) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Your pick: <Text variant="captionStrong">{formatPick(pick)}</Text>
      <PickStatus bout={bout} pick={pick} />
    </Text>
  );
}

function PickStatus({ bout, pick }: { bout: Bout; pick: BoutPick }): ReactNode {
  const eventStatus = useEvent(bout.eventId).data?.status ?? 'unknown';
  const tallies = usePickCard(bout.eventId).data?.get(bout.id)?.tallies ?? [];
  const { outcome, points } = scorePick(pick, { ...bout, eventStatus });

  if (isVoidPickOutcome(outcome)) return ` · ${PICK_OUTCOME_LABELS[outcome]}`;
  if (points !== null) {
    return (
      <>
        {' · '}
        <Text variant="captionStrong" color={points > 0 ? 'success' : 'textSecondary'}>
          {formatEarnedPoints(points)}
        </Text>
      </>
    );
  }
  if (tallies.length === 0) return null;
  return ` · ${getPickPercentage(tallies, (tally) => tally.winnerId === pick.winnerId)}% of fans agree`;
}
