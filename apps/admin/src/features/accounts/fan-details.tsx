import { type AdminUser, resetDisplayName } from '@combat/contract/admin';
import { Divider, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Show, useRecordContext } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { FanBillingPanel } from '../billing/fan-billing-panel';
import { OrderList } from '../tickets/order-list';

/** Everything that support needs about one fan. */
export function FanDetails(): ReactNode {
  return (
    <Show actions={false}>
      <FanPanels />
    </Show>
  );
}

function FanPanels(): ReactNode {
  const user = useRecordContext<AdminUser>();
  const nameReset = useApiMutation(resetDisplayName, 'Display name removed');
  if (!user) return null;
  return (
    <Stack spacing={3} divider={<Divider />} sx={{ p: 3 }}>
      <Stack spacing={1} sx={{ alignItems: 'flex-start', overflowWrap: 'anywhere' }}>
        <Typography component="h2" variant="h5">
          Account
        </Typography>
        <Typography>{user.email}</Typography>
        <Typography color="textSecondary">
          Display name: {user.displayName ?? 'none'} · User id: {user.id}
        </Typography>
        {user.displayName !== null && (
          <ConfirmButton
            label="Reset display name"
            consequence="The name disappears from every leaderboard and league. The fan can choose a new one."
            onConfirm={() => nameReset.mutate({ params: { id: user.id } })}
          />
        )}
      </Stack>
      <FanBillingPanel userId={user.id} />
      <section aria-label="Ticket orders">
        <Typography component="h2" variant="h5">
          Ticket orders
        </Typography>
        <OrderList userId={user.id} />
      </section>
    </Stack>
  );
}
