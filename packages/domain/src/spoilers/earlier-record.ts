import type { ResultFields } from '../events';
import type { FighterRecord } from '../fighters';

interface FighterWithRecord extends FighterRecord {
  id: string;
  winsByMethod?: { koTko: number; submission: number; decision: number };
}

/** The fighter as before one of their MMA bouts. The record must include `result`. */
export function subtractResultFromRecord<Fighter extends FighterWithRecord>(
  fighter: Fighter,
  { winnerId, method }: Pick<ResultFields, 'winnerId' | 'method'>,
): Fighter {
  const { winsByMethod } = fighter;
  const isWin = winnerId === fighter.id;
  return {
    ...fighter,
    wins: decrementIf(isWin, fighter.wins),
    losses: decrementIf(!isWin && winnerId !== null, fighter.losses),
    draws: decrementIf(method === 'draw', fighter.draws),
    noContests: decrementIf(method === 'no_contest', fighter.noContests),
    winsByMethod: winsByMethod && {
      koTko: decrementIf(isWin && method === 'ko_tko', winsByMethod.koTko),
      submission: decrementIf(isWin && method === 'submission', winsByMethod.submission),
      decision: decrementIf(isWin && method === 'decision', winsByMethod.decision),
    },
  };
}

/** Stops at 0, because a record that staff entered can omit a result. */
function decrementIf(shouldDecrement: boolean, count: number): number {
  return shouldDecrement ? Math.max(count - 1, 0) : count;
}
