import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from './font-scale';
import { Column, type FlexProps } from './layout';
import { sizes, space } from './tokens';

/** At a font scale of 1, the narrowest window that fits text beside a thumbnail or a button. */
const MIN_SIDE_BY_SIDE_WIDTH = 300;

export type ContentWidth = 'narrow' | 'wide';

export interface ContentLayout {
  /** Distance from each edge of the window to the centred content. */
  gutter: number;
  contentWidth: number;
  /** The window is wider than the narrow content column. */
  isWide: boolean;
  /** How many columns fit. `minColumnWidth` is for a font scale of 1, and grows with it. */
  getColumnCount: (minColumnWidth: number) => number;
}

export function useContentLayout(width: ContentWidth = 'wide'): ContentLayout {
  const windowWidth = useWindowDimensions().width;
  const { left, right } = useSafeAreaInsets();
  const fontScale = useFontScale();
  const availableWidth = windowWidth - 2 * Math.max(space.lg, left, right);
  const contentWidth = Math.min(
    availableWidth,
    width === 'wide' ? sizes.wideContent : sizes.narrowContent,
  );
  return {
    gutter: (windowWidth - contentWidth) / 2,
    contentWidth,
    isWide: availableWidth > sizes.narrowContent,
    getColumnCount: (minColumnWidth) =>
      Math.max(1, Math.floor(contentWidth / (minColumnWidth * fontScale))),
  };
}

/** Pads its children to the centred content column. Its parent must span the window. */
export function Content({
  width,
  style,
  ...props
}: FlexProps & { width?: ContentWidth }): ReactNode {
  const { gutter } = useContentLayout(width);
  return <Column {...props} style={[{ paddingHorizontal: gutter }, style]} />;
}

/** True when text is so large for the window that the parts of a row go under each other. */
export function useIsStacked(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_SIDE_BY_SIDE_WIDTH;
}
