import type { BoutResultInput } from '@combat/contract/admin';
import {
  type Discipline,
  formatRoundTime,
  isWinningMethod,
  type ResultMethod,
} from '@combat/domain';

import { getStableInteger, getStableItem } from '../random';

export const ROUND_DURATIONS_SEC: Record<Discipline, number> = {
  mma: 300,
  kickboxing: 180,
  grappling: 600,
};

const MIN_FINISH_TIME_SEC = 40;
const UPSET_PERCENTAGE = 35;

type Outcome = [method: ResultMethod, methodDetail: string, weight: number];

const OUTCOMES: Record<Discipline, Outcome[]> = {
  mma: [
    ['decision', 'Unanimous', 16],
    ['decision', 'Split', 5],
    ['ko_tko', 'Punches', 10],
    ['ko_tko', 'Head kick', 3],
    ['ko_tko', 'Elbows', 3],
    ['submission', 'Rear-naked choke', 6],
    ['submission', 'Guillotine', 3],
    ['submission', 'Armbar', 3],
    ['draw', 'Majority', 1],
    ['no_contest', 'Accidental eye poke', 1],
    ['disqualification', 'Illegal knee', 1],
  ],
  kickboxing: [
    ['decision', 'Unanimous', 3],
    ['ko_tko', 'Left hook', 1],
    ['ko_tko', 'Low kicks', 1],
  ],
  grappling: [
    ['decision', 'Points', 2],
    ['submission', 'Heel hook', 2],
    ['submission', 'Triangle choke', 1],
  ],
};

interface DemoBout {
  redFighterId: string;
  blueFighterId: string | null;
  rounds: number | null;
  isTitleBout: boolean;
}

/** The same `key` gives the same result. The champion, in the red corner, wins a title bout. */
export function createDemoResult(
  bout: DemoBout,
  discipline: Discipline,
  key: string,
): BoutResultInput & { round: number; time: string } {
  const outcomes = OUTCOMES[discipline]
    .filter(([, , weight]) => weight > 1 || !bout.isTitleBout)
    .flatMap((outcome) => Array.from({ length: outcome[2] }, () => outcome));
  const [method, methodDetail] = getStableItem(outcomes, key);
  const isUpset = !bout.isTitleBout && getStableInteger(`${key} winner`, 100) < UPSET_PERCENTAGE;
  const winnerId = isUpset ? bout.blueFighterId : bout.redFighterId;
  const roundCount = bout.rounds ?? 1;
  const roundDurationSec = ROUND_DURATIONS_SEC[discipline];
  const isStoppage = method !== 'decision' && method !== 'draw';
  const remainingSec = getStableInteger(`${key} time`, roundDurationSec - MIN_FINISH_TIME_SEC);
  return {
    winnerId: isWinningMethod(method) ? winnerId : null,
    method,
    methodDetail,
    round: roundCount - (isStoppage ? getStableInteger(`${key} round`, roundCount) : 0),
    time: formatRoundTime(roundDurationSec - (isStoppage ? remainingSec : 0)),
  };
}
