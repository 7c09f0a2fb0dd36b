import { ApiError, type CacheTag } from '@combat/contract';
import { SECOND_MS } from '@combat/domain';
import { type Query, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30 * SECOND_MS;

export interface QueryMetadata extends Record<string, unknown> {
  tags: readonly CacheTag[];
  isPersisted: boolean;
  /** The account that the response belongs to; null for public data. */
  userId: string | null;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMetadata;
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A query that is collected from memory would also leave the saved cache.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && error.status >= 500,
      },
      // A purchase or a pick fails at once when offline; it is never queued for later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches the mounted queries that have one of `tags`, and marks the others stale. */
export function invalidateTags(queryClient: QueryClient, tags: readonly CacheTag[]): Promise<void> {
  return invalidateQueries(
    queryClient,
    (query) => query.meta?.tags.some((tag) => tags.includes(tag)) ?? false,
  );
}

export async function invalidateQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  // Invalidation does not restart a first load, whose response may predate the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
