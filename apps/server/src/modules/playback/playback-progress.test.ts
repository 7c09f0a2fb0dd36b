import { randomUUID } from 'node:crypto';

import { listPlaybackProgress, savePlaybackProgress } from '@combat/contract';
import { expect, test } from 'vitest';

import { createPlayableVideo } from '../../../../../test/support/factories/videos';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();

test('an account keeps its own latest position in each video', async () => {
  const { id: videoId } = await createPlayableVideo(server, { durationSec: 300 });
  const [fan, otherFan] = [await server.createUser(), await server.createUser()];

  for (const positionSec of [90, 40])
    await fan.call(savePlaybackProgress, { params: { videoId }, body: { positionSec } });

  expect((await fan.call(listPlaybackProgress, { query: {} })).items).toMatchObject([
    { videoId, positionSec: 40, durationSec: 300 },
  ]);
  expect((await otherFan.call(listPlaybackProgress, { query: {} })).items).toEqual([]);
});

test('a position in an unknown video is refused, naming the field', async () => {
  const fan = await server.createUser();

  await expect(
    fan.call(savePlaybackProgress, { params: { videoId: randomUUID() }, body: { positionSec: 9 } }),
  ).rejects.toMatchObject({ status: 400, fields: { videoId: expect.any(String) } });
});
