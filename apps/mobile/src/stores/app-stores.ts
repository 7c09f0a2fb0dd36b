import type { StoreApi } from 'zustand';

import type { AppServices } from '../interfaces/app-services';
import { createLocaleStore, type LocaleState } from './locale-store';
import { createSessionStore, type SessionState } from './session-store';
import { createToastStore, type ToastState } from './toast-store';

export interface AppStates {
  locale: LocaleState;
  session: SessionState;
  toast: ToastState;
}

export type AppStores = { [Name in keyof AppStates]: StoreApi<AppStates[Name]> };

export async function createAppStores({ secureStorage }: AppServices): Promise<AppStores> {
  const session = await createSessionStore(secureStorage);
  return {
    session,
    locale: createLocaleStore(),
    toast: createToastStore(),
  };
}
