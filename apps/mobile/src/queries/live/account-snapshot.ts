import {
  ACCOUNT_SNAPSHOT_ENDPOINTS,
  ACCOUNT_SNAPSHOT_TIMEOUT_MS,
  type AccountSnapshot,
} from '@combat/contract';
import type { Query, QueryClient } from '@tanstack/react-query';

import { getQueryKey } from '../api';

/**
 * The socket's first message holds the account's responses. While it is expected, their queries do
 * not refetch, which saves the server five requests for each fan who opens the app.
 */
export class AccountSnapshotReceiver {
  private isExpected = true;
  private userId: string | null = null;

  constructor(private readonly queryClient: QueryClient) {
    const canRefetch = (): boolean => !this.isExpected;
    for (const { endpoint } of ACCOUNT_SNAPSHOT_ENDPOINTS) {
      queryClient.setQueryDefaults([endpoint.path], {
        refetchOnMount: canRefetch,
        refetchOnReconnect: canRefetch,
        refetchOnWindowFocus: canRefetch,
      });
    }
  }

  /** Call it when the socket is opened, and the returned function when it is closed. */
  expectSnapshot(userId: string | null): () => void {
    this.userId = userId;
    // Some networks block WebSockets.
    const timer = setTimeout(() => {
      if (!this.isExpected) return;
      this.isExpected = false;
      for (const { endpoint } of ACCOUNT_SNAPSHOT_ENDPOINTS) {
        void this.queryClient.invalidateQueries(
          { queryKey: [endpoint.path] },
          { cancelRefetch: false },
        );
      }
    }, ACCOUNT_SNAPSHOT_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      this.isExpected = true;
    };
  }

  /** Returns the updated queries. One that is fetching is left out: its response may be older. */
  applySnapshot(snapshot: AccountSnapshot | undefined): Query[] {
    this.isExpected = false;
    if (!snapshot) return [];
    return ACCOUNT_SNAPSHOT_ENDPOINTS.flatMap(({ field, endpoint }) => {
      const queryKey = getQueryKey(endpoint, {}, this.userId);
      const queries = this.queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'idle' });
      if (queries.length > 0) this.queryClient.setQueryData(queryKey, snapshot[field]);
      return queries;
    });
  }
}
