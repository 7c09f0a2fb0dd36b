import { divisionResource } from '@combat/contract/admin';
import { Weight } from 'lucide-react';
import {
  BooleanField,
  BooleanInput,
  DataTable,
  NumberInput,
  required,
  TextInput,
} from 'react-admin';

import { createResourcePage } from '../../components/resource-page';

export const divisionPage = createResourcePage({
  resource: divisionResource,
  label: 'Divisions',
  icon: Weight,
  recordRepresentation: 'name',
  sort: { field: 'sortOrder', order: 'ASC' },
  columns: (
    <>
      <DataTable.Col source="name" />
      <DataTable.Col source="sortOrder" label="Position" />
      <DataTable.Col source="isPoundForPound" label="Pound-for-pound" field={BooleanField} />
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
