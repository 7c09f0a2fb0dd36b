import {
  BOUT_STATUSES,
  DISCIPLINES,
  EVENT_PERIODS,
  EVENT_STATUSES,
  RESULT_METHODS,
  SEGMENT_CHANNELS,
  SEGMENT_KINDS,
} from '@combat/domain';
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
import { fighterSummarySchema } from './fighters';

const segmentSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  kind: createOpenEnum(SEGMENT_KINDS),
  broadcastAt: timestampSchema,
  /** When staff started the segment. */
  startedAt: timestampSchema.nullable(),
  channel: createOpenEnum(SEGMENT_CHANNELS),
  broadcasterName: z.string().nullable(),
  /** The id of the video that carries the segment. A `tv` segment has none before its library release. */
  streamId: idSchema.nullable(),
});
export type Segment = z.output<typeof segmentSchema>;

export const boutResultSchema = z.object({
  /** Null for a draw or a no contest. */
  winnerId: idSchema.nullable(),
  method: createOpenEnum(RESULT_METHODS).nullable(),
  methodDetail: z.string().nullable(),
  round: z.int().nullable(),
  /** Elapsed time in the last round, as m:ss. */
  time: z.string().nullable(),
});
export type BoutResult = z.output<typeof boutResultSchema>;

export const boutSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  segmentId: idSchema.nullable(),
  /** 1 is the main event. */
  order: z.int(),
  redFighterId: idSchema,
  blueFighterId: idSchema.nullable(),
  redFighter: fighterSummarySchema,
  blueFighter: fighterSummarySchema.nullable(),
  weightClass: z.string().nullable(),
  rounds: z.int().nullable(),
  isTitleBout: z.boolean(),
  status: createOpenEnum(BOUT_STATUSES),
  startedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  /** Incremented when an opponent is replaced. */
  matchupVersion: z.int(),
  result: boutResultSchema.nullable(),
});
export type Bout = z.output<typeof boutSchema>;

/** Contains no outcome. */
export const eventSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  promotion: z.string(),
  discipline: createOpenEnum(DISCIPLINES),
  venue: z.string().nullable(),
  city: z.string().nullable(),
  /** 12:00 UTC on the event's date when `hasStartTime` is false. */
  startsAt: timestampSchema,
  hasStartTime: z.boolean(),
  status: createOpenEnum(EVENT_STATUSES),
  imageUrl: z.string().nullable(),
  ppvProductId: z.string().nullable(),
  libraryReleaseAt: timestampSchema.nullable(),
  ticketsOnSale: z.boolean(),
  /** The highest bout on the card that is not cancelled. */
  mainBout: z
    .object({
      redName: z.string(),
      blueName: z.string().nullable(),
      weightClass: z.string().nullable(),
      isTitleBout: z.boolean(),
    })
    .nullable(),
  /** In broadcast order. */
  segments: z.array(segmentSchema),
});
export type EventSummary = z.output<typeof eventSummarySchema>;

export const fightEventSchema = eventSummarySchema.extend({
  /** Increases with every write to the event or its card. */
  version: z.int(),
  /** Sorted by `order`. */
  bouts: z.array(boutSchema),
});
export type FightEvent = z.output<typeof fightEventSchema>;

export const listEvents = defineEndpoint({
  method: 'GET',
  path: '/v1/events',
  summary: 'List live and upcoming events, soonest first, or past events, latest first',
  access: 'public',
  query: pageQuerySchema.extend({ period: z.enum(EVENT_PERIODS).default('upcoming') }),
  response: createPageSchema(eventSummarySchema),
  tags: ['events', 'fighters', 'promotions', 'ticket-tiers', 'videos'],
});

export const getEvent = defineEndpoint({
  method: 'GET',
  path: '/v1/events/:id',
  summary: 'Get an event with its segments and bouts',
  access: 'public',
  params: idParamsSchema,
  response: fightEventSchema,
  tags: ['event:{id}', 'fighters', 'promotions', 'rankings', 'ticket-tiers', 'videos'],
});

/** The iCalendar feed of all events. */
export const CALENDAR_FEED_PATH = '/v1/calendar.ics';

/** The iCalendar file of one event. */
export function getEventCalendarPath(eventId: string): string {
  return `/v1/events/${eventId}/calendar.ics`;
}
