import { requestSignInCode, signInCodeSchema } from '@combat/contract';
import { Box, Button, Paper, Stack, TextField, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useLogin } from 'react-admin';
import { useSearchParams } from 'react-router-dom';

import { api } from '../api/client';
import { ErrorAlert } from '../components/error-alert';
import { BrandMark } from './brand-mark';

export function SignInPage(): ReactNode {
  const logIn = useLogin();
  // The `issue-code` command prints a link with a challenge, for when no email can be sent.
  const [searchParams] = useSearchParams();
  const [challengeId, setChallengeId] = useState(searchParams.get('challengeId'));
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const submission = useMutation({
    async mutationFn(enteredCode: string) {
      if (challengeId) await logIn({ challengeId, code: enteredCode });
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
    <Box
      component="main"
      sx={{
        minHeight: '100vh',
        display: 'grid',
        placeItems: 'center',
        p: 2,
        bgcolor: 'background.default',
      }}
    >
      <Paper component="form" onSubmit={submitForm} sx={{ width: '100%', maxWidth: 380, p: 3 }}>
        <Stack spacing={2}>
          <BrandMark component="h1" variant="h4" />
          <Typography color="textSecondary">
            {challengeId
              ? `Enter the code${email && ` that we sent to ${email}`}.`
              : 'Sign in with the email address of your staff account.'}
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
            />
          )}
          <ErrorAlert error={submission.error} />
          <Button type="submit" variant="contained" size="large" loading={submission.isPending}>
            {challengeId ? 'Sign in' : 'Send code'}
          </Button>
          {challengeId && <Button onClick={restartSignIn}>Start again</Button>}
        </Stack>
      </Paper>
    </Box>
  );
}
