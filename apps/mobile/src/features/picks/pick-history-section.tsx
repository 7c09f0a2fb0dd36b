import type { PickHistoryEvent } from '@combat/contract';
import {
  getFamilyName,
  isVoidPickOutcome,
  joinDetails,
  RESULT_METHOD_LABELS,
} from '@combat/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { type ReactNode } from 'react';

import {
  formatEarnedPoints,
  formatPick,
  formatPoints,
  PICK_OUTCOME_LABELS,
} from '../../formatting/pick-labels';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import type { Masked } from '../../queries/spoilers';
import { Column, DividedCard, Row, Section, Text } from '../../ui';

type HistoryPick = Masked<PickHistoryEvent['picks'][number]>;

export function PickHistorySection({ event }: { event: PickHistoryEvent }): ReactNode {
  const { formatDate } = useDateFormatter();
  const eventPoints = sumBy(event.picks, (pick) => pick.points ?? 0);
  const hasHiddenPick = event.picks.some((pick: HistoryPick) => pick.isHidden);
  return (
    <Section
      title={event.name}
      subtitle={formatDate(event.startsAt)}
      accessory={!hasHiddenPick && <Text variant="heading">{formatPoints(eventPoints)}</Text>}
    >
      <DividedCard gap="sm">
        {event.picks.map((pick) => (
          <PickExplanation key={pick.id} pick={pick} />
        ))}
      </DividedCard>
    </Section>
  );
}

function PickExplanation({ pick }: { pick: HistoryPick }): ReactNode {
  const { outcome, points, opponentName, resultMethod } = pick;
  const isResultShown = resultMethod !== null && outcome !== 'winner_and_method' && points !== null;
  return (
    <Row gap="sm">
      <Column grow>
        <Text variant="bodyStrong">
          {formatPick(pick)}
          {opponentName !== null && (
            <Text color="textSecondary"> over {getFamilyName(opponentName)}</Text>
          )}
        </Text>
        <Text variant="caption" color={isVoidPickOutcome(outcome) ? 'gold' : 'textSecondary'}>
          {joinDetails(
            pick.isHidden ? 'Hidden until you reveal the result' : PICK_OUTCOME_LABELS[outcome],
            isResultShown && `Result: ${RESULT_METHOD_LABELS[resultMethod]}`,
          )}
        </Text>
      </Column>
      {points !== null && (
        <Text variant="bodyStrong" color={points > 0 ? 'success' : 'textSecondary'}>
          {formatEarnedPoints(points)}
        </Text>
      )}
    </Row>
  );
}
