import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { AppServices } from '../interfaces/app-services';
import { persistQueryCache } from '../queries/cache-persistence';
import { createQueryClient } from '../queries/query-client';
import { QueryProvider } from '../queries/query-provider';
import { AppContext, type AppContextValue } from '../stores/app-context';
import { createAppStores } from '../stores/app-stores';
import { FONT_SOURCES } from '../ui/fonts';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

type AppRuntime = AppContextValue & { queryClient: ReturnType<typeof createQueryClient> };

/** Renders its children once the state saved on the device has been read. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // A browser swaps a font in when it arrives; native text keeps the font that it was measured with.
  const canDrawText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
  const isReady = runtime !== undefined && canDrawText;

  useEffect(() => void loadRuntime(services).then(setRuntime), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={runtime}>
      <QueryProvider queryClient={runtime.queryClient}>{children}</QueryProvider>
    </AppContext>
  );
}

async function loadRuntime(services: AppServices): Promise<AppRuntime> {
  const stores = await createAppStores(services);
  const queryClient = createQueryClient();
  await persistQueryCache(queryClient, services.storage, stores.session);
  return { services, stores, queryClient };
}
