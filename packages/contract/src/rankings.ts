import { z } from 'zod';

import { createPageSchema, defineEndpoint, idSchema, pageQuerySchema } from './core';
import { fighterSummarySchema } from './fighters';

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

export const listRankings = defineEndpoint({
  method: 'GET',
  path: '/v1/rankings',
  summary: 'List the current ranking of each division',
  access: 'public',
  query: pageQuerySchema,
  response: createPageSchema(rankingListSchema),
  tags: ['divisions', 'fighters', 'rankings'],
});
