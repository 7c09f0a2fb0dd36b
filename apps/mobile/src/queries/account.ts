import {
  createSession,
  deleteMe,
  deleteSession,
  getMe,
  requestSignInCode,
  updateMe,
  type User,
} from '@combat/contract';
import { useMutation } from '@tanstack/react-query';

import { useAppStore } from '../stores/app-context';
import { useApiClient, useApiMutation, useApiQuery } from './api';
import type { EndpointMutation, MutationResult, QueryResult } from './results';

export function useMe(): QueryResult<User> {
  return useApiQuery(getMe, {}, { isPersisted: true });
}

/** Takes the email address. */
export function useRequestSignInCode(): MutationResult<string, { challengeId: string }> {
  const api = useApiClient();
  const deviceToken = useAppStore('session', (state) => state.deviceToken);
  return useMutation({
    mutationFn: (email: string) => api.call(requestSignInCode, { body: { email, deviceToken } }),
  });
}

export function useSignIn(): EndpointMutation<typeof createSession> {
  const startSession = useAppStore('session', (state) => state.startSession);
  const applyAccountSettings = useAppStore('spoilers', (state) => state.applyAccountSettings);
  return useApiMutation(createSession, ({ token, user, deviceToken, spoilerSettings }) => {
    startSession({ token, userId: user.id }, deviceToken);
    applyAccountSettings(spoilerSettings);
  });
}

/** Signs out on this device even when the server cannot be told. */
export function useSignOut(): MutationResult<void, undefined> {
  const api = useApiClient();
  const endSession = useAppStore('session', (state) => state.endSession);
  return useMutation({ mutationFn: () => api.call(deleteSession), onSettled: endSession });
}

export function useUpdateMe(): EndpointMutation<typeof updateMe> {
  return useApiMutation(updateMe);
}

export function useDeleteAccount(onDeleted: () => void): EndpointMutation<typeof deleteMe> {
  const endSession = useAppStore('session', (state) => state.endSession);
  return useApiMutation(deleteMe, () => {
    endSession();
    onDeleted();
  });
}
