import { Alert, Button } from '@mui/material';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../api/queries';

interface ErrorAlertProps {
  /** Null renders nothing. */
  error: Error | null;
  onRetry?: () => void;
}

export function ErrorAlert({ error, onRetry }: ErrorAlertProps): ReactNode {
  if (!error) return null;
  const retryButton = onRetry && (
    <Button color="inherit" onClick={onRetry}>
      Try again
    </Button>
  );
  return (
    <Alert severity="error" action={retryButton}>
      {getErrorMessage(error)}
    </Alert>
  );
}
