import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../core';

const contestSchema = z.object({
  id: idSchema,
  name: z.string(),
  eventId: idSchema.nullable(),
  leaderboardId: idSchema,
  leaderboardName: z.string(),
  /** The promotion's own conditions, which add to the rules of the game. */
  terms: z.string(),
  closedAt: timestampSchema.nullable(),
  prizes: z.array(
    z.object({
      position: z.int(),
      title: z.string(),
      winner: z.object({ displayName: z.string(), points: z.int() }).nullable(),
    }),
  ),
});
export type Contest = z.output<typeof contestSchema>;

export const listContests = defineEndpoint({
  method: 'GET',
  path: '/v1/contests',
  summary: 'List contests with their prizes and winners, latest end first',
  access: 'public',
  query: pageQuerySchema.extend({ leaderboardId: idSchema.optional() }),
  response: createPageSchema(contestSchema),
  tags: ['prizes', 'seasons'],
});

const prizeAwardSchema = z.object({
  id: idSchema,
  eventId: idSchema.nullable(),
  contestName: z.string(),
  position: z.int(),
  title: z.string(),
});
export type PrizeAward = z.output<typeof prizeAwardSchema>;

export const getMyPrizes = defineEndpoint({
  method: 'GET',
  path: '/v1/me/prizes',
  summary: 'Get the prizes that the user has won, latest first',
  access: 'user',
  response: z.object({ prizes: z.array(prizeAwardSchema) }),
  tags: ['my-picks'],
});
