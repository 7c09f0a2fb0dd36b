import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { FontDisplay, type FontSource } from 'expo-font';

import { DISPLAY_FONT_FAMILY } from './tokens';

export const FONT_SOURCES: Record<string, FontSource> = {
  [DISPLAY_FONT_FAMILY]: { uri: BarlowCondensed_700Bold, display: FontDisplay.SWAP },
};
