import { hasPassed, NOTIFICATION_TYPE_LABELS, SECOND_MS } from '@combat/domain';
import Constants from 'expo-constants';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationScheduler, PermissionResult } from '../interfaces/notification-scheduler';
import type { NotificationTaps } from '../interfaces/notification-taps';
import type { PushTokenProvider } from '../interfaces/push-token-provider';

const ANDROID_14_API_LEVEL = 34;

/** iOS truncates a trigger's date to whole seconds, and throws unless the result is in the future. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android shows neither the permission prompt nor a notification until its channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(NOTIFICATION_TYPE_LABELS).map(([channelId, name]) =>
      Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

async function requestPermission(): Promise<PermissionResult> {
  await createChannels();
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

async function openExactAlarmSettings(): Promise<void> {
  const packageName = Constants.expoConfig?.android?.package;
  await IntentLauncher.startActivityAsync(
    IntentLauncher.ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
    { data: packageName && `package:${packageName}` },
  );
}

export const notificationScheduler: NotificationScheduler = {
  requiresOpenTab: false,
  requestPermission,
  async scheduleNotification({ id, title, body, data, fireAt }) {
    const channelId = data.type;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: hasPassed(fireAt, Date.now() + MIN_TRIGGER_DELAY_MS)
        ? { channelId }
        : { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt },
    });
  },
  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  openSettings: () => Linking.openSettings(),
  ...(Platform.OS === 'android' &&
    Platform.Version >= ANDROID_14_API_LEVEL && { openExactAlarmSettings }),
};

export const notificationTaps: NotificationTaps = {
  subscribe(listener) {
    let lastTapKey: string | undefined;

    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      // The tap that starts the app can be both the last response and an event.
      const { request, date } = response.notification;
      const tapKey = `${request.identifier}:${date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      listener(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

export const pushTokenProvider: PushTokenProvider | null = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission,
  async getPushToken() {
    await createChannels();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },
};
