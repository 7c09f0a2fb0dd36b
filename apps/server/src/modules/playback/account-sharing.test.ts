import { listViewerCounts } from '@combat/contract/admin';
import { MINUTE_MS, SECOND_MS } from '@combat/domain';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { createDevServer } from '../../../../../dev/server/dev-server';
import {
  createPlayableVideo,
  createStreamedEvent,
  createSubscriber,
} from '../../../../../test/support/factories/videos';
import { fetchStatus, startPlayback } from '../../../../../test/support/hls-client';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { MAX_NETWORK_COUNT } from './session-validator';
import { sampleViewerCounts } from './viewer-counts';

const environment = { TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'silent' };
const server = await setUpTestServer({ environment });
const secondServer = await createDevServer({
  environment: {
    ...environment,
    DATABASE_URL: server.context.config.DATABASE_URL,
    DATABASE_POOL_SIZE: '6',
    PORT: '0',
  },
  mediaDirectory: server.mediaDirectory,
});
const origins = [server.url, await secondServer.listen()];
afterAll(() => secondServer.close());
const video = await createPlayableVideo(server);

async function createDevices(deviceCount: number) {
  const { email } = await createSubscriber(server);
  return Promise.all(range(deviceCount).map(() => server.createUser({ email })));
}

/** Requests alternate between the two servers. */
async function fetchFromAddresses(playlistUrl: string, addresses: string[]) {
  const statuses = [];
  for (const [index, address] of addresses.entries()) {
    const url = origins[index % 2] + new URL(playlistUrl).pathname;
    statuses.push(await fetchStatus(url, { headers: { 'x-forwarded-for': address } }));
  }
  return statuses;
}

test('of twelve devices that start at once on two servers, three play', async () => {
  const statuses = await Promise.all(
    (await createDevices(12)).map(({ token }, index) =>
      fetchStatus(`${origins[index % 2]}/v1/videos/${video.id}/playback-sessions`, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
      }),
    ),
  );

  expect(statuses.sort()).toEqual([...Array(3).fill(200), ...Array(9).fill(409)]);
});

test('a fourth device takes over from the one that started first', async () => {
  const devices = await createDevices(4);
  const playbacks = [];
  for (const device of devices.slice(0, 3)) {
    playbacks.push(await startPlayback(device, video.id));
    await server.advanceTime(SECOND_MS);
  }
  await expect(startPlayback(devices[3], video.id)).rejects.toMatchObject({ code: 'device_limit' });

  playbacks.push(await startPlayback(devices[3], video.id, { shouldTakeOver: true }));
  await server.context.changes.flush();

  expect(await Promise.all(playbacks.map((playback) => playback.fetchStatus()))).toEqual([
    403, 200, 200, 200,
  ]);
  await expect(startPlayback(devices[0], video.id)).rejects.toMatchObject({ code: 'device_limit' });
  await expect(startPlayback(devices[1], video.id)).resolves.toBeDefined();
});

test('a device that is idle for a minute stops counting, and cannot resume beyond the limit', async () => {
  const [idleDevice, ...otherDevices] = await createDevices(4);
  const idlePlayback = await startPlayback(idleDevice, video.id);

  await server.advanceTime(MINUTE_MS);
  for (const device of otherDevices) await startPlayback(device, video.id);
  expect(await idlePlayback.fetchStatus()).toBe(403);

  await server.advanceTime(MINUTE_MS);
  expect(await idlePlayback.fetchStatus()).toBe(200);
});

test('a token used from a sixth network within a minute is revoked for every network', async () => {
  const playback = await startPlayback(await createSubscriber(server), video.id);
  const addresses = range(MAX_NETWORK_COUNT).map((index) => `2001:db8:${index}::1`);

  expect(await fetchFromAddresses(playback.playlistUrls[0], addresses)).toEqual([
    200, 200, 200, 200, 403,
  ]);
  await secondServer.context.changes.flush();
  expect(await fetchFromAddresses(playback.playlistUrls[0], addresses.slice(0, 2))).toEqual([
    403, 403,
  ]);
});

test('a fan who keeps changing networks and addresses is never interrupted', async () => {
  const { playlistUrls } = await startPlayback(await createSubscriber(server), video.id);

  for (const minute of range(4)) {
    const addresses = range(6).flatMap((host) => [
      `10.0.${minute}.${host}`,
      `2001:db8:${minute}:${host}::1`,
    ]);
    expect(new Set(await fetchFromAddresses(playlistUrls[0], addresses))).toEqual(new Set([200]));
    await server.advanceTime(MINUTE_MS);
  }
});

test('the viewer chart counts each device that played within the minute once', async () => {
  const event = await createStreamedEvent(server);
  const [phone, tablet] = await createDevices(2);
  for (const device of [phone, phone, tablet]) await startPlayback(device, event.streams[2].id);

  await sampleViewerCounts(server.database);
  await server.advanceTime(MINUTE_MS);
  await sampleViewerCounts(server.database);

  const editor = await server.createUser({ staffRole: 'editor' });
  const { points } = await editor.call(listViewerCounts, { params: { id: event.id } });
  expect(points.map((point) => point.viewerCount)).toEqual([2, 0]);
});
