import type { ReactNode } from 'react';

import { useServices } from '../stores/app-context';
import { AlertDeviceSync } from './alert-device-sync';
import { NotificationRouter } from './notification-router';
import { ReminderSync } from './reminder-sync';

/** The background work of reminders and alerts. It must be mounted inside the router. */
export function NotificationSync(): ReactNode {
  const { pushTokenProvider } = useServices();
  return (
    <>
      <NotificationRouter />
      <ReminderSync />
      {pushTokenProvider && <AlertDeviceSync provider={pushTokenProvider} />}
    </>
  );
}
