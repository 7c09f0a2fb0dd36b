import type { FighterSummary } from '@combat/contract';
import {
  CHAMPION_RANK,
  type Corner,
  formatRank,
  formatRecord,
  getFamilyName,
} from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, FittedText, Row, space, Text } from '../../ui';
import { Avatar } from '../avatar';
import type { CornerLayout } from './corner-layout';

interface BoutCornerProps {
  corner: Corner;
  /** Null until the opponent is announced. */
  fighter: FighterSummary | null;
  hasLost?: boolean;
  layout: CornerLayout;
}

const SIDES = {
  red: { align: 'left', justify: 'flex-start', flexDirection: 'row' },
  blue: { align: 'right', justify: 'flex-end', flexDirection: 'row-reverse' },
} as const;

/** One half of a bout row. Blue mirrors red. */
export function BoutCorner({ corner, fighter, hasLost, layout }: BoutCornerProps): ReactNode {
  const { align, flexDirection } = SIDES[corner];
  return (
    <Row
      grow={!layout.isStacked}
      wrap={layout.isAvatarAbove}
      style={[styles.corner, { flexDirection }, layout.isStacked && styles.fullWidth]}
    >
      <Avatar photoUrl={fighter?.photoUrl} corner={corner} size={layout.avatarSize} />
      <Column grow={!layout.isAvatarAbove} style={layout.isAvatarAbove && styles.fullWidth}>
        <FittedText
          variant="name"
          color={hasLost || !fighter ? 'textSecondary' : 'text'}
          align={align}
        >
          {fighter ? getFamilyName(fighter.name) : 'TBA'}
        </FittedText>
        {fighter && <RankAndRecord fighter={fighter} corner={corner} />}
      </Column>
    </Row>
  );
}

function RankAndRecord({
  fighter,
  corner,
}: {
  fighter: FighterSummary;
  corner: Corner;
}): ReactNode {
  const { weightClass, wins, losses, draws } = fighter;
  // A partner promotion's kickboxer or grappler has no division and no MMA record.
  if (weightClass === null && wins + losses + draws === 0) return null;
  const rank = formatRank(fighter);
  return (
    <Row wrap justify={SIDES[corner].justify}>
      {rank && (
        <Text variant="caption" color={fighter.rank === CHAMPION_RANK ? 'gold' : 'textSecondary'}>
          {`${rank} ·\u00A0`}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {formatRecord({ wins, losses, draws, noContests: 0 })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: {
    alignSelf: 'stretch',
    alignContent: 'flex-start',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  fullWidth: { width: '100%' },
});
