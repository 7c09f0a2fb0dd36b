import { type AdminLeague, deleteLeague, renameLeague } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import { Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Link, required, TextInput } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { FormDialogButton } from '../../components/form-dialog-button';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';
import { useStaffRole } from '../../components/use-staff-role';

const Column = ListColumn<AdminLeague>;

export function LeagueList(): ReactNode {
  const isAdmin = useStaffRole() === 'admin';
  return (
    <RecordList
      description="Fans create these leagues. Find a reported one by its name or invite code."
      sort={{ field: 'name', order: 'ASC' }}
      rowClick={false}
    >
      <Column source="name" />
      <Column
        label="Owner"
        render={({ ownerId, ownerName }) =>
          isAdmin ? <Link to={`/users/${ownerId}/show`}>{ownerName}</Link> : ownerName
        }
      />
      <Column source="memberCount" label="Members" disableSort />
      <Column label="Actions" render={(league) => <LeagueActions league={league} />} />
    </RecordList>
  );
}

function LeagueActions({ league }: { league: AdminLeague }): ReactNode {
  const renaming = useApiMutation(renameLeague, 'League renamed');
  const deletion = useApiMutation(deleteLeague, 'League deleted');
  const params = { id: league.id };
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
      <FormDialogButton<AdminLeague>
        label="Rename"
        submitLabel="Save name"
        isPending={renaming.isPending}
        onSubmit={({ name, rowVersion }, onSuccess) =>
          renaming.mutate({ params, body: { name, rowVersion } }, { onSuccess })
        }
      >
        <TextInput
          source="name"
          validate={required()}
          helperText="Its members cannot change the name back."
        />
      </FormDialogButton>
      <ConfirmButton
        label="Delete league"
        size="small"
        loading={deletion.isPending}
        consequence={`“${league.name}” disappears for its ${formatCount(league.memberCount, 'member')}. Picks and points stay. This cannot be undone.`}
        onConfirm={() => deletion.mutate({ params })}
      />
    </Stack>
  );
}
