import { createMediaStore } from '@combat/server/adapters/media-store';
import { afterAll, expect, test } from 'vitest';

import { testMediaStoreContract } from '../support/media-store-contract';
import { startS3Server } from '../support/s3-server';

const { environment, stop } = await startS3Server();
afterAll(stop);

testMediaStoreContract(await createMediaStore(environment));

test('a wrong secret key is an error, not an absent object', async () => {
  const store = await createMediaStore({ ...environment, S3_SECRET_ACCESS_KEY: 'wrong' });
  await expect(store.getObject('absent')).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
});
