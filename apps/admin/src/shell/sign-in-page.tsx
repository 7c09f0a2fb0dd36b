import { Box, Paper } from '@mui/material';
import type { ReactNode } from 'react';
import { useLogin } from 'react-admin';

import { SignInForm } from '../components/sign-in-form';
import { BrandMark } from './brand-mark';

export function SignInPage(): ReactNode {
  const logIn = useLogin();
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
      <Paper sx={{ width: '100%', maxWidth: 380, p: 3 }}>
        <BrandMark component="h1" variant="h4" sx={{ mb: 2 }} />
        <SignInForm
          instruction="Sign in with the email address of your staff account."
          onSignIn={logIn}
        />
      </Paper>
    </Box>
  );
}
