import type { FighterSummary } from '@combat/contract';
import type { Corner } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FighterBanner } from '../../components/fighter-banner';
import {
  colors,
  FittedText,
  FixedSizeArea,
  space,
  Text,
  Touchable,
  useContentLayout,
} from '../../ui';

interface CornerPortraitProps {
  corner: Corner;
  /** Null until the opponent is announced. */
  fighter: FighterSummary | null;
}

/** Half as wide as the narrow content column. It opens the fighter's profile. */
export function CornerPortrait({ corner, fighter }: CornerPortraitProps): ReactNode {
  const width = useContentLayout('narrow').contentWidth / 2;
  return (
    <Touchable href={`/fighters/${fighter?.id}`} disabled={!fighter} style={styles.corner}>
      <FixedSizeArea>
        <FighterBanner
          photoUrl={fighter?.photoUrl ?? null}
          color={colors[`${corner}Corner`]}
          photoLayout={{ height: width, right: space.xs }}
          style={{ height: width + space.xl }}
        >
          {fighter?.nickname && (
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={2}
              style={styles.name}
            >
              “{fighter.nickname}”
            </Text>
          )}
        </FighterBanner>
        <FittedText variant="heading" align="center" style={styles.name}>
          {fighter?.name ?? 'To be announced'}
        </FittedText>
      </FixedSizeArea>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: { flex: 1 },
  name: { marginHorizontal: space.xs },
});
