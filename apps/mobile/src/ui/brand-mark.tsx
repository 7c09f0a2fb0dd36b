import { brand } from '@combat/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from './tokens';

export function BrandMark({ size = 26 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={brand.logoViewBox}>
      <Path d={brand.logoPath} fill={colors.accent} />
    </Svg>
  );
}
