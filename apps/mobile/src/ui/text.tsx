import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Text of this size or more is already readable, so the system's text scale enlarges it less. */
const LARGE_FONT_SIZE = 30;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const variantStyle: TextStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Number(variantStyle.fontSize) >= LARGE_FONT_SIZE ? 1.3 : 2}
      {...props}
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
