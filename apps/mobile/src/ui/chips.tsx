import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Row, useContentLayout } from './layout';
import { Text } from './text';
import { colors, radii, sizes, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

/** One option of a group; put it in a view with `role="radiogroup"`. */
export function Chip({ label, isSelected, style, ...props }: ChipProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...props}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="captionStrong" color={isSelected ? 'background' : 'text'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips that scrolls to the edges of the window. Do not put it in `Content`. */
export function ChipRow<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { gutter, contentWidth } = useContentLayout();
  // A mouse cannot scroll sideways, so a wide window wraps the chips.
  const shouldWrap = contentWidth > sizes.narrowContent;
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={shouldWrap}
      style={{ paddingHorizontal: gutter, columnGap: space.sm }}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (shouldWrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.text },
});
