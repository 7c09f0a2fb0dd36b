import { createPlaybackSession, getPlaybackStatus } from '@combat/contract';
import { MINUTE_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { refundPurchase, setEntitlement } from '../../../../../test/support/factories/billing';
import { postResult } from '../../../../../test/support/factories/events';
import {
  advanceBroadcast,
  createStreamedEvent,
  createSubscriber,
  startBoutAsStaff,
} from '../../../../../test/support/factories/videos';
import { startPlayback } from '../../../../../test/support/hls-client';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { REVALIDATION_INTERVAL_MS } from './session-validator';

const server = await setUpTestServer();

async function watchLiveStream({ hasLiveBout }: { hasLiveBout: boolean }) {
  const { streams, bouts } = await createStreamedEvent(server);
  if (hasLiveBout) await startBoutAsStaff(server, bouts[2].id);
  const subscriber = await createSubscriber(server);
  const playback = await startPlayback(subscriber, streams[2].id);
  const getStatus = async () =>
    (await subscriber.call(getPlaybackStatus, { params: { id: playback.id } })).status;
  return { bout: bouts[2], stream: streams[2], subscriber, playback, getStatus };
}

test('after an expiry the bout in progress can be finished, but no new play starts', async () => {
  const { bout, stream, subscriber, playback, getStatus } = await watchLiveStream({
    hasLiveBout: true,
  });
  expect(await getStatus()).toBe('active');

  await setEntitlement(server, subscriber.id, 'expired');
  await advanceBroadcast(server, 15 * MINUTE_MS);

  expect(await getStatus()).toBe('finishing_bout');
  expect(await playback.fetchStatus()).toBe(200);
  await expect(startPlayback(subscriber, stream.id)).rejects.toMatchObject({ status: 403 });

  await postResult(server, bout.id, { winnerId: bout.redFighterId, method: 'decision' });
  await advanceBroadcast(server, REVALIDATION_INTERVAL_MS);

  expect(await getStatus()).toBe('ended');
  expect(await playback.fetchStatus()).toBe(403);
});

test('only the device that is finishing a bout can reload its stream, and only until the bout ends', async () => {
  const { bout, stream, subscriber, playback } = await watchLiveStream({ hasLiveBout: true });
  const otherDevice = await server.createUser({ email: subscriber.email });
  const otherStream = (await createStreamedEvent(server)).streams[2];
  const reloadStream = (viewer: typeof subscriber, id: string) =>
    viewer.call(createPlaybackSession, {
      params: { id },
      body: { previousSessionId: playback.id, isRewindable: true },
    });
  await setEntitlement(server, subscriber.id, 'expired');

  const { id, hlsUrl } = await reloadStream(subscriber, stream.id);
  expect([id, (await fetch(hlsUrl)).status]).toEqual([playback.id, 200]);
  await expect(reloadStream(otherDevice, stream.id)).rejects.toMatchObject({ status: 403 });
  await expect(reloadStream(subscriber, otherStream.id)).rejects.toMatchObject({ status: 403 });

  await postResult(server, bout.id, { winnerId: bout.redFighterId, method: 'decision' });
  await expect(reloadStream(subscriber, stream.id)).rejects.toMatchObject({ status: 403 });
});

test('a bout that staff never end extends playback by 40 minutes', async () => {
  const { subscriber, playback } = await watchLiveStream({ hasLiveBout: true });
  await setEntitlement(server, subscriber.id, 'expired');

  await advanceBroadcast(server, 39 * MINUTE_MS);
  expect(await playback.fetchStatus()).toBe(200);

  await advanceBroadcast(server, MINUTE_MS);
  expect(await playback.fetchStatus()).toBe(403);
});

test('an expiry between bouts ends playback, also when the next bout starts before the check', async () => {
  const { bout, subscriber, playback, getStatus } = await watchLiveStream({ hasLiveBout: false });

  await setEntitlement(server, subscriber.id, 'expired');
  expect(await getStatus()).toBe('ended');

  await advanceBroadcast(server, MINUTE_MS);
  await startBoutAsStaff(server, bout.id);
  expect(await playback.fetchStatus()).toBe(403);
});

test('a refunded subscription does not get the rest of the bout', async () => {
  const { subscriber, playback } = await watchLiveStream({ hasLiveBout: true });
  const period = await server.database
    .selectFrom('storeTransactions')
    .select('id')
    .where('userId', '=', subscriber.id)
    .executeTakeFirstOrThrow();

  await refundPurchase(server, period.id);

  expect(await playback.fetchStatus()).toBe(403);
});

test('another account learns nothing from the id of a playback session', async () => {
  const { playback } = await watchLiveStream({ hasLiveBout: false });
  const otherUser = await server.createUser();

  expect(await otherUser.call(getPlaybackStatus, { params: { id: playback.id } })).toEqual({
    status: 'ended',
  });
});
