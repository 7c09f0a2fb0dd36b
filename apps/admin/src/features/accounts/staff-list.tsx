import { type AdminUser, setStaffRole } from '@combat/contract/admin';
import type { StaffRole } from '@combat/domain';
import { Button, Card, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Form, required, SelectInput, TextInput } from 'react-admin';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { ListColumn } from '../../components/list-column';
import { RecordList } from '../../components/record-list';

const ROLE_LABELS: Record<StaffRole, string> = {
  admin: 'Admin: everything',
  editor: 'Editor: content and results',
  ticket_scanner: 'Ticket scanner: check-in only',
};

export function StaffList(): ReactNode {
  const roleChange = useApiMutation(setStaffRole, 'Role saved');
  return (
    <>
      <Card sx={{ mt: 2, p: 2, pb: 0 }}>
        <Form
          onSubmit={(values: object) =>
            roleChange.mutate({ body: values as { email: string; staffRole: StaffRole } })
          }
        >
          <Stack
            direction={{ md: 'row' }}
            sx={{ alignItems: { md: 'baseline' }, columnGap: 2, pb: { xs: 2, md: 0 } }}
          >
            <TextInput source="email" type="email" validate={required()} />
            <SelectInput
              source="staffRole"
              label="Role"
              validate={required()}
              choices={Object.entries(ROLE_LABELS).map(([id, name]) => ({ id, name }))}
            />
            <Button type="submit" variant="contained" sx={{ flexShrink: 0 }}>
              Give role
            </Button>
          </Stack>
        </Form>
      </Card>
      <RecordList
        resource="users"
        title="Staff"
        storeKey="staff"
        filter={{ isStaff: true }}
        sort={{ field: 'email', order: 'ASC' }}
        rowClick={false}
      >
        <ListColumn source="email" />
        <ListColumn<AdminUser>
          label="Role"
          render={({ staffRole }) => staffRole && ROLE_LABELS[staffRole]}
        />
        <ListColumn<AdminUser>
          label="Access"
          render={({ email }) => (
            <ConfirmButton
              label="Remove role"
              size="small"
              consequence={`${email} loses access to the console at once.`}
              onConfirm={() => roleChange.mutate({ body: { email, staffRole: null } })}
            />
          )}
        />
      </RecordList>
    </>
  );
}
