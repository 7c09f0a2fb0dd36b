import { clamp } from 'es-toolkit/math/clamp';
import { type TextStyle, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, type TypeStyle } from './tokens';

/** The factor by which the system's text size enlarges body text, from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}

/** The props of a `Text` or `TextInput` that follows the system's text size up to `maxScale`. */
export function createScalingProps(
  style: TypeStyle,
  maxScale: number,
): { style: TextStyle; maxFontSizeMultiplier?: number } {
  return { style, maxFontSizeMultiplier: maxScale };
}
