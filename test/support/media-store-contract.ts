import { randomBytes } from 'node:crypto';

import type { MediaStore } from '@combat/server/interfaces/media-store';
import { expect, test } from 'vitest';

import { runConcurrently } from './concurrency';

/** More than one page of an S3 listing. */
const LARGE_DIRECTORY_OBJECT_COUNT = 1005;

/** Declares the tests that every `MediaStore` adapter must pass. */
export function testMediaStoreContract(store: MediaStore) {
  test('returns the bytes that were stored last under a key', async () => {
    const content = randomBytes(2_000_000);
    await store.putObject('a/720p/0.ts', Buffer.from('replaced'));
    await store.putObject('a/720p/0.ts', content);
    expect((await store.getObject('a/720p/0.ts'))?.equals(content)).toBe(true);
  });

  test('distinguishes an empty object from an absent one', async () => {
    await store.putObject('b/empty.vtt', Buffer.alloc(0));
    expect(await store.getObject('b/empty.vtt')).toEqual(Buffer.alloc(0));
    expect(await store.getObject('b/absent.vtt')).toBeUndefined();
  });

  test('deletes a whole directory, and not one whose name starts the same', async () => {
    const getKey = (index: number) => `c/${index % 2}/${index}.ts`;
    await runConcurrently(LARGE_DIRECTORY_OBJECT_COUNT, 16, (index) =>
      store.putObject(getKey(index), Buffer.from('deleted')),
    );
    await store.putObject('c2/0.ts', Buffer.from('kept'));

    await store.deleteDirectory('c');

    await runConcurrently(LARGE_DIRECTORY_OBJECT_COUNT, 16, async (index) =>
      expect(await store.getObject(getKey(index))).toBeUndefined(),
    );
    expect(await store.getObject('c2/0.ts')).toEqual(Buffer.from('kept'));
  });

  test('deleting an absent directory succeeds', async () => {
    await expect(store.deleteDirectory('absent')).resolves.toBeUndefined();
  });
}
