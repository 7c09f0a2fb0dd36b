import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AccessoryRow,
  applyOpacity,
  cardStyle,
  colors,
  radii,
  space,
  Text,
  Touchable,
  type TouchableProps,
} from '../ui';

interface PriceRowProps {
  name: string;
  detail: string;
  priceText: string;
}

/** A product with its price. Its parent must be a row. */
export function PriceRow({ name, detail, priceText }: PriceRowProps): ReactNode {
  return (
    <AccessoryRow grow accessory={<Text variant="heading">{priceText}</Text>}>
      <Text variant="name">{name}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </AccessoryRow>
  );
}

interface PriceOptionProps extends PriceRowProps, Pick<TouchableProps, 'disabled' | 'onPress'> {
  isSelected: boolean;
}

/** A plan or a ticket tier; put it in a view with `role="radiogroup"`. */
export function PriceOption({
  isSelected,
  disabled,
  onPress,
  ...row
}: PriceOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
      <PriceRow {...row} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...cardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 68,
    paddingHorizontal: space.lg,
    borderWidth: 2,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.1) },
  indicator: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: radii.full,
  },
  selectedIndicator: {
    borderWidth: 6,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
  },
});
