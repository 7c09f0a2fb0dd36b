import type { Bout, FighterSummary, FightEvent } from '@combat/contract';
import { subtractResultFromRecord } from '@combat/domain';

/** Also removes the result from the fighters' records, which count MMA bouts only. */
export function removeBoutResult(bout: Bout, discipline: FightEvent['discipline']): Bout {
  const rewindFighter = (fighter: FighterSummary): FighterSummary =>
    bout.result && discipline === 'mma' ? subtractResultFromRecord(fighter, bout.result) : fighter;
  return {
    ...bout,
    result: null,
    redFighter: rewindFighter(bout.redFighter),
    blueFighter: bout.blueFighter && rewindFighter(bout.blueFighter),
  };
}
