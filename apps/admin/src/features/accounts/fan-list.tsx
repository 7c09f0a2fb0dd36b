import type { ReactNode } from 'react';

import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';

export function FanList(): ReactNode {
  return (
    <RecordList sort={{ field: 'createdAt', order: 'DESC' }}>
      <ListColumn source="email" />
      <ListColumn source="displayName" disableSort />
      <ListColumn source="createdAt" label="Joined" field={TimeField} />
    </RecordList>
  );
}
