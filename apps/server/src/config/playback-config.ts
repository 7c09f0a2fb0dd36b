import { z } from 'zod';

export const playbackConfigSchema = z.object({});
