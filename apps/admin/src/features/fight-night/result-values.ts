import type { Bout } from '@combat/contract';
import type { BoutResultInput } from '@combat/contract/admin';
import { type Corner, isWinningMethod, type ResultMethod } from '@combat/domain';

/** The result form's fields. An empty string is a missing value. */
export interface ResultValues {
  outcome: Corner | 'draw' | 'no_contest' | '';
  method: ResultMethod | '';
  round: string;
  time: string;
  methodDetail: string;
}

export function toResultValues(bout: Bout): ResultValues {
  const result = getSavedResult(bout);
  const method = result?.method ?? '';
  const winningCorner = result?.winnerId === bout.redFighterId ? 'red' : 'blue';
  return {
    ...(method === '' || isWinningMethod(method)
      ? { outcome: result?.winnerId ? winningCorner : '', method }
      : { outcome: method, method: '' }),
    round: String(result?.round ?? ''),
    time: result?.time ?? '',
    methodDetail: result?.methodDetail ?? '',
  };
}

export function toResultInput(values: ResultValues, bout: Bout): BoutResultInput {
  const { outcome, method, round, time, methodDetail } = values;
  return {
    ...(outcome === 'red' || outcome === 'blue'
      ? { winnerId: bout[`${outcome}FighterId`], method: method || null }
      : { winnerId: null, method: outcome || null }),
    round: round === '' ? null : Number(round),
    time: expandTime(time.trim()) || null,
    methodDetail: methodDetail.trim() || null,
  };
}

/** The `expectedResult` of a write that replaces the result of `bout`. */
export function getSavedResult({ result }: Bout): BoutResultInput | null {
  return result && { ...result, method: result.method === 'unknown' ? null : result.method };
}

/** Supplies the colon: "341" is 3:41 and "58" is 0:58. */
function expandTime(text: string): string {
  return /^\d{2,4}$/.test(text) ? text.padStart(3, '0').replace(/\d\d$/, ':$&') : text;
}
