import {
  ACCOUNT_SNAPSHOT_TIMEOUT_MS,
  type CacheTag,
  type FightEvent,
  getEvent,
  getFavourites,
  type LiveChange,
} from '@combat/contract';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@combat/domain';
import { type QueryKey, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getQueryKey } from '../api';
import { createQueryClient } from '../query-client';
import { LiveCacheUpdater, MAX_LIVE_PAGE_COUNT } from './live-cache-updater';

const CARD_KEY = getQueryKey(getEvent, { params: { id: 'a' } }, null);
const RESPONSE_DELAY_MS = 100;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function createCard(version: number) {
  return { id: 'a', version } as FightEvent;
}

function setUpCache() {
  const queryClient = createQueryClient();
  const updater = new LiveCacheUpdater(queryClient);
  return {
    queryClient,
    updater,
    applyChange: (change: Partial<LiveChange>) =>
      updater.applyMessage({
        type: 'change',
        tags: [],
        events: [],
        maxJitterMs: { public: 0, user: 0 },
        ...change,
      }),
    /** A response holds `server.data` as it was when the request started. */
    mountQuery(queryKey: QueryKey, tag: CacheTag, data: unknown, userId: string | null = null) {
      const server = { data, requestCount: 0 };
      const observer = new QueryObserver(queryClient, {
        queryKey,
        meta: { tags: [tag], isPersisted: false, userId },
        queryFn() {
          server.requestCount++;
          return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, server.data));
        },
      });
      observer.subscribe(() => undefined);
      return {
        server,
        getData: () => observer.getCurrentResult().data,
        isStale: () => observer.getCurrentResult().isStale,
      };
    },
  };
}

test('a card from the socket needs no refetch, and an older response does not replace it', async () => {
  const cache = setUpCache();
  const card = cache.mountQuery(CARD_KEY, 'event:a', createCard(1));

  cache.applyChange({ tags: ['event:a'], events: [createCard(2)] });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(card.getData()).toEqual(createCard(2));
  expect(card.server.requestCount).toBe(1);
});

test('a card from the socket does not replace a newer response', async () => {
  const cache = setUpCache();
  const card = cache.mountQuery(CARD_KEY, 'event:a', createCard(3));
  await vi.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  cache.applyChange({ tags: ['event:a'], events: [createCard(2)] });

  expect(card.getData()).toEqual(createCard(3));
});

test('a change during a query’s first load is not lost', async () => {
  const cache = setUpCache();
  const news = cache.mountQuery(['news'], 'articles', 'before');

  news.server.data = 'after';
  cache.applyChange({ tags: ['articles'] });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(news.getData()).toBe('after');
});

test('changed queries are refetched once, each after the jitter for its kind of data', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const cache = setUpCache();
  const queries = [
    cache.mountQuery(['news'], 'articles', 1),
    cache.mountQuery(['points'], 'my-picks', 1, 'fan'),
    cache.mountQuery(['venues'], 'venues', 1),
  ];
  const countRequests = () => queries.map(({ server }) => server.requestCount);
  await vi.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  const change: Partial<LiveChange> = {
    tags: ['articles', 'my-picks'],
    maxJitterMs: { public: 500, user: 10_000 },
  };

  cache.applyChange(change);
  await vi.advanceTimersByTimeAsync(249);
  cache.applyChange(change);
  expect(countRequests()).toEqual([1, 1, 1]);
  await vi.advanceTimersByTimeAsync(1);
  expect(countRequests()).toEqual([2, 1, 1]);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(countRequests()).toEqual([2, 2, 1]);
});

test.each([
  [MAX_LIVE_PAGE_COUNT, { requestCount: 2, isStale: false }],
  [MAX_LIVE_PAGE_COUNT + 1, { requestCount: 1, isStale: true }],
])('a change to a list with %i loaded pages gives %o', async (pageCount, expected) => {
  const cache = setUpCache();
  const pages = Array.from({ length: pageCount }, () => null);
  const roster = cache.mountQuery(['roster'], 'fighters', { pages, pageParams: pages });
  await vi.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  cache.applyChange({ tags: ['fighters'] });
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  expect({ requestCount: roster.server.requestCount, isStale: roster.isStale() }).toEqual(expected);
});

test.each([
  { msSinceLastChange: MINUTE_MS, expectedPublicRequestCount: 2 },
  { msSinceLastChange: HOUR_MS, expectedPublicRequestCount: 1 },
])(
  'after two minutes without a socket, public data is refetched only if it can have changed: %o',
  async (testCase) => {
    const cache = setUpCache();
    const news = cache.mountQuery(['news'], 'articles', 1);
    const points = cache.mountQuery(['points'], 'my-picks', 1, 'fan');
    await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);

    cache.updater.applyMessage({ type: 'ready', msSinceLastChange: testCase.msSinceLastChange });
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(news.server.requestCount).toBe(testCase.expectedPublicRequestCount);
    expect(points.server.requestCount).toBe(2);
  },
);

/** Starts the app of a signed-in fan, whose favourites on the server are `['current']`. */
function startSignedInApp(savedFavourites?: string[]) {
  const { queryClient, updater, mountQuery } = setUpCache();
  const queryKey = getQueryKey(getFavourites, {}, 'fan');
  queryClient.setQueryData(queryKey, savedFavourites, { updatedAt: Date.now() - HOUR_MS });
  updater.snapshotReceiver.expectSnapshot('fan');
  return {
    favourites: mountQuery(queryKey, 'my-favourites', ['current'], 'fan'),
    sendReady: (account?: object) =>
      updater.applyMessage({ type: 'ready', msSinceLastChange: HOUR_MS, account }),
  };
}

test('the account snapshot replaces a saved response without a request', async () => {
  const { favourites, sendReady } = startSignedInApp(['saved']);

  sendReady({ favourites: ['snapshot'] });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(favourites.getData()).toEqual(['snapshot']);
  expect(favourites.server.requestCount).toBe(0);
});

test.each([
  { cause: 'the socket does not connect', isConnected: false },
  { cause: 'the server sends no snapshot', isConnected: true },
])('a saved response is refetched when $cause', async ({ isConnected }) => {
  const { favourites, sendReady } = startSignedInApp(['saved']);

  if (isConnected) sendReady();
  await vi.advanceTimersByTimeAsync(ACCOUNT_SNAPSHOT_TIMEOUT_MS + RESPONSE_DELAY_MS);

  expect(favourites.getData()).toEqual(['current']);
  expect(favourites.server.requestCount).toBe(1);
});

test('a response that is older than the account snapshot does not remain', async () => {
  const { favourites, sendReady } = startSignedInApp();

  favourites.server.data = ['changed'];
  sendReady({ favourites: ['changed'] });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(favourites.getData()).toEqual(['changed']);
});
