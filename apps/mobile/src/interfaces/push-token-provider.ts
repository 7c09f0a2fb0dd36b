import type { PermissionResult } from './notification-scheduler';

/** Supplies the address to which the server sends this device's alerts. */
export interface PushTokenProvider {
  hasPermission: () => Promise<boolean>;
  /** Prompts only if the fan has not decided yet. */
  requestPermission: () => Promise<PermissionResult>;
  /** Needs the permission and a network connection. */
  getPushToken: () => Promise<string>;
}
