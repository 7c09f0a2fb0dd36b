import { expect, test } from 'vitest';

import { foldText, formatCount } from './text';

test.each([
  ['Jiří Procházka', 'jiri prochazka'],
  ['Jan Błachowicz', 'jan blachowicz'],
  ["Sean O'Malley", 'sean omalley'],
  ['Sean O’Malley', 'sean omalley'],
  ['  Georges St-Pierre ', 'georges st pierre'],
  ['T.J. DILLASHAW', 'tj dillashaw'],
  ['%_\\\u0000', ''],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('formatCount groups digits and selects the noun form', () => {
  expect([
    formatCount(1, 'pick'),
    formatCount(1204, 'pick'),
    formatCount(0, 'loss', 'losses'),
  ]).toEqual(['1 pick', '1,204 picks', '0 losses']);
});
