import { ApiError } from '@combat/contract';
import { noop } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';

import { advanceClock, resetClock } from '../../../../test/support/clock';
import { ResponseCache } from './response-cache';

const POLICY = { tags: ['events'], ttlMs: 60_000, contentType: 'application/json' } as const;
afterEach(resetClock);

test('parallel requests for one URL share one load', async () => {
  const cache = new ResponseCache(noop);
  const loadText = vi.fn(async () => '1');

  const responses = await Promise.all([
    cache.load('/a', POLICY, loadText),
    cache.load('/a', POLICY, loadText),
  ]);

  expect(loadText).toHaveBeenCalledOnce();
  expect(new Set([...responses, cache.getFresh('/a')]).size).toBe(1);
});

test('an eviction removes only the entries with that tag', async () => {
  const cache = new ResponseCache(noop);
  await cache.load('/events', POLICY, async () => '1');
  await cache.load('/articles', { ...POLICY, tags: ['articles'] }, async () => '2');

  cache.evictTags(['events']);

  expect([cache.getFresh('/events'), cache.getFresh('/articles')]).toEqual([
    undefined,
    expect.anything(),
  ]);
});

test('a load that began before an eviction is neither stored nor shared with later requests', async () => {
  const cache = new ResponseCache(noop);
  let finishOldLoad: (text: string) => void;
  const oldLoad = cache.load(
    '/a',
    POLICY,
    () => new Promise((resolve) => (finishOldLoad = resolve)),
  );

  cache.evictTags(['events']);
  const newResponse = await cache.load('/a', POLICY, async () => '"new"');
  finishOldLoad('"old"');

  expect(await oldLoad).not.toBe(newResponse);
  expect(cache.getFresh('/a')).toBe(newResponse);
});

test('an expired entry is served when its reload fails, but not when the resource was deleted', async () => {
  const reportedErrors = [];
  const cache = new ResponseCache((error) => reportedErrors.push(error));
  const response = await cache.load('/a', POLICY, async () => '1');
  advanceClock(POLICY.ttlMs);
  expect(cache.getFresh('/a')).toBeUndefined();

  expect(await cache.load('/a', POLICY, () => Promise.reject(new Error('ECONNREFUSED')))).toBe(
    response,
  );
  await expect(
    cache.load('/a', POLICY, () => Promise.reject(new ApiError(404, 'not_found', ''))),
  ).rejects.toMatchObject({ status: 404 });
  expect(reportedErrors).toEqual([new Error('ECONNREFUSED')]);
});

test('the least recently used entries leave when the size limit is reached', async () => {
  const cache = new ResponseCache(noop);
  for (let index = 0; index < 30; index++)
    await cache.load(`/${index}`, POLICY, async () => 'x'.repeat(1024 * 1024));

  expect([cache.getFresh('/0'), cache.getFresh('/29')]).toEqual([undefined, expect.anything()]);
});
