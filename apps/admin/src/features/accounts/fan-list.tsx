import type { ReactNode } from 'react';
import { DataTable, DateField } from 'react-admin';

import { RecordList } from '../../components/record-list';

export function FanList(): ReactNode {
  return (
    <RecordList sort={{ field: 'createdAt', order: 'DESC' }}>
      <DataTable.Col source="email" />
      <DataTable.Col source="displayName" disableSort />
      <DataTable.Col source="createdAt" label="Joined" field={DateField} />
    </RecordList>
  );
}
