import { type ReactNode, useState } from 'react';

import { Text, type TextProps, useFontSize } from './text';
import { createDisplayStyle, DISPLAY_LETTER_WIDTH_EM } from './tokens';
import { getLongestWordLength } from './word-length';

/** Every layout has room for a word of this length, so most text needs no measurement. */
const MAX_UNMEASURED_WORD_LENGTH = 10;

/** A longer word, such as a URL, is split instead. */
const MAX_FITTED_WORD_LENGTH = 24;
const MIN_FONT_SIZE = 13;

export interface FittedTextProps extends TextProps {
  variant: 'hero' | 'display' | 'title' | 'heading' | 'name';
  children: string;
}

/**
 * Display text that shrinks until its longest word fits on a line. The parent's width must not
 * depend on the text.
 */
export function FittedText(props: FittedTextProps): ReactNode {
  const wordLength = getLongestWordLength(props.children);
  if (wordLength <= MAX_UNMEASURED_WORD_LENGTH || wordLength > MAX_FITTED_WORD_LENGTH)
    return <Text {...props} />;
  return <MeasuredText {...props} wordLength={wordLength} />;
}

function MeasuredText({
  wordLength,
  style,
  ...props
}: FittedTextProps & { wordLength: number }): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const maxFontSize = Math.floor(width / (wordLength * DISPLAY_LETTER_WIDTH_EM));
  const isReduced = maxFontSize < useFontSize(props.variant);
  return (
    <Text
      {...props}
      allowFontScaling={!isReduced}
      // In a browser, a screen behind the current one has a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[style, isReduced && createDisplayStyle(Math.max(maxFontSize, MIN_FONT_SIZE))]}
    />
  );
}
