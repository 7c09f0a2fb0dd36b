import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './chips';
import { Text } from './text';
import { colors, radii, sizes, space } from './tokens';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    maxWidth: sizes.narrowContent,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.md,
  },
  selectedOption: { backgroundColor: colors.surfaceSelected },
});
