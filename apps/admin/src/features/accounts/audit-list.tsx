import type { AuditEntry } from '@combat/contract/admin';
import { Box } from '@mui/material';
import type { ReactNode } from 'react';
import { useRecordContext } from 'react-admin';

import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { TimeField } from '../../components/time-field';

export function AuditList(): ReactNode {
  return (
    <RecordList
      sort={{ field: 'id', order: 'DESC' }}
      rowClick="expand"
      expand={AuditDetails}
      emptyText="No staff member has changed anything yet."
    >
      <ListColumn source="id" label="Time">
        <TimeField source="createdAt" />
      </ListColumn>
      <ListColumn<AuditEntry>
        label="Staff member"
        render={({ actorEmail, route }) =>
          actorEmail ?? (route.startsWith('cli') ? 'Command line' : 'Deleted account')
        }
      />
      <ListColumn source="action" disableSort />
      <ListColumn source="targetId" label="Record" disableSort />
    </RecordList>
  );
}

function AuditDetails(): ReactNode {
  const entry = useRecordContext<AuditEntry>();
  return (
    <Box
      component="pre"
      sx={{ my: 1, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
    >{`${entry?.route}\n${JSON.stringify(entry?.details, null, 2)}`}</Box>
  );
}
