import { LRUCache } from 'lru-cache';

const MAX_TRACKED_TAG_COUNT = 100_000;

interface CacheOptions<Value> {
  /** The limit for the sum of `getSize`, which defaults to 1. */
  maxSize: number;
  getSize?: (value: Value) => number;
  getMaxAgeMs: (value: Value) => number;
  /** Names the value for `invalidateTag`. */
  getTag?: (value: Value) => string | null;
  onStaleValue: (error: unknown) => void;
}

interface CacheEntry<Value> {
  value: Value;
  loadedAtMs: number;
  /** The number of invalidations before the load began. */
  version: number;
}

/**
 * Loads each key once at a time, and keeps its previous value when a load fails. Playback that is
 * established therefore continues while the database is unreachable.
 */
export class RefreshingCache<Value> {
  private readonly entries: LRUCache<string, CacheEntry<Value>>;
  private readonly pendingLoads = new Map<string, Promise<Value>>();
  private readonly minVersionByTag = new LRUCache<string, number>({
    maxSize: MAX_TRACKED_TAG_COUNT,
    sizeCalculation: () => 1,
  });
  private minVersion = 0;
  private version = 0;

  constructor(private readonly options: CacheOptions<Value>) {
    this.entries = new LRUCache({
      maxSize: options.maxSize,
      sizeCalculation: ({ value }) => options.getSize?.(value) ?? 1,
    });
  }

  /** `isUsable` can refuse a cached value that has not expired. */
  async getValue(
    key: string,
    load: (previous: Value | undefined) => Promise<Value>,
    isUsable: (value: Value) => boolean = () => true,
  ): Promise<Value> {
    const entry = this.entries.get(key);
    if (entry && this.isFresh(entry) && isUsable(entry.value)) return entry.value;
    let pendingLoad = this.pendingLoads.get(key);
    if (!pendingLoad) {
      pendingLoad = this.loadValue(key, load, entry).finally(() => this.pendingLoads.delete(key));
      this.pendingLoads.set(key, pendingLoad);
    }
    return pendingLoad;
  }

  invalidateTag(tag: string): void {
    this.minVersionByTag.set(tag, ++this.version);
  }

  invalidateAll(): void {
    this.minVersion = ++this.version;
  }

  private isFresh({ value, loadedAtMs, version }: CacheEntry<Value>): boolean {
    const tagVersion = this.minVersionByTag.get(this.options.getTag?.(value) ?? '') ?? 0;
    return (
      version >= Math.max(this.minVersion, tagVersion) &&
      Date.now() - loadedAtMs < this.options.getMaxAgeMs(value)
    );
  }

  private async loadValue(
    key: string,
    load: (previous: Value | undefined) => Promise<Value>,
    previous: CacheEntry<Value> | undefined,
  ): Promise<Value> {
    const metadata = { loadedAtMs: Date.now(), version: this.version };
    const value = await load(previous?.value).catch((error: unknown) => {
      if (!previous) throw error;
      this.options.onStaleValue(error);
      return previous.value;
    });
    this.entries.set(key, { ...metadata, value });
    return value;
  }
}
