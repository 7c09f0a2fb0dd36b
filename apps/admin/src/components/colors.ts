/** The app's palette, from LOOK.md. The accent comes from `brand`. */
export const COLORS = {
  background: '#0B0C0F',
  surface: '#16181D',
  border: '#272A32',
  text: '#F5F6F8',
  secondaryText: '#A0A6B2',
  error: '#FF6B76',
  redCorner: '#D91E2E',
  blueCorner: '#3B82F6',
  gold: '#E8B84A',
} as const;
