import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config/parse-environment';
import type { MediaStore } from '../interfaces/media-store';
import { createDiskMediaStore } from './disk-media-store';

const diskConfigSchema = z.object({ MEDIA_DIRECTORY: z.string() });

const s3ConfigSchema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** Uses S3 when S3_BUCKET is set, and MEDIA_DIRECTORY otherwise. */
export async function createMediaStore(environment: Environment): Promise<MediaStore> {
  if (!environment.S3_BUCKET) {
    return createDiskMediaStore(parseEnvironment(diskConfigSchema, environment).MEDIA_DIRECTORY);
  }
  const config = parseEnvironment(s3ConfigSchema, environment);
  const { createS3MediaStore } = await import('./s3-media-store');
  return createS3MediaStore({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
  });
}
