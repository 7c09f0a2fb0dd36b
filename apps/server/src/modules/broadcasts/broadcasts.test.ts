import {
  type BroadcastDetails,
  createBroadcast,
  createBroadcastPreview,
  endBroadcast,
  getBroadcast,
  getVideoPipelineStatus,
  listAuditEntries,
  rotateStreamKey,
} from '@combat/contract/admin';
import { DAY_MS } from '@combat/domain';
import { beforeEach, expect, test } from 'vitest';

import { createEventWithCard } from '../../../../../test/support/factories/events';
import { getFreePort } from '../../../../../test/support/ports';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { enqueueJob } from '../../jobs/enqueue-job';
import { findLastMediaSegment } from '../media';
import { getControlPassword, getFeedUrl } from './ingest-access';
import { acquireLease, LEASE_DURATION_MS, LeaseLostError, releaseLease } from './leases';
import { Recording } from './recording';

const SEGMENT = { durationMs: 1000, contents: { '720p': Buffer.from('media') } };

const server = await setUpTestServer({
  environment: {
    MEDIAMTX_API_URL: `http://127.0.0.1:${await getFreePort()}`,
    FFMPEG_PATH: 'absent-ffmpeg',
    FFPROBE_PATH: process.execPath,
  },
  // Nothing listens at MEDIAMTX_API_URL, so each job that disconnects an encoder fails.
  dependencies: { errorReporter: { reportError: () => undefined } },
});
const { context, database } = server;
const editor = await server.createUser({ staffRole: 'editor' });

beforeEach(async () => {
  await database.deleteFrom('broadcasts').execute();
});

function createWeighIn() {
  return editor.call(createBroadcast, { body: { name: 'Weigh-in' } });
}

function getPassword(url = '') {
  return String(url.split('pass=')[1]);
}

async function isAllowed({ id }: BroadcastDetails, action: string, password: string) {
  const json = { action, path: `live/${id}`, password };
  return (await server.fetch('/internal/ingest-access', { json })).ok;
}

async function openRecording() {
  const broadcast = await acquireLease(database, []);
  return broadcast && Recording.open(context, broadcast, new AbortController().signal);
}

test('the audit log records who previewed a broadcast', async () => {
  const admin = await server.createUser({ staffRole: 'admin' });
  const { id } = await createWeighIn();

  await editor.call(createBroadcastPreview, { params: { id } });

  expect((await admin.call(listAuditEntries, { query: { q: 'Preview' } })).items).toMatchObject([
    { actorEmail: editor.email, targetId: id },
  ]);
});

test('names the program that the server lacks', async () => {
  expect(await editor.call(getVideoPipelineStatus)).toEqual({
    missingPrograms: ['absent-ffmpeg'],
    hasIngestServer: true,
  });
});

test('one broadcast feeds every segment of its event, and an event has one at a time', async () => {
  const { id: eventId, name } = await createEventWithCard(server);
  const broadcast = await editor.call(createBroadcast, { body: { eventId } });

  expect(broadcast.name).toBe(name);
  const streams = await database
    .selectFrom('videos')
    .select('assetId')
    .where('eventId', '=', eventId)
    .execute();
  expect(streams).toEqual(Array(3).fill({ assetId: broadcast.assetId }));
  await expect(editor.call(createBroadcast, { body: { eventId } })).rejects.toThrow('eventId');
  await expect(editor.call(createBroadcast, { body: {} })).rejects.toThrow('name');
});

test('each password permits one action on one broadcast', async () => {
  const [broadcast, otherBroadcast] = [await createWeighIn(), await createWeighIn()];
  const passwords = {
    publish: getPassword(broadcast.ingest?.rtmpStreamKey),
    read: getPassword(getFeedUrl(context.config, broadcast.id)),
    api: getControlPassword(context.config),
    none: '',
  };
  for (const [permittedAction, password] of Object.entries(passwords)) {
    for (const action of ['publish', 'read', 'api', 'playback']) {
      expect(await isAllowed(broadcast, action, password)).toBe(action === permittedAction);
    }
  }
  expect(await isAllowed(otherBroadcast, 'publish', passwords.publish)).toBe(false);
  expect(await isAllowed(otherBroadcast, 'read', passwords.read)).toBe(false);
});

test('a stream key stops working when it is replaced or its broadcast ends', async () => {
  const broadcast = await createWeighIn();
  const canPublish = ({ ingest }: BroadcastDetails) =>
    isAllowed(broadcast, 'publish', getPassword(ingest?.rtmpStreamKey));

  const rotated = await editor.call(rotateStreamKey, { params: broadcast });
  expect([await canPublish(broadcast), await canPublish(rotated)]).toEqual([false, true]);

  await editor.call(endBroadcast, { params: broadcast });
  expect(await canPublish(rotated)).toBe(false);
});

test('one of many workers gets the lease, and a released lease is free at once', async () => {
  await createWeighIn();
  const attempts = await Promise.all(Array.from({ length: 6 }, () => acquireLease(database, [])));
  const leases = attempts.filter((lease) => lease !== undefined);
  expect(leases).toHaveLength(1);

  await releaseLease(database, leases[0]!);
  expect(await acquireLease(database, [])).toBeDefined();
});

test('a worker cannot append after a takeover, nor its successor after the end', async () => {
  const broadcast = await createWeighIn();
  const first = await openRecording();
  await first?.appendSegment(SEGMENT, { source: 'feed', discontinuityAtMs: Date.now() });

  await server.advanceTime(LEASE_DURATION_MS);
  const second = await openRecording();
  await expect(first?.appendSegment(SEGMENT, { source: 'feed' })).rejects.toThrow(LeaseLostError);
  await second?.appendSegment(SEGMENT, { source: 'slate', discontinuityAtMs: Date.now() });
  expect(await editor.call(getBroadcast, { params: broadcast })).toMatchObject({
    status: 'signal_lost',
  });

  await editor.call(endBroadcast, { params: broadcast });
  await expect(second?.appendSegment(SEGMENT, { source: 'feed' })).rejects.toThrow(LeaseLostError);
  expect(await findLastMediaSegment(database, broadcast.assetId)).toMatchObject({
    sequence: 1,
    discontinuitySequence: 1,
  });
});

test('a broadcast that staff left open ends a day after its event', async () => {
  const pastEvent = await createEventWithCard(server, {
    startsAt: new Date(Date.now() - 2 * DAY_MS),
  });
  const broadcasts = [
    await editor.call(createBroadcast, { body: { eventId: pastEvent.id } }),
    await editor.call(createBroadcast, {
      body: { eventId: (await createEventWithCard(server)).id },
    }),
    await createWeighIn(),
  ];

  await enqueueJob(database, 'endAbandonedBroadcasts', {});
  await server.runDueJobs();

  const results = await Promise.all(
    broadcasts.map((params) => editor.call(getBroadcast, { params })),
  );
  expect(results.map(({ status }) => status === 'ended')).toEqual([true, false, false]);
});
