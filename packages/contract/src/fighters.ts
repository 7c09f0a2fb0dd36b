import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  searchTextSchema,
} from './core';

/** One request to `listFighters` returns all of a fan's favourites. */
export const MAX_FAVOURITE_COUNT = MAX_PAGE_SIZE;
export const FAVOURITE_LIMIT_MESSAGE = `You can have ${MAX_FAVOURITE_COUNT} favourites. Remove one to add another.`;

/** One row of the `fighter_summaries` view: what lists and bout rows show. */
export const fighterSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  nickname: z.string().nullable(),
  weightClass: z.string().nullable(),
  photoUrl: z.string().nullable(),
  wins: z.int(),
  losses: z.int(),
  draws: z.int(),
  noContests: z.int(),
  /** In the division `weightClass`. 0 is the champion. */
  rank: z.int().nullable(),
  /** True when the title at rank 0 is an interim title. */
  isInterim: z.boolean().default(false),
});
export type FighterSummary = z.output<typeof fighterSummarySchema>;

const fighterSchema = fighterSummarySchema.extend({
  heightCm: z.int().nullable(),
  reachCm: z.int().nullable(),
  stance: z.string().nullable(),
});
export type Fighter = z.output<typeof fighterSchema>;

export const fighterProfileSchema = fighterSchema.extend({
  /** Adds up to less than `wins` when some wins have another or an unknown method. */
  winsByMethod: z.object({ koTko: z.int(), submission: z.int(), decision: z.int() }),
  /** Every current list that includes the fighter, pound-for-pound lists too. */
  rankings: z.array(z.object({ weightClass: z.string(), rank: z.int(), isInterim: z.boolean() })),
});
export type FighterProfile = z.output<typeof fighterProfileSchema>;

const rankingEntrySchema = z.object({
  /** 0 is a champion. Tied fighters have the same rank. */
  rank: z.int(),
  isInterim: z.boolean(),
  /** Ranks gained since the division's previous list: 0 on its first list, null for a new entry. */
  movement: z.int().nullable(),
  fighter: fighterSummarySchema,
});
export type RankingEntry = z.output<typeof rankingEntrySchema>;

const rankingListSchema = z.object({
  id: idSchema,
  weightClass: z.string(),
  isPoundForPound: z.boolean(),
  publishedOn: z.iso.date(),
  /** In rank order. A division without an undisputed champion at rank 0 has a vacant title. */
  entries: z.array(rankingEntrySchema),
});
export type RankingList = z.output<typeof rankingListSchema>;

const fighterIdsSchema = z.array(idSchema).max(MAX_FAVOURITE_COUNT);

export const listFighters = defineEndpoint({
  method: 'GET',
  path: '/v1/fighters',
  summary: 'List fighters by name; `query` matches any part of a name, nickname or alias',
  access: 'public',
  query: pageQuerySchema.extend({
    query: searchTextSchema.optional(),
    weightClass: searchTextSchema.optional(),
    ids: z.union([idSchema.transform((id) => [id]), fighterIdsSchema]).optional(),
  }),
  response: createPageSchema(fighterSchema),
  tags: ['fighters', 'rankings'],
});

export const getFighter = defineEndpoint({
  method: 'GET',
  path: '/v1/fighters/:id',
  summary: 'Get a fighter’s profile',
  access: 'public',
  params: idParamsSchema,
  response: fighterProfileSchema,
  tags: ['fighters', 'rankings'],
});

export const listWeightClasses = defineEndpoint({
  method: 'GET',
  path: '/v1/weight-classes',
  summary: 'List the divisions that have fighters',
  access: 'public',
  response: createPageSchema(z.object({ id: idSchema, name: z.string() })),
  tags: ['divisions', 'fighters'],
});

export const listRankings = defineEndpoint({
  method: 'GET',
  path: '/v1/rankings',
  summary: 'List the current ranking of each division',
  access: 'public',
  query: pageQuerySchema,
  response: createPageSchema(rankingListSchema),
  tags: ['divisions', 'fighters', 'rankings'],
});

export const favouritesSchema = z.object({ fighterIds: z.array(idSchema) });

export const getFavourites = defineEndpoint({
  method: 'GET',
  path: '/v1/me/favourites',
  summary: 'Get the ids of the favourite fighters',
  access: 'user',
  response: favouritesSchema,
  tags: ['my-favourites'],
});

export const addFavourites = defineEndpoint({
  method: 'POST',
  path: '/v1/me/favourites',
  summary: 'Add favourite fighters; ids of deleted fighters are ignored',
  access: 'user',
  body: z.object({ fighterIds: fighterIdsSchema.min(1) }),
  tags: ['my-favourites'],
});

export const removeFavourite = defineEndpoint({
  method: 'DELETE',
  path: '/v1/me/favourites/:id',
  summary: 'Remove a favourite fighter',
  access: 'user',
  params: idParamsSchema,
  tags: ['my-favourites'],
});
