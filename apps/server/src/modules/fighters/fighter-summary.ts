import type { FighterSummary } from '@combat/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** A subquery for the summary of one fighter, as JSON. It is null when `fighterId` is null. */
export function selectFighterSummary<Id extends string | null>(
  fighterId: Expression<Id>,
): RawBuilder<FighterSummary | Extract<Id, null>> {
  return sql`(select to_json(summary) from fighter_summaries as summary where summary.id = ${fighterId})`;
}
