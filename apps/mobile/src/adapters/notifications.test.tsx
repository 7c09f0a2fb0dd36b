import { addMs, HOUR_MS } from '@combat/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationScheduler, notificationTaps } from './notifications';

jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const data = { type: 'reminder', eventId: 'event' } as const;

afterEach(() => jest.clearAllMocks());

function createResponse(identifier: string) {
  return {
    notification: { date: 1, request: { identifier, content: { data } } },
  } as unknown as Notifications.NotificationResponse;
}

test('on Android the channels exist before the permission prompt', async () => {
  let channelIds: string[] = [];
  library.requestPermissionsAsync.mockImplementation(() => {
    channelIds = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return Promise.resolve({ granted: false } as Notifications.NotificationPermissionsStatus);
  });

  expect(await notificationScheduler.requestPermission()).toBe('denied');
  expect(channelIds.includes('reminder')).toBe(Platform.OS === 'android');
});

test('a future reminder gets a date trigger, and a due one is shown without one', async () => {
  const reminder = { id: 'reminder:main-card', title: 'Fight Night', body: 'Starting soon', data };
  const fireAt = addMs(Date.now(), HOUR_MS);

  await notificationScheduler.scheduleNotification({ ...reminder, fireAt });
  await notificationScheduler.scheduleNotification({ ...reminder, fireAt: new Date() });

  const requests = library.scheduleNotificationAsync.mock.calls.map(
    ([{ identifier, trigger }]) => ({ identifier, trigger }),
  );
  expect(requests).toEqual([
    { identifier: reminder.id, trigger: { channelId: 'reminder', type: 'date', date: fireAt } },
    { identifier: reminder.id, trigger: { channelId: 'reminder' } },
  ]);
});

test('the tap that starts the app is reported once and cleared, and a later tap is reported too', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse('first'));
  const listener = jest.fn();

  notificationTaps.subscribe(listener);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(createResponse('first'));
  expect(listener.mock.calls).toEqual([[data]]);
  emitResponse(createResponse('second'));

  expect(listener).toHaveBeenCalledTimes(2);
});
