import { PICK_METHODS, PICK_OUTCOMES, PICK_WINDOW_STATUSES, RESULT_METHODS } from '@combat/domain';
import { z } from 'zod';

import {
  createOpenEnum,
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../core';

const boutPickSchema = z.object({
  id: idSchema,
  userId: idSchema,
  eventId: idSchema,
  boutId: idSchema,
  matchupVersion: z.int(),
  winnerId: idSchema,
  winnerName: z.string(),
  method: createOpenEnum(PICK_METHODS),
  pickedAt: timestampSchema,
  lockedAt: timestampSchema.nullable(),
  outcome: createOpenEnum(PICK_OUTCOMES),
  points: z.int().nullable(),
});
export type BoutPick = z.output<typeof boutPickSchema>;

const pickInputSchema = z.object({
  winnerId: idSchema,
  method: z.enum(PICK_METHODS),
  /** The version that the fan saw. The pick is refused if an opponent has been replaced since. */
  matchupVersion: z.int32().optional(),
});
export type PickInput = z.output<typeof pickInputSchema>;

export const savePick = defineEndpoint({
  method: 'PUT',
  path: '/v1/bouts/:id/pick',
  summary: "Pick a bout's winner and method; 409 once the bout is locked",
  access: 'user',
  params: idParamsSchema,
  body: pickInputSchema,
  response: boutPickSchema,
  tags: ['my-picks'],
});

export const getMyEventPicks = defineEndpoint({
  method: 'GET',
  path: '/v1/me/events/:id/picks',
  summary: "Get the user's picks on an event",
  access: 'user',
  params: idParamsSchema,
  response: z.object({ picks: z.array(boutPickSchema) }),
  tags: ['my-picks'],
});

const pickCardBoutSchema = z.object({
  boutId: idSchema,
  /** A cached `open` status ends at `locksAt`. */
  status: createOpenEnum(PICK_WINDOW_STATUSES),
  locksAt: timestampSchema.nullable(),
  /** How all fans picked. Empty until the bout is locked. */
  tallies: z.array(
    z.object({ winnerId: idSchema, method: createOpenEnum(PICK_METHODS), pickCount: z.int() }),
  ),
});
export type PickCardBout = z.output<typeof pickCardBoutSchema>;

export const getPickCard = defineEndpoint({
  method: 'GET',
  path: '/v1/events/:id/pick-card',
  summary: "Get the lock time of each of an event's bouts, and how fans picked the locked ones",
  access: 'public',
  params: idParamsSchema,
  response: z.object({ bouts: z.array(pickCardBoutSchema) }),
  tags: ['event:{id}', 'leaderboards'],
});

export const getMyPoints = defineEndpoint({
  method: 'GET',
  path: '/v1/me/points',
  summary: "Get the user's points from all events",
  access: 'user',
  response: z.object({
    totalPoints: z.int(),
    scoredPickCount: z.int(),
    correctWinnerCount: z.int(),
    correctMethodCount: z.int(),
  }),
  tags: ['my-picks', 'leaderboards'],
});

const pickHistoryEventSchema = z.object({
  eventId: idSchema,
  name: z.string(),
  startsAt: timestampSchema,
  /** In card order. */
  picks: z.array(
    boutPickSchema.extend({
      /** Null once the matchup has changed. */
      opponentName: z.string().nullable(),
      resultMethod: createOpenEnum(RESULT_METHODS).nullable(),
    }),
  ),
});
export type PickHistoryEvent = z.output<typeof pickHistoryEventSchema>;

export const listMyPickHistory = defineEndpoint({
  method: 'GET',
  path: '/v1/me/pick-history',
  summary: 'List the events that the user picked, latest first, with the outcome of each pick',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(pickHistoryEventSchema),
  tags: ['my-picks', 'events', 'leaderboards'],
});
