import { type AdminUser, resetDisplayName } from '@combat/contract/admin';
import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Show, useRecordContext } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { SectionCard } from '../../components/section-card';
import { formatTimestamp } from '../../components/time-field';
import { FanBillingPanel } from '../billing/fan-billing-panel';
import { OrderList } from '../tickets/order-list';

/** Everything that support needs about one fan. */
export function FanDetails(): ReactNode {
  return (
    <Show actions={false} component="div" sx={{ '& .RaShow-card': { minWidth: 0 } }}>
      <FanPanels />
    </Show>
  );
}

function FanPanels(): ReactNode {
  const user = useRecordContext<AdminUser>();
  const nameReset = useApiMutation(resetDisplayName, 'Display name removed');
  if (!user) return null;
  return (
    <Stack sx={{ gap: 2 }}>
      <SectionCard title="Account">
        <Typography>Display name: {user.displayName ?? 'none'}</Typography>
        <Typography variant="body2" color="textSecondary">
          Joined {formatTimestamp(user.createdAt)} · User id {user.id}
        </Typography>
        {user.displayName !== null && (
          <ConfirmButton
            label="Reset display name"
            sx={{ alignSelf: 'start' }}
            consequence="The name disappears from every leaderboard and league. The fan can choose a new one."
            onConfirm={() => nameReset.mutate({ params: { id: user.id } })}
          />
        )}
      </SectionCard>
      <FanBillingPanel userId={user.id} />
      <section aria-label="Ticket orders">
        <Typography component="h2" variant="h6">
          Ticket orders
        </Typography>
        <OrderList userId={user.id} />
      </section>
    </Stack>
  );
}
