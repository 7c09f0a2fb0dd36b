import { describe, expect, test } from 'vitest';

import { normalizeInviteCode } from './invite-code';
import { type ScorableBout, scorePick } from './pick-scoring';
import { getPickWindow, type PickWindowInput } from './pick-window';

describe('scorePick', () => {
  const pick = { winnerId: 'red', method: 'submission', matchupVersion: 1 };
  const bout: ScorableBout = {
    eventStatus: 'live',
    status: 'completed',
    matchupVersion: 1,
    result: { winnerId: 'red', method: 'submission' },
  };

  test.each<[Partial<ScorableBout>, string, number | null]>([
    [{}, 'winner_and_method', 15],
    [{ result: { winnerId: 'red', method: 'decision' } }, 'winner_only', 10],
    [{ result: { winnerId: 'red', method: 'disqualification' } }, 'winner_only', 10],
    [{ result: { winnerId: 'red', method: null } }, 'winner_only', 10],
    [{ result: { winnerId: 'blue', method: 'submission' } }, 'wrong_winner', 0],
    [{ result: { winnerId: null, method: 'draw' } }, 'no_winner', 0],
    [{ result: { winnerId: null, method: 'no_contest' } }, 'no_winner', 0],
    [{ status: 'live', result: null }, 'pending', null],
    [{ matchupVersion: 2 }, 'opponent_replaced', null],
    [{ status: 'cancelled', result: null }, 'bout_cancelled', null],
    [{ eventStatus: 'cancelled' }, 'event_cancelled', null],
  ])('%j is %s', (changes, outcome, points) => {
    expect(scorePick(pick, { ...bout, ...changes })).toEqual({ outcome, points });
  });
});

describe('getPickWindow', () => {
  const bout: PickWindowInput = {
    eventStatus: 'live',
    startsAt: new Date(1000),
    hasStartTime: true,
    broadcastAt: new Date(2000),
    status: 'scheduled',
    blueFighterId: 'blue',
    startedAt: null,
    lockedAt: null,
  };

  test.each<[Partial<PickWindowInput>, number, string, number | undefined]>([
    [{}, 1999, 'open', 2000],
    [{}, 2000, 'locked', 2000],
    [{ broadcastAt: null }, 1500, 'locked', 1000],
    [{ startedAt: new Date(1200) }, 1500, 'locked', 1200],
    [{ status: 'completed' }, 1500, 'locked', 1500],
    [{ status: 'live', startedAt: new Date(2500) }, 3000, 'locked', 2000],
    [{ eventStatus: 'completed' }, 1500, 'locked', 1500],
    [{ lockedAt: new Date(900) }, 1500, 'locked', 900],
    [{ hasStartTime: false, broadcastAt: null }, 0, 'unannounced', undefined],
    [{ blueFighterId: null }, 0, 'unannounced', undefined],
    [{ status: 'cancelled' }, 0, 'cancelled', undefined],
    [{ eventStatus: 'cancelled' }, 0, 'cancelled', undefined],
  ])('%j at %i ms is %s', (changes, nowMs, expectedStatus, expectedLockMs) => {
    const { status, locksAt } = getPickWindow({ ...bout, ...changes }, nowMs);

    expect([status, locksAt?.getTime()]).toEqual([expectedStatus, expectedLockMs]);
  });
});

test.each([' judg-es23 ', 'JUDG ES23', 'https://example.com/leagues/join/JUDGES23?source=chat'])(
  'normalizeInviteCode reads %j',
  (text) => {
    expect(normalizeInviteCode(text)).toBe('JUDGES23');
  },
);
