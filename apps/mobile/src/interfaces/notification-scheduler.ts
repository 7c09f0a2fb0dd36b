import type { NotificationData } from '@combat/contract';

/** `unsupported`: a browser that cannot show notifications from a page. */
export type PermissionResult = 'granted' | 'denied' | 'unsupported';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
  /** A time that has passed shows the notification at once. */
  fireAt: Date;
}

/** Shows notifications at a set time, without the server. */
export interface NotificationScheduler {
  /** True in a browser, where a notification fires only while the page is open. */
  requiresOpenTab: boolean;
  /** Prompts only if the fan has not decided yet. */
  requestPermission: () => Promise<PermissionResult>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
  /** Present on Android 14 and later, which can delay a notification unless exact alarms are allowed. */
  openExactAlarmSettings?: () => Promise<void>;
}
