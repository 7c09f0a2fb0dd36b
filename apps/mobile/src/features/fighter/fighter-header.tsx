import type { FighterProfile } from '@combat/contract';
import { CHAMPION_RANK, formatRanking } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FighterBanner } from '../../components/fighter-banner';
import { colors, Column, space, Text, useContentLayout } from '../../ui';

const BANNER_HEIGHT = 324;
const MAX_PHOTO_HEIGHT = 300;

/** A longer word does not fit a small phone in the largest type. */
const MAX_HERO_WORD_LENGTH = 9;

export function FighterHeader({ fighter }: { fighter: FighterProfile }): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter, contentWidth } = useContentLayout('narrow');
  const { name, nickname, rankings, weightClass } = fighter;
  const isChampion = rankings.some(({ rank }) => rank === CHAMPION_RANK);
  const hasLongWord = name.split(' ').some((word) => word.length > MAX_HERO_WORD_LENGTH);
  return (
    <FighterBanner
      photoUrl={fighter.photoUrl}
      color={isChampion ? colors.gold : colors.blueCorner}
      photoLayout={{
        height: Math.min(MAX_PHOTO_HEIGHT, contentWidth * 0.8),
        right: gutter - space.xxl,
      }}
      style={[styles.banner, { minHeight: BANNER_HEIGHT + insets.top, paddingHorizontal: gutter }]}
    >
      <Column style={styles.names}>
        {rankings.map((ranking) => (
          <Text
            key={ranking.weightClass}
            variant="label"
            color={ranking.rank === CHAMPION_RANK ? 'gold' : 'text'}
          >
            {formatRanking(ranking)}
          </Text>
        ))}
        {rankings.length === 0 && <Text variant="label">{weightClass}</Text>}
        <Text role="heading" aria-level={1} variant={hasLongWord ? 'display' : 'hero'}>
          {name}
        </Text>
        {nickname !== null && <Text color="textSecondary">“{nickname}”</Text>}
      </Column>
    </FighterBanner>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: 160 },
  names: { maxWidth: 240 },
});
