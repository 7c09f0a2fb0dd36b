import {
  getBillingStatus,
  grantTemporaryAccess,
  grantTemporaryAccessToAll,
  type PendingBuyer,
} from '@combat/contract/admin';
import { SECOND_MS, TEMPORARY_ACCESS_HOURS } from '@combat/domain';
import { Alert, Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { formatTimestamp, TimeField } from '../../components/time-field';
import { BuyerLink } from './billing-labels';

const Column = ListColumn<PendingBuyer>;

const POLLING = { refetchInterval: 10 * SECOND_MS };
const ACCESS_TERMS = `can watch what they were buying for ${TEMPORARY_ACCESS_HOURS} hours, or until the store confirms or denies the payment.`;

export function PendingBuyerList(): ReactNode {
  const grant = useApiMutation(grantTemporaryAccess, 'Temporary access granted');
  return (
    <>
      <ProviderStatus />
      <RecordList
        emptyText="No fan is waiting."
        sort={{ field: 'createdAt', order: 'ASC' }}
        queryOptions={POLLING}
        rowClick={false}
      >
        <Column source="createdAt" label="Waiting since" field={TimeField} />
        <Column label="Fan" render={(buyer) => <BuyerLink {...buyer} />} />
        <Column label="Buying" render={({ eventName }) => eventName ?? 'Subscription'} />
        <Column
          label="Temporary access"
          render={({ temporaryAccessUntil: until }) =>
            until ? `Until ${formatTimestamp(until)}` : 'None'
          }
        />
        <Column
          label="Action"
          render={({ userId, email }) => (
            <ConfirmButton
              label="Grant access"
              size="small"
              consequence={`${email} ${ACCESS_TERMS}`}
              onConfirm={() => grant.mutate({ params: { id: userId } })}
            />
          )}
        />
      </RecordList>
    </>
  );
}

function ProviderStatus(): ReactNode {
  const status = useApiQuery(getBillingStatus, {}, POLLING).data;
  const grant = useApiMutation(grantTemporaryAccessToAll, 'Temporary access granted');
  if (!status) return null;
  if (!status.isConfigured) {
    return (
      <Alert severity="warning" sx={{ mt: 2 }}>
        RevenueCat is not set up on this server, so fans can’t subscribe or buy a pay-per-view.
      </Alert>
    );
  }
  return (
    <Card sx={{ mt: 2, p: 2 }}>
      <Stack spacing={1} sx={{ alignItems: 'flex-start' }}>
        <Typography>
          These fans’ apps reported a payment that the store has not confirmed. That normally takes
          under a minute. If the list keeps growing, the provider is probably down.
        </Typography>
        <Typography color="textSecondary">
          Last message from the provider:{' '}
          {status.lastWebhookAt ? formatTimestamp(status.lastWebhookAt) : 'none'}
        </Typography>
        <ConfirmButton
          label="Grant access to all"
          disabled={status.pendingBuyerCount === 0 || grant.isPending}
          consequence={`Every fan who is waiting now (${status.pendingBuyerCount.toLocaleString()}) ${ACCESS_TERMS}`}
          onConfirm={() => grant.mutate({})}
        />
      </Stack>
    </Card>
  );
}
