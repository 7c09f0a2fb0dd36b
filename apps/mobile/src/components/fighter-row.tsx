import type { FighterSummary } from '@combat/contract';
import { CHAMPION_RANK, formatRank, formatRecord, hasRecord, joinDetails } from '@combat/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, Column, FittedText, space, Text, Touchable, useIsStacked } from '../ui';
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
  const isStacked = useIsStacked();
  return (
    <Touchable
      href={`/fighters/${fighter.id}`}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      {leading}
      <Avatar photoUrl={fighter.photoUrl} />
      {isStacked && trailing}
      <Column grow={!isStacked} style={isStacked && styles.stackedText}>
        <FittedText variant="name">{fighter.name}</FittedText>
        <Text variant="caption" color="textSecondary" numberOfLines={isStacked ? undefined : 1}>
          {joinDetails(hasRecord(fighter) ? formatRecord(fighter) : 'No MMA bouts listed', detail)}
        </Text>
      </Column>
      {!isStacked && trailing}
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
  stackedRow: { flexWrap: 'wrap', rowGap: space.xs },
  stackedText: { width: '100%' },
});
