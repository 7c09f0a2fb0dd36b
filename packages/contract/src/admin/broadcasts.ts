import { z } from 'zod';

import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../core';
import { adminListQuerySchema, createAdminListSchema } from './resource';

export const getVideoPipelineStatus = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/video-pipeline',
  summary: 'Get what the server lacks for transcoding and live ingest',
  access: 'editor',
  response: z.object({ missingPrograms: z.array(z.string()), hasIngestServer: z.boolean() }),
});

const broadcastHealthSchema = z.object({
  /** Null while no encoder is connected. */
  encoder: z.object({ protocol: z.string(), inputKbps: z.number() }).nullable(),
  /** How far the recording is behind the clock. It grows when the worker is too slow. */
  delaySec: z.number().nullable(),
  /** Why the feed could not be packaged. Cleared by its next media segment. */
  problem: z.string().nullable(),
});
export type BroadcastHealth = z.output<typeof broadcastHealthSchema>;

const broadcastSchema = z.object({
  id: idSchema,
  name: z.string(),
  eventId: idSchema.nullable(),
  assetId: idSchema,
  status: z.enum(['no_worker', 'waiting', 'receiving', 'signal_lost', 'ended']),
  createdAt: timestampSchema,
});
export type Broadcast = z.output<typeof broadcastSchema>;

const pictureFormatSchema = z.object({ width: z.int(), height: z.int(), frameRate: z.number() });

const broadcastDetailsSchema = broadcastSchema.extend({
  /** Null once the broadcast has ended. */
  ingest: z
    .object({ srtUrl: z.string(), rtmpUrl: z.string(), rtmpStreamKey: z.string() })
    .nullable(),
  health: broadcastHealthSchema.nullable(),
  feedFormat: pictureFormatSchema.extend({ hasAudio: z.boolean() }).nullable(),
  ladder: z.array(pictureFormatSchema).nullable(),
});
export type BroadcastDetails = z.output<typeof broadcastDetailsSchema>;

export const listBroadcasts = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/broadcasts',
  summary: 'List broadcasts',
  access: 'editor',
  query: adminListQuerySchema.extend({ sort: z.enum(['id', 'name', 'createdAt']).default('id') }),
  response: createAdminListSchema(broadcastSchema),
});

export const getBroadcast = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/broadcasts/:id',
  summary: 'Get a broadcast with its ingest addresses and health',
  access: 'editor',
  params: idParamsSchema,
  response: broadcastDetailsSchema,
});

export const createBroadcast = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/broadcasts',
  summary: 'Create a broadcast',
  access: 'editor',
  body: z.object({
    /** The feed serves every segment of this event that has no recording yet. */
    eventId: idSchema.nullable().default(null),
    /** The default is the event's name. */
    name: createTextSchema(200).nullable().default(null),
  }),
  response: broadcastDetailsSchema,
});

/** It is a write, so that the audit log records who watched. */
export const createBroadcastPreview = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/broadcasts/:id/previews',
  summary: 'Preview a broadcast',
  access: 'editor',
  params: idParamsSchema,
  response: z.object({ hlsUrl: z.string() }),
});

export const rotateStreamKey = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/broadcasts/:id/stream-key',
  summary: 'Replace the stream key of a broadcast and disconnect its encoder',
  access: 'editor',
  params: idParamsSchema,
  response: broadcastDetailsSchema,
});

export const endBroadcast = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/broadcasts/:id/end',
  summary: 'End a broadcast',
  access: 'editor',
  params: idParamsSchema,
});

const uploadSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  sizeBytes: z.int(),
  status: z.enum(['uploading', 'queued', 'transcoding', 'ready', 'failed']),
  progressPercent: z.int(),
  failureCause: z.string().nullable(),
  videoId: idSchema.nullable(),
  captionLabels: z.array(z.string()),
  createdAt: timestampSchema,
});
export type VideoUpload = z.output<typeof uploadSchema>;

export const listUploads = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/uploads',
  summary: 'List video uploads',
  access: 'editor',
  query: adminListQuerySchema.extend({
    sort: z.enum(['id', 'fileName', 'createdAt']).default('id'),
  }),
  response: createAdminListSchema(uploadSchema),
});

/** For a file that was chosen before and has not failed, the response is the existing upload. */
export const createUpload = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/uploads',
  summary: 'Start or resume a video upload',
  access: 'editor',
  body: z.object({
    fileName: createTextSchema(255),
    sizeBytes: z.int().min(1, 'The file is empty'),
    modifiedAt: timestampInputSchema,
  }),
  response: uploadSchema,
});

/** Accepts the HEAD and PATCH requests of the tus protocol. */
export function getUploadContentPath(uploadId: string): string {
  return `/v1/admin/uploads/${uploadId}/content`;
}

export const completeUpload = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/uploads/:id/complete',
  summary: 'Queue an uploaded video for transcoding',
  access: 'editor',
  params: idParamsSchema,
});

export const deleteUpload = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/uploads/:id',
  summary: 'Remove an unfinished or failed video upload',
  access: 'editor',
  params: idParamsSchema,
});

/** Accepts a POST request whose body is a WebVTT file. `language` is a BCP 47 tag. */
export function getUploadCaptionsPath(uploadId: string, language: string): string {
  return `/v1/admin/uploads/${uploadId}/captions/${language}`;
}
