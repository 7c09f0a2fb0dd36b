import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './layout';
import { colors, radii } from './tokens';

interface SkeletonProps {
  /** The height of each placeholder block, from the top. */
  heights?: readonly number[];
}

const LIST_HEIGHTS = [88, 88, 88, 88, 88];

export function Skeleton({ heights = LIST_HEIGHTS }: SkeletonProps): ReactNode {
  return (
    <Column role="progressbar" aria-label="Loading" gap="md">
      {heights.map((height, index) => (
        <View
          key={index}
          style={{
            height,
            borderRadius: radii.lg,
            backgroundColor: colors.surface,
            opacity: 1 - index / (heights.length + 1),
          }}
        />
      ))}
    </Column>
  );
}
