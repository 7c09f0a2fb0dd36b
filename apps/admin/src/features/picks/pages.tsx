import { type AdminContest, contestResource, seasonResource } from '@combat/contract/admin';
import { CalendarRange, Gift } from 'lucide-react';
import { DataTable, DateInput, ReferenceField, required, TextInput } from 'react-admin';

import { createResourcePage } from '../../components/resource-page';
import { TimeField } from '../../components/time-field';
import { ContestInputs } from './contest-inputs';

export const seasonPage = createResourcePage({
  resource: seasonResource,
  label: 'Seasons',
  icon: CalendarRange,
  recordRepresentation: 'name',
  sort: { field: 'startsOn', order: 'DESC' },
  columns: (
    <>
      <DataTable.Col source="name" />
      <DataTable.Col source="startsOn" label="First day" field={TimeField} />
      <DataTable.Col source="endsOn" label="Last day" field={TimeField} />
    </>
  ),
  inputs: (
    <>
      <TextInput source="name" validate={required()} />
      <DateInput source="startsOn" label="First day" validate={required()} />
      <DateInput
        source="endsOn"
        label="Last day"
        validate={required()}
        helperText="Every event on these dates counts, past ones included. Seasons cannot overlap."
      />
    </>
  ),
});

export const contestPage = createResourcePage({
  resource: contestResource,
  label: 'Contests and prizes',
  icon: Gift,
  recordRepresentation: 'name',
  sort: { field: 'closedAt', order: 'DESC' },
  columns: (
    <>
      <DataTable.Col source="name" />
      <DataTable.Col label="Event or season">
        <ReferenceField source="eventId" reference="events" link={false} />
        <ReferenceField source="seasonId" reference="seasons" link={false} />
      </DataTable.Col>
      <DataTable.Col<AdminContest>
        label="First prize"
        render={(contest) => contest.prizeTitles[0]}
      />
      <DataTable.Col source="closedAt" label="Closed">
        <TimeField source="closedAt" emptyText="Open" />
      </DataTable.Col>
    </>
  ),
  inputs: <ContestInputs />,
  isReadOnly: (contest) => Boolean(contest.closedAt),
});
