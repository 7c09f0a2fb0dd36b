import type { BoutResult } from '@combat/contract';
import type { BoutResultInput } from '@combat/contract/admin';
import { formatRoundTime, parseRoundTime } from '@combat/domain';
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
