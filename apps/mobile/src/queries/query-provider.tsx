import {
  focusManager,
  onlineManager,
  type QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../stores/app-context';
import { SpoilerModeProvider } from './spoilers/spoiler-mode-provider';

interface QueryProviderProps {
  queryClient: QueryClient;
  children: ReactNode;
}

/** Pauses queries while the device is offline, and refetches when the app returns to the foreground. */
export function QueryProvider({ queryClient, children }: QueryProviderProps): ReactNode {
  const { networkMonitor } = useServices();

  useLayoutEffect(() => {
    onlineManager.setEventListener((setOnline) => networkMonitor.subscribe(setOnline));
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [networkMonitor]);

  return (
    <QueryClientProvider client={queryClient}>
      <SpoilerModeProvider>{children}</SpoilerModeProvider>
    </QueryClientProvider>
  );
}
