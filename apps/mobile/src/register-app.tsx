import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentProps, ReactNode } from 'react';

import type { AppServices } from './interfaces/app-services';
import { AppProviders } from './providers/app-providers';

/** Starts the app with the given services. `overlay` is drawn above every screen. */
export function registerApp(
  routeContext: ComponentProps<typeof ExpoRoot>['context'],
  services: AppServices,
  overlay?: ReactNode,
): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <Head.Provider>
        <AppProviders services={services}>
          <ExpoRoot context={routeContext} />
          {overlay}
        </AppProviders>
      </Head.Provider>
    );
  });
}
