import * as Location from 'expo-location';

import { locationProvider } from './location-provider';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: () => Promise.resolve(null),
  getCurrentPositionAsync: jest.fn(),
}));

const { getCurrentPositionAsync, requestForegroundPermissionsAsync } = jest.mocked(Location);

function setPermission(status: Location.PermissionStatus) {
  requestForegroundPermissionsAsync.mockResolvedValue({
    status,
  } as Location.LocationPermissionResponse);
}

beforeEach(() => {
  jest.useFakeTimers();
  setPermission(Location.PermissionStatus.GRANTED);
});

afterEach(() => void jest.useRealTimers());

test('a refused permission is reported as denied', async () => {
  setPermission(Location.PermissionStatus.DENIED);

  expect(await locationProvider.getPosition()).toEqual({ status: 'denied' });
});

test('the position is unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await locationProvider.getPosition()).toEqual({ status: 'unavailable' });
});

test.each([
  [9000, { status: 'found', coordinates: { lat: 38.7, lng: -9.1 } }],
  [11_000, { status: 'unavailable' }],
])('a position that takes %i ms gives %j', async (delayMs, expected) => {
  const position = { coords: { latitude: 38.7, longitude: -9.1 } } as Location.LocationObject;
  getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(position), delayMs)),
  );

  const result = locationProvider.getPosition();
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await result).toEqual(expected);
});
