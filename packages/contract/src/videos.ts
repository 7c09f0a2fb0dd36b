import { DISCIPLINES, VIDEO_ACCESS_LEVELS, VIDEO_KINDS } from '@combat/domain';
import { z } from 'zod';

import {
  createOpenEnum,
  createPageSchema,
  defineEndpoint,
  idListParameterSchema,
  idParamsSchema,
  idSchema,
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
  ids: idListParameterSchema.optional(),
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
