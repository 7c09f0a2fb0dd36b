import type { BillingSummary, Purchase } from '@combat/contract';
import { isKnownAccessStale, MINUTE_MS } from '@combat/domain';
import type { ReactNode } from 'react';

import { CheckoutNotice } from '../../components/checkout-notice';
import { RestoreButton } from '../../components/restore-button';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useNow } from '../../hooks/use-now';
import {
  getBillingErrorMessage,
  useCurrentBilling,
  useStoreItemStatus,
} from '../../queries/billing';
import { useIsOnline } from '../../queries/online-status';
import { useOpenSubscriptionManagement } from '../../queries/purchases';
import {
  Button,
  Card,
  type ColorName,
  Column,
  ListRow,
  Notice,
  Section,
  Skeleton,
  Text,
} from '../../ui';

const STATUS_TITLES: Record<BillingSummary['entitlement'], { title: string; color: ColorName }> = {
  none: { title: 'Not subscribed', color: 'text' },
  active: { title: 'Active', color: 'success' },
  grace: { title: 'Payment problem', color: 'gold' },
  expired: { title: 'Expired', color: 'text' },
  unknown: { title: 'Update the app to see your status', color: 'text' },
};

/** The signed-in fan's subscription and pay-per-views, as sections of the Account screen. */
export function SubscriptionStatus(): ReactNode {
  const { data: billing, dataUpdatedAt, error, isPaused, refetch } = useCurrentBilling();
  const nowMs = useNow(MINUTE_MS);
  if (!billing || isKnownAccessStale(dataUpdatedAt, nowMs)) {
    return error || isPaused ? (
      <Notice
        tone="warning"
        message="We couldn’t load your subscription."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    ) : (
      <Skeleton heights={[140]} />
    );
  }
  return (
    <>
      <Section title="Subscription">
        <SubscriptionCard billing={billing} />
        <RestoreButton />
      </Section>
      {billing.purchases.length > 0 && (
        <Section title="Pay-per-views">
          <Column>
            {billing.purchases.map((purchase) => (
              <PurchaseRow key={purchase.id} purchase={purchase} />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}

function SubscriptionCard({ billing }: { billing: BillingSummary }): ReactNode {
  const { formatDate } = useDateFormatter();
  const isOnline = useIsOnline();
  const status = useStoreItemStatus(null);
  const management = useOpenSubscriptionManagement();
  const { title, color } = STATUS_TITLES[billing.entitlement];
  return (
    <Card gap="md">
      <Column gap="xxs">
        <Text variant="name" color={color}>
          {title}
        </Text>
        <Text color="textSecondary">{describeSubscription(billing, formatDate)}</Text>
      </Column>
      <CheckoutNotice status={status} />
      {status === 'available' && <Button label="See plans" disabled={!isOnline} href="/paywall" />}
      {status === 'owned' && Boolean(billing.subscription?.store) && (
        <Button
          variant="secondary"
          label="Manage subscription"
          disabled={!isOnline}
          isLoading={management.isPending}
          onPress={() => management.mutate()}
        />
      )}
      {management.error && (
        <Notice tone="error" message={getBillingErrorMessage(management.error)} />
      )}
    </Card>
  );
}

function describeSubscription(
  { entitlement, subscription }: BillingSummary,
  formatDate: (instant: string) => string,
): string {
  if (!subscription) return 'Subscribe for live early prelims, partner events and the library.';
  const date = formatDate(subscription.expiresAt);
  if (subscription.store === null) return 'You can watch while the store confirms your payment.';
  if (entitlement === 'expired') return `Ended on ${date}`;
  if (entitlement === 'grace') {
    return `Update your payment method in the store by ${date} to keep watching.`;
  }
  return subscription.willRenew ? `Renews on ${date}` : `Cancelled. You can watch until ${date}.`;
}

function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const date = useDateFormatter().formatDate(purchase.purchasedAt);
  if (purchase.eventId === null || purchase.eventName === null) {
    return purchase.status === 'pending' ? (
      <Notice message={`We’re matching your purchase of ${date} to its event.`} />
    ) : null;
  }
  return (
    <ListRow
      title={purchase.eventName}
      subtitle={purchase.status === 'refunded' ? 'Refunded' : `Bought on ${date}`}
      href={`/events/${purchase.eventId}`}
    />
  );
}
