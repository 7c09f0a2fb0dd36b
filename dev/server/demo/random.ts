import { hash } from 'node:crypto';

/** Returns an integer below `limit` that depends only on `key`, so that the demo is reproducible. */
export function getStableInteger(key: string, limit: number): number {
  return hash('sha1', key, 'buffer').readUInt32BE() % limit;
}

/** Wraps around the end of `items`, which must not be empty. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Returns an integer from `min` to `max` inclusive that depends only on `key`. */
export function getStableIntegerInRange(key: string, min: number, max: number): number {
  return min + getStableInteger(key, max - min + 1);
}

/** Returns an item that depends only on `key`. `items` must not be empty. */
export function getStableItem<Item>(items: readonly Item[], key: string): Item {
  return getCyclicItem(items, getStableInteger(key, items.length));
}
