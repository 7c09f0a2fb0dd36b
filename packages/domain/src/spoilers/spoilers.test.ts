import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { addMs } from '../time';
import { subtractResultFromRecord } from './earlier-record';
import { canRankingReflectEvent, isOutcomeHidden, SPOILER_WINDOW_MS } from './outcome-visibility';
import { MAX_REVEALED_ID_COUNT, mergeSpoilerSettings } from './spoiler-settings';

const SCOPE = { eventId: 'event', startsAt: '2030-03-10T03:00:00Z', boutIds: ['main', 'opener'] };

test.each([
  { isEnabled: false, revealedIds: [], ageMs: 0, expected: false },
  { isEnabled: true, revealedIds: [], ageMs: -1, expected: true },
  { isEnabled: true, revealedIds: [], ageMs: SPOILER_WINDOW_MS - 1, expected: true },
  { isEnabled: true, revealedIds: [], ageMs: SPOILER_WINDOW_MS, expected: false },
  { isEnabled: true, revealedIds: ['event'], ageMs: 0, expected: false },
  { isEnabled: true, revealedIds: ['opener', 'other event'], ageMs: 0, expected: true },
  { isEnabled: true, revealedIds: ['opener', 'main'], ageMs: 0, expected: false },
])('isOutcomeHidden(%j)', ({ ageMs, expected, ...settings }) => {
  expect(isOutcomeHidden(settings, SCOPE, addMs(SCOPE.startsAt, ageMs))).toBe(expected);
});

test('a ranking list can reflect an event that began on its date in any time zone', () => {
  const dates = ['2030-03-08', '2030-03-09', '2030-03-12'];

  expect(dates.filter((date) => canRankingReflectEvent(date, SCOPE.startsAt))).toEqual(
    dates.slice(1),
  );
});

test('merging keeps the mode, and drops duplicates and the oldest reveals', () => {
  const revealedIds = range(MAX_REVEALED_ID_COUNT).map(String);

  expect(
    mergeSpoilerSettings({ isEnabled: true, revealedIds }, { revealedIds: ['5', 'new'] }),
  ).toEqual({ isEnabled: true, revealedIds: [...revealedIds.slice(1), 'new'] });
});

const WINS_BY_METHOD = { koTko: 3, submission: 0, decision: 1 };
const FIGHTER = { id: 'red', wins: 5, losses: 2, draws: 1, noContests: 1 };

test.each([
  ['red', 'ko_tko', { wins: 4, winsByMethod: { ...WINS_BY_METHOD, koTko: 2 } }],
  ['red', 'submission', { wins: 4 }],
  ['blue', 'ko_tko', { losses: 1 }],
  [null, 'draw', { draws: 0 }],
  [null, 'no_contest', { noContests: 0 }],
  [null, null, {}],
] as const)('subtracting winner %s and method %s from a record', (winnerId, method, changes) => {
  const fighter = { ...FIGHTER, winsByMethod: WINS_BY_METHOD };

  expect(subtractResultFromRecord(fighter, { winnerId, method })).toEqual({
    ...fighter,
    ...changes,
  });
});
