import {
  type AdminTicketOrder,
  refundTicketOrder,
  TICKET_ORDER_EXPORT_PATH,
} from '@combat/contract/admin';
import { formatMinorAmount, TICKET_ORDER_STATUSES } from '@combat/domain';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { SelectInput, useListContext } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { DownloadButton } from '../../components/download-button';
import { EventPicker } from '../../components/event-picker';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';

const FILTERS = [
  <EventPicker key="event" source="eventId" alwaysOn />,
  <SelectInput
    key="status"
    source="status"
    choices={TICKET_ORDER_STATUSES.map((id) => ({ id, name: capitalize(id) }))}
    alwaysOn
  />,
];

/** All orders, or with `userId` those of one fan. */
export function OrderList({ userId }: { userId?: string }): ReactNode {
  const listProps = userId
    ? {
        filter: { userId },
        actions: false as const,
        title: false as const,
        disableSyncWithLocation: true,
      }
    : { filters: FILTERS, actions: <ExportButton /> };
  return (
    <RecordList
      resource="ticket-orders"
      sort={{ field: 'createdAt', order: 'DESC' }}
      rowClick={false}
      {...listProps}
    >
      <ListColumn source="createdAt" label="Ordered" field={TimeField} />
      <ListColumn source="code" disableSort sx={{ whiteSpace: 'nowrap' }} />
      <ListColumn<AdminTicketOrder>
        label="Fan"
        sx={{ minWidth: '9rem', overflowWrap: 'anywhere' }}
        render={(order) => order.email ?? 'Deleted account'}
      />
      <ListColumn source="event.name" label="Event" disableSort />
      <ListColumn<AdminTicketOrder>
        label="Tickets"
        render={(order) => `${order.quantity} × ${order.tier}`}
      />
      <ListColumn<AdminTicketOrder> label="Total" align="right" render={formatTotal} />
      <ListColumn<AdminTicketOrder> label="Status" render={describeStatus} />
      <ListColumn<AdminTicketOrder>
        label="Action"
        render={(order) => <RefundButton order={order} />}
      />
    </RecordList>
  );
}

function ExportButton(): ReactNode {
  const query = new URLSearchParams(useListContext().filterValues as Record<string, string>);
  return (
    <DownloadButton
      label="Export CSV"
      path={`${TICKET_ORDER_EXPORT_PATH}?${query}`}
      fileName="ticket-orders.csv"
    />
  );
}

function RefundButton({ order }: { order: AdminTicketOrder }): ReactNode {
  const refund = useApiMutation(refundTicketOrder, 'Refund started');
  if (order.status !== 'paid' && order.refundStatus !== 'failed') return null;
  return (
    <ConfirmButton
      label="Refund"
      size="small"
      loading={refund.isPending}
      consequence={describeRefund(order)}
      onConfirm={() => refund.mutate({ params: { id: order.id } })}
    />
  );
}

function describeRefund(order: AdminTicketOrder): string {
  const repayment = `${formatTotal(order)} goes back to the fan’s card`;
  if (order.refundStatus === 'failed')
    return `The last refund failed. If this one succeeds, ${repayment}.`;
  return order.checkedInAt
    ? `${repayment}, although these tickets were used at the door. This cannot be undone.`
    : `${repayment}, and the code ${order.code} stops working. This cannot be undone.`;
}

function formatTotal({ totalMinor, currency }: AdminTicketOrder): string {
  return formatMinorAmount(totalMinor, currency);
}

function describeStatus({ status, refundStatus, checkedInAt }: AdminTicketOrder): string {
  if (status !== 'refunded') return checkedInAt ? 'Checked in' : capitalize(status);
  if (refundStatus === null) return 'Disputed';
  return refundStatus === 'succeeded' ? 'Refunded' : `Refund ${refundStatus}`;
}
