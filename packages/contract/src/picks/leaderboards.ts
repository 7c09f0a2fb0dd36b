import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../core';

/** An event or a season. Its id is also the id of its leaderboard. */
const leaderboardOptionSchema = z.object({ id: idSchema, name: z.string() });

const pickGameSchema = z.object({
  /** Events that are live or take picks, earliest first. */
  openEvents: z.array(leaderboardOptionSchema.extend({ openBoutCount: z.int() })),
  /** Seasons that have started, latest first. */
  seasons: z.array(leaderboardOptionSchema),
  /** Events with scored picks, latest first. */
  scoredEvents: z.array(leaderboardOptionSchema),
});
export type PickGame = z.output<typeof pickGameSchema>;

export const getPickGame = defineEndpoint({
  method: 'GET',
  path: '/v1/pick-game',
  summary: 'Get the events that take picks and the latest leaderboards',
  access: 'public',
  response: pickGameSchema,
  tags: ['events', 'seasons', 'leaderboards'],
});

const leaderboardEntrySchema = z.object({
  /** Unique in the list and counted from 1, whereas equal points share a `rank`. */
  position: z.int(),
  rank: z.int(),
  displayName: z.string(),
  points: z.int(),
});
export type LeaderboardEntry = z.output<typeof leaderboardEntrySchema>;

export const listLeaderboardEntries = defineEndpoint({
  method: 'GET',
  path: '/v1/leaderboards/:id',
  summary: 'List the top 100 players of an event or a season',
  access: 'public',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(leaderboardEntrySchema),
  tags: ['leaderboards'],
});

export const getMyStanding = defineEndpoint({
  method: 'GET',
  path: '/v1/me/leaderboards/:id',
  summary: "Get the user's points and rank in an event or a season",
  access: 'user',
  params: idParamsSchema,
  response: leaderboardEntrySchema.extend({
    /** Null outside the top 100. */
    position: z.int().nullable(),
    /** Null without points. */
    rank: z.int().nullable(),
    rankedPlayerCount: z.int(),
  }),
  tags: ['leaderboards', 'my-account'],
});
