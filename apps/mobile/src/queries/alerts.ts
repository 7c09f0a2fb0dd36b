import { getAlertPreferences, registerAlertDevice, updateAlertPreferences } from '@combat/contract';
import type { AlertPreferences } from '@combat/domain';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import type { QueryState } from '../components/query-view';
import type { PushTokenProvider } from '../interfaces/push-token-provider';
import { useAppContext, useAppStore, useUserId } from '../stores/app-context';
import { getQueryKey, useApiClient, useApiQuery } from './api';
import type { MutationResult } from './results';

const PERMISSION_QUERY_KEY = ['push-permission'];
const PREFERENCES_MUTATION_KEY = ['alert-preferences'];

/** Mutations in one scope run in order, so the server ends with the fan's last choice. */
const ALERTS_SCOPE = { id: 'alerts' };

type PreferenceChanges = Partial<AlertPreferences>;

/** The account's topics, or this device's for a guest, with the changes that are being saved. */
export function useAlertPreferences(): QueryState<AlertPreferences> {
  const isGuest = useUserId() === null;
  const guestPreferences = useAppStore('alertDevice', (state) => state.guestPreferences);
  const { data, error, isPaused, refetch } = useApiQuery(
    getAlertPreferences,
    {},
    { isPersisted: true },
  );
  const pendingChanges = useMutationState({
    filters: { mutationKey: PREFERENCES_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as PreferenceChanges,
  });
  const savedPreferences = isGuest ? guestPreferences : data;
  return {
    data:
      savedPreferences &&
      pendingChanges.reduce<AlertPreferences>(
        (preferences, changes) => ({ ...preferences, ...changes }),
        savedPreferences,
      ),
    error,
    isPaused,
    refetch,
  };
}

export function useUpdateAlertPreferences(): MutationResult<PreferenceChanges, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { stores } = useAppContext();
  const userId = useUserId();
  const registerDevice = useRegisterDevice();

  async function saveForGuest(changes: PreferenceChanges): Promise<void> {
    const guestPreferences = { ...stores.alertDevice.getState().guestPreferences, ...changes };
    await registerDevice(guestPreferences);
    stores.alertDevice.setState({ guestPreferences });
  }

  async function saveForAccount(changes: PreferenceChanges): Promise<void> {
    // A fan who turns a topic on must see the error if this device cannot get a push token.
    if (Object.values(changes).includes(true)) await registerDevice();
    const preferences = await api.call(updateAlertPreferences, { body: changes });
    queryClient.setQueryData(getQueryKey(getAlertPreferences, {}, userId), preferences);
  }

  return useMutation({
    mutationKey: PREFERENCES_MUTATION_KEY,
    scope: ALERTS_SCOPE,
    mutationFn: userId === null ? saveForGuest : saveForAccount,
  });
}

/** Sends the device's current token, account, topics and reminders to the server. */
export function useSyncAlertDevice(): MutationResult<void, void> {
  const registerDevice = useRegisterDevice();
  return useMutation({ scope: ALERTS_SCOPE, mutationFn: () => registerDevice() });
}

function useRegisterDevice(): (guestPreferences?: AlertPreferences) => Promise<void> {
  const api = useApiClient();
  const { services, stores } = useAppContext();
  return async (guestPreferences = stores.alertDevice.getState().guestPreferences) => {
    const { pushTokenProvider } = services;
    if (!pushTokenProvider || !(await pushTokenProvider.hasPermission())) return;
    await api.call(registerAlertDevice, {
      body: {
        pushToken: await pushTokenProvider.getPushToken(),
        deviceId: stores.alertDevice.getState().getOrCreateDeviceId(),
        guestPreferences,
        guestSpoilerSettings: stores.spoilers.getState().settings,
        reminderSegmentIds: stores.reminders.getState().reminders.map(({ segmentId }) => segmentId),
      },
    });
  };
}

interface PushPermission {
  /** Undefined until the device has answered. */
  isGranted: boolean | undefined;
  /** Resolves to whether the permission is now granted. */
  requestPermission: () => Promise<boolean>;
}

/** Read again on each foreground, because the fan can change it in the system's settings. */
export function usePushPermission(provider: PushTokenProvider): PushPermission {
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: provider.hasPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  return {
    isGranted: data,
    async requestPermission() {
      await provider.requestPermission();
      return (await refetch()).data === true;
    },
  };
}
