import { clamp } from 'es-toolkit/math/clamp';
import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

import { MAX_FONT_SCALE, type TypeStyle } from './tokens';

/** 1 rem, unless the fan has changed the browser's font size. */
const DEFAULT_ROOT_FONT_SIZE = 16;

/** react-native-web's `fontScale` is always 1, so this reads the browser's font size. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToFontScale, readFontScale);
}

/** A size in px ignores the browser's font size. react-native-web passes a CSS string through. */
export function createScalingProps(style: TypeStyle, maxScale: number): { style: TextStyle } {
  const formatLength = (size: number): string =>
    `clamp(${size}px, ${size / DEFAULT_ROOT_FONT_SIZE}rem, ${size * maxScale}px)`;
  const { fontSize, lineHeight } = style;
  const lengths: object = {
    fontSize: formatLength(fontSize),
    lineHeight: lineHeight && formatLength(lineHeight),
  };
  return { style: { ...style, ...lengths } };
}

function readFontScale(): number {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return clamp(rootFontSize / DEFAULT_ROOT_FONT_SIZE, 1, MAX_FONT_SCALE);
}

/** The setting has no event; `focus` follows a return from the browser's settings. */
function subscribeToFontScale(listener: () => void): () => void {
  window.addEventListener('focus', listener);
  return () => window.removeEventListener('focus', listener);
}
