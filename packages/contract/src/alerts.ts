import type { AlertPreferences } from '@combat/domain';
import { z } from 'zod';

import { defineEndpoint, idSchema } from './core';
import { spoilerSettingsSchema } from './spoilers';

/** iOS keeps 64 pending notifications. */
export const MAX_REMINDER_COUNT = 64;

const alertPreferencesSchema = z.object({
  tuneIn: z.boolean(),
  fighterNext: z.boolean(),
  results: z.boolean(),
  news: z.boolean(),
  tickets: z.boolean(),
}) satisfies z.ZodType<AlertPreferences>;

/** The `data` of a push or a reminder, which decides the screen that a tap opens. */
export const notificationDataSchema = z.union([
  z.object({
    type: z.enum(['tuneIn', 'fighterNext', 'results', 'tickets', 'timeChange', 'reminder']),
    eventId: idSchema,
  }),
  z.object({ type: z.literal('news'), articleId: idSchema }),
  z.object({ type: z.literal('prize'), prizeId: idSchema }),
]);
export type NotificationData = z.output<typeof notificationDataSchema>;

export const registerAlertDevice = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/alert-device',
  summary: 'Register this device for alerts; with a session, the account’s preferences apply',
  access: 'optional',
  body: z.object({
    /** A secret that the device generates. It is a guest's only credential. */
    deviceId: z.string().regex(/^[0-9a-f]{64}$/, 'Expected 32 random bytes in lower-case hex'),
    pushToken: z.string().regex(/^[!-~]{1,200}$/, 'Expected 1 to 200 printable ASCII characters'),
    /** An account that has no preferences yet adopts these. */
    guestPreferences: alertPreferencesSchema,
    /** Ignored with a session, where the account's settings apply. */
    guestSpoilerSettings: spoilerSettingsSchema.optional(),
    /** The device is told when one of these segments is moved or cancelled. */
    reminderSegmentIds: z.array(idSchema).max(MAX_REMINDER_COUNT),
  }),
  tags: ['my-alerts'],
});

export const getAlertPreferences = defineEndpoint({
  method: 'GET',
  path: '/v1/me/alert-preferences',
  summary: 'Get the alert topics of the account',
  access: 'user',
  response: alertPreferencesSchema,
  tags: ['my-alerts'],
});

export const updateAlertPreferences = defineEndpoint({
  method: 'PATCH',
  path: '/v1/me/alert-preferences',
  summary: 'Turn alert topics on or off for all devices of the account',
  access: 'user',
  body: alertPreferencesSchema.partial(),
  response: alertPreferencesSchema,
  tags: ['my-alerts'],
});
