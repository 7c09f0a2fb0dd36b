import { expect, test } from 'vitest';

import { parsePrice } from './parse-price';

test.each([
  ['45', 'EUR', 4500],
  ['19.99', 'EUR', 1999],
  [' 45,5 ', 'EUR', 4550],
  ['4500', 'JPY', 4500],
  ['1,250', 'EUR', null],
  ['4,500', 'JPY', null],
  ['1.250,00', 'EUR', null],
  ['-5', 'EUR', null],
  ['', 'EUR', null],
])('"%s" in %s is %s minor units', (text, currency, expectedPriceMinor) => {
  expect(parsePrice(text, currency)).toBe(expectedPriceMinor);
});
