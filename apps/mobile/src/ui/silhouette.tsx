import { SILHOUETTE } from '@combat/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from './tokens';

const [WIDTH, HEIGHT] = [200, 210];
export const SILHOUETTE_ASPECT_RATIO = WIDTH / HEIGHT;

/** The figure for a missing photo. It fills its parent, and stands on the bottom edge. */
export function Silhouette({ color = colors.textSecondary }: { color?: string }): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <Path
        d={SILHOUETTE.outlinePath}
        fill={colors.surface}
        stroke={color}
        strokeOpacity={0.7}
        strokeWidth={1.2}
      />
      <Path
        d={SILHOUETTE.detailPath}
        fill="none"
        stroke={color}
        strokeOpacity={0.22}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
