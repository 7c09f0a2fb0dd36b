import { SECOND_MS } from '@combat/domain';
import { useEffect } from 'react';

import type { PushTokenProvider } from '../interfaces/push-token-provider';
import { usePushPermission, useSyncAlertDevice } from '../queries/alerts';
import { useIsOnline } from '../queries/online-status';
import { useAppStore } from '../stores/app-context';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Registers the device at each start, and when its permission or what it registers changes. */
export function AlertDeviceSync({ provider }: { provider: PushTokenProvider }): null {
  const { mutate: syncDevice, error } = useSyncAlertDevice();
  const { isGranted } = usePushPermission(provider);
  const isOnline = useIsOnline();
  const sessionToken = useAppStore('session', (state) => state.session?.token);
  const hasRegistered = useAppStore('alertDevice', (state) => state.deviceId !== null);
  const segmentIds = useAppStore('reminders', (state) =>
    state.reminders.map((reminder) => reminder.segmentId).join(),
  );
  const guestSpoilerSettings = useAppStore('spoilers', (state) =>
    sessionToken === undefined ? state.settings : null,
  );
  // The server learns nothing about a guest who has asked for no alert.
  const hasAlerts = hasRegistered || sessionToken !== undefined || segmentIds !== '';
  const shouldRegister = hasAlerts && isGranted === true && isOnline;

  useEffect(() => {
    if (shouldRegister) syncDevice();
  }, [guestSpoilerSettings, segmentIds, sessionToken, shouldRegister, syncDevice]);

  useEffect(() => {
    if (!error || !shouldRegister) return;
    const timer = setTimeout(() => syncDevice(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, shouldRegister, syncDevice]);

  return null;
}
