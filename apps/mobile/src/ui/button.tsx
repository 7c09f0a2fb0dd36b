import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './text';
import { type ColorName, colors, radii, sizes, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'onAccent' },
  secondary: { backgroundColor: colors.surfaceRaised, color: 'text' },
  inverse: { backgroundColor: colors.text, color: 'background' },
  plain: { backgroundColor: 'transparent', color: 'text' },
  destructive: { backgroundColor: 'transparent', color: 'danger' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** `pill` is the compact shape for a button beside a heading. */
  shape?: 'block' | 'pill';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  shape = 'block',
  icon: Icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      role="button"
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      style={[styles.button, styles[shape], { backgroundColor }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        Icon && <Icon aria-hidden size={17} color={colors[color]} style={{ flexShrink: 0 }} />
      )}
      <Text
        variant={shape === 'pill' ? 'captionStrong' : 'bodyStrong'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  block: { minHeight: 48, borderRadius: radii.md },
  pill: { minHeight: sizes.touchTarget, borderRadius: radii.full },
});
