import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '../../stores/app-context';
import { LiveCacheUpdater } from './live-cache-updater';
import { openLiveSocket } from './live-socket';

/** Keeps every query current while `isEnabled`. Call it once in the app. */
export function useLiveUpdates(isEnabled: boolean): void {
  const { apiUrl } = useServices();
  const token = useAppStore('session', (state) => state.session?.token);
  const queryClient = useQueryClient();
  const [updater] = useState(() => new LiveCacheUpdater(queryClient));

  useEffect(() => {
    if (!isEnabled) return;
    return openLiveSocket({ apiUrl, token, onMessage: (message) => updater.applyMessage(message) });
  }, [apiUrl, isEnabled, token, updater]);
}
