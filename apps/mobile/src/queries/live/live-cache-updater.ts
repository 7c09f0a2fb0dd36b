import {
  type FightEvent,
  getEvent,
  type LiveChange,
  type LiveMessage,
  type LiveReady,
  REQUEST_TIMEOUT_MS,
} from '@combat/contract';
import {
  type InfiniteData,
  type Query,
  type QueryClient,
  replaceEqualDeep,
} from '@tanstack/react-query';

import { getQueryKey } from '../api';
import { invalidateQueries } from '../query-client';
import { AccountSnapshotReceiver } from './account-snapshot';

/** A refetch requests every loaded page, so a longer list waits for a refresh or the foreground. */
export const MAX_LIVE_PAGE_COUNT = 5;

/** Applies the messages of the live socket to the query cache. */
export class LiveCacheUpdater {
  readonly snapshotReceiver: AccountSnapshotReceiver;
  /** By event id, the version of the last card that the current connection delivered. */
  private readonly cardVersions = new Map<string, number>();
  private readonly delayedQueries = new Set<Query>();
  /** No change before this time has been missed. */
  private synchronizedAtMs = Date.now();

  constructor(private readonly queryClient: QueryClient) {
    this.snapshotReceiver = new AccountSnapshotReceiver(queryClient);
    // A slow request, or another process's cache, can answer with an older card than the socket's.
    queryClient.setQueryDefaults([getEvent.path], {
      structuralSharing: (current, incoming) =>
        current && incoming && this.isSuperseded(incoming as FightEvent)
          ? current
          : replaceEqualDeep(current, incoming),
    });
  }

  applyMessage(message: LiveMessage): void {
    if (message.type === 'ready') this.refetchMissedChanges(message);
    if (message.type === 'change') this.applyChange(message);
    this.synchronizedAtMs = Date.now();
  }

  /** The server does not track when per-user data changed, so all of it is replaced or refetched. */
  private refetchMissedChanges({ msSinceLastChange, account }: LiveReady): void {
    this.cardVersions.clear();
    const updatedQueries = this.snapshotReceiver.applySnapshot(account);
    const maxDisconnectedMs = Date.now() - this.synchronizedAtMs + REQUEST_TIMEOUT_MS;
    const mayHaveMissedChange = msSinceLastChange <= maxDisconnectedMs;
    this.refetchQueries(
      (query) =>
        hasChangedTag(query, 'all') &&
        !updatedQueries.includes(query) &&
        (mayHaveMissedChange || !isPublic(query)),
    );
  }

  private applyChange({ tags, events, maxJitterMs }: LiveChange): void {
    const updatedQueries = events.map((event) => this.replaceCard(event));
    const staleQueries = this.queryClient.getQueryCache().findAll({
      predicate: (query) =>
        hasChangedTag(query, tags) &&
        !updatedQueries.includes(query) &&
        !this.delayedQueries.has(query),
    });
    this.refetchWithJitter(staleQueries.filter(isPublic), maxJitterMs.public);
    this.refetchWithJitter(
      staleQueries.filter((query) => !isPublic(query)),
      maxJitterMs.user,
    );
  }

  /** Returns the query that it updated. The card of an event that was never opened is dropped. */
  private replaceCard(event: FightEvent): Query | undefined {
    this.cardVersions.set(event.id, event.version);
    const queryKey = getQueryKey(getEvent, { params: { id: event.id } }, null);
    const query = this.queryClient.getQueryCache().find({ queryKey });
    const cachedVersion = this.queryClient.getQueryData<FightEvent>(queryKey)?.version ?? 0;
    if (!query || cachedVersion > event.version) return undefined;
    this.queryClient.setQueryData(queryKey, event);
    return query;
  }

  private isSuperseded(event: FightEvent): boolean {
    return event.version < (this.cardVersions.get(event.id) ?? 0);
  }

  private refetchWithJitter(queries: Query[], maxJitterMs: number): void {
    if (queries.length === 0) return;
    for (const query of queries) this.delayedQueries.add(query);
    setTimeout(() => {
      for (const query of queries) this.delayedQueries.delete(query);
      this.refetchQueries((query) => queries.includes(query));
    }, Math.random() * maxJitterMs);
  }

  private refetchQueries(predicate: (query: Query) => boolean): void {
    void this.queryClient.invalidateQueries({ predicate, refetchType: 'none' });
    void invalidateQueries(
      this.queryClient,
      (query) => predicate(query) && countLoadedPages(query) <= MAX_LIVE_PAGE_COUNT,
    );
  }
}

function hasChangedTag(query: Query, changedTags: LiveChange['tags']): boolean {
  return (
    query.meta?.tags.some((tag) => changedTags === 'all' || changedTags.includes(tag)) ?? false
  );
}

function countLoadedPages(query: Query): number {
  return (query.state.data as Partial<InfiniteData<unknown>> | undefined)?.pageParams?.length ?? 1;
}

function isPublic(query: Query): boolean {
  return !query.meta?.userId;
}
