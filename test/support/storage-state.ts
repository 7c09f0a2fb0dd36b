import type { BrowserContextOptions } from '@playwright/test';

import type { SignedInUser } from './factories/sessions';

/** The browser storage of `user` after signing in to the app and the console at `origin`. */
export function createStorageState(
  origin: string,
  { id, token }: SignedInUser,
): BrowserContextOptions['storageState'] {
  const session = { userId: id, token };
  const localStorage = [
    { name: 'session', value: JSON.stringify({ state: { session }, version: 1 }) },
    { name: 'console-token', value: token },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
