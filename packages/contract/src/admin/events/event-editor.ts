import {
  BOUT_STATUSES,
  DISCIPLINES,
  EVENT_PERIODS,
  EVENT_STATUSES,
  SEGMENT_CHANNELS,
  SEGMENT_KINDS,
} from '@combat/domain';
import { z } from 'zod';

import {
  createTextSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  imageUrlSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../core';
import {
  adminListQuerySchema,
  adminRecordSchema,
  createAdminListSchema,
  defineAdminResource,
} from '../resource';

const MAX_BOUT_COUNT = 60;
export const MAX_ROUND_COUNT = 20;

export const promotionResource = defineAdminResource({
  name: 'promotions',
  access: 'editor',
  input: z.object({ name: createTextSchema(100) }),
  record: adminRecordSchema.extend({ name: z.string() }),
  tags: ['promotions', 'videos'],
});

function isTimeZone(timeZone: string): boolean {
  try {
    // PostgreSQL, which also reads the value, gives a numeric offset the opposite sign.
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const timeZoneSchema = z
  .string()
  .max(60)
  .refine(
    (name) => (name === 'UTC' || name.includes('/')) && isTimeZone(name),
    'Expected a time zone such as Europe/Lisbon',
  );

/** An event has one segment of each kind at most, so `kind` identifies the segment. */
const segmentInputSchema = z
  .object({
    kind: z.enum(SEGMENT_KINDS),
    broadcastAt: timestampInputSchema,
    channel: z.enum(SEGMENT_CHANNELS),
    broadcasterName: createTextSchema(100).nullable().default(null),
    /** Absent keeps the stream, which a new broadcast can set without changing `rowVersion`. */
    streamAssetId: idSchema.nullish(),
  })
  .refine(({ kind, channel }) => kind !== 'early_prelims' || channel === 'subscription', {
    path: ['channel'],
    error: 'Early prelims air on the subscription channel',
  });

const boutInputSchema = z
  .object({
    /** Null adds a bout. */
    id: idSchema.nullable().default(null),
    segmentKind: z.enum(SEGMENT_KINDS).nullable().default(null),
    redFighterId: z.string('Choose a fighter').pipe(idSchema),
    blueFighterId: idSchema.nullable().default(null),
    weightClass: createTextSchema(100).nullable().default(null),
    rounds: z.int().min(1).max(MAX_ROUND_COUNT).nullable().default(null),
    isTitleBout: z.boolean().default(false),
    isCancelled: z.boolean().default(false),
  })
  .refine((bout) => bout.redFighterId !== bout.blueFighterId, {
    path: ['blueFighterId'],
    error: 'Choose two different fighters',
  });

export const eventInputSchema = z
  .object({
    name: createTextSchema(200),
    promotionId: z.string('Choose a promotion').pipe(idSchema),
    discipline: z.enum(DISCIPLINES).default('mma'),
    venue: createTextSchema(200).nullable().default(null),
    city: createTextSchema(200).nullable().default(null),
    /** Without a start time, only its date in UTC counts. */
    startsAt: timestampInputSchema,
    hasStartTime: z.boolean().default(true),
    timeZone: timeZoneSchema.default('UTC'),
    imageUrl: imageUrlSchema.nullable().default(null),
    ppvProductId: z
      .string()
      .regex(/^[\w.]{1,100}$/, 'Use up to 100 letters, digits, underscores and full stops')
      .nullable()
      .default(null),
    libraryReleaseAt: timestampInputSchema.nullable().default(null),
    segments: z.array(segmentInputSchema).max(SEGMENT_KINDS.length),
    /** In card order, main event first. */
    bouts: z.array(boutInputSchema).max(MAX_BOUT_COUNT),
  })
  .superRefine(({ hasStartTime, segments, bouts }, context) => {
    const addIssue = (message: string, ...path: (string | number)[]): void =>
      context.addIssue({ code: 'custom', message, path });
    const kinds = segments.map((segment) => segment.kind);
    if (!hasStartTime && segments.length > 0)
      addIssue('An event with segments needs a start time', 'hasStartTime');
    kinds.forEach((kind, index) => {
      if (kinds.indexOf(kind) < index)
        addIssue('The event already has this segment', 'segments', index, 'kind');
    });
    bouts.forEach(({ id, segmentKind }, index) => {
      if (segmentKind !== null && !kinds.includes(segmentKind))
        addIssue('The event has no such segment', 'bouts', index, 'segmentKind');
      if (id !== null && bouts.findIndex((bout) => bout.id === id) < index)
        addIssue('The bout is listed twice', 'bouts', index, 'id');
    });
  });
export type EventInput = z.output<typeof eventInputSchema>;

const adminEventSummarySchema = adminRecordSchema.extend({
  name: z.string(),
  promotionId: idSchema,
  discipline: z.enum(DISCIPLINES),
  venue: z.string().nullable(),
  city: z.string().nullable(),
  startsAt: timestampSchema,
  hasStartTime: z.boolean(),
  timeZone: z.string(),
  status: z.enum(EVENT_STATUSES),
  imageUrl: z.string().nullable(),
  ppvProductId: z.string().nullable(),
  libraryReleaseAt: timestampSchema.nullable(),
});
export type AdminEventSummary = z.output<typeof adminEventSummarySchema>;

/** A valid body for `updateEvent` as it is. */
const adminEventSchema = adminEventSummarySchema.extend({
  segments: z.array(
    z.object({
      kind: z.enum(SEGMENT_KINDS),
      broadcastAt: timestampSchema,
      channel: z.enum(SEGMENT_CHANNELS),
      broadcasterName: z.string().nullable(),
      streamAssetId: idSchema.nullable(),
    }),
  ),
  bouts: z.array(
    z.object({
      id: idSchema,
      segmentKind: z.enum(SEGMENT_KINDS).nullable(),
      redFighterId: idSchema,
      blueFighterId: idSchema.nullable(),
      weightClass: z.string().nullable(),
      rounds: z.int().nullable(),
      isTitleBout: z.boolean(),
      isCancelled: z.boolean(),
      status: z.enum(BOUT_STATUSES),
      hasPickLock: z.boolean(),
    }),
  ),
});
export type AdminEvent = z.output<typeof adminEventSchema>;

export const listAdminEvents = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/events',
  summary: 'List events; q matches the name',
  access: 'editor',
  query: adminListQuerySchema.extend({
    sort: z.enum(['id', 'name', 'startsAt', 'status', 'city']).default('id'),
    status: z.enum(EVENT_STATUSES).optional(),
    period: z.enum(EVENT_PERIODS).optional(),
  }),
  response: createAdminListSchema(adminEventSummarySchema),
});

export const getAdminEvent = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/events/:id',
  summary: 'Get an event and its card for editing',
  access: 'editor',
  params: idParamsSchema,
  response: adminEventSchema,
});

export const createEvent = defineEndpoint({
  method: 'POST',
  path: '/v1/admin/events',
  summary: 'Create an event',
  access: 'editor',
  body: eventInputSchema,
  response: adminEventSchema,
});

export const updateEvent = defineEndpoint({
  method: 'PUT',
  path: '/v1/admin/events/:id',
  summary: 'Change an event and its card',
  access: 'editor',
  params: idParamsSchema,
  body: eventInputSchema.safeExtend({ rowVersion: adminRecordSchema.shape.rowVersion }),
  response: adminEventSchema,
});

export const deleteEvent = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/events/:id',
  summary: 'Delete a cancelled event that has no picks or sales',
  access: 'admin',
  params: idParamsSchema,
});

export const getActivePickCount = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/bouts/active-pick-count',
  summary: 'Count the picks that a change to the bouts in ids would void',
  access: 'editor',
  query: adminListQuerySchema.pick({ ids: true }),
  response: z.object({ pickCount: z.int() }),
});

export const reopenBoutPicks = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/bouts/:id/pick-lock',
  summary: 'Reopen the picks of a bout',
  access: 'editor',
  params: idParamsSchema,
});
