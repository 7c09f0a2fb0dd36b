import { mapValues } from 'es-toolkit/object/mapValues';
import { createContext, type ReactNode, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { createScalingProps, useFontScale } from './font-scale';
import {
  type ColorName,
  colors,
  getMaxFontScale,
  MAX_FIXED_AREA_FONT_SCALE,
  type TextVariant,
  typography,
} from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

type VariantProps = Record<TextVariant, ReturnType<typeof createScalingProps>>;

function createVariantProps(maxScale: number): VariantProps {
  return mapValues(typography, (style) =>
    createScalingProps(style, Math.min(maxScale, getMaxFontScale(style.fontSize))),
  );
}

const FIXED_AREA_VARIANT_PROPS = createVariantProps(MAX_FIXED_AREA_FONT_SCALE);
const VariantPropsContext = createContext(createVariantProps(Infinity));

/** Limits the text size in a part that cannot grow: a bar, a thumbnail or the player. */
export function FixedSizeArea({ children }: { children: ReactNode }): ReactNode {
  return <VariantPropsContext value={FIXED_AREA_VARIANT_PROPS}>{children}</VariantPropsContext>;
}

/** The size at which `Text` draws `variant` here, with the system's text size applied. */
export function useFontSize(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  const isFixedArea = use(VariantPropsContext) === FIXED_AREA_VARIANT_PROPS;
  const maxAreaScale = isFixedArea ? MAX_FIXED_AREA_FONT_SCALE : Infinity;
  return fontSize * Math.min(useFontScale(), maxAreaScale, getMaxFontScale(fontSize));
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const scalingProps = use(VariantPropsContext)[variant];
  return (
    <NativeText
      {...scalingProps}
      {...props}
      style={[scalingProps.style, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
