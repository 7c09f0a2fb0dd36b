import { getPlanSavingPercent, joinDetails } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SubscriptionPlan } from '../../interfaces/billing-service';
import { applyOpacity, cardStyle, colors, Column, radii, space, Text, Touchable } from '../../ui';

interface PlanPickerProps {
  plans: readonly SubscriptionPlan[];
  selectedId: string | undefined;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps): ReactNode {
  return (
    <Column role="radiogroup" aria-label="Plans" gap="sm">
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Column grow>
              <Text variant="name">
                {plan.monthCount === 1 ? '1 month' : `${plan.monthCount} months`}
              </Text>
              <Text variant="caption" color="textSecondary">
                {describePlan(plan, plans)}
              </Text>
            </Column>
            <Text variant="heading">{plan.priceText}</Text>
          </Touchable>
        );
      })}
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

const styles = StyleSheet.create({
  plan: {
    ...cardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 72,
    paddingHorizontal: space.lg,
    borderWidth: 2,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.1) },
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
