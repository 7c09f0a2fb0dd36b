import type { AuditEntry } from '@combat/contract/admin';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable, useRecordContext } from 'react-admin';

import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';

export function AuditList(): ReactNode {
  return (
    <RecordList
      sort={{ field: 'id', order: 'DESC' }}
      rowClick="expand"
      expand={AuditDetails}
      empty={false}
    >
      <DataTable.Col source="id" label="Time">
        <TimeField source="createdAt" />
      </DataTable.Col>
      <DataTable.Col<AuditEntry>
        label="Staff member"
        render={({ actorEmail, route }) =>
          actorEmail ?? (route.startsWith('cli') ? 'Command line' : 'Deleted account')
        }
      />
      <DataTable.Col source="action" disableSort />
      <DataTable.Col source="targetId" label="Record" disableSort />
    </RecordList>
  );
}

function AuditDetails(): ReactNode {
  const entry = useRecordContext<AuditEntry>();
  return (
    <Box
      component="pre"
      sx={{ m: 0, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
    >{`${entry?.route}\n${JSON.stringify(entry?.details, null, 2)}`}</Box>
  );
}
