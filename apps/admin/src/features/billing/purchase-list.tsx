import type { AdminPurchase } from '@combat/contract/admin';
import { joinDetails } from '@combat/domain';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { RecordList } from '../../components/record-list';
import { RecordPicker } from '../../components/record-picker';
import { formatTimestamp } from '../../components/time-field';
import { BuyerLink, formatStore, PurchaseStatusChip } from './billing-labels';

const Column = DataTable.Col<AdminPurchase>;

const FILTERS = [
  <RecordPicker key="eventId" source="eventId" label="Event" reference="events" alwaysOn />,
];

export function PurchaseList(): ReactNode {
  return (
    <RecordList sort={{ field: 'purchasedAt', order: 'DESC' }} filters={FILTERS} rowClick={false}>
      <Column
        source="purchasedAt"
        label="Bought"
        render={({ purchasedAt }) => formatTimestamp(purchasedAt)}
      />
      <Column label="Fan" render={(purchase) => <BuyerLink {...purchase} />} />
      <Column label="Event" render={({ eventName, productId }) => eventName ?? productId} />
      <Column label="Status" render={({ status }) => <PurchaseStatusChip status={status} />} />
      <Column
        label="Store"
        render={({ store, isSandbox }) => joinDetails(formatStore(store), isSandbox && 'sandbox')}
      />
      <Column source="storeTransactionId" label="Transaction" disableSort />
    </RecordList>
  );
}
