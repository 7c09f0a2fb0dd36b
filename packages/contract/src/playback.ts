import { PLAYBACK_STATUSES } from '@combat/domain';
import { z } from 'zod';

import {
  createOpenEnum,
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './core';

const playbackOptionsSchema = z.object({
  /** For a live stream: list it from its start, not only its last minute. */
  isRewindable: z.boolean().optional(),
  /** At the device limit: stop the device that has been playing longest. */
  shouldTakeOver: z.boolean().optional(),
  /** After a seek or an error. If that playback session is finishing a bout, it gets a new URL. */
  previousSessionId: idSchema.optional(),
});
export type PlaybackOptions = z.output<typeof playbackOptionsSchema>;

const playbackSessionSchema = z.object({
  id: idSchema,
  hlsUrl: z.string(),
  /** `hlsUrl` must be opened before this time. Playback continues after it. */
  expiresAt: timestampSchema,
  /** For a live stream, the playing time so far. */
  durationSec: z.number(),
  /** Null unless live. Near the live edge, position = the frame's wall-clock time − this time. */
  liveOriginAt: timestampSchema.nullable(),
});
export type PlaybackSession = z.output<typeof playbackSessionSchema>;

/** Refusals: 401, 403 `not_entitled`, 409 `not_started` and 409 `device_limit`. */
export const createPlaybackSession = defineEndpoint({
  method: 'POST',
  path: '/v1/videos/:id/playback-sessions',
  summary: 'Check access to a video and get its signed HLS URL',
  access: 'optional',
  params: idParamsSchema,
  body: playbackOptionsSchema.nullish(),
  response: playbackSessionSchema,
});

export const getPlaybackStatus = defineEndpoint({
  method: 'GET',
  path: '/v1/playback-sessions/:id',
  summary: 'Check whether a playback session may continue',
  access: 'optional',
  params: idParamsSchema,
  response: z.object({ status: createOpenEnum(PLAYBACK_STATUSES) }),
  tags: ['my-billing', 'my-playback'],
});

/** As a device stores it, also for a guest. */
const playbackProgressSchema = z.object({
  videoId: idSchema,
  positionSec: z.int(),
  durationSec: z.int().nullable(),
  updatedAt: timestampSchema,
});
export type PlaybackProgress = z.output<typeof playbackProgressSchema>;

export const listPlaybackProgress = defineEndpoint({
  method: 'GET',
  path: '/v1/me/progress',
  summary: 'List resume positions, most recent first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(playbackProgressSchema.extend({ userId: idSchema })),
  tags: ['my-progress'],
});

export const savePlaybackProgress = defineEndpoint({
  method: 'PUT',
  path: '/v1/me/progress/:videoId',
  summary: 'Save the resume position of a video',
  access: 'user',
  params: z.object({ videoId: idSchema }),
  body: z.object({ positionSec: z.int32().min(0) }),
});
