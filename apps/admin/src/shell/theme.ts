import { brand } from '@combat/domain';
import { toMerged } from 'es-toolkit';
import { defaultDarkTheme, type RaThemeOptions } from 'react-admin';

import { COLORS } from '../components/colors';
import { COMPONENT_STYLES } from './component-styles';

const ROOT_FONT_SIZE_PX = parseFloat(getComputedStyle(document.documentElement).fontSize);

/** On a phone, a tap beside the menu closes it. */
const MAX_MENU_WIDTH_PX = 0.85 * screen.width;

const HEADING_STYLE = {
  fontFamily: '"Barlow Condensed", sans-serif',
  fontWeight: 700,
  lineHeight: 1.15,
  textTransform: 'uppercase',
} as const;

export const theme: RaThemeOptions = toMerged(defaultDarkTheme, {
  palette: {
    primary: { main: brand.accentTextColor, contrastText: COLORS.background },
    secondary: { main: COLORS.secondaryText },
    error: { main: COLORS.error, contrastText: COLORS.background },
    background: { default: COLORS.background, paper: COLORS.surface },
    text: { primary: COLORS.text, secondary: COLORS.secondaryText },
    divider: COLORS.border,
  },
  // In em, so that large text gets the layout of a narrower window.
  breakpoints: { unit: 'em', values: { xs: 0, sm: 42, md: 56, lg: 75, xl: 96 } },
  motion: { reducedMotion: 'system' },
  shape: { borderRadius: 10 },
  sidebar: {
    width: Math.min(14 * ROOT_FONT_SIZE_PX, MAX_MENU_WIDTH_PX),
    closedWidth: 0,
  },
  typography: {
    fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
    h3: HEADING_STYLE,
    h4: { ...HEADING_STYLE, fontSize: 'clamp(1.25rem, 8vw, 2.125rem)' },
    h5: HEADING_STYLE,
    h6: HEADING_STYLE,
    overline: { fontWeight: 700, letterSpacing: '0.08em' },
    button: { textTransform: 'none', fontWeight: 600 },
  },
  components: COMPONENT_STYLES,
} satisfies RaThemeOptions);
