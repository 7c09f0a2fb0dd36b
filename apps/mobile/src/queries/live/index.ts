import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppStore, useServices, useUserId } from '../../stores/app-context';
import { LiveCacheUpdater } from './live-cache-updater';
import { openLiveSocket } from './live-socket';

/** Keeps every query current while `isEnabled`. Call it once in the app. */
export function useLiveUpdates(isEnabled: boolean): void {
  const { apiUrl } = useServices();
  const token = useAppStore('session', (state) => state.session?.token);
  const userId = useUserId();
  const queryClient = useQueryClient();
  const [updater] = useState(() => new LiveCacheUpdater(queryClient));

  useEffect(() => {
    if (!isEnabled) return;
    const cancelSnapshotTimeout = updater.snapshotReceiver.expectSnapshot(userId);
    const closeSocket = openLiveSocket({
      apiUrl,
      token,
      onMessage: (message) => updater.applyMessage(message),
    });
    return () => {
      cancelSnapshotTimeout();
      closeSocket();
    };
  }, [apiUrl, isEnabled, token, updater, userId]);
}
