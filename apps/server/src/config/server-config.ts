import type { z } from 'zod';

import { billingConfigSchema } from './billing-config';
import { broadcastConfigSchema } from './broadcast-config';
import { coreConfigSchema } from './core-config';
import { playbackConfigSchema } from './playback-config';
import { releaseConfigSchema } from './release-config';

/** The settings that `buildServer` reads. Each adapter declares its own. */
export const serverConfigSchema = coreConfigSchema.extend({
  ...billingConfigSchema.shape,
  ...broadcastConfigSchema.shape,
  ...playbackConfigSchema.shape,
  ...releaseConfigSchema.shape,
});
export type ServerConfig = z.output<typeof serverConfigSchema>;
