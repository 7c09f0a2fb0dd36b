import type { AdminEventSummary } from '@combat/contract/admin';
import { Alert } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable, Link } from 'react-admin';

import { RecordList } from '../../components/record-list';
import { EventStatusChip } from '../events/event-status-chip';
import { formatEventStart } from '../events/format-event-start';

const Column = DataTable.Col<AdminEventSummary>;

export function EventChooser(): ReactNode {
  return (
    <RecordList
      title="Fight night"
      resource="events"
      storeKey="fight-night.listParams"
      filter={{ period: 'upcoming' }}
      sort={{ field: 'startsAt', order: 'ASC' }}
      actions={false}
      rowClick={false}
      empty={
        <Alert severity="info" sx={{ mt: 2 }}>
          No event is live or upcoming. Create one under Events.
        </Alert>
      }
    >
      <Column
        source="name"
        render={({ id, name }) => <Link to={`/fight-night/${id}`}>{name}</Link>}
      />
      <Column source="startsAt" label="Start" render={formatEventStart} />
      <Column source="status" render={({ status }) => <EventStatusChip status={status} />} />
    </RecordList>
  );
}
