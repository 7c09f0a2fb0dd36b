import type { ReactNode } from 'react';

import { RecordList } from '../../components/record-list';
import { EventColumns } from '../events/event-columns';

export function EventChooser(): ReactNode {
  return (
    <RecordList
      title="Fight night"
      description="Choose the event to run."
      emptyText="No event is live or upcoming."
      resource="events"
      storeKey="fight-night.listParams"
      filter={{ period: 'upcoming' }}
      sort={{ field: 'startsAt', order: 'ASC' }}
      actions={false}
      rowClick={(id) => `/fight-night/${id}`}
    >
      <EventColumns />
    </RecordList>
  );
}
