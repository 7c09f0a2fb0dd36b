import { type CheckInResult, checkInTicketOrder, listCheckInEvents } from '@combat/contract/admin';
import { Alert, AlertTitle, Button, Stack, TextField } from '@mui/material';
import { Camera } from 'lucide-react';
import { type ReactNode, type SyntheticEvent, useRef, useState } from 'react';
import { Form, Loading, Title } from 'react-admin';

import { useApiMutation, useApiQuery } from '../../api/queries';
import { ErrorAlert } from '../../components/error-alert';
import { RecordPicker } from '../../components/record-picker';
import { formatTimestamp } from '../../components/time-field';
import { CameraScanner } from './camera-scanner';

const OUTCOME_TEXTS: Record<
  CheckInResult['outcome'],
  (result: CheckInResult) => [title: string, detail: string]
> = {
  admitted: ({ quantity, tier }) => [`Admit ${quantity}`, `${tier}`],
  already_used: ({ checkedInAt }) => [
    'Already used',
    `Checked in on ${formatTimestamp(String(checkedInAt))}.`,
  ],
  refunded: () => ['Refunded', 'This order was refunded and admits no one.'],
  unpaid: () => ['Not paid', 'This order was never paid.'],
  other_event: ({ eventName }) => ['Wrong event', `This ticket is for ${eventName}.`],
  event_cancelled: ({ eventName }) => ['Event cancelled', `This ticket is for ${eventName}.`],
  unknown_code: () => ['Unknown code', 'Check the code and try again.'],
};

/** A handheld scanner types the code and presses Enter, so the field keeps the focus. */
export function CheckInPage(): ReactNode {
  const { data, error, refetch } = useApiQuery(listCheckInEvents, { query: {} });
  const events = data?.items;
  const checkIn = useApiMutation(checkInTicketOrder);
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const [code, setCode] = useState('');
  const [isCameraOn, setIsCameraOn] = useState(false);
  const codeInputRef = useRef<HTMLInputElement>(null);

  const eventId = selectedEventId ?? events?.[0]?.id;

  function submitCode(text: string): void {
    if (eventId && text.trim()) checkIn.mutate({ body: { eventId, code: text } });
    setCode('');
  }

  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    submitCode(code);
    codeInputRef.current?.focus();
  }

  function selectEvent(id: string): void {
    setSelectedEventId(id);
    if (id) codeInputRef.current?.focus();
  }

  if (!events && !error) return <Loading />;
  return (
    <Stack spacing={2} sx={{ maxWidth: '32rem', mt: 2 }}>
      <Title title="Check-in" />
      <ErrorAlert error={error} onRetry={() => void refetch()} />
      {events?.length === 0 && <Alert severity="info">No upcoming event has tickets.</Alert>}
      <Form defaultValues={{ eventId: events?.[0]?.id }}>
        <RecordPicker
          source="eventId"
          reference="check-in-events"
          label="Event"
          optionText="name"
          helperText={false}
          sort={{ field: 'startsAt', order: 'ASC' }}
          onChange={selectEvent}
        />
      </Form>
      <Stack component="form" onSubmit={submitForm} spacing={2}>
        <TextField
          label="Order code"
          size="medium"
          autoFocus
          inputRef={codeInputRef}
          autoComplete="off"
          value={code}
          onChange={(event) => setCode(event.target.value)}
        />
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 2, '& > *': { flex: '1 1 9rem' } }}>
          <Button type="submit" variant="contained" size="large" disabled={!eventId}>
            Check in
          </Button>
          <Button
            variant="outlined"
            startIcon={<Camera size={18} />}
            onClick={() => setIsCameraOn(!isCameraOn)}
          >
            {isCameraOn ? 'Stop camera' : 'Use camera'}
          </Button>
        </Stack>
      </Stack>
      {checkIn.data && <OutcomeAlert result={checkIn.data} />}
      {isCameraOn && <CameraScanner onScan={submitCode} />}
    </Stack>
  );
}

function OutcomeAlert({ result }: { result: CheckInResult }): ReactNode {
  const [title, detail] = OUTCOME_TEXTS[result.outcome](result);
  return (
    <Alert
      severity={result.outcome === 'admitted' ? 'success' : 'error'}
      sx={{ alignItems: 'center' }}
    >
      <AlertTitle variant="h3">{title}</AlertTitle>
      {detail}
    </Alert>
  );
}
