import { getVideo, listVideos } from '@combat/contract';
import { removeBoutResult, setEventStatus } from '@combat/contract/admin';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { grantPpv } from '../../../../../test/support/factories/billing';
import { editSegment, postResult } from '../../../../../test/support/factories/events';
import {
  advanceBroadcast,
  createStreamedEvent,
  createSubscriber,
  editVideo,
  startBoutAsStaff,
} from '../../../../../test/support/factories/videos';
import { startPlayback } from '../../../../../test/support/hls-client';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { endMediaAsset } from '../media';
import { setEventStream } from './sync-event-videos';

const MAIN_CARD_OFFSET_MS = 4 * HOUR_MS;

const server = await setUpTestServer();

function fetchVideo({ id }: { id: string }) {
  return server.guest.call(getVideo, { params: { id } });
}

async function listFights(eventId: string) {
  return (await server.guest.call(listVideos, { query: { eventId, kind: 'fight' } })).items;
}

async function runBout(bout: { id: string; redFighterId: string }, durationMs: number) {
  await startBoutAsStaff(server, bout.id);
  await advanceBroadcast(server, durationMs);
  await postResult(server, bout.id, { winnerId: bout.redFighterId, method: 'ko_tko' });
}

/** The first media segment that contains a frame from `time` or later. */
async function findSequenceAt(assetId: string, time: Date | string) {
  const { sequence } = await server.database
    .selectFrom('mediaSegments')
    .select('sequence')
    .where('assetId', '=', assetId)
    .where('startsAt', '<=', new Date(time))
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return sequence;
}

/** Allows for media segment boundaries and for the real time that a slow machine adds. */
function matchApproximateSec(expectedSec: number) {
  return expect.closeTo(expectedSec, -1.6);
}

test('a subscriber’s token stops where the pay-per-view starts, without a click from staff', async () => {
  // The odd second puts the boundary inside a media segment.
  const event = await createStreamedEvent(server, { elapsedMs: MAIN_CARD_OFFSET_MS - MINUTE_MS });
  const broadcastAt = addMs(event.segments[0].broadcastAt, SECOND_MS).toISOString();
  await editSegment(server, event.segments[0], { broadcastAt });
  const [mainCard, prelims] = event.streams;
  const playback = await startPlayback(await createSubscriber(server), prelims.id);
  expect(await playback.fetchPlaylist()).toMatchObject({ endlist: false });

  await advanceBroadcast(server, 3 * MINUTE_MS);

  const boundary = await findSequenceAt(event.assetId, broadcastAt);
  const playlist = await playback.fetchPlaylist();
  expect(playlist.endlist).toBe(true);
  expect(playlist.segments.at(-1)?.uri).toBe(`${boundary - 1}.ts`);
  expect(
    await Promise.all([boundary - 1, boundary, boundary + 9, 0].map(playback.fetchSegmentStatus)),
  ).toEqual([200, 403, 403, 403]);
  expect(await fetchVideo(prelims)).toMatchObject({
    kind: 'replay',
    durationSec: 7200,
    nextVideo: { id: mainCard.id, access: 'ppv' },
  });

  const buyer = await server.createUser();
  await grantPpv(server, buyer.id, event);
  expect(await (await startPlayback(buyer, mainCard.id)).fetchSegmentStatus(boundary + 9)).toBe(
    200,
  );
});

test('starting the pay-per-view early ends the prelims at that moment', async () => {
  const event = await createStreamedEvent(server, { elapsedMs: 3 * HOUR_MS });
  const playback = await startPlayback(await createSubscriber(server), event.streams[1].id);

  await runBout(event.bouts[0], MINUTE_MS);

  const [fight] = await listFights(event.id);
  expect(fight.access).toBe('ppv');
  expect(
    await playback.fetchSegmentStatus(await findSequenceAt(event.assetId, fight.startsAt)),
  ).toBe(403);
});

test('a prelim fight that overruns, or that staff extend, contains no pay-per-view media', async () => {
  const event = await createStreamedEvent(server, {
    elapsedMs: MAIN_CARD_OFFSET_MS - 2 * MINUTE_MS,
  });
  await runBout(event.bouts[1], 5 * MINUTE_MS);
  const [fight] = await listFights(event.id);

  const response = await editVideo(server, 'editor', fight.id, { endOffsetSec: 600 });
  await advanceBroadcast(server, 10 * MINUTE_MS);

  const playback = await startPlayback(await createSubscriber(server), fight.id);
  const boundary = await findSequenceAt(event.assetId, event.segments[0].broadcastAt);
  expect(response.status).toBe(200);
  expect(await Promise.all([boundary - 1, boundary].map(playback.fetchSegmentStatus))).toEqual([
    200, 403,
  ]);
});

