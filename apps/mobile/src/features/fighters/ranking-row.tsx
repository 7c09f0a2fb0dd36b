import type { RankingEntry } from '@combat/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FighterLinkRow } from '../../components/fighter-row';
import { Text } from '../../ui';

export function RankingRow({ entry, isTied }: { entry: RankingEntry; isTied: boolean }): ReactNode {
  return (
    <FighterLinkRow
      fighter={entry.fighter}
      detail={isTied ? 'Tied' : null}
      leading={
        <Text variant="heading" color="textSecondary" style={styles.rank}>
          {entry.rank}
        </Text>
      }
      trailing={<Movement movement={entry.movement} />}
    />
  );
}

function Movement({ movement }: Pick<RankingEntry, 'movement'>): ReactNode {
  if (movement === 0) return null;
  if (movement === null) {
    return (
      <Text variant="label" color="gold">
        New
      </Text>
    );
  }
  const isRising = movement > 0;
  return (
    <Text
      role="img"
      aria-label={`${isRising ? 'Up' : 'Down'} ${Math.abs(movement)}`}
      variant="captionStrong"
      color={isRising ? 'success' : 'danger'}
    >
      {isRising ? '▲' : '▼'} {Math.abs(movement)}
    </Text>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20 },
});
