import { z } from 'zod';

export const playbackConfigSchema = z.object({
  /** How many devices of one account may have played within the last minute. */
  PLAYBACK_DEVICE_LIMIT: z.coerce.number().int().positive().default(3),
});
