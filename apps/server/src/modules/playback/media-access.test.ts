import { deleteMe, deleteSession } from '@combat/contract';
import { MINUTE_MS, VIDEO_ACCESS_LEVELS } from '@combat/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { advanceClock } from '../../../../../test/support/clock';
import {
  grantPpv,
  refundPurchase,
  setEntitlement,
  transferPurchases,
} from '../../../../../test/support/factories/billing';
import {
  addCaptions,
  createPlayableVideo,
  createStreamedEvent,
  createSubscriber,
} from '../../../../../test/support/factories/videos';
import {
  fetchMediaPlaylist,
  fetchStatus,
  startPlayback,
} from '../../../../../test/support/hls-client';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { TestUser } from '../../../../../test/support/test-server';
import { PLAYBACK_TOKEN_LIFETIME_MS } from './media-tokens';

const server = await setUpTestServer();
const event = await createStreamedEvent(server);
const videos = {
  free: await createPlayableVideo(server, { access: 'free', eventId: event.id }),
  subscription: await createPlayableVideo(server, { eventId: event.id }),
  ppv: await createPlayableVideo(server, { access: 'ppv', eventId: event.id }),
};

describe('opening a playback session', async () => {
  const otherEvent = await createStreamedEvent(server);
  const VIEWERS: [string, ((user: TestUser) => Promise<unknown>) | null, number[]][] = [
    ['a guest', null, [200, 401, 401]],
    ['a signed-in fan', async () => undefined, [200, 403, 403]],
    ['an active subscriber', ({ id }) => setEntitlement(server, id, 'active'), [200, 200, 403]],
    ['a subscriber in grace', ({ id }) => setEntitlement(server, id, 'grace'), [200, 200, 403]],
    ['an expired subscriber', ({ id }) => setEntitlement(server, id, 'expired'), [200, 403, 403]],
    ['the pay-per-view owner', ({ id }) => grantPpv(server, id, event), [200, 403, 200]],
    ['the owner of another event', ({ id }) => grantPpv(server, id, otherEvent), [200, 403, 403]],
  ];

  test.each(VIEWERS)(
    '%s gets the status due for each access level',
    async (_, prepare, expected) => {
      const user = prepare && (await server.createUser());
      if (user) await prepare(user);

      const responses = await Promise.all(
        VIDEO_ACCESS_LEVELS.map((access) =>
          server.fetch(`/v1/videos/${videos[access].id}/playback-sessions`, {
            method: 'POST',
            token: user?.token,
          }),
        ),
      );

      expect(responses.map((response) => response.status)).toEqual(expected);
    },
  );

  test('an upcoming stream is not started for a subscriber, and still locked for others', async () => {
    const [, prelims] = event.streams;

    await expect(startPlayback(await createSubscriber(server), prelims.id)).rejects.toMatchObject({
      code: 'not_started',
    });
    await expect(startPlayback(await server.createUser(), prelims.id)).rejects.toMatchObject({
      code: 'not_entitled',
    });
  });
});

test('no public response contains a playable URL or the id of a media asset', async () => {
  const paths = [
    '/v1/videos',
    '/v1/videos?kind=live',
    '/v1/library-rows',
    '/v1/events',
    `/v1/events/${event.id}`,
    `/v1/videos/${videos.free.id}`,
    `/v1/videos/${event.streams[2].id}`,
  ];
  for (const path of paths) {
    const text = await (await server.fetch(path)).text();
    expect(text).toContain(event.id);
    expect(text).not.toMatch(
      new RegExp(`hlsUrl|m3u8|/media/|${event.assetId}|${videos.free.assetId}`),
    );
  }
});

test('after 5 minutes the URL is refused, while its viewer can seek and switch rendition', async () => {
  const playback = await startPlayback(await createSubscriber(server), videos.subscription.id);

  await server.advanceTime(5 * MINUTE_MS);

  expect(await fetchStatus(playback.hlsUrl)).toBe(403);
  expect(playback.playlistUrls).toHaveLength(3);
  for (const playlistUrl of playback.playlistUrls) {
    const { segmentUrls } = await fetchMediaPlaylist(playlistUrl);
    expect(await fetchStatus(segmentUrls[50])).toBe(200);
  }
});

