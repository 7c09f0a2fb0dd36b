import type { FighterSummary } from '@combat/contract';
import {
  CHAMPION_RANK,
  type Corner,
  formatRank,
  formatRecord,
  getFamilyName,
} from '@combat/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row, Text, type TextProps } from '../../ui';
import { Avatar } from '../avatar';

interface BoutCornerProps {
  corner: Corner;
  /** Null until the opponent is announced. */
  fighter: FighterSummary | null;
  hasLost: boolean;
}

/** Below this window width the portraits shrink, so that most names stay on one line. */
const COMPACT_WINDOW_WIDTH = 360;

/** One half of a bout row. Blue mirrors red, and a long name moves under the portrait. */
export function BoutCorner({ corner, fighter, hasLost }: BoutCornerProps): ReactNode {
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const align = corner === 'red' ? 'left' : 'right';
  return (
    <Row
      grow
      wrap
      gap={isCompact ? 'xs' : 'sm'}
      style={corner === 'blue' && { flexDirection: 'row-reverse' }}
    >
      <Avatar photoUrl={fighter?.photoUrl} corner={corner} size={isCompact ? 30 : 48} />
      <Column style={{ flexGrow: 1, maxWidth: '100%' }}>
        <Text variant="name" color={hasLost || !fighter ? 'textSecondary' : 'text'} align={align}>
          {fighter ? getFamilyName(fighter.name) : 'TBA'}
        </Text>
        {fighter && <RankAndRecord fighter={fighter} align={align} />}
      </Column>
    </Row>
  );
}

function RankAndRecord({
  fighter,
  align,
}: {
  fighter: FighterSummary;
  align: TextProps['align'];
}): ReactNode {
  const { weightClass, wins, losses, draws } = fighter;
  // A partner promotion's kickboxer or grappler has no division and no MMA record.
  if (weightClass === null && wins + losses + draws === 0) return null;
  const rank = formatRank(fighter);
  return (
    <Text variant="caption" color="textSecondary" align={align}>
      {rank && (
        <Text variant="caption" color={fighter.rank === CHAMPION_RANK ? 'gold' : 'textSecondary'}>
          {`${rank} · `}
        </Text>
      )}
      {formatRecord({ wins, losses, draws, noContests: 0 })}
    </Text>
  );
}
