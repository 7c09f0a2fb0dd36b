import type { FighterSummary } from '@combat/contract';
import { CHAMPION_RANK, formatRank, formatRecord, hasRecord, joinDetails } from '@combat/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, Column, space, Text, Touchable } from '../ui';
import { Avatar } from './avatar';

interface FighterLinkRowProps {
  fighter: FighterSummary;
  /** Follows the record. */
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A photo, name and record that open the fighter's profile. */
export function FighterLinkRow({
  fighter,
  detail,
  leading,
  trailing,
}: FighterLinkRowProps): ReactNode {
  return (
    <Touchable href={`/fighters/${fighter.id}`} style={styles.row}>
      {leading}
      <Avatar photoUrl={fighter.photoUrl} />
      <Column grow>
        <Text variant="name" numberOfLines={2}>
          {fighter.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(hasRecord(fighter) ? formatRecord(fighter) : 'No MMA bouts listed', detail)}
        </Text>
      </Column>
      {trailing}
    </Touchable>
  );
}

/** A row of the roster, with the fighter's division, nickname and rank. */
export const FighterRow = memo(function FighterRow({
  fighter,
}: {
  fighter: FighterSummary;
}): ReactNode {
  return (
    <FighterLinkRow
      fighter={fighter}
      detail={joinDetails(fighter.weightClass, fighter.nickname && `“${fighter.nickname}”`)}
      trailing={
        <Text variant="name" color={fighter.rank === CHAMPION_RANK ? 'gold' : 'textSecondary'}>
          {formatRank(fighter)}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
