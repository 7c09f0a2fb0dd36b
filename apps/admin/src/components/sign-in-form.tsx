import { requestSignInCode, signInCodeSchema } from '@combat/contract';
import { Button, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useSearchParams } from 'react-router-dom';

import type { SignInCredentials } from '../api/auth-provider';
import { api } from '../api/client';
import { ErrorAlert } from './error-alert';

interface SignInFormProps {
  /** Shown above the email field. */
  instruction: string;
  /** Fills in the email field and makes it read-only. */
  fixedEmail?: string;
  onSignIn: (credentials: SignInCredentials) => Promise<unknown>;
}

export function SignInForm({ instruction, fixedEmail, onSignIn }: SignInFormProps): ReactNode {
  // The `issue-code` command prints a link with a challenge, for when no email can be sent.
  const [searchParams] = useSearchParams();
  const [challengeId, setChallengeId] = useState(searchParams.get('challengeId'));
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [code, setCode] = useState('');
  const submission = useMutation({
    async mutationFn(enteredCode: string) {
      if (challengeId) await onSignIn({ challengeId, code: enteredCode });
      else setChallengeId((await api.call(requestSignInCode, { body: { email } })).challengeId);
    },
  });

  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    submission.mutate(code);
  }

  function changeCode(text: string): void {
    setCode(text);
    if (signInCodeSchema.safeParse(text).success) submission.mutate(text);
  }

  function restartSignIn(): void {
    setChallengeId(null);
    setCode('');
    submission.reset();
  }

  return (
    <Stack component="form" spacing={2} onSubmit={submitForm}>
      <Typography color="textSecondary">
        {challengeId ? `Enter the code${email && ` that we sent to ${email}`}.` : instruction}
      </Typography>
      {challengeId ? (
        <TextField
          key="code"
          label="Six-digit code"
          value={code}
          onChange={(event) => changeCode(event.target.value)}
          autoComplete="one-time-code"
          autoFocus
          slotProps={{ htmlInput: { inputMode: 'numeric' } }}
        />
      ) : (
        <TextField
          key="email"
          label="Email"
          type="email"
          value={email}
          onChange={(event) => setEmail(event.target.value)}
          autoComplete="email"
          autoFocus
          slotProps={{ htmlInput: { readOnly: fixedEmail !== undefined } }}
        />
      )}
      <ErrorAlert error={submission.error} />
      <Button type="submit" variant="contained" size="large" loading={submission.isPending}>
        {challengeId ? 'Sign in' : 'Send code'}
      </Button>
      {challengeId && <Button onClick={restartSignIn}>Start again</Button>}
    </Stack>
  );
}
