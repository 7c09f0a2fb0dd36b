import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { testMediaStoreContract } from '../../../../test/support/media-store-contract';
import { createMediaStore } from './media-store';

const MEDIA_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'combat-media-'));
const diskStore = await createMediaStore({ MEDIA_DIRECTORY });
afterAll(() => rm(MEDIA_DIRECTORY, { recursive: true }));

testMediaStoreContract(diskStore);

test('refuses a key outside MEDIA_DIRECTORY', async () => {
  await expect(diskStore.getObject('../outside')).rejects.toThrow('outside the store');
});

test('names the variables that S3_BUCKET requires', async () => {
  await expect(createMediaStore({ MEDIA_DIRECTORY, S3_BUCKET: 'media' })).rejects.toThrow(
    /S3_REGION.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
  );
});
