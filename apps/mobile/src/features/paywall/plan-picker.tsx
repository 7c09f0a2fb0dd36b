import { formatCount, getPlanSavingPercent, joinDetails } from '@combat/domain';
import type { ReactNode } from 'react';

import { PriceOption } from '../../components/price-option';
import type { SubscriptionPlan } from '../../interfaces/billing-service';
import { Column } from '../../ui';

interface PlanPickerProps {
  plans: readonly SubscriptionPlan[];
  selectedId: string | undefined;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactNode {
  return (
    <Column role="radiogroup" aria-label="Plans" gap="sm">
      {plans.map((plan) => (
        <PriceOption
          key={plan.id}
          name={formatCount(plan.monthCount, 'month')}
          detail={describePlan(plan, plans)}
          priceText={plan.priceText}
          isSelected={plan.id === selectedId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </Column>
  );
}

function describePlan(plan: SubscriptionPlan, plans: readonly SubscriptionPlan[]): string {
  if (plan.monthCount === 1) return 'Billed monthly';
  const savingPercent = getPlanSavingPercent(plan, plans);
  return joinDetails(
    plan.monthlyPriceText && `${plan.monthlyPriceText} a month`,
    savingPercent > 0 && `save ${savingPercent}%`,
  );
}
