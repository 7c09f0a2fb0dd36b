import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  imageUrlSchema,
  timestampInputSchema,
  timestampSchema,
} from '../core';
import { photoSchema, presenterSchema } from '../photos';
import { adminRecordSchema, defineAdminResource } from './resource';

export const galleryResource = defineAdminResource({
  name: 'galleries',
  access: 'editor',
  input: z.object({
    title: createTextSchema(120),
    eventId: idSchema.nullable().default(null),
    containsResults: z.boolean().default(false),
    publishedAt: timestampInputSchema,
    photos: z
      .array(
        z.object({ url: imageUrlSchema, caption: createTextSchema(300).nullable().default(null) }),
      )
      .min(1, 'Upload at least one photo')
      .max(200),
  }),
  record: adminRecordSchema.extend({
    title: z.string(),
    eventId: idSchema.nullable(),
    containsResults: z.boolean(),
    publishedAt: timestampSchema,
    photos: z.array(photoSchema),
  }),
  tags: ['galleries'],
});

export const presenterResource = defineAdminResource({
  name: 'presenters',
  access: 'editor',
  input: z.object({
    name: createTextSchema(100),
    hometown: createTextSchema(100).nullable().default(null),
    heightCm: z.int().min(100).max(250).nullable().default(null),
    facts: z.array(createTextSchema(300)).max(20).default([]),
    photoUrls: z.array(imageUrlSchema).max(50).default([]),
  }),
  record: adminRecordSchema.extend(presenterSchema.shape),
  tags: ['presenters'],
});
