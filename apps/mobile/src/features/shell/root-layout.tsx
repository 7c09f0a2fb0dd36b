import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { BillingSync } from '../../providers/billing-sync';
import { ErrorReporterSync } from '../../providers/error-reporter-sync';
import { FavouritesSync } from '../../providers/favourites-sync';
import { LiveUpdates } from '../../providers/live-updates';
import { NotificationSync } from '../../providers/notification-sync';
import { SpoilerSync } from '../../providers/spoiler-sync';
import { colors } from '../../ui';
import { OfflineFrame } from './offline-frame';
import { Toast } from './toast';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

/** Not `presentation: 'modal'`: on iOS a native modal would cover the toast and the offline banner. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

/** From iOS 26 a swipe anywhere goes back by default, which would cancel a drag of the seek bar. */
const PLAYER_OPTIONS = { fullScreenGestureEnabled: false };

export function RootLayout(): ReactNode {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <OfflineFrame>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="sign-in" options={MODAL_OPTIONS} />
          <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
          <Stack.Screen name="videos/[id]" options={PLAYER_OPTIONS} />
        </Stack>
      </OfflineFrame>
      <Toast />
      <ErrorReporterSync />
      <NotificationSync />
      <LiveUpdates />
      <BillingSync />
      <FavouritesSync />
      <SpoilerSync />
    </ThemeProvider>
  );
}
