import type { AdminPurchase } from '@combat/contract/admin';
import { joinDetails } from '@combat/domain';
import type { ReactNode } from 'react';

import { EventPicker } from '../../components/event-picker';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';
import { BuyerLink, formatStore, PurchaseStatusChip } from './billing-labels';

const Column = ListColumn<AdminPurchase>;

const FILTERS = [<EventPicker key="eventId" source="eventId" alwaysOn />];

export function PurchaseList(): ReactNode {
  return (
    <RecordList sort={{ field: 'purchasedAt', order: 'DESC' }} filters={FILTERS} rowClick={false}>
      <Column source="purchasedAt" label="Bought" field={TimeField} />
      <Column
        label="Fan"
        sx={{ minWidth: '15rem' }}
        render={(purchase) => <BuyerLink {...purchase} />}
      />
      <Column
        label="Event"
        sx={{ minWidth: '9rem', overflowWrap: 'anywhere' }}
        render={({ eventName, productId }) => eventName ?? productId}
      />
      <Column label="Status" render={({ status }) => <PurchaseStatusChip status={status} />} />
      <Column
        label="Store"
        render={({ store, isSandbox }) => joinDetails(formatStore(store), isSandbox && 'sandbox')}
      />
      <Column source="storeTransactionId" label="Transaction" disableSort />
    </RecordList>
  );
}
