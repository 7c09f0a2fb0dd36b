import { setImmediate, setTimeout } from 'node:timers/promises';

import type { CacheTag, FightEvent, LiveChange } from '@combat/contract';
import { SECOND_MS } from '@combat/domain';

import type { LiveClients } from './live-clients';

/** With `MAX_PUBLIC_JITTER_MS`, this leaves a quarter of a second for the refetch itself. */
const MIN_BROADCAST_INTERVAL_MS = 250;
const MAX_PUBLIC_JITTER_MS = 500;
const MAX_UNCACHED_JITTER_MS = 30 * SECOND_MS;

/** The rates at which jitter lets clients refetch responses from the cache and from the database. */
const CACHED_REFETCHES_PER_MS = 10;
const UNCACHED_REFETCHES_PER_MS = 1;

const MAX_TAG_COUNT = 50;
const MAX_CARD_COUNT = 3;

const EVENT_TAG_PREFIX = 'event:';

/**
 * Turns changed tags into messages for all clients. A change after an idle period is sent at once;
 * those that follow within the interval are merged into one message.
 */
export class ChangeBroadcaster {
  private pendingTags: LiveChange['tags'] = [];
  private isRunning = false;
  private lastChangeAtMs = performance.now();

  constructor(
    private readonly clients: LiveClients,
    private readonly loadCard: (eventId: string) => Promise<FightEvent>,
  ) {}

  /** Before the first change, the time since the process started listening. */
  get msSinceLastChange(): number {
    return Math.floor(performance.now() - this.lastChangeAtMs);
  }

  addTags(tags: LiveChange['tags']): void {
    this.lastChangeAtMs = performance.now();
    if (this.clients.count === 0) return;
    this.pendingTags = mergeTags(this.pendingTags, tags);
    if (!this.isRunning) void this.broadcastPendingTags();
  }

  /** One broadcast runs at a time, so cards leave in the order in which they were read. */
  private async broadcastPendingTags(): Promise<void> {
    this.isRunning = true;
    // The notifications of one transaction arrive in one turn of the event loop.
    await setImmediate();
    while (this.pendingTags === 'all' || this.pendingTags.length > 0) {
      const tags = this.pendingTags;
      this.pendingTags = [];
      const events = tags === 'all' ? [] : await this.loadCards(tags);
      const maxJitterMs = getMaxJitterMs(this.clients.count, tags);
      this.clients.sendToAll({ type: 'change', tags, events, maxJitterMs });
      await setTimeout(MIN_BROADCAST_INTERVAL_MS, undefined, { ref: false });
    }
    this.isRunning = false;
  }

  /** A card that is left out, such as that of a deleted event, is refetched through its tag. */
  private async loadCards(tags: CacheTag[]): Promise<FightEvent[]> {
    const results = await Promise.allSettled(
      tags
        .filter((tag) => tag.startsWith(EVENT_TAG_PREFIX))
        .slice(0, MAX_CARD_COUNT)
        .map((tag) => this.loadCard(tag.slice(EVENT_TAG_PREFIX.length))),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }
}

function mergeTags(left: LiveChange['tags'], right: LiveChange['tags']): LiveChange['tags'] {
  if (left === 'all' || right === 'all') return 'all';
  const tags = [...new Set([...left, ...right])];
  return tags.length > MAX_TAG_COUNT ? 'all' : tags;
}

function getMaxJitterMs(clientCount: number, tags: LiveChange['tags']): LiveChange['maxJitterMs'] {
  const cachedMs = Math.min(clientCount / CACHED_REFETCHES_PER_MS, MAX_PUBLIC_JITTER_MS);
  const uncachedMs = Math.min(clientCount / UNCACHED_REFETCHES_PER_MS, MAX_UNCACHED_JITTER_MS);
  return { public: tags === 'all' ? uncachedMs : cachedMs, user: uncachedMs };
}
