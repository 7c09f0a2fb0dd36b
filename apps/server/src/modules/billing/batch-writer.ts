import { uniqBy } from 'es-toolkit';

const MAX_BATCH_SIZE = 200;

interface PendingItem<Item> {
  item: Item;
  resolve: (commit: Promise<void>) => void;
}

/**
 * Returns a function that resolves once `writeBatch` has stored its item. Items that arrive during
 * a write share the next one, so an idle server adds no delay. No batch holds a key twice.
 */
export function createBatchWriter<Item>(
  getKey: (item: Item) => string,
  writeBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  const queue = new Set<PendingItem<Item>>();

  async function drainQueue(): Promise<void> {
    while (queue.size > 0) {
      const batch = uniqBy([...queue].slice(0, MAX_BATCH_SIZE), ({ item }) => getKey(item));
      const commit = writeBatch(batch.map(({ item }) => item));
      await Promise.allSettled([commit]);
      for (const pendingItem of batch) {
        queue.delete(pendingItem);
        pendingItem.resolve(commit);
      }
    }
  }

  return (item) =>
    new Promise((resolve) => {
      queue.add({ item, resolve });
      if (queue.size === 1) void drainQueue();
    });
}
