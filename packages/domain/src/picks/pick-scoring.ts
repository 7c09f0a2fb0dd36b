import type { Discipline } from '../events';

export const PICK_METHODS = ['ko_tko', 'submission', 'decision'] as const;
export type PickMethod = (typeof PICK_METHODS)[number];

/** The methods worth offering: kickboxing has no submissions, and grappling has no strikes. */
export function getPickMethods(discipline: Discipline | 'unknown'): readonly PickMethod[] {
  if (discipline === 'kickboxing') return ['ko_tko', 'decision'];
  if (discipline === 'grappling') return ['submission', 'decision'];
  return PICK_METHODS;
}

export const PICK_WINNER_POINTS = 10;
export const PICK_METHOD_POINTS = 5;

const VOID_OUTCOMES = ['event_cancelled', 'bout_cancelled', 'opponent_replaced'] as const;

export const PICK_OUTCOMES = [
  'pending',
  'winner_and_method',
  'winner_only',
  'wrong_winner',
  'no_winner',
  ...VOID_OUTCOMES,
] as const;
export type PickOutcome = (typeof PICK_OUTCOMES)[number];

export interface ScorablePick {
  winnerId: string;
  method: string;
  matchupVersion: number;
}

export interface ScorableBout {
  eventStatus: string;
  status: string;
  matchupVersion: number;
  result: { winnerId: string | null; method: string | null } | null;
}

export interface PickScore {
  outcome: PickOutcome;
  /** Null until the bout has a result, and for a void pick. */
  points: number | null;
}

export function scorePick(pick: ScorablePick, bout: ScorableBout): PickScore {
  if (bout.eventStatus === 'cancelled') return { outcome: 'event_cancelled', points: null };
  if (bout.status === 'cancelled') return { outcome: 'bout_cancelled', points: null };
  if (bout.matchupVersion !== pick.matchupVersion)
    return { outcome: 'opponent_replaced', points: null };
  if (!bout.result) return { outcome: 'pending', points: null };
  if (bout.result.winnerId === null) return { outcome: 'no_winner', points: 0 };
  if (bout.result.winnerId !== pick.winnerId) return { outcome: 'wrong_winner', points: 0 };
  return bout.result.method === pick.method
    ? { outcome: 'winner_and_method', points: PICK_WINNER_POINTS + PICK_METHOD_POINTS }
    : { outcome: 'winner_only', points: PICK_WINNER_POINTS };
}

export function isVoidPickOutcome(outcome: string): boolean {
  return VOID_OUTCOMES.some((voidOutcome) => voidOutcome === outcome);
}
