import { ApiError, createSession, deleteSession } from '@combat/contract';
import { getStaffIdentity } from '@combat/contract/admin';
import type { AuthProvider } from 'react-admin';

import { api, clearToken, getToken, saveToken } from './client';

export const authProvider: AuthProvider = {
  async login(body: { challengeId: string; code: string }) {
    const { token, user } = await api.call(createSession, { body });
    if (!user.staffRole)
      throw new Error('This account has no staff role. Ask an admin to give you one.');
    saveToken(token);
  },
  async logout() {
    if (getToken()) await api.call(deleteSession).catch(() => undefined);
    clearToken();
  },
  checkAuth: () =>
    getToken() ? Promise.resolve() : Promise.reject(Object.assign(new Error(), { message: false })),
  checkError: (error: unknown) =>
    error instanceof ApiError && error.status === 401 ? Promise.reject(error) : Promise.resolve(),
  async getIdentity() {
    const { id, email } = await api.call(getStaffIdentity);
    return { id, fullName: email };
  },
  getPermissions: async () => (getToken() ? (await api.call(getStaffIdentity)).staffRole : null),
};
