import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors, useIsStacked } from '../ui';

const GRADIENT_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.72),
  colors.background,
] as const;

/** Fades its parent into the background under the text. Large text starts higher, and so does this. */
export function Scrim(): ReactNode {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      locations={useIsStacked() ? [0.05, 0.4, 1] : [0.3, 0.7, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
