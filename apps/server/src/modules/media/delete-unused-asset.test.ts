import { deleteMediaAsset, listMediaAssets } from '@combat/contract/admin';
import { expect, test } from 'vitest';

import { addCaptions, createPlayableVideo } from '../../../../../test/support/factories/videos';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { createMediaAsset, getCaptionsKey } from './media-assets';

const server = await setUpTestServer();
const admin = await server.createUser({ staffRole: 'admin' });

async function listAssets(id: string) {
  return (await admin.call(listMediaAssets, { query: { ids: [id] } })).items;
}

test('a recording is deleted with its files, once no video uses it', async () => {
  const { id: videoId, assetId } = await createPlayableVideo(server);
  await addCaptions(server, assetId, 'Round one');
  const params = { id: assetId };
  async function hasFile() {
    await server.runDueJobs();
    return (await server.context.mediaStore.getObject(getCaptionsKey(assetId, 'en'))) !== undefined;
  }

  await expect(admin.call(deleteMediaAsset, { params })).rejects.toThrow('still used by videos');
  expect([await listAssets(assetId), await hasFile()]).toMatchObject([[{ videoCount: 1 }], true]);

  await server.fetch(`/v1/admin/videos/${videoId}`, { method: 'DELETE', token: admin.token });
  await admin.call(deleteMediaAsset, { params });
  expect([await listAssets(assetId), await hasFile()]).toEqual([[], false]);
});

test('a recording that is in progress cannot be deleted', async () => {
  const params = await createMediaAsset(server.database, { name: 'Weigh-in', source: 'broadcast' });

  await expect(admin.call(deleteMediaAsset, { params })).rejects.toThrow('still in progress');
});
