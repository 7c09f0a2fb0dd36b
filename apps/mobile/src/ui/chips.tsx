import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { type ContentWidth, useContentLayout } from './content-layout';
import { Row } from './layout';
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
        <Text
          variant="captionStrong"
          color={isSelected ? 'background' : 'text'}
          align="center"
          numberOfLines={1}
        >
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
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  width,
}: ChoiceProps<Value> & { width?: ContentWidth }): ReactNode {
  // A mouse cannot scroll sideways, so a wide window wraps the chips.
  const { gutter, contentWidth, isWide: shouldWrap } = useContentLayout(width);
  const scrollViewRef = useRef<ScrollView>(null);

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: layout.x - gutter - (contentWidth - layout.width) / 2,
      animated: false,
    });
  }

  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={shouldWrap}
      style={{ paddingHorizontal: gutter, columnGap: space.sm }}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={option.value === value ? centerChip : undefined}
          // The neighbours of a chip with a long label stay in view.
          style={{ maxWidth: contentWidth - sizes.touchTarget }}
        />
      ))}
    </Row>
  );
  if (shouldWrap) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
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
    paddingVertical: space.xxs,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.text },
});
