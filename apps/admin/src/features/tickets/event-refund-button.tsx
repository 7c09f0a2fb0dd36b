import { listTicketOrders, refundEventOrders } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import type { ReactNode } from 'react';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { useStaffRole } from '../../components/use-staff-role';

/** For a cancelled event. It shows to admins only, while the event has paid orders. */
export function EventRefundButton({ eventId }: { eventId: string }): ReactNode {
  const isAdmin = useStaffRole() === 'admin';
  const paidOrderCount = useApiQuery(
    listTicketOrders,
    { query: { eventId, status: 'paid', perPage: 1 } },
    { enabled: isAdmin },
  ).data?.total;
  const refund = useApiMutation(refundEventOrders, 'Refunds started');
  if (!paidOrderCount || refund.isSuccess) return null;
  return (
    <ConfirmButton
      label="Refund all tickets"
      loading={refund.isPending}
      consequence={`This refunds ${formatCount(paidOrderCount, 'paid order')} and emails each buyer. It cannot be undone.`}
      onConfirm={() => refund.mutate({ params: { id: eventId } })}
    />
  );
}