test('a bout becomes a chapter and a video, whose boundaries staff can move', async () => {
  const event = await createStreamedEvent(server, { elapsedMs: 5 * MINUTE_MS });
  const [stream, bout] = [event.streams[2], event.bouts[2]];
  await runBout(bout, 10 * MINUTE_MS);
  await advanceBroadcast(server, 5 * MINUTE_MS);

  const [fight] = await listFights(event.id);
  expect(fight).toMatchObject({
    boutId: bout.id,
    access: 'subscription',
    durationSec: matchApproximateSec(600),
  });
  expect((await fetchVideo(stream)).chapters).toMatchObject([
    { boutId: bout.id, startSec: matchApproximateSec(300), endSec: matchApproximateSec(900) },
  ]);

  await editVideo(server, 'editor', fight.id, { startOffsetSec: -120, endOffsetSec: 60 });
  expect(await listFights(event.id)).toMatchObject([
    { id: fight.id, durationSec: matchApproximateSec(780) },
  ]);
  expect((await fetchVideo(stream)).chapters).toMatchObject([
    { startSec: matchApproximateSec(180), endSec: matchApproximateSec(960) },
  ]);

  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(removeBoutResult, { params: { id: bout.id } });
  expect(await listFights(event.id)).toEqual([]);
  expect((await fetchVideo(stream)).chapters).toMatchObject([{ endSec: null }]);
});

test('positions omit a gap in the feed, and a rewindable playlist starts at the beginning', async () => {
  const event = await createStreamedEvent(server, { elapsedMs: 5 * MINUTE_MS });
  // The demo feed fills only the last 20 minutes of this hour.
  await advanceBroadcast(server, HOUR_MS);
  await startBoutAsStaff(server, event.bouts[2].id);

  const playback = await startPlayback(await createSubscriber(server), event.streams[2].id, {
    isRewindable: true,
  });

  expect(await playback.fetchPlaylist()).toMatchObject({ mediaSequenceBase: 0, endlist: false });
  expect(playback.durationSec).toEqual(matchApproximateSec(25 * 60));
  expect((await fetchVideo(event.streams[2])).chapters).toMatchObject([
    { startSec: matchApproximateSec(25 * 60) },
  ]);
});

test('at the library release a pay-per-view opens to subscribers, and its buyers keep it', async () => {
  const event = await createStreamedEvent(server, {
    elapsedMs: MAIN_CARD_OFFSET_MS,
    libraryReleaseAt: addMs(Date.now(), DAY_MS),
  });
  const [subscriber, buyer] = [await createSubscriber(server), await server.createUser()];
  await grantPpv(server, buyer.id, event);
  await runBout(event.bouts[0], MINUTE_MS);
  const [fight] = await listFights(event.id);
  await expect(startPlayback(subscriber, fight.id)).rejects.toMatchObject({ status: 403 });

  await server.advanceTime(DAY_MS);

  for (const viewer of [subscriber, buyer])
    expect(await (await startPlayback(viewer, fight.id)).fetchStatus()).toBe(200);
  await expect(startPlayback(buyer, event.streams[1].id)).rejects.toMatchObject({ status: 403 });
});

test('a TV segment has no video for fans until the library release', async () => {
  const event = await createStreamedEvent(server, {
    elapsedMs: 3 * HOUR_MS,
    libraryReleaseAt: addMs(Date.now(), DAY_MS),
  });
  await editSegment(server, event.segments[1], { channel: 'tv', broadcasterName: 'Arena TV' });
  await runBout(event.bouts[1], MINUTE_MS);

  expect(await listFights(event.id)).toEqual([]);
  await expect(
    startPlayback(await createSubscriber(server), event.streams[1].id),
  ).rejects.toMatchObject({ status: 404 });

  await server.advanceTime(DAY_MS);
  expect(await listFights(event.id)).toMatchObject([{ access: 'subscription' }]);
});

test('finishing the event makes the replay, and undoing that resumes the stream', async () => {
  const event = await createStreamedEvent(server, { elapsedMs: 5 * MINUTE_MS });
  const editor = await server.createUser({ staffRole: 'editor' });
  const setStatus = (status: 'live' | 'completed') =>
    editor.call(setEventStatus, { params: { id: event.id }, body: { status } });
  await server.database
    .updateTable('bouts')
    .set({ status: 'cancelled' })
    .where('eventId', '=', event.id)
    .execute();

  await setStatus('completed');
  expect(
    (await server.guest.call(listVideos, { query: { eventId: event.id } })).items,
  ).toMatchObject([{ kind: 'replay', durationSec: matchApproximateSec(300) }]);
  await expect(fetchVideo(event.streams[0])).rejects.toMatchObject({ status: 404 });

  await setStatus('live');
  expect(await fetchVideo(event.streams[2])).toMatchObject({ kind: 'live', durationSec: null });
});

test('the end of the feed ends the playlist and makes the replay', async () => {
  const event = await createStreamedEvent(server);
  const playback = await startPlayback(await createSubscriber(server), event.streams[2].id);

  await endMediaAsset(server.database, event.assetId);
  await server.runDueJobs();

  expect(await playback.fetchPlaylist()).toMatchObject({ endlist: true });
  expect(await fetchVideo(event.streams[2])).toMatchObject({ kind: 'replay' });
});

test('two events cannot share a feed', async () => {
  const [first, second] = [await createStreamedEvent(server), await createStreamedEvent(server)];

  await expect(
    server.database
      .transaction()
      .execute((transaction) => setEventStream(transaction, second.id, first.assetId)),
  ).rejects.toMatchObject({ fields: { assetId: expect.any(String) } });
});
