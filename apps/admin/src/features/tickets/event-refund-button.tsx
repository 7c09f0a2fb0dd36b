import { getTotalLimit, listTicketOrders, refundEventOrders } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import type { ReactNode } from 'react';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { useStaffRole } from '../../components/use-staff-role';

const PAGINATION = { page: 1, perPage: 1 };

/** For a cancelled event. It shows to admins only, while the event has paid orders. */
export function EventRefundButton({ eventId }: { eventId: string }): ReactNode {
  const isAdmin = useStaffRole() === 'admin';
  const paidOrderCount = useApiQuery(
    listTicketOrders,
    { query: { eventId, status: 'paid', ...PAGINATION } },
    { enabled: isAdmin },
  ).data?.total;
  const refund = useApiMutation(refundEventOrders, 'Refunds started');
  if (!paidOrderCount || refund.isSuccess) return null;
  const qualifier = paidOrderCount < getTotalLimit(PAGINATION) ? '' : 'at least ';
  return (
    <ConfirmButton
      label="Refund all tickets"
      loading={refund.isPending}
      consequence={`This refunds ${qualifier}${formatCount(paidOrderCount, 'paid order')} and emails each buyer. It cannot be undone.`}
      onConfirm={() => refund.mutate({ params: { id: eventId } })}
    />
  );
}
