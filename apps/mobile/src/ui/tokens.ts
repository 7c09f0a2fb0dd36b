import { brand } from '@combat/domain';
import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0B0C0F',
  surface: '#16181D',
  surfaceRaised: '#23262E',
  surfaceSelected: '#343843',
  border: '#272A32',
  text: '#F5F6F8',
  textSecondary: '#A0A6B2',
  onAccent: '#FFFFFF',
  accent: brand.accentColor,
  /** The accent lightened to a contrast of 4.5 on dark surfaces, for text and icons. */
  accentText: brand.accentTextColor,
  redCorner: '#D91E2E',
  blueCorner: '#3B82F6',
  gold: '#E8B84A',
  success: '#4ADE80',
  danger: '#FF6B76',
  scrim: 'rgba(0, 0, 0, 0.72)',
} as const;
export type ColorName = keyof typeof colors;

/** `color` is in the form #RRGGBB. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpaceName = keyof typeof space;

export const radii = { sm: 5, md: 10, lg: 14, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** Width of forms and articles in a wide window. */
  narrowContent: 640,
  wideContent: 1120,
} as const;

export const DISPLAY_FONT_FAMILY = 'BarlowCondensed_700Bold';

/** Slightly more than the average width of the display font's capitals. */
export const DISPLAY_LETTER_WIDTH_EM = 0.5;

export type TypeStyle = TextStyle & { fontSize: number };

export const MAX_FONT_SCALE = 2;
export const MAX_FIXED_AREA_FONT_SCALE = 1.25;

/** Large type is already readable, so the system's text size enlarges it less. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 36) return 1.1;
  if (fontSize >= 28) return 1.25;
  return fontSize >= 18 ? 1.6 : MAX_FONT_SCALE;
}

export function createDisplayStyle(fontSize: number): TypeStyle {
  return {
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize,
    lineHeight: Math.round(fontSize * 1.12),
    textTransform: 'uppercase',
  };
}

export const typography = {
  hero: createDisplayStyle(48),
  display: createDisplayStyle(36),
  title: createDisplayStyle(30),
  heading: createDisplayStyle(21),
  name: createDisplayStyle(18),
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  article: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TypeStyle>;
export type TextVariant = keyof typeof typography;
