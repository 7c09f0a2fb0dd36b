import type { FighterProfile } from '@combat/contract';
import { CHAMPION_RANK, formatRanking } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FighterBanner } from '../../components/fighter-banner';
import { NameHeading } from '../../components/name-heading';
import { colors, Column, space, Text, useContentLayout, useFontScale } from '../../ui';

const BANNER_HEIGHT = 324;
const MAX_PHOTO_HEIGHT = 300;
const MAX_TEXT_WIDTH = 240;

export function FighterHeader({ fighter }: { fighter: FighterProfile }): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter, contentWidth } = useContentLayout('narrow');
  const fontScale = useFontScale();
  const { name, nickname, rankings, weightClass } = fighter;
  const isChampion = rankings.some(({ rank }) => rank === CHAMPION_RANK);
  const isRankedInDivision = rankings.some((ranking) => ranking.weightClass === weightClass);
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
      <Column style={{ maxWidth: MAX_TEXT_WIDTH * fontScale }}>
        {rankings.map((ranking) => (
          <Text
            key={ranking.weightClass}
            variant="label"
            color={ranking.rank === CHAMPION_RANK ? 'gold' : 'text'}
          >
            {formatRanking(ranking)}
          </Text>
        ))}
        {weightClass !== null && !isRankedInDivision && <Text variant="label">{weightClass}</Text>}
        <NameHeading name={name} />
        {nickname !== null && <Text color="textSecondary">“{nickname}”</Text>}
      </Column>
    </FighterBanner>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: 160 },
});
