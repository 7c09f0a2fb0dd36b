import { ApiError, createSession, deleteSession } from '@combat/contract';
import { getStaffIdentity } from '@combat/contract/admin';
import { type AuthProvider, HttpError } from 'react-admin';

import { api, clearToken, getToken, saveToken } from './client';

export interface SignInCredentials {
  challengeId: string;
  code: string;
}

let sessionEndHandler: (() => void) | undefined;

/** A 401 response calls `handler` instead of signing out, until the returned function is called. */
export function interceptSessionEnd(handler: () => void): () => void {
  sessionEndHandler = handler;
  return () => (sessionEndHandler = undefined);
}

/** Also deletes the session that the new one replaces. */
export async function signIn(body: SignInCredentials): Promise<void> {
  const { token, user } = await api.call(createSession, { body });
  if (!user.staffRole)
    throw new Error('This account has no staff role. Ask an admin to give you one.');
  await signOut();
  saveToken(token);
}

async function signOut(): Promise<void> {
  if (getToken()) await api.call(deleteSession).catch(() => undefined);
  clearToken();
}

export const authProvider: AuthProvider = {
  login: signIn,
  logout: signOut,
  checkAuth: () =>
    getToken() ? Promise.resolve() : Promise.reject(Object.assign(new Error(), { message: false })),
  checkError(error: unknown) {
    if ((error instanceof ApiError || error instanceof HttpError) && error.status === 401) {
      if (!sessionEndHandler) return Promise.reject(error);
      sessionEndHandler();
    }
    return Promise.resolve();
  },
  async getIdentity() {
    const { id, email } = await api.call(getStaffIdentity);
    return { id, fullName: email };
  },
  getPermissions: async () => (getToken() ? (await api.call(getStaffIdentity)).staffRole : null),
};
