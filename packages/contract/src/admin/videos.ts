import { DISCIPLINES, VIDEO_ACCESS_LEVELS, VIDEO_KINDS } from '@combat/domain';
import { z } from 'zod';

import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  imageUrlSchema,
  timestampInputSchema,
  timestampSchema,
} from '../core';
import {
  adminListQuerySchema,
  adminRecordSchema,
  createAdminListSchema,
  defineAdminResource,
} from './resource';

const MAX_OFFSET_SEC = 86_400;

const offsetSchema = z.int().min(-MAX_OFFSET_SEC).max(MAX_OFFSET_SEC).default(0);

const videoInputSchema = z.object({
  title: createTextSchema(500),
  kind: z.enum(VIDEO_KINDS),
  access: z.enum(VIDEO_ACCESS_LEVELS),
  promotionId: idSchema,
  discipline: z.enum(DISCIPLINES).default('mma'),
  eventId: idSchema.nullable().default(null),
  boutId: idSchema.nullable().default(null),
  assetId: idSchema.nullable().default(null),
  imageUrl: imageUrlSchema.nullable().default(null),
  startsAt: timestampInputSchema,
  /** Positive values move the boundary later, negative ones earlier. */
  startOffsetSec: offsetSchema,
  endOffsetSec: offsetSchema,
  isHidden: z.boolean().default(false),
});

const videoRecordSchema = adminRecordSchema.extend({
  ...videoInputSchema.shape,
  title: z.string(),
  startsAt: timestampSchema,
  /** Set on a segment's stream. */
  segmentId: idSchema.nullable(),
  /** Set on a fight that is cut from a stream. */
  streamId: idSchema.nullable(),
  durationSec: z.int().nullable(),
  isListed: z.boolean(),
});
export type VideoRecord = z.output<typeof videoRecordSchema>;

export const videoResource = defineAdminResource({
  name: 'videos',
  access: 'editor',
  input: videoInputSchema,
  record: videoRecordSchema,
  filters: z
    .object({ kind: z.enum(VIDEO_KINDS), access: z.enum(VIDEO_ACCESS_LEVELS), eventId: idSchema })
    .partial(),
  adminOnlyFields: ['access'],
  tags: ['videos'],
});

/** Also plays a hidden video. It is a write, so that the audit log records who watched. */
export const createVideoPreview = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/videos/:id/previews',
  summary: 'Preview a video',
  access: 'editor',
  params: idParamsSchema,
  response: z.object({ hlsUrl: z.string() }),
});

const mediaAssetSchema = z.object({
  id: idSchema,
  name: z.string(),
  source: z.enum(['broadcast', 'upload']),
  createdAt: timestampSchema,
  /** Null while it is being recorded or transcoded. */
  endedAt: timestampSchema.nullable(),
  videoCount: z.int(),
});
export type AdminMediaAsset = z.output<typeof mediaAssetSchema>;

export const listMediaAssets = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/media-assets',
  summary: 'List recordings and uploads',
  access: 'editor',
  query: adminListQuerySchema.extend({
    sort: z.enum(['id', 'name', 'source', 'createdAt']).default('createdAt'),
    source: mediaAssetSchema.shape.source.optional(),
  }),
  response: createAdminListSchema(mediaAssetSchema),
});

/** Refused with a 409 until the asset has ended, and while a video uses it. */
export const deleteMediaAsset = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/media-assets/:id',
  summary: 'Delete a recording with its files',
  access: 'admin',
  params: idParamsSchema,
});

export const listViewerCounts = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/events/:id/viewer-counts',
  summary: 'List an event’s concurrent viewers by minute',
  access: 'editor',
  params: idParamsSchema,
  response: z.object({
    points: z.array(z.object({ time: timestampSchema, viewerCount: z.int() })),
  }),
});
