import type { KeyValueStorage } from '@combat/mobile/src/interfaces/key-value-storage';
import type { NotificationTaps } from '@combat/mobile/src/interfaces/notification-taps';
import type { PushTokenProvider } from '@combat/mobile/src/interfaces/push-token-provider';

const TOKEN_KEY = 'fake-push-token';
const LAST_TAP_KEY = 'fake-push-last-tap';

export interface ReceivedPush {
  id: number;
  title: string;
  body: string;
  data: unknown;
}

export interface FakePushDevice {
  /** Replaces these services of the app. */
  services: { pushTokenProvider: PushTokenProvider; notificationTaps: NotificationTaps };
  /** The pushes that dev/push-fake.ts has logged for this device since the last call, newest first. */
  receivePushes: () => Promise<ReceivedPush[]>;
  tapPush: (push: ReceivedPush) => Promise<void>;
}

interface FakePushDeviceOptions {
  apiUrl: string;
  storage: KeyValueStorage;
  /** The device's real taps, which reminders produce. */
  notificationTaps: NotificationTaps;
}

/** Stands in for the phone's side of the push service. It needs no permission. */
export function createFakePushDevice({
  apiUrl,
  storage,
  notificationTaps,
}: FakePushDeviceOptions): FakePushDevice {
  let inbox: { token: string; lastPushId: number } | undefined;
  let tapListener: ((data: unknown) => void) | undefined;

  async function listPushes(token: string): Promise<ReceivedPush[]> {
    const response = await fetch(`${apiUrl}/dev/pushes?to=${encodeURIComponent(token)}`);
    return ((await response.json()) as { items: ReceivedPush[] }).items;
  }

  async function getPushToken(): Promise<string> {
    const token =
      (await storage.getItem(TOKEN_KEY)) ??
      `ExponentPushToken[${Math.random().toString(36).slice(2)}]`;
    await storage.setItem(TOKEN_KEY, token);
    inbox ??= { token, lastPushId: (await listPushes(token))[0]?.id ?? 0 };
    return token;
  }

  /** Like a phone, the device keeps a tap until the app has read it. */
  async function deliverLastTap(): Promise<void> {
    const json = await storage.getItem(LAST_TAP_KEY);
    if (json === null || !tapListener) return;
    await storage.removeItem(LAST_TAP_KEY);
    tapListener(JSON.parse(json));
  }

  return {
    services: {
      pushTokenProvider: {
        hasPermission: () => Promise.resolve(true),
        requestPermission: () => Promise.resolve('granted'),
        getPushToken,
      },
      notificationTaps: {
        subscribe(listener) {
          tapListener = listener;
          void deliverLastTap();
          const unsubscribe = notificationTaps.subscribe(listener);
          return () => {
            tapListener = undefined;
            unsubscribe();
          };
        },
      },
    },
    async receivePushes() {
      if (!inbox) return [];
      const pushes = await listPushes(inbox.token);
      const { lastPushId } = inbox;
      inbox.lastPushId = Math.max(lastPushId, pushes[0]?.id ?? 0);
      return pushes.filter((push) => push.id > lastPushId);
    },
    async tapPush({ data }) {
      await storage.setItem(LAST_TAP_KEY, JSON.stringify(data));
      await deliverLastTap();
    },
  };
}
