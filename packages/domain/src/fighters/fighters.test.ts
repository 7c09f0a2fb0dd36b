import { expect, test } from 'vitest';

import {
  formatHeight,
  formatRank,
  formatRanking,
  formatReach,
  formatRecord,
  getFamilyName,
  isFighterMatch,
} from '.';

test.each([
  ['Daria Volkova', 'Volkova'],
  ['Otávio dos Passos', 'dos Passos'],
  ['Piet van der Walt', 'van der Walt'],
  ['Marlon St. Hilaire', 'St. Hilaire'],
  ['Wade Culpepper Jr.', 'Culpepper Jr.'],
  ['Al Brandt', 'Brandt'],
  ['Paulo Junior', 'Junior'],
  ['Anurak', 'Anurak'],
])('the family name of %s is %s', (name, expected) => {
  expect(getFamilyName(name)).toBe(expected);
});

test('a record mentions no contests only when there are any', () => {
  const record = { wins: 22, losses: 1, draws: 0 };
  expect(formatRecord({ ...record, noContests: 0 })).toBe('22-1-0');
  expect(formatRecord({ ...record, noContests: 1 })).toBe('22-1-0 (1 NC)');
});

test('measurements follow the unit system, and inches that round up carry into feet', () => {
  expect(formatHeight(180, 'metric')).toBe('180 cm');
  expect(formatHeight(180, 'imperial')).toBe(`5' 11"`);
  expect(formatHeight(182, 'imperial')).toBe(`6' 0"`);
  expect(formatReach(193, 'metric')).toBe('193 cm');
  expect(formatReach(193, 'imperial')).toBe('76"');
});

test.each([
  [0, false, 'C', 'Flyweight champion'],
  [0, true, 'IC', 'Interim Flyweight champion'],
  [3, false, '#3', '#3 Flyweight'],
])('rank %i with isInterim %s is labelled %s', (rank, isInterim, shortLabel, longLabel) => {
  expect(formatRank({ rank, isInterim })).toBe(shortLabel);
  expect(formatRanking({ rank, isInterim, weightClass: 'Flyweight' })).toBe(longLabel);
});

test('a fighter matches when every word of the query is part of a name', () => {
  const fighter = { name: 'Seán O’Halloran', nickname: 'The Ferret' };
  expect(isFighterMatch(fighter, 'ferr OHALL')).toBe(true);
  expect(isFighterMatch(fighter, 'sean badger')).toBe(false);
  expect(isFighterMatch(fighter, 'fer ferret')).toBe(false);
  expect(isFighterMatch(fighter, '%')).toBe(false);
});
