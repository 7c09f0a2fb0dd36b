import type { FighterBout } from '@combat/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Masked } from '../queries/spoilers';
import { applyOpacity, type ColorName, colors, radii, Text } from '../ui';

export const OUTCOME_MARK_SIZE = 36;

const OUTCOMES = {
  win: { abbreviation: 'W', label: 'Win', color: 'success' },
  loss: { abbreviation: 'L', label: 'Loss', color: 'danger' },
  draw: { abbreviation: 'D', label: 'Draw', color: 'text' },
  no_contest: { abbreviation: 'NC', label: 'No contest', color: 'text' },
  hidden: { abbreviation: '?', label: 'Result hidden', color: 'text' },
  unknown: { abbreviation: '–', label: 'Result not shown', color: 'text' },
} satisfies Record<string, { abbreviation: string; label: string; color: ColorName }>;

interface OutcomeMarkProps {
  bout: Masked<FighterBout>;
  /** The fighter from whose side the outcome is shown. */
  fighterId: string;
}

export function OutcomeMark(props: OutcomeMarkProps): ReactNode {
  const { abbreviation, label, color } = OUTCOMES[getOutcome(props)];
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.mark, { backgroundColor: applyOpacity(colors[color], 0.14) }]}
    >
      <Text variant="name" color={color}>
        {abbreviation}
      </Text>
    </View>
  );
}

function getOutcome({
  bout: { result, isHidden },
  fighterId,
}: OutcomeMarkProps): keyof typeof OUTCOMES {
  if (isHidden) return 'hidden';
  if (result?.winnerId) return result.winnerId === fighterId ? 'win' : 'loss';
  return result?.method === 'draw' || result?.method === 'no_contest' ? result.method : 'unknown';
}

const styles = StyleSheet.create({
  mark: {
    minWidth: OUTCOME_MARK_SIZE,
    minHeight: OUTCOME_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
