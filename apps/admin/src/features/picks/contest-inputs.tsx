import { type AdminContest, closeContest } from '@combat/contract/admin';
import { Alert, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { ArrayInput, required, TextInput, useRecordContext } from 'react-admin';
import { useFormState } from 'react-hook-form';

import { useApiMutation } from '../../api/queries';
import { ConfirmButton } from '../../components/confirm-button';
import { EventPicker } from '../../components/event-picker';
import { InputRow } from '../../components/input-row';
import { ItemIterator } from '../../components/item-iterator';
import { RecordPicker } from '../../components/record-picker';
import { TimeField } from '../../components/time-field';
import { useStaffRole } from '../../components/use-staff-role';
import { ContestWinners } from './contest-winners';

export function ContestInputs(): ReactNode {
  const contest = useRecordContext<AdminContest>();
  if (contest?.closedAt) return <ClosedContest contestId={contest.id} />;
  return (
    <>
      <TextInput source="name" validate={required()} />
      <InputRow>
        <EventPicker source="eventId" helperText="Choose either an event or a season." />
        <RecordPicker source="seasonId" label="Season" reference="seasons" />
      </InputRow>
      <ArrayInput source="prizeTitles" label="Prizes, first place first" validate={required()}>
        <ItemIterator addLabel="Add prize">
          <TextInput source="" label="Prize" validate={required()} helperText={false} />
        </ItemIterator>
      </ArrayInput>
      <TextInput
        source="terms"
        multiline
        minRows={4}
        validate={required()}
        helperText="Who may enter and how prizes are delivered. The app adds the scoring, the tie-break, free entry and the app stores’ notice."
      />
      {contest?.id && <CloseContestButton contestId={contest.id} />}
    </>
  );
}

function CloseContestButton({ contestId }: { contestId: string }): ReactNode {
  const { isDirty } = useFormState();
  const closing = useApiMutation(
    closeContest,
    'The contest is closed and its winners are being notified.',
  );
  return (
    <ConfirmButton
      label="Close contest"
      consequence="The prizes go to the fans with the most points now, who are told by email and push. This cannot be undone, even if a result is corrected later."
      disabled={isDirty}
      loading={closing.isPending}
      onConfirm={() => closing.mutate({ params: { id: contestId } })}
      sx={{ mt: 2 }}
    />
  );
}

function ClosedContest({ contestId }: { contestId: string }): ReactNode {
  const isAdmin = useStaffRole() === 'admin';
  return (
    <Stack sx={{ gap: 2, width: '100%' }}>
      <Alert severity="success">
        Closed on <TimeField source="closedAt" />.
        {!isAdmin && ' An admin can see and export the winners.'}
      </Alert>
      {isAdmin && <ContestWinners contestId={contestId} />}
    </Stack>
  );
}
