import { seasonResource } from '@combat/contract/admin';
import { CalendarRange } from 'lucide-react';
import { DateInput, required, TextInput } from 'react-admin';

import { InputRow } from '../../components/input-row';
import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';
import { TimeField } from '../../components/time-field';

export const seasonPage = createResourcePage({
  resource: seasonResource,
  label: 'Seasons',
  recordName: 'season',
  icon: CalendarRange,
  recordRepresentation: 'name',
  sort: { field: 'startsOn', order: 'DESC' },
  columns: (
    <>
      <ListColumn source="name" />
      <ListColumn source="startsOn" label="First day" field={TimeField} />
      <ListColumn source="endsOn" label="Last day" field={TimeField} />
    </>
  ),
  inputs: (
    <>
      <TextInput source="name" validate={required()} />
      <InputRow>
        <DateInput source="startsOn" label="First day" validate={required()} />
        <DateInput
          source="endsOn"
          label="Last day"
          validate={required()}
          helperText="Every event on these dates counts, past ones included. Seasons cannot overlap."
        />
      </InputRow>
    </>
  ),
});
