import { ApiError, type CacheTag } from '@combat/contract';
import { LRUCache } from 'lru-cache';

import { CachedResponse } from './cached-response';

const MAX_ENTRY_COUNT = 5000;
const MAX_TOTAL_BYTES = 24 * 1024 * 1024;

/** How long an expired response is served again after its reload failed. */
const STALE_RETRY_MS = 5000;

export interface CachePolicy {
  tags: readonly CacheTag[];
  ttlMs: number;
  contentType: string;
}

interface CacheEntry {
  tags: readonly CacheTag[];
  expiresAtMs: number;
  response: CachedResponse;
}

interface PendingLoad {
  tags: readonly CacheTag[];
  response: Promise<CachedResponse>;
}

/** A bounded cache of public responses by URL, with one load at a time for each URL. */
export class ResponseCache {
  hitCount = 0;
  private readonly entries = new LRUCache<string, CacheEntry>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: (entry, url) => entry.response.byteLength + url.length,
  });
  private readonly pendingLoads = new Map<string, PendingLoad>();

  constructor(private readonly onStaleResponse: (error: unknown) => void) {}

  getFresh(url: string): CachedResponse | undefined {
    const entry = this.entries.get(url);
    if (!entry || Date.now() >= entry.expiresAtMs) return undefined;
    this.hitCount++;
    return entry.response;
  }

  load(url: string, policy: CachePolicy, loadText: () => Promise<string>): Promise<CachedResponse> {
    const runningLoad = this.pendingLoads.get(url);
    if (runningLoad) return runningLoad.response;

    // An eviction removes the pending load: its result may predate the write, so it is not stored.
    const isCurrent = (): boolean => this.pendingLoads.get(url)?.response === response;
    const response: Promise<CachedResponse> = this.loadEntry(url, policy, loadText)
      .then((entry) => {
        if (isCurrent()) this.entries.set(url, entry);
        return entry.response;
      })
      .finally(() => {
        if (isCurrent()) this.pendingLoads.delete(url);
      });
    this.pendingLoads.set(url, { tags: policy.tags, response });
    return response;
  }

  evictTags(tags: readonly CacheTag[]): void {
    const changedTags = new Set(tags);
    for (const store of [this.entries, this.pendingLoads]) {
      for (const [url, entry] of [...store]) {
        if (entry.tags.some((tag) => changedTags.has(tag))) store.delete(url);
      }
    }
  }

  clear(): void {
    this.entries.clear();
    this.pendingLoads.clear();
  }

  /** Falls back to the expired entry on a server fault, such as a database outage. */
  private async loadEntry(
    url: string,
    { tags, ttlMs, contentType }: CachePolicy,
    loadText: () => Promise<string>,
  ): Promise<CacheEntry> {
    const expiresAtMs = Date.now() + ttlMs;
    try {
      return { tags, expiresAtMs, response: new CachedResponse(await loadText(), contentType) };
    } catch (error) {
      const expiredEntry = this.entries.get(url);
      if (!expiredEntry || error instanceof ApiError) throw error;
      this.onStaleResponse(error);
      return { ...expiredEntry, expiresAtMs: Date.now() + STALE_RETRY_MS };
    }
  }
}
