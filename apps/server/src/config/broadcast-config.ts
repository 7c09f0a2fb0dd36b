import { z } from 'zod';

export const broadcastConfigSchema = z.object({});
