import { ApiError, type BoutResult } from '@combat/contract';
import type { BoutResultInput, ResultPrecondition } from '@combat/contract/admin';
import { formatRoundTime, parseRoundTime } from '@combat/domain';
import { isMatch } from 'es-toolkit/compat';
import type { Selectable } from 'kysely';

import type { Bouts } from '../../database/generated-types';

type ResultColumns = Pick<
  Selectable<Bouts>,
  'winnerId' | 'method' | 'methodDetail' | 'resultRound' | 'resultTimeSec'
>;

export function toBoutResult(
  bout: ResultColumns & Pick<Selectable<Bouts>, 'status'>,
): BoutResult | null {
  if (bout.status !== 'completed') return null;
  return {
    winnerId: bout.winnerId,
    method: bout.method,
    methodDetail: bout.methodDetail,
    round: bout.resultRound,
    time: bout.resultTimeSec === null ? null : formatRoundTime(bout.resultTimeSec),
  };
}

/** A null `result` clears the columns. */
export function toResultColumns(result: BoutResultInput | null): ResultColumns {
  return {
    winnerId: result?.winnerId ?? null,
    method: result?.method ?? null,
    methodDetail: result?.methodDetail ?? null,
    resultRound: result?.round ?? null,
    resultTimeSec: result?.time ? parseRoundTime(result.time) : null,
  };
}

/** Throws a 409 unless the saved result is `expectedResult`, or already is `newResult`. */
export function assertResultUnchanged(
  bout: ResultColumns,
  expectedResult: ResultPrecondition['expectedResult'],
  newResult: BoutResultInput | null,
): void {
  if (expectedResult === undefined) return;
  if ([expectedResult, newResult].some((result) => isMatch(bout, toResultColumns(result)))) return;
  throw new ApiError(
    409,
    'edit_conflict',
    'Someone else changed this result first, so your change was not saved.',
  );
}
