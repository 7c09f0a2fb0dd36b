import type { Bout } from '@combat/contract';
import { getFamilyName } from '@combat/domain';
import { useWindowDimensions } from 'react-native';

import {
  DISPLAY_LETTER_WIDTH_EM,
  getLongestWordLength,
  space,
  typography,
  useFontScale,
  useIsStacked,
} from '../../ui';

/** A wider window has more columns, in which a bout is about this wide with its margins. */
const MAX_ROW_WIDTH = 400;

/** The margins, the card's padding and the "vs". */
const ROW_INSET = 94;

/** Widths at a font scale of 1. */
const NAME_LETTER_WIDTH = typography.name.fontSize * DISPLAY_LETTER_WIDTH_EM;
const RECORD_WIDTH = 74;

const AVATAR_SIZES = [48, 40, 30];
const STANDALONE_AVATAR_SIZE = 40;

export interface CornerLayout {
  avatarSize: number;
  isAvatarAbove: boolean;
  /** Each corner takes the width of the card. */
  isStacked: boolean;
}

/** The largest portraits that leave room for the longer name, so that both corners match. */
export function useCornerLayout({ redFighter, blueFighter }: Bout): CornerLayout {
  const cornerWidth = (Math.min(useWindowDimensions().width, MAX_ROW_WIDTH) - ROW_INSET) / 2;
  const names = [redFighter, blueFighter].map((fighter) => getFamilyName(fighter?.name ?? ''));
  const nameWidth = getLongestWordLength(names.join(' ')) * NAME_LETTER_WIDTH;
  const freeWidth = cornerWidth - Math.max(nameWidth, RECORD_WIDTH) * useFontScale();
  const isStacked = useIsStacked() || freeWidth < 0;
  const inlineSize = AVATAR_SIZES.find((size) => size + space.sm <= freeWidth);
  return {
    avatarSize: inlineSize ?? STANDALONE_AVATAR_SIZE,
    isAvatarAbove: !isStacked && inlineSize === undefined,
    isStacked,
  };
}
