import { DISCIPLINES, PLAYBACK_STATUSES, VIDEO_ACCESS_LEVELS, VIDEO_KINDS } from '@combat/domain';
import { z } from 'zod';

import {
  createOpenEnum,
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from './core';

const videoSchema = z.object({
  id: idSchema,
  title: z.string(),
  kind: createOpenEnum(VIDEO_KINDS),
  access: createOpenEnum(VIDEO_ACCESS_LEVELS),
  isIncludedInPpv: z.boolean(),
  promotion: z.string(),
  discipline: createOpenEnum(DISCIPLINES),
  eventId: idSchema.nullable(),
  eventName: z.string().nullable(),
  segmentId: idSchema.nullable(),
  boutId: idSchema.nullable(),
  imageUrl: z.string().nullable(),
  /** The broadcast or publication time. */
  startsAt: timestampSchema,
  /** The time at which a live stream ends at the latest. */
  endsAt: timestampSchema.nullable(),
  durationSec: z.int().nullable(),
});
export type Video = z.output<typeof videoSchema>;

const videoChapterSchema = z.object({
  boutId: idSchema,
  title: z.string(),
  startSec: z.number(),
  /** Null while the bout is in progress. */
  endSec: z.number().nullable(),
});
export type VideoChapter = z.output<typeof videoChapterSchema>;

const videoDetailsSchema = videoSchema.extend({
  chapters: z.array(videoChapterSchema),
  /** The stream or replay of the event's next segment. */
  nextVideo: videoSchema.nullable(),
});
export type VideoDetails = z.output<typeof videoDetailsSchema>;

const videoListQuerySchema = pageQuerySchema.extend({
  access: z.enum(VIDEO_ACCESS_LEVELS).optional(),
  kind: z.enum(VIDEO_KINDS).optional(),
  /** Beginnings of words in the title or in a fighter's, event's or promotion's name. */
  query: searchTextSchema.optional(),
  discipline: z.enum(DISCIPLINES).optional(),
  promotionId: idSchema.optional(),
  year: z.coerce.number<number>().int().min(1900).max(3000).optional(),
  eventId: idSchema.optional(),
  ids: z.union([idSchema.transform((id) => [id]), z.array(idSchema).max(MAX_PAGE_SIZE)]).optional(),
});
export type VideoListQuery = z.output<typeof videoListQuerySchema>;

export const listVideos = defineEndpoint({
  method: 'GET',
  path: '/v1/videos',
  summary: 'List videos, newest first; kind=live lists current and upcoming streams, soonest first',
  access: 'public',
  query: videoListQuerySchema,
  response: createPageSchema(videoSchema),
  tags: ['videos', 'promotions'],
});

export const getVideo = defineEndpoint({
  method: 'GET',
  path: '/v1/videos/:id',
  summary: 'Get a video with its chapters',
  access: 'public',
  params: idParamsSchema,
  response: videoDetailsSchema,
  tags: ['videos', 'promotions'],
});

const libraryRowSchema = z.object({
  promotionId: idSchema,
  promotion: z.string(),
  year: z.int(),
  videos: z.array(videoSchema),
});
export type LibraryRow = z.output<typeof libraryRowSchema>;

export const listLibraryRows = defineEndpoint({
  method: 'GET',
  path: '/v1/library-rows',
  summary: 'List the newest videos of each promotion and year',
  access: 'public',
  query: videoListQuerySchema.pick({ cursor: true, limit: true, discipline: true }),
  response: createPageSchema(libraryRowSchema),
  tags: ['videos', 'promotions'],
});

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
  response: createPageSchema(playbackProgressSchema),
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
