import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessoryRow } from './accessory-row';
import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { applyOpacity, colors, radii, sizes, space } from './tokens';

const TONES = {
  info: { Icon: Info, color: colors.textSecondary },
  success: { Icon: CircleCheck, color: colors.success },
  warning: { Icon: CircleAlert, color: colors.gold },
  error: { Icon: CircleAlert, color: colors.danger },
};

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  action?: ButtonProps;
}

/** A message beside the content that it concerns. */
export function Notice({ message, tone = 'info', action }: NoticeProps): ReactNode {
  const { Icon, color } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: applyOpacity(color, 0.13) }]}
    >
      <View>
        <Icon aria-hidden size={18} color={color} />
      </View>
      <AccessoryRow
        grow
        gap={undefined}
        accessory={
          action && <Button variant="plain" shape="pill" {...action} style={styles.action} />
        }
      >
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </AccessoryRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: space.md,
    borderRadius: radii.md,
  },
  message: { padding: 10 },
  action: { paddingLeft: 10 },
});
