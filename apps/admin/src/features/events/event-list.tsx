import type { AdminEventSummary } from '@combat/contract/admin';
import { EVENT_STATUS_LABELS, EVENT_STATUSES } from '@combat/domain';
import type { ReactNode } from 'react';
import { DataTable, SelectInput } from 'react-admin';

import { createChoices } from '../../components/choices';
import { RecordList } from '../../components/record-list';
import { EventStatusChip } from './event-status-chip';
import { formatEventStart } from './format-event-start';

const STATUS_CHOICES = createChoices(EVENT_STATUSES, EVENT_STATUS_LABELS);
const Column = DataTable.Col<AdminEventSummary>;

export function EventList(): ReactNode {
  return (
    <RecordList
      sort={{ field: 'startsAt', order: 'DESC' }}
      filters={[<SelectInput key="status" source="status" choices={STATUS_CHOICES} alwaysOn />]}
    >
      <Column source="name" />
      <Column source="startsAt" label="Start" render={formatEventStart} />
      <Column source="city" />
      <Column source="status" render={({ status }) => <EventStatusChip status={status} />} />
    </RecordList>
  );
}
