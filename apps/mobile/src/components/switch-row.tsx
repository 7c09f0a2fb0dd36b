import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';

import { colors, Row, RowLabel, type RowLabelProps, space } from '../ui';

const TRACK_COLORS = { false: colors.surfaceSelected, true: colors.accent };

/** react-native-web reads `thumbColor` only while the switch is off. */
const WEB_SWITCH_PROPS = Platform.OS === 'web' && {
  activeThumbColor: colors.text,
  style: { height: 24 },
};

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** A setting with the platform's switch. A press on the text toggles it too. */
export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps): ReactNode {
  const { value, disabled, onValueChange } = switchProps;
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={({ pressed }) => [styles.label, pressed && styles.pressed]}
      >
        <RowLabel title={title} subtitle={subtitle} icon={icon} />
      </Pressable>
      <Switch
        aria-label={title}
        trackColor={TRACK_COLORS}
        thumbColor={colors.text}
        {...WEB_SWITCH_PROPS}
        {...switchProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  pressed: { opacity: 0.7 },
});
