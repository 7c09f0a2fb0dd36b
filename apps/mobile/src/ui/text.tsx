import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { createScalingProps } from './font-scale';
import { type ColorName, colors, getMaxFontScale, type TextVariant, typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const VARIANT_PROPS = mapValues(typography, (style) =>
  createScalingProps(style, getMaxFontScale(style.fontSize)),
);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const scalingProps = maxFontSizeMultiplier
    ? createScalingProps(typography[variant], maxFontSizeMultiplier)
    : VARIANT_PROPS[variant];
  return (
    <NativeText
      {...scalingProps}
      {...props}
      style={[scalingProps.style, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
