import { getSpoilerSettings, updateSpoilerSettings } from '@combat/contract';
import { MINUTE_MS, type SpoilerSettings } from '@combat/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppContext, useAppStore, useUserId } from '../../stores/app-context';
import { getQueryKey, useApiClient } from '../api';

/** The socket announces each change; polling covers a network that blocks it. */
const POLL_INTERVAL_MS = 10 * MINUTE_MS;

/** Keeps the spoiler store and the account in step. Call it once in the app. */
export function useSpoilerSettingsSync(): void {
  const userId = useUserId();
  const unsentChanges = useAppStore('spoilers', (state) => state.unsentChanges);
  const applyAccountSettings = useAppStore('spoilers', (state) => state.applyAccountSettings);
  const accountSettings = useAccountSettings(userId);
  const sendChanges = useSendChanges();

  useEffect(() => {
    if (userId !== null) applyAccountSettings(accountSettings);
  }, [accountSettings, applyAccountSettings, userId]);
  useEffect(() => {
    if (userId !== null && unsentChanges) sendChanges();
  }, [sendChanges, unsentChanges, userId]);
}

/** Starts from the store, so the first request waits until the live socket has connected. */
function useAccountSettings(userId: string | null): SpoilerSettings {
  const api = useApiClient();
  const { stores } = useAppContext();
  return useQuery({
    queryKey: getQueryKey(getSpoilerSettings, {}, userId),
    queryFn: () => api.call(getSpoilerSettings),
    enabled: userId !== null,
    initialData: () => stores.spoilers.getState().settings,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { tags: getSpoilerSettings.tags, isPersisted: false, userId },
  }).data;
}

/** Waits while offline and retries after a failure. The changes already apply on this device. */
function useSendChanges(): () => void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { stores } = useAppContext();
  return useMutation({
    async mutationFn() {
      const { session } = stores.session.getState();
      const { unsentChanges, getModeChangeAgeMs, applyAccountSettings } =
        stores.spoilers.getState();
      if (!session || !unsentChanges) return;
      const settings = await api.call(updateSpoilerSettings, {
        body: { ...unsentChanges, modeChangeAgeMs: getModeChangeAgeMs() },
      });
      const queryKey = getQueryKey(getSpoilerSettings, {}, session.userId);
      // A response that is on its way can predate the changes.
      await queryClient.cancelQueries({ queryKey });
      if (stores.session.getState().session !== session) return;
      applyAccountSettings(settings, unsentChanges);
      queryClient.setQueryData(queryKey, settings);
      void queryClient.invalidateQueries({ queryKey });
    },
    scope: { id: 'spoiler-settings' },
    networkMode: 'online',
    retry: true,
  }).mutate;
}
