import type { PlanMonthCount } from '@combat/domain';
import { type ReactNode, useState } from 'react';

import { useStoreItemStatus, useSubscriptionPlans } from '../../queries/billing';
import { useEvents } from '../../queries/events';
import { PaywallLayout } from './paywall-layout';
import { PlanPicker } from './plan-picker';
import { PriceView } from './price-view';
import { PurchasePanel } from './purchase-panel';

const BENEFITS = [
  'Early prelims, live and nowhere else',
  'Partner kickboxing and grappling events',
  'Full replays and every single fight',
];

const BILLING_PERIODS: Record<PlanMonthCount, string> = {
  1: 'a month',
  6: 'every 6 months',
  12: 'a year',
};

export function SubscriptionPaywall(): ReactNode {
  const plansQuery = useSubscriptionPlans();
  const nextEvent = useEvents('upcoming').data?.find((event) => event.imageUrl !== null);
  const isOwned = useStoreItemStatus(null) === 'owned';
  const [selectedId, setSelectedId] = useState<string>();
  const plan = plansQuery.data?.find(({ id }) => id === selectedId) ?? plansQuery.data?.[0];
  return (
    <PaywallLayout
      title="Subscribe"
      imageUrl={nextEvent?.imageUrl ?? null}
      headline={'Every fight night.\nThe whole library.'}
      benefits={BENEFITS}
      footer={
        <PurchasePanel
          eventId={null}
          product={plan}
          label={
            plan ? `Subscribe · ${plan.priceText} ${BILLING_PERIODS[plan.monthCount]}` : 'Subscribe'
          }
          ownedMessage="You’re subscribed. Enjoy the fights."
          terms="Renews automatically at this price until you cancel in the store. Pay-per-view events cost extra."
        />
      }
    >
      {!isOwned && (
        <PriceView query={plansQuery} skeletonHeights={[72, 72, 72]}>
          {(plans) => <PlanPicker plans={plans} selectedId={plan?.id} onSelect={setSelectedId} />}
        </PriceView>
      )}
    </PaywallLayout>
  );
}
