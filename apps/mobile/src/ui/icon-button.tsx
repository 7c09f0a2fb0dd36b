import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, type ColorName, colors, radii, sizes } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  isFilled?: boolean;
  /** Adds a dark disc, which keeps the icon visible on a photo. */
  hasBackdrop?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  isFilled,
  hasBackdrop,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      {...props}
      style={[styles.button, hasBackdrop && styles.backdrop, style]}
    >
      <Icon aria-hidden size={23} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  backdrop: { backgroundColor: applyOpacity(colors.surfaceRaised, 0.85) },
});
