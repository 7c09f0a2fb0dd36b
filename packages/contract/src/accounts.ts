import { ENTITLEMENTS, STAFF_ROLES } from '@combat/domain';
import { z } from 'zod';

import { createOpenEnum, defineEndpoint, idSchema, timestampSchema } from './core';
import { spoilerSettingsSchema } from './spoilers';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid email address.'));

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

const displayNameSchema = z
  .string()
  .trim()
  .min(2, 'Use at least 2 characters.')
  .max(30, 'Use 30 characters or fewer.')
  .regex(/^[^\p{Cc}\u202A-\u202E\u2066-\u2069]*$/u, 'Use letters, numbers and punctuation only.');

/** Proof from an earlier sign-in on this device, which gives the device its own rate limits. */
const deviceTokenSchema = z.string().max(200).optional();

export const userSchema = z.object({
  id: idSchema,
  /** The verified email address. */
  authSubject: z.string(),
  displayName: z.string().nullable(),
  createdAt: timestampSchema,
  entitlement: createOpenEnum(ENTITLEMENTS),
  entitlementExpiresAt: timestampSchema.nullable(),
  staffRole: createOpenEnum(STAFF_ROLES).nullable(),
});
export type User = z.output<typeof userSchema>;

export const requestSignInCode = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/codes',
  summary: 'Email a six-digit sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema, deviceToken: deviceTokenSchema }),
  response: z.object({ challengeId: idSchema }),
});

export const createSession = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sessions',
  summary: 'Exchange a sign-in code for a session token',
  access: 'public',
  body: z.object({ challengeId: idSchema, code: signInCodeSchema }),
  response: z.object({
    token: z.string(),
    deviceToken: z.string(),
    user: userSchema,
    /** Included so that the first screen after sign-in is already masked. */
    spoilerSettings: spoilerSettingsSchema,
  }),
});

export const deleteSession = defineEndpoint({
  method: 'DELETE',
  path: '/v1/auth/sessions/current',
  summary: 'Sign out',
  access: 'user',
});

export const getMe = defineEndpoint({
  method: 'GET',
  path: '/v1/me',
  summary: 'Get the signed-in user',
  access: 'user',
  response: userSchema,
  tags: ['my-account', 'my-billing'],
});

export const updateMe = defineEndpoint({
  method: 'PATCH',
  path: '/v1/me',
  summary: 'Change the display name',
  access: 'user',
  body: z.object({ displayName: displayNameSchema }),
  response: userSchema,
  tags: ['my-account', 'my-leagues', 'leaderboards'],
});

export const deleteMe = defineEndpoint({
  method: 'DELETE',
  path: '/v1/me',
  summary: 'Delete the account; purchases and orders remain, without personal data',
  access: 'user',
});
