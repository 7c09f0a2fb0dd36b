import { setImmediate } from 'node:timers/promises';

import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';

import { RefreshingCache } from './refreshing-cache';

/** Each load returns its own number, and the first one is running. */
function startFirstLoad() {
  const cache = new RefreshingCache({
    maxSize: 1,
    getMaxAgeMs: () => Infinity,
    onStaleValue: noop,
  });
  let loadCount = 0;
  const getValue = (isUsable?: (value: number) => boolean) =>
    cache.getValue('key', () => setImmediate(++loadCount), isUsable);
  void getValue();
  return { cache, getValue };
}

test('callers share a running load, or the next one when they cannot use its value', async () => {
  const { getValue } = startFirstLoad();
  const isReloaded = (value: number) => value > 1;

  const values = await Promise.all([getValue(), getValue(isReloaded), getValue(isReloaded)]);

  expect(values).toEqual([1, 2, 2]);
});

test('a caller does not get a value whose load began before an invalidation', async () => {
  const { cache, getValue } = startFirstLoad();

  cache.invalidateAll();

  expect(await getValue()).toBe(2);
});
