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

type ValueLoader<Value> = (previous: Value | undefined) => Promise<Value>;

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
  private readonly pendingLoads = new Map<string, Promise<CacheEntry<Value>>>();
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
    load: ValueLoader<Value>,
    isUsable: (value: Value) => boolean = () => true,
  ): Promise<Value> {
    const entry = this.entries.get(key);
    if (entry && this.isFresh(entry) && isUsable(entry.value)) return entry.value;
    // A load that began before this call can predate what the caller needs.
    const earlierLoad = this.pendingLoads.get(key);
    const loaded = earlierLoad && (await earlierLoad);
    if (loaded && this.isValid(loaded) && isUsable(loaded.value)) return loaded.value;
    return (await (this.pendingLoads.get(key) ?? this.startLoad(key, load))).value;
  }

  invalidateTag(tag: string): void {
    this.minVersionByTag.set(tag, ++this.version);
  }

  invalidateAll(): void {
    this.minVersion = ++this.version;
  }

  private isValid({ value, version }: CacheEntry<Value>): boolean {
    const tagVersion = this.minVersionByTag.get(this.options.getTag?.(value) ?? '') ?? 0;
    return version >= Math.max(this.minVersion, tagVersion);
  }

  private isFresh(entry: CacheEntry<Value>): boolean {
    return (
      this.isValid(entry) && Date.now() - entry.loadedAtMs < this.options.getMaxAgeMs(entry.value)
    );
  }

  private startLoad(key: string, load: ValueLoader<Value>): Promise<CacheEntry<Value>> {
    const pendingLoad = this.loadEntry(key, load).finally(() => this.pendingLoads.delete(key));
    this.pendingLoads.set(key, pendingLoad);
    return pendingLoad;
  }

  private async loadEntry(key: string, load: ValueLoader<Value>): Promise<CacheEntry<Value>> {
    const previous = this.entries.get(key);
    const loadedAtMs = Date.now();
    const { version } = this;
    const value = await load(previous?.value).catch((error: unknown) => {
      if (!previous) throw error;
      this.options.onStaleValue(error);
      return previous.value;
    });
    const entry = { value, loadedAtMs, version };
    this.entries.set(key, entry);
    return entry;
  }
}
