import type { RankingEntry } from '@combat/contract';
import { formatRecord } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FighterBanner } from '../../components/fighter-banner';
import { colors, FittedText, radii, space, Text, Touchable, useIsStacked } from '../../ui';

const PHOTO_LAYOUT = { height: 164, right: '2%' } as const;

export function ChampionCard({
  entry: { fighter, isInterim },
}: {
  entry: RankingEntry;
}): ReactNode {
  const isStacked = useIsStacked();
  return (
    <Touchable href={`/fighters/${fighter.id}`} style={styles.cell}>
      <FighterBanner
        photoUrl={fighter.photoUrl}
        color={colors.gold}
        photoLayout={PHOTO_LAYOUT}
        style={[styles.banner, !isStacked && styles.photoClearance]}
      >
        <Text variant="label" color="gold">
          {isInterim ? 'Interim champion' : 'Champion'}
        </Text>
        <FittedText variant="title">{fighter.name}</FittedText>
        <Text variant="caption" color="textSecondary">
          {formatRecord(fighter)}
        </Text>
      </FighterBanner>
    </Touchable>
  );
}

export function VacantTitleCard(): ReactNode {
  return (
    <FighterBanner
      photoUrl={null}
      color={colors.textSecondary}
      photoLayout={PHOTO_LAYOUT}
      style={[styles.cell, styles.banner]}
    >
      <Text variant="title">Title vacant</Text>
      <Text variant="caption" color="textSecondary">
        No undisputed champion
      </Text>
    </FighterBanner>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  banner: { minHeight: 164, padding: space.lg, borderRadius: radii.lg },
  photoClearance: { paddingRight: '32%' },
});
