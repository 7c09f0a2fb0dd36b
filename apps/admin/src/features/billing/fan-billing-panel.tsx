import type { BillingSummary } from '@combat/contract';
import { getUserBilling, refreshUserBilling } from '@combat/contract/admin';
import { joinDetails, SECOND_MS } from '@combat/domain';
import { Alert, Button, Skeleton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-admin';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ErrorAlert } from '../../components/error-alert';
import { SectionCard } from '../../components/section-card';
import { formatTimestamp } from '../../components/time-field';
import { formatStore, PurchaseStatusChip } from './billing-labels';

/** A refresh finishes in a background job. */
const POLLING = { refetchInterval: 2 * SECOND_MS };

export function FanBillingPanel({ userId }: { userId: string }): ReactNode {
  const input = { params: { id: userId } };
  const { data: billing, error } = useApiQuery(getUserBilling, input);
  useApiQuery(getUserBilling, input, { ...POLLING, enabled: billing?.isRefreshPending === true });
  const refresh = useApiMutation(refreshUserBilling);
  return (
    <SectionCard title="Subscription and purchases">
      <ErrorAlert error={error} />
      {!billing && !error && <Skeleton width={280} />}
      {billing && (
        <>
          <BillingDetails billing={billing} />
          <Button
            variant="outlined"
            disabled={refresh.isPending}
            sx={{ alignSelf: 'start' }}
            onClick={() => refresh.mutate(input)}
          >
            Refresh from the store
          </Button>
          <Typography role="status" variant="body2" color="textSecondary">
            {billing.isRefreshPending
              ? 'Waiting for the store…'
              : billing.refreshedAt && `Last refreshed ${formatTimestamp(billing.refreshedAt)}`}
          </Typography>
        </>
      )}
    </SectionCard>
  );
}

function BillingDetails({ billing }: { billing: BillingSummary }): ReactNode {
  return (
    <>
      <Typography>Subscription: {describeSubscription(billing)}</Typography>
      {billing.checkouts.map(({ eventId, status }) => (
        <Alert key={eventId} severity="info">
          {status === 'confirming' ? (
            <>
              The store has not confirmed a payment. See{' '}
              <Link to="/pending-buyers">pending buyers</Link>.
            </>
          ) : (
            'A payment is waiting for approval by a parent or a bank.'
          )}
        </Alert>
      ))}
      {billing.purchases.length === 0 && (
        <Typography color="textSecondary">No pay-per-view purchases.</Typography>
      )}
      {billing.purchases.map((purchase) => (
        <Stack
          key={purchase.id}
          direction="row"
          sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 1, overflowWrap: 'anywhere' }}
        >
          <PurchaseStatusChip status={purchase.status} />
          <Typography>
            {joinDetails(
              purchase.eventName,
              formatTimestamp(purchase.purchasedAt),
              `Transaction ${purchase.storeTransactionId}`,
            )}
          </Typography>
        </Stack>
      ))}
    </>
  );
}

function describeSubscription({ entitlement, subscription }: BillingSummary): string {
  if (!subscription) return 'none';
  const { expiresAt, willRenew, store } = subscription;
  const time = formatTimestamp(expiresAt);
  if (store === null) return `temporary access until ${time}`;
  const descriptions: Partial<Record<typeof entitlement, string>> = {
    active: `active, ${willRenew ? 'renews' : 'ends'} ${time}`,
    grace: `payment failed, grace period until ${time}`,
    expired: `expired ${time}`,
  };
  return joinDetails(descriptions[entitlement], formatStore(store));
}
