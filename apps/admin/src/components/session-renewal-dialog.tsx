import { Button, Dialog, DialogContent, DialogTitle } from '@mui/material';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormIsDirty, useGetIdentity, useNotify } from 'react-admin';

import { interceptSessionEnd, signIn, type SignInCredentials } from '../api/auth-provider';
import { queryClient } from '../api/queries';
import { SignInForm } from './sign-in-form';

/** Replaces the redirect to the sign-in page while the surrounding form has unsaved changes. */
export function SessionRenewalDialog(): ReactNode {
  const isDirty = useFormIsDirty();
  const email = useGetIdentity().identity?.fullName;
  const notify = useNotify();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  useEffect(() => (isDirty ? interceptSessionEnd(() => setIsOpen(true)) : undefined), [isDirty]);

  async function renewSession(credentials: SignInCredentials): Promise<void> {
    await signIn(credentials);
    closeDialog();
    notify('You are signed in. Your changes are not saved yet.');
    await queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  }

  return (
    <Dialog open={isOpen} fullWidth maxWidth="xs" onClose={closeDialog}>
      <DialogTitle>Sign in again</DialogTitle>
      <DialogContent>
        <SignInForm
          instruction="Your session has ended. Your changes stay in the form."
          fixedEmail={email}
          onSignIn={renewSession}
        />
        <Button fullWidth sx={{ mt: 1 }} onClick={closeDialog}>
          Go back
        </Button>
      </DialogContent>
    </Dialog>
  );
}
