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

import { Column, Row, Text } from '../../ui';
import { Avatar } from '../avatar';

interface BoutCornerProps {
  corner: Corner;
  /** Null until the opponent is announced. */
  fighter: FighterSummary | null;
  hasLost: boolean;
}

/** Below this window width the portraits shrink, so that most names stay on one line. */
const COMPACT_WINDOW_WIDTH = 360;

/** One half of a bout row. The blue corner mirrors the red one. */
export function BoutCorner({ corner, fighter, hasLost }: BoutCornerProps): ReactNode {
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const align = corner === 'red' ? 'left' : 'right';
  const rank = fighter && formatRank(fighter);
  return (
    <Row grow gap="sm" style={corner === 'blue' && { flexDirection: 'row-reverse' }}>
      <Avatar photoUrl={fighter?.photoUrl} corner={corner} size={isCompact ? 32 : 48} />
      <Column grow>
        <Text variant="name" color={hasLost || !fighter ? 'textSecondary' : 'text'} align={align}>
          {fighter ? getFamilyName(fighter.name) : 'TBA'}
        </Text>
        {fighter && (
          <Text variant="caption" color="textSecondary" align={align}>
            {rank && (
              <Text
                variant="caption"
                color={fighter.rank === CHAMPION_RANK ? 'gold' : 'textSecondary'}
              >
                {`${rank} · `}
              </Text>
            )}
            {formatRecord(fighter)}
          </Text>
        )}
      </Column>
    </Row>
  );
}
