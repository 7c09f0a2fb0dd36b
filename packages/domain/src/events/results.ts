import { getFamilyName } from '../fighters';
import type { ResultMethod } from './event-types';
import { joinDetails, RESULT_METHOD_LABELS } from './labels';

/** A historical result can lack any of these fields. */
export interface ResultFields {
  winnerId: string | null;
  method: ResultMethod | 'unknown' | null;
  methodDetail?: string | null;
  round: number | null;
  /** Elapsed time in the last round, as m:ss. */
  time: string | null;
}

export function isWinningMethod(
  method: ResultMethod,
): method is Exclude<ResultMethod, 'draw' | 'no_contest'> {
  return method !== 'draw' && method !== 'no_contest';
}

export function formatRoundTime(timeSec: number): string {
  return `${Math.floor(timeSec / 60)}:${String(timeSec % 60).padStart(2, '0')}`;
}

/** `time` must be in the form m:ss. */
export function parseRoundTime(time: string): number {
  const [minutes, seconds] = time.split(':');
  return Number(minutes) * 60 + Number(seconds);
}

/** "R2 3:41", or the part that is known. */
function formatFinishTime({ round, time }: ResultFields): string {
  return [round !== null && `R${round}`, time].filter(Boolean).join(' ');
}

/** "KO/TKO · R1 3:12": a result without its winner. Empty when only the winner is known. */
export function formatResultMethod(result: ResultFields): string {
  return joinDetails(
    result.method && RESULT_METHOD_LABELS[result.method],
    formatFinishTime(result),
  );
}

/** "Adeyemi by submission (armbar) · R2 3:41". `fighters` are the bout's two corners. */
export function formatBoutResult(
  result: ResultFields,
  fighters: readonly ({ id: string; name: string } | null)[],
): string {
  const winner = fighters.find((fighter) => fighter?.id === result.winnerId);
  const outcome = formatOutcome(result.method, winner?.name);
  return joinDetails(
    result.methodDetail ? `${outcome} (${result.methodDetail})` : outcome,
    formatFinishTime(result),
  );
}

function formatOutcome(method: ResultFields['method'], winnerName: string | undefined): string {
  const label = method && RESULT_METHOD_LABELS[method];
  if (winnerName === undefined) return label ?? 'Result not recorded';
  const familyName = getFamilyName(winnerName);
  if (label === null) return `${familyName} wins`;
  return `${familyName} by ${method === 'ko_tko' ? label : label.toLowerCase()}`;
}
