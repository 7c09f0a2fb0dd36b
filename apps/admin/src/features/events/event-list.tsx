import { EVENT_STATUS_LABELS, EVENT_STATUSES } from '@combat/domain';
import type { ReactNode } from 'react';
import { SelectInput } from 'react-admin';

import { createChoices } from '../../components/choices';
import { RecordList } from '../../components/record-list';
import { EventColumns } from './event-columns';

const STATUS_CHOICES = createChoices(EVENT_STATUSES, EVENT_STATUS_LABELS);

export function EventList(): ReactNode {
  return (
    <RecordList
      sort={{ field: 'startsAt', order: 'DESC' }}
      filters={[<SelectInput key="status" source="status" choices={STATUS_CHOICES} alwaysOn />]}
    >
      <EventColumns />
    </RecordList>
  );
}
