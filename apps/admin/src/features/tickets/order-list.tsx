import {
  type AdminTicketOrder,
  refundTicketOrder,
  TICKET_ORDER_EXPORT_PATH,
} from '@combat/contract/admin';
import { formatMinorAmount, TICKET_ORDER_STATUSES } from '@combat/domain';
import type { ReactNode } from 'react';
import { DataTable, SelectInput, TopToolbar, useListContext } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { DownloadButton } from '../../components/download-button';
import { RecordList } from '../../components/record-list';
import { RecordPicker } from '../../components/record-picker';
import { TimeField } from '../../components/time-field';

const FILTERS = [
  <RecordPicker key="event" source="eventId" reference="events" label="Event" alwaysOn />,
  <SelectInput
    key="status"
    source="status"
    choices={[...TICKET_ORDER_STATUSES]}
    translateChoice={false}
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
    : { filters: FILTERS, actions: <ExportActions /> };
  return (
    <RecordList
      resource="ticket-orders"
      sort={{ field: 'createdAt', order: 'DESC' }}
      rowClick={false}
      empty={false}
      {...listProps}
    >
      <DataTable.Col source="createdAt" label="Ordered">
        <TimeField source="createdAt" />
      </DataTable.Col>
      <DataTable.Col source="code" disableSort sx={{ whiteSpace: 'nowrap' }} />
      <DataTable.Col<AdminTicketOrder>
        label="Fan"
        render={(order) => order.email ?? 'Deleted account'}
      />
      <DataTable.Col source="event.name" label="Event" disableSort />
      <DataTable.Col<AdminTicketOrder>
        label="Tickets"
        render={(order) => `${order.quantity} × ${order.tier}`}
      />
      <DataTable.Col<AdminTicketOrder> label="Total" align="right" render={formatTotal} />
      <DataTable.Col<AdminTicketOrder> label="Status" render={describeStatus} />
      <DataTable.Col<AdminTicketOrder>
        label="Action"
        render={(order) => <RefundButton order={order} />}
      />
    </RecordList>
  );
}

function ExportActions(): ReactNode {
  const query = new URLSearchParams(useListContext().filterValues as Record<string, string>);
  return (
    <TopToolbar>
      <DownloadButton
        label="Export CSV"
        path={`${TICKET_ORDER_EXPORT_PATH}?${query}`}
        fileName="ticket-orders.csv"
      />
    </TopToolbar>
  );
}

function RefundButton({ order }: { order: AdminTicketOrder }): ReactNode {
  const refund = useApiMutation(refundTicketOrder, 'Refund started');
  if (order.status !== 'paid' && order.refundStatus !== 'failed') return null;
  return (
    <ConfirmButton
      label="Refund"
      size="small"
      consequence={`${formatTotal(order)} goes back to the fan’s card, and the code ${order.code} stops working.`}
      onConfirm={() => refund.mutate({ params: { id: order.id } })}
    />
  );
}

function formatTotal({ totalMinor, currency }: AdminTicketOrder): string {
  return formatMinorAmount(totalMinor, currency);
}

function describeStatus({ status, refundStatus, checkedInAt }: AdminTicketOrder): string {
  if (status !== 'refunded') return checkedInAt ? 'checked in' : status;
  if (refundStatus === null) return 'disputed';
  return refundStatus === 'succeeded' ? 'refunded' : `refund ${refundStatus}`;
}