test('an altered token, the token of another video and an entry token are refused', async () => {
  const { hlsUrl, playlistUrls } = await startPlayback(server.guest, videos.free.id);
  const [, , token] = new URL(playlistUrls[0]).pathname.split('/');
  const [, , , entryToken] = new URL(hlsUrl).pathname.split('/');
  const [subject, expiry, signature] = token.split('.');
  const fetchStatuses = (grant: string) =>
    Promise.all(
      [`/media/${grant}/180p/0.ts`, `/internal/media-access/${grant}`].map((path) =>
        fetchStatus(server.url + path),
      ),
    );

  expect(await fetchStatuses(`${token}/${videos.free.id}`)).toEqual([200, 204]);
  for (const grant of [
    `${token}/${videos.ppv.id}`,
    `${entryToken}/${videos.free.id}`,
    `${token.slice(0, -1)}/${videos.free.id}`,
    `${subject}.${Number(expiry) + 1}.${signature}/${videos.free.id}`,
    `preview.${expiry}.${signature}/${videos.free.id}`,
  ]) {
    expect(await fetchStatuses(grant)).toEqual([403, 403]);
  }
});

test.each<[string, (user: TestUser, transactionId: string) => Promise<unknown>]>([
  ['a sign-out', (user) => user.call(deleteSession)],
  ['deleting the account', (user) => user.call(deleteMe)],
  ['a refund', (_, transactionId) => refundPurchase(server, transactionId)],
  [
    'a transfer',
    async (user) => transferPurchases(server, user.id, (await server.createUser()).id),
  ],
])('%s revokes the token at once', async (_, revokeAccess) => {
  const user = await server.createUser();
  const transactionId = await grantPpv(server, user.id, event);
  const playback = await startPlayback(user, videos.ppv.id);
  expect(await playback.fetchStatus()).toBe(200);

  await revokeAccess(user, transactionId);
  await server.runDueJobs();

  expect(await playback.fetchStatus()).toBe(403);
});

test('captions are listed in the multivariant playlist and served under the token', async () => {
  const video = await createPlayableVideo(server, { access: 'free' });
  await addCaptions(server, video.assetId, 'Round one');

  const { variants } = await startPlayback(server.guest, video.id);
  const [track] = variants[0].subtitles;
  const { segmentUrls } = await fetchMediaPlaylist(server.url + track.uri);

  expect(track).toMatchObject({ language: 'en', name: 'English' });
  expect(await (await fetch(segmentUrls[0])).text()).toContain('Round one');
});

test('while the database is unreachable, playback continues unless it was revoked before', async () => {
  const [subscriber, formerSubscriber] = [
    await createSubscriber(server),
    await createSubscriber(server),
  ];
  const playback = await startPlayback(subscriber, videos.subscription.id);
  const revokedPlayback = await startPlayback(formerSubscriber, videos.subscription.id);
  await setEntitlement(server, formerSubscriber.id, 'expired');
  expect(await revokedPlayback.fetchStatus()).toBe(403);

  const connect = vi
    .spyOn(server.context.pool, 'connect')
    .mockRejectedValue(new Error('ECONNREFUSED'));
  onTestFinished(() => connect.mockRestore());
  advanceClock(10 * MINUTE_MS);

  expect(await playback.fetchSegmentStatus(30)).toBe(200);
  expect(await revokedPlayback.fetchSegmentStatus(30)).toBe(403);
  expect(connect).toHaveBeenCalled();
});

test('a token expires', async () => {
  const playback = await startPlayback(server.guest, videos.free.id);

  await server.advanceTime(PLAYBACK_TOKEN_LIFETIME_MS);

  expect(await playback.fetchStatus()).toBe(403);
});
