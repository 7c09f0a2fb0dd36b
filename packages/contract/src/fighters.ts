import { z } from 'zod';

import { idSchema } from './core';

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
  /** 0 is the champion. */
  rank: z.int().nullable(),
});
export type FighterSummary = z.output<typeof fighterSummarySchema>;
