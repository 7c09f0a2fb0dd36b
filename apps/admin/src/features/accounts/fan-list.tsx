import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';

export function FanList(): ReactNode {
  return (
    <RecordList sort={{ field: 'createdAt', order: 'DESC' }}>
      <DataTable.Col source="email" />
      <DataTable.Col source="displayName" disableSort />
      <DataTable.Col source="createdAt" label="Joined" field={TimeField} />
    </RecordList>
  );
}
