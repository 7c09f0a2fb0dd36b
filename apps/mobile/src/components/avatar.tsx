import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { applyOpacity, colors } from '../ui';
import { CutoutPhoto } from './cutout-photo';

const CORNER_COLORS = {
  red: colors.redCorner,
  blue: colors.blueCorner,
  none: colors.textSecondary,
};

interface AvatarProps {
  photoUrl: string | null | undefined;
  corner?: keyof typeof CORNER_COLORS;
  size?: number;
}

/** A round portrait. The corner's colour shows behind a cut-out photo or the silhouette. */
export function Avatar({ photoUrl, corner = 'none', size = 48 }: AvatarProps): ReactNode {
  const color = CORNER_COLORS[corner];
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.5), applyOpacity(color, 0.14)]}
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}
    >
      <CutoutPhoto url={photoUrl} variant="thumbnail" outlineColor={color} />
    </LinearGradient>
  );
}
