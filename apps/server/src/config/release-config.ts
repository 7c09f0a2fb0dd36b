import { emailSchema, signInCodeSchema } from '@combat/contract';
import { z } from 'zod';

export const releaseConfigSchema = z.object({
  /** The iOS bundle id and Android package name. With the next two, shared links open in the app. */
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'Expected 10 letters and digits')
    .optional(),
  ANDROID_CERTIFICATE_SHA256: z
    .string()
    .regex(
      /^(([\dA-F]{2}:){31}[\dA-F]{2}(,(?!$)|$))+$/,
      'Expected comma-separated SHA-256 fingerprints',
    )
    .optional(),
  /** With both set, app store reviewers sign in to this non-staff account with a reusable code. */
  REVIEWER_EMAIL: emailSchema.optional(),
  REVIEWER_CODE: signInCodeSchema.optional(),
});
