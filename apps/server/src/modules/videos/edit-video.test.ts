import { getVideo } from '@combat/contract';
import {
  createVideoPreview,
  getAdminEvent,
  listAuditEntries,
  updateEvent,
} from '@combat/contract/admin';
import { addMs, HOUR_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { createEventWithCard } from '../../../../../test/support/factories/events';
import {
  createPlayableVideo,
  createStreamedEvent,
  editVideo,
} from '../../../../../test/support/factories/videos';
import { fetchStatus, startPlayback } from '../../../../../test/support/hls-client';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const event = await createStreamedEvent(server);

async function expectFieldError(response: Response, field: string) {
  expect(await response.json()).toMatchObject({
    error: { fields: { [field]: expect.any(String) } },
  });
}

test('only an admin changes an access level', async () => {
  const { id } = await createPlayableVideo(server);

  expect((await editVideo(server, 'editor', id, { access: 'free' })).status).toBe(403);
  await expect(startPlayback(server.guest, id)).rejects.toMatchObject({ status: 401 });

  await editVideo(server, 'admin', id, { access: 'free' });
  expect(await (await startPlayback(server.guest, id)).fetchStatus()).toBe(200);
});

test('a free video cannot be pointed at an event’s feed or at a paid upload', async () => {
  const freeVideo = await createPlayableVideo(server, { access: 'free' });

  for (const { assetId } of [event, await createPlayableVideo(server)])
    await expectFieldError(await editVideo(server, 'editor', freeVideo.id, { assetId }), 'assetId');
});

test('only an admin gives the media of a pay-per-view video to other fans, also after its deletion', async () => {
  const { id, assetId } = await createPlayableVideo(server, { access: 'ppv', eventId: event.id });
  const freeVideo = await createPlayableVideo(server, { access: 'free' });
  const otherEvent = await createEventWithCard(server);
  expect((await editVideo(server, 'editor', id, { eventId: otherEvent.id })).status).toBe(403);

  const { token } = await server.createUser({ staffRole: 'editor' });
  await server.fetch(`/v1/admin/videos/${id}`, { token, method: 'DELETE' });

  expect((await editVideo(server, 'editor', freeVideo.id, { assetId })).status).toBe(403);
  expect((await editVideo(server, 'admin', freeVideo.id, { assetId })).status).toBe(200);
});

test('an editor who detaches an event’s feed can attach it to that event only', async () => {
  const { id, assetId } = await createStreamedEvent(server);
  const freeVideo = await createPlayableVideo(server, { access: 'free' });
  const otherEvent = await createEventWithCard(server);
  const editor = await server.createUser({ staffRole: 'editor' });
  async function setStreams(eventId: string, streamAssetId: string | null) {
    const params = { id: eventId };
    const saved = await editor.call(getAdminEvent, { params });
    const segments = saved.segments.map((segment) => ({ ...segment, streamAssetId }));
    return editor.call(updateEvent, { params, body: { ...saved, segments } });
  }

  await setStreams(id, null);

  expect((await editVideo(server, 'editor', freeVideo.id, { assetId })).status).toBe(403);
  await expect(setStreams(otherEvent.id, assetId)).rejects.toMatchObject({ status: 403 });
  expect((await setStreams(id, assetId)).segments[2]?.streamAssetId).toBe(assetId);
});

test('a stream’s access level and range follow the card, also for an admin', async () => {
  for (const [field, value] of Object.entries({ access: 'free', endOffsetSec: 60 }))
    await expectFieldError(
      await editVideo(server, 'admin', event.streams[1].id, { [field]: value }),
      field,
    );
});

test('a video links only to a bout of its own event', async () => {
  const { id } = await createPlayableVideo(server);
  const boutId = event.bouts[0].id;

  await expectFieldError(await editVideo(server, 'editor', id, { boutId }), 'boutId');
  expect((await editVideo(server, 'editor', id, { boutId, eventId: event.id })).status).toBe(200);
});

test('trimming an upload shortens it and closes the media that was cut', async () => {
  const { id } = await createPlayableVideo(server, { access: 'free', durationSec: 120 });

  await editVideo(server, 'editor', id, { startOffsetSec: 10, endOffsetSec: -30 });

  const { fetchSegmentStatus } = await startPlayback(server.guest, id);
  expect(await server.guest.call(getVideo, { params: { id } })).toMatchObject({ durationSec: 80 });
  expect(await Promise.all([4, 5, 44, 45].map(fetchSegmentStatus))).toEqual([403, 200, 200, 403]);
});

test('hiding a video stops its viewers, and staff can still preview it', async () => {
  const { id } = await createPlayableVideo(server, { access: 'free' });
  const playback = await startPlayback(server.guest, id);

  await editVideo(server, 'editor', id, { isHidden: true });

  const editor = await server.createUser({ staffRole: 'editor' });
  expect(await playback.fetchStatus()).toBe(403);
  expect(
    await fetchStatus((await editor.call(createVideoPreview, { params: { id } })).hlsUrl),
  ).toBe(200);
});

test('the audit log records who previewed a video', async () => {
  const editor = await server.createUser({ staffRole: 'editor' });
  const admin = await server.createUser({ staffRole: 'admin' });
  const { id } = event.streams[0];

  await editor.call(createVideoPreview, { params: { id } });

  expect((await admin.call(listAuditEntries, { query: { q: editor.email } })).items).toMatchObject([
    { action: 'Preview a video', targetId: id },
  ]);
});

test('a scheduled video is not found until its publication time', async () => {
  const { id } = await createPlayableVideo(server, {
    access: 'free',
    startsAt: addMs(Date.now(), HOUR_MS),
  });
  await expect(server.guest.call(getVideo, { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(startPlayback(server.guest, id)).rejects.toMatchObject({ status: 404 });

  await server.advanceTime(HOUR_MS);

  expect(await (await startPlayback(server.guest, id)).fetchStatus()).toBe(200);
});
