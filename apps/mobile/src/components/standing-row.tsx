import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatPoints } from '../formatting/pick-labels';
import { AccessoryRow, colors, radii, Row, space, Text } from '../ui';

const PODIUM_SIZE = 3;

interface StandingRowProps {
  /** Null for a player who has no rank yet. */
  rank: number | null;
  displayName: string;
  points: number;
  /** Omits the rank and the points, in spoiler mode. */
  isHidden?: boolean;
  caption?: string;
  isHighlighted?: boolean;
  accessory?: ReactNode;
}

/** One player on a leaderboard. */
export function StandingRow({
  rank,
  displayName,
  points,
  isHidden,
  caption,
  isHighlighted,
  accessory,
}: StandingRowProps): ReactNode {
  const isOnPodium = rank !== null && rank <= PODIUM_SIZE && points > 0;
  return (
    <Row
      role="group"
      aria-label={displayName}
      gap="md"
      style={[styles.row, isHighlighted ? styles.highlightedRow : styles.plainRow]}
    >
      <Text variant="heading" color={isOnPodium ? 'gold' : 'textSecondary'} style={styles.rank}>
        {rank === null || isHidden ? '–' : rank.toLocaleString('en-US')}
      </Text>
      <AccessoryRow
        grow
        accessory={!isHidden && <Text variant="name">{formatPoints(points)}</Text>}
      >
        <Text variant="bodyStrong">{displayName}</Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </AccessoryRow>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingHorizontal: space.md, paddingVertical: space.xs },
  plainRow: { borderBottomWidth: 1, borderColor: colors.border },
  highlightedRow: { borderRadius: radii.md, backgroundColor: colors.surfaceRaised },
  rank: { minWidth: 28 },
});
