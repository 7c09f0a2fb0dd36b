import { MINUTE_MS, REMINDER_LEAD_TIME_MS } from '@combat/domain';

import type {
  LocalNotification,
  NotificationScheduler,
} from '../interfaces/notification-scheduler';
import type { NotificationTaps } from '../interfaces/notification-taps';
import type { PushTokenProvider } from '../interfaces/push-token-provider';

/** setTimeout overflows past 24.8 days and pauses while the computer sleeps, so a wait is in steps. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const tapListeners = new Set<(data: unknown) => void>();

/** Android's browsers have the constructor, but it throws: they notify only from a service worker. */
function canShowNotifications(): boolean {
  return 'Notification' in window && !navigator.userAgent.includes('Android');
}

function showNotification({ id, title, body, data, fireAt }: LocalNotification): void {
  // Every open tab fires the reminder. The browser shows one notification for each tag.
  const notification = new Notification(title, { body, tag: `${id}:${fireAt.getTime()}` });
  notification.addEventListener('click', () => {
    notification.close();
    window.focus();
    for (const listener of tapListeners) listener(data);
  });
}

function stopTimer(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function showWhenDue(notification: LocalNotification): void {
  stopTimer(notification.id);
  const remainingMs = notification.fireAt.getTime() - Date.now();
  if (remainingMs > 0) {
    timers.set(
      notification.id,
      setTimeout(() => showWhenDue(notification), Math.min(remainingMs, MAX_TIMER_DELAY_MS)),
    );
    return;
  }
  const hasBroadcastStarted = -remainingMs > REMINDER_LEAD_TIME_MS;
  if (!hasBroadcastStarted) showNotification(notification);
}

export const notificationScheduler: NotificationScheduler = {
  requiresOpenTab: true,
  async requestPermission() {
    if (!canShowNotifications()) return 'unsupported';
    return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
  },
  scheduleNotification: (notification) => Promise.resolve(showWhenDue(notification)),
  cancelNotification: (id) => Promise.resolve(stopTimer(id)),
};

export const notificationTaps: NotificationTaps = {
  subscribe(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** The Expo push service does not deliver to browsers. */
export const pushTokenProvider: PushTokenProvider | null = null;
