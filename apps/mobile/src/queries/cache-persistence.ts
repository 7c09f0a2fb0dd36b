import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../interfaces/key-value-storage';
import { type SessionStore, subscribeToSignOut } from '../stores/session-store';

/** Android's AsyncStorage cannot read a value over about 2 MB. */
const MAX_PERSISTED_BYTES = 1_500_000;
const MAX_PERSISTED_PAGE_COUNT = 4;

/** Increment when a persisted response changes shape in a way that screens cannot read. */
const CACHE_FORMAT_VERSION = '1';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Restores the saved responses, keeps saving them, and removes a user's when they sign out. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  sessionStore: SessionStore,
): Promise<void> {
  function removeOtherUsersData(): void {
    const currentUserId = sessionStore.getState().session?.userId;
    queryClient.removeQueries({
      predicate: ({ meta }) => Boolean(meta?.userId) && meta?.userId !== currentUserId,
    });
    queryClient.getMutationCache().clear();
  }

  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default saves only successful queries, so one failed refetch would erase saved data.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
  // An unreadable cache is discarded by the library; the app then starts without one.
  await restoration.catch(() => undefined);
  removeOtherUsersData();
  subscribeToSignOut(sessionStore, removeOtherUsersData);
}

/** Fills the size limit with the user's own data first, then lists, then the newest details. */
function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  let remainingBytes = MAX_PERSISTED_BYTES;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort(
      (left, right) =>
        getPriority(right) - getPriority(left) ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    )
    .filter((query) => {
      const byteLength = encoder.encode(JSON.stringify(query)).length;
      if (byteLength > remainingBytes) return false;
      remainingBytes -= byteLength;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function getPriority(query: PersistedQuery): number {
  if (query.meta?.userId) return 2;
  return String(query.queryKey[0]).includes('/:') ? 0 : 1;
}

/** Keeps the first pages of a list, drops a refetch's error, and makes the next start refetch. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  let { data } = query.state;
  if (query.queryKey.includes('paged')) {
    const { pages, pageParams } = data as InfiniteData<unknown>;
    data = {
      pages: pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
      pageParams: pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
    };
  }
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}
