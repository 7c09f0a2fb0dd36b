import type { Broadcast } from '@combat/contract/admin';
import { Button, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Create, DataTable, Form, TextInput } from 'react-admin';

import { RecordList } from '../../components/record-list';
import { RecordPicker } from '../../components/record-picker';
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
        empty={false}
      >
        <DataTable.Col source="name" />
        <DataTable.Col<Broadcast>
          label="Status"
          render={({ status }) => <BroadcastStatusChip status={status} />}
        />
        <DataTable.Col source="createdAt" label="Created">
          <TimeField source="createdAt" />
        </DataTable.Col>
      </RecordList>
    </>
  );
}

function BroadcastForm(): ReactNode {
  return (
    <Create redirect="show" title={false} actions={false}>
      <Form>
        <Stack direction={{ md: 'row' }} sx={{ alignItems: { md: 'start' }, columnGap: 2, p: 2 }}>
          <RecordPicker
            source="eventId"
            label="Event"
            reference="events"
            sort={{ field: 'startsAt', order: 'DESC' }}
            helperText="One feed serves the whole card"
          />
          <TextInput source="name" helperText="For a stream without an event, such as a weigh-in" />
          <Button type="submit" variant="contained" sx={{ flexShrink: 0, mt: 1.25 }}>
            Create broadcast
          </Button>
        </Stack>
      </Form>
    </Create>
  );
}
