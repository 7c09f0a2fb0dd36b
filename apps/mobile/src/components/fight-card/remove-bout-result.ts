import type { Bout, FighterSummary, FightEvent } from '@combat/contract';
import { subtractResultFromRecord } from '@combat/domain';

export type DisplayedBout = Bout & { isResultRemoved?: boolean };

/**
 * Also removes the result from the fighters' records, which count MMA bouts only, and their ranks
 * once a later ranking list can reflect it.
 */
export function removeBoutResult(bout: Bout, event: FightEvent): DisplayedBout {
  const { result } = bout;
  if (!result) return bout;
  const rewindFighter = (fighter: FighterSummary): FighterSummary => ({
    ...(event.discipline === 'mma' ? subtractResultFromRecord(fighter, result) : fighter),
    ...(event.status === 'completed' && { rank: null }),
  });
  return {
    ...bout,
    result: null,
    isResultRemoved: true,
    redFighter: rewindFighter(bout.redFighter),
    blueFighter: bout.blueFighter && rewindFighter(bout.blueFighter),
  };
}
