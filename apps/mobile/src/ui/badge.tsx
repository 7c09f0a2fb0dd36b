import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { type ColorName, colors, radii, space } from './tokens';

const TONES = {
  live: { background: 'accent', color: 'onAccent' },
  neutral: { background: 'surfaceSelected', color: 'text' },
  gold: { background: 'gold', color: 'background' },
  success: { background: 'success', color: 'background' },
} satisfies Record<string, { background: ColorName; color: ColorName }>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {tone === 'live' && <View style={styles.dot} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: colors.onAccent },
});
