import type { Broadcast } from '@combat/contract/admin';
import { Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Create, Form, SaveButton, TextInput } from 'react-admin';

import { EventPicker } from '../../components/event-picker';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';
import { BroadcastStatusChip } from './broadcast-status-chip';
import { PipelineGate } from './pipeline-gate';

const REFETCH_INTERVAL_MS = 5000;

export function BroadcastList(): ReactNode {
  return (
    <>
      <PipelineGate feature="Broadcasts">
        <BroadcastForm />
      </PipelineGate>
      <RecordList
        sort={{ field: 'createdAt', order: 'DESC' }}
        queryOptions={{ refetchInterval: REFETCH_INTERVAL_MS }}
      >
        <ListColumn source="name" />
        <ListColumn<Broadcast>
          label="Status"
          render={({ status }) => <BroadcastStatusChip status={status} />}
        />
        <ListColumn source="createdAt" label="Created" field={TimeField} />
      </RecordList>
    </>
  );
}

function BroadcastForm(): ReactNode {
  return (
    <Create redirect="show" title={false} actions={false}>
      <Form>
        <Stack direction={{ md: 'row' }} sx={{ alignItems: { md: 'start' }, columnGap: 2, p: 2 }}>
          <EventPicker source="eventId" helperText="One feed serves the whole card" />
          <TextInput source="name" helperText="For a stream without an event, such as a weigh-in" />
          <SaveButton label="Create broadcast" icon={null} sx={{ flexShrink: 0, mt: 1.25 }} />
        </Stack>
      </Form>
    </Create>
  );
}
