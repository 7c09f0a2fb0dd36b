import { randomUUID } from 'node:crypto';

import { startBout } from '@combat/contract/admin';
import { addMs, MINUTE_MS, SECOND_MS } from '@combat/domain';
import { attachCaptions, endMediaAsset, getCaptionsKey } from '@combat/server/modules/media';
import { createVideo, setEventStream } from '@combat/server/modules/videos';
import { memoize } from 'es-toolkit';

import { appendClip, createClipAsset, storeClip } from '../../../dev/server/demo/clip';
import { extendDemoFeeds } from '../../../dev/server/demo/live-source';
import { advanceClock } from '../clock';
import type { TestServer, TestStorage } from '../test-server';
import { setEntitlement } from './billing';
import { createEventWithCard, createPromotion } from './events';

const storeClipOnce = memoize(storeClip);

/** Creates a published library video with real media. The default needs a subscription. */
export async function createPlayableVideo(
  server: TestStorage,
  {
    durationSec = 120,
    ...values
  }: Partial<Parameters<typeof createVideo>[1]> & { durationSec?: number } = {},
) {
  const { database, mediaStore, changes } = server.context;
  const title = values.title ?? `Video ${randomUUID().slice(0, 8)}`;
  await storeClipOnce(mediaStore);
  const assetId = await createClipAsset(database, { name: title, source: 'upload' });
  const endMs = Date.now();
  await appendClip(database, assetId, { startMs: endMs - durationSec * SECOND_MS, endMs });
  await endMediaAsset(database, assetId);
  const promotionId = values.promotionId ?? (await createPromotion(server)).id;
  const id = await database
    .transaction()
    .execute((transaction) =>
      createVideo(transaction, { kind: 'fight', assetId, ...values, title, promotionId }),
    );
  await changes.flush();
  return { id, title, assetId, promotionId };
}

/**
 * Creates the card of `createEventWithCard`, `elapsedMs` into its broadcast, with one feed for all
 * segments. `streams` is in the order of `segments`.
 */
export async function createStreamedEvent(
  server: TestServer,
  {
    elapsedMs = 5 * MINUTE_MS,
    ...values
  }: Parameters<typeof createEventWithCard>[1] & { elapsedMs?: number } = {},
) {
  const { database, mediaStore, changes } = server.context;
  await storeClipOnce(mediaStore);
  const startsAt = addMs(Date.now(), -elapsedMs);
  const status = elapsedMs >= 0 ? 'live' : 'scheduled';
  const event = await createEventWithCard(server, { startsAt, status, ...values });
  const assetId = await createClipAsset(database, { name: event.name, source: 'broadcast' });
  await appendClip(database, assetId, { startMs: startsAt.getTime(), endMs: Date.now() });
  await database
    .transaction()
    .execute((transaction) => setEventStream(transaction, event.id, assetId));
  await changes.flush();
  const streams = await database
    .selectFrom('videos')
    .selectAll()
    .where('eventId', '=', event.id)
    .orderBy('startsAt', 'desc')
    .execute();
  return { ...event, assetId, streams };
}

/** Like `server.advanceTime`, with the feeds of `createStreamedEvent` running meanwhile. */
export async function advanceBroadcast(server: TestServer, durationMs: number) {
  advanceClock(durationMs);
  await extendDemoFeeds(server.database);
  await server.runDueJobs();
}

export async function createSubscriber(server: TestServer) {
  const subscriber = await server.createUser();
  await setEntitlement(server, subscriber.id, 'active');
  return subscriber;
}

export async function startBoutAsStaff(server: TestServer, boutId: string) {
  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(startBout, { params: { id: boutId } });
}

/** Adds one cue that lasts for the first hour. */
export async function addCaptions(server: TestServer, assetId: string, text: string) {
  const content = `WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:133200,LOCAL:00:00:00.000\n\n00:00:00.000 --> 01:00:00.000\n${text}\n`;
  await server.context.mediaStore.putObject(getCaptionsKey(assetId, 'en'), Buffer.from(content));
  await attachCaptions(server.database, assetId, { language: 'en', label: 'English' });
  await server.runDueJobs();
}

/** Saves `changes` as the console's form does, and returns the response. */
export async function editVideo(
  server: TestServer,
  staffRole: 'admin' | 'editor',
  videoId: string,
  changes: object,
) {
  const { token } = await server.createUser({ staffRole });
  const path = `/v1/admin/videos/${videoId}`;
  const record = (await (await server.fetch(path, { token })).json()) as object;
  return server.fetch(path, { token, method: 'PUT', json: { ...record, ...changes } });
}
