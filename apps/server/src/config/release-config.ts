import { emailSchema, signInCodeSchema } from '@combat/contract';
import { z } from 'zod';

export const releaseConfigSchema = z.object({
  /** With both set, app store reviewers sign in to this non-staff account with a reusable code. */
  REVIEWER_EMAIL: emailSchema.optional(),
  REVIEWER_CODE: signInCodeSchema.optional(),
});
