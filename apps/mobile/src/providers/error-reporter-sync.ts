import { useEffect } from 'react';

import { useServices, useUserId } from '../stores/app-context';

/** Tags error reports with the signed-in user's id. */
export function ErrorReporterSync(): null {
  const { errorReporter } = useServices();
  const userId = useUserId();
  useEffect(() => errorReporter.setUserId(userId), [errorReporter, userId]);
  return null;
}
