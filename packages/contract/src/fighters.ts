import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idListParameterSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  searchTextSchema,
} from './core';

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

export const listFighters = defineEndpoint({
  method: 'GET',
  path: '/v1/fighters',
  summary: 'List fighters by name; `query` matches any part of a name, nickname or alias',
  access: 'public',
  query: pageQuerySchema.extend({
    query: searchTextSchema.optional(),
    weightClass: searchTextSchema.optional(),
    ids: idListParameterSchema.optional(),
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
