import type { TicketTier } from '@combat/contract';
import { formatCount } from '@combat/domain';
import type { ReactNode } from 'react';

import { PriceOption } from '../../components/price-option';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import {} from '../../ui';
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
    <PriceOption
      name={tier.name}
      detail={
        isOnSale
          ? describeAvailability(tier.availableCount)
          : `On sale ${formatDateTime(tier.onSaleAt)}`
      }
      priceText={formatPrice(tier.priceMinor, tier.currency)}
      isSelected={isSelected}
      disabled={!isOnSale || tier.availableCount === 0}
      onPress={onPress}
    />
  );
}

function describeAvailability(availableCount: number): string {
  if (availableCount === 0) return 'Sold out';
  return availableCount < LOW_SEAT_COUNT
    ? `Only ${formatCount(availableCount, 'seat')} left`
    : 'Available';
}
