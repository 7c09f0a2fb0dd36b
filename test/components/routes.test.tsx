import type { AppServices } from '@combat/mobile/src/interfaces/app-services';
import { AppProviders } from '@combat/mobile/src/providers/app-providers';
import { render, screen, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { createSandboxBilling } from '../../dev/app/sandbox-billing';
import { SandboxCardForm } from '../../dev/app/sandbox-card-form';

jest.mock('expo-video', () => {
  const createVideoPlayer = () => ({
    addListener: () => ({ remove: jest.fn() }),
    replaceAsync: jest.fn(async () => undefined),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  });
  const player = createVideoPlayer();
  return {
    createVideoPlayer,
    useVideoPlayer: () => player,
    isPictureInPictureSupported: () => true,
    VideoView: 'VideoView',
    VideoAirPlayButton: 'VideoAirPlayButton',
  };
});
// Without native layout FlashList measures no rows; FlatList takes the same props.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

const { apiUrl, session, routes, screens } = JSON.parse(process.env.TEST_SERVER);
Object.assign(globalThis, globalThis.nodeGlobals);
// A real server's responses arrive at any time, so they cannot be wrapped in act().
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

function createStorage(entries: Record<string, string> = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

function createServices(isSignedIn: boolean): AppServices {
  const deviceServices = {
    apiUrl,
    storage: createStorage(),
    secureStorage: createStorage(
      isSignedIn ? { session: JSON.stringify({ state: { session }, version: 1 }) } : {},
    ),
    networkMonitor: { subscribe: () => () => undefined },
    locationProvider: { getPosition: async () => ({ status: 'denied' as const }) },
    notificationScheduler: {
      requiresOpenTab: false,
      requestPermission: jest.fn(),
      scheduleNotification: jest.fn(),
      cancelNotification: jest.fn(),
    },
    notificationTaps: { subscribe: () => () => undefined },
    pushTokenProvider: {
      hasPermission: async () => false,
      requestPermission: jest.fn(),
      getPushToken: jest.fn(),
    },
  };
  return {
    ...deviceServices,
    billing: createSandboxBilling(deviceServices).service,
    paymentService: { PaymentForm: SandboxCardForm },
    errorReporter: { setUserId: jest.fn(), reportError: jest.fn() },
  };
}

function renderApp(url: string, services: AppServices) {
  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('apps/mobile/src/app')} location={url} />
    </AppProviders>,
  );
}

function findText(text: string) {
  return screen.findAllByText(text, { exact: false }, { timeout: 30_000 });
}

test.each(routes)('%s renders with data from the server', async (route) => {
  const services = createServices(route !== 'sign-in');

  renderApp(screens[route].url, services);

  expect((await findText(screens[route].text))[0]).toBeOnTheScreen();
  expect(services.errorReporter.reportError).not.toHaveBeenCalled();
});

test('a swipe across the player does not go back, so that the seek bar can be dragged', async () => {
  const { url, text } = screens['videos/[id]'];
  renderApp(url, createServices(true));
  await findText(text);

  const nativeScreen = screen.UNSAFE_getByProps({ fullScreenSwipeEnabled: false });

  expect(within(nativeScreen).getByLabelText('Player')).toBeOnTheScreen();
});
