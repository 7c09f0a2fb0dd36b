import { divisionResource } from '@combat/contract/admin';
import { Weight } from 'lucide-react';
import { BooleanInput, NumberInput, required, TextInput } from 'react-admin';

import { ListColumn } from '../../components/list-column';
import { createResourcePage } from '../../components/resource-page';

export const divisionPage = createResourcePage({
  resource: divisionResource,
  label: 'Divisions',
  recordName: 'division',
  icon: Weight,
  recordRepresentation: 'name',
  sort: { field: 'sortOrder', order: 'ASC' },
  columns: (
    <>
      <ListColumn source="name" />
      <ListColumn source="sortOrder" label="Position" />
      <ListColumn
        source="isPoundForPound"
        label="Type"
        render={({ isPoundForPound }) => (isPoundForPound ? 'Pound-for-pound' : 'Weight class')}
      />
    </>
  ),
  inputs: (
    <>
      <TextInput source="name" validate={required()} />
      <NumberInput
        source="sortOrder"
        label="Position"
        validate={required()}
        helperText="The app lists lower numbers first"
      />
      <BooleanInput
        source="isPoundForPound"
        label="Pound-for-pound"
        helperText="A ranking across weight classes, with no champion"
      />
    </>
  ),
});
