import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config/parse-environment';
import type { MediaStore } from '../interfaces/media-store';
import { createDiskMediaStore } from './disk-media-store';

const mediaStoreConfigSchema = z.object({ MEDIA_DIRECTORY: z.string() });

export async function createMediaStore(environment: Environment): Promise<MediaStore> {
  return createDiskMediaStore(
    parseEnvironment(mediaStoreConfigSchema, environment).MEDIA_DIRECTORY,
  );
}
