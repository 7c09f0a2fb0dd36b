import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from './chips';
import { useIsStacked } from './content-layout';
import { FixedSizeArea, Text } from './text';
import { colors, radii, sizes, space } from './tokens';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  // With large text, a longer label gets a wider option.
  const flexBasis = useIsStacked() ? 'auto' : 0;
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
            style={[styles.option, { flexBasis }, isSelected && styles.selectedOption]}
          >
            <FixedSizeArea>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </FixedSizeArea>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: sizes.narrowContent,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.md,
  },
  selectedOption: { backgroundColor: colors.surfaceSelected },
});
