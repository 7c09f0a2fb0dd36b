import { expect, test } from 'vitest';

import { encodeOrderCode, formatMinorAmount, normalizeOrderCode, ORDER_CODE_LENGTH } from '.';

test('each character of an order code is uniform over 32 values, which gives 60 bits', () => {
  const codes = Array.from({ length: 256 }, (_, byte) =>
    encodeOrderCode(new Uint8Array(ORDER_CODE_LENGTH).fill(byte)),
  );

  expect(new Set(codes.map((code) => codes.filter((other) => other === code).length))).toEqual(
    new Set([8]),
  );
  expect(codes[31]).toBe('ZZZZ-ZZZZ-ZZZZ');
});

test('a typed order code tolerates case, spacing and look-alike letters', () => {
  expect(normalizeOrderCode(' 7k2m q9xd_4ovl ')).toBe('7K2M-Q9XD-40V1');
});

test('an amount uses the minor unit of its currency', () => {
  expect(formatMinorAmount(4950, 'EUR', 'en-IE')).toBe('€49.50');
  expect(formatMinorAmount(4950, 'JPY', 'en-US')).toBe('¥4,950');
});
