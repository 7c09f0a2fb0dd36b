import type { TicketTier } from '@combat/contract';
import { formatCount } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { applyOpacity, cardStyle, colors, Column, space, Text, Touchable } from '../../ui';
import { usePriceFormatter } from './use-price-formatter';

const LOW_SEAT_COUNT = 50;

interface TierOptionProps {
  tier: TicketTier;
  isOnSale: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function TierOption({ tier, isOnSale, isSelected, onPress }: TierOptionProps): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const formatPrice = usePriceFormatter();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!isOnSale || tier.availableCount === 0}
      onPress={onPress}
      style={[cardStyle, styles.option, isSelected && styles.selectedOption]}
    >
      <Column grow>
        <Text variant="name">{tier.name}</Text>
        <Text variant="caption" color="textSecondary">
          {isOnSale
            ? describeAvailability(tier.availableCount)
            : `On sale ${formatDateTime(tier.onSaleAt)}`}
        </Text>
      </Column>
      <Text variant="heading">{formatPrice(tier.priceMinor, tier.currency)}</Text>
    </Touchable>
  );
}

function describeAvailability(availableCount: number): string {
  if (availableCount === 0) return 'Sold out';
  return availableCount < LOW_SEAT_COUNT
    ? `Only ${formatCount(availableCount, 'seat')} left`
    : 'Available';
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
});
