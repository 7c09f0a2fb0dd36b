import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../interfaces/app-services';
import type { AppStates, AppStores } from './app-stores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppProviders');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useAppStore<Name extends keyof AppStates, Selection>(
  name: Name,
  selector: (state: AppStates[Name]) => Selection,
): Selection {
  const store: AppStores[Name] = useAppContext().stores[name];
  return useStore(store, (state) => selector(state));
}

/** Null for a guest. */
export function useUserId(): string | null {
  return useAppStore('session', (state) => state.session?.userId ?? null);
}
