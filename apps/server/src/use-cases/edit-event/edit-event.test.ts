import { randomUUID } from 'node:crypto';

import { getMyEventPicks } from '@combat/contract';
import * as api from '@combat/contract/admin';
import { addMs, HOUR_MS, MINUTE_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { grantPpv } from '../../../../../test/support/factories/billing';
import {
  createEventWithCard,
  createFighter,
  editBout,
  editEvent,
  fetchEvent,
  postResult,
} from '../../../../../test/support/factories/events';
import { submitPick } from '../../../../../test/support/factories/picks';
import {
  createStreamedEvent,
  createSubscriber,
} from '../../../../../test/support/factories/videos';
import { startPlayback } from '../../../../../test/support/hls-client';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { TestUser } from '../../../../../test/support/test-server';
import { findLastMediaSegment } from '../../modules/media';

const server = await setUpTestServer();
const admin = await server.createUser({ staffRole: 'admin' });
const editor = await server.createUser({ staffRole: 'editor' });

type GetChanges = Parameters<typeof editEvent>[2];

async function createEditableEvent() {
  const params = { id: (await createEventWithCard(server)).id };
  return { params, event: await admin.call(api.getAdminEvent, { params }) };
}

async function createPickedEvent() {
  const event = await createEventWithCard(server);
  const fan = await server.createUser();
  await submitPick(fan, event.bouts[0]!);
  async function getPickOutcome() {
    return (await fan.call(getMyEventPicks, { params: { id: event.id } })).picks[0]?.outcome;
  }
  return { event, bout: event.bouts[0]!, getPickOutcome };
}

function cancelEvent(id: string) {
  return editor.call(api.setEventStatus, { params: { id }, body: { status: 'cancelled' } });
}

test('an editor announces an event with only a date and a bout without an opponent', async () => {
  const { promotionId } = await createEventWithCard(server);
  const fighter = await createFighter(server);
  const body = {
    name: 'Open 1',
    promotionId,
    startsAt: '2031-06-07T00:00:00Z',
    hasStartTime: false,
    segments: [],
    bouts: [{ redFighterId: fighter.id }],
  };
  const { id } = await editor.call(api.createEvent, { body });

  expect(await fetchEvent(server, id)).toMatchObject({
    startsAt: '2031-06-07T12:00:00.000Z',
    mainBout: { redName: fighter.name, blueName: null },
    bouts: [{ order: 1, segmentId: null, blueFighter: null, status: 'scheduled' }],
  });
  await expect(
    editor.call(api.createEvent, { body: { ...body, ppvProductId: 'ppv_1' } }),
  ).rejects.toMatchObject({ status: 403 });
});

test('reordering bouts and removing a segment keep the ids of all that remains', async () => {
  const { id, segments, bouts } = await createEventWithCard(server);
  await editEvent(server, id, (event) => ({
    segments: event.segments.slice(1),
    bouts: [{ ...event.bouts[2]!, segmentKind: 'main' }, ...event.bouts.slice(0, 2)],
  }));
  expect(await fetchEvent(server, id)).toMatchObject({
    segments: [{ id: segments[1]!.id }, { id: segments[0]!.id }],
    bouts: [
      { id: bouts[2]!.id, order: 1, segmentId: segments[0]!.id },
      { id: bouts[0]!.id, order: 2 },
      { id: bouts[1]!.id, order: 3 },
    ],
  });
});

test('a pick stands through swapped corners, a new round count and a move, but not a new opponent', async () => {
  const { bout, getPickOutcome } = await createPickedEvent();
  const countPicks = () => editor.call(api.getActivePickCount, { query: { ids: [bout.id] } });
  await editBout(server, bout, {
    redFighterId: bout.blueFighterId!,
    blueFighterId: bout.redFighterId,
    rounds: 5,
    segmentKind: 'prelims',
  });
  expect([await getPickOutcome(), await countPicks()]).toEqual(['pending', { pickCount: 1 }]);

  await editBout(server, bout, { redFighterId: (await createFighter(server)).id });
  await editBout(server, bout, { redFighterId: bout.blueFighterId! });
  expect([await getPickOutcome(), await countPicks()]).toEqual([
    'opponent_replaced',
    { pickCount: 0 },
  ]);
});

test('a picked bout cannot be removed, and its cancellation voids the pick until it is restored', async () => {
  const { event, bout, getPickOutcome } = await createPickedEvent();
  await expect(editEvent(server, event.id, () => ({ bouts: [] }))).rejects.toThrow('Cancel it');

  await editBout(server, bout, { isCancelled: true });
  expect(await getPickOutcome()).toBe('bout_cancelled');
  await editBout(server, bout, { isCancelled: false });
  expect(await getPickOutcome()).toBe('pending');
  await cancelEvent(event.id);
  expect(await getPickOutcome()).toBe('event_cancelled');
});

test('a result survives the save of an editor that was opened before it, and protects its bout', async () => {
  const { params, event } = await createEditableEvent();
  const bout = { ...event.bouts[0]!, eventId: event.id };
  const { result } = await postResult(server, bout.id, { winnerId: bout.redFighterId });
  await editor.call(api.updateEvent, { params, body: event });

  for (const edit of [
    () => editBout(server, bout, { isCancelled: true }),
    () => editBout(server, bout, { blueFighterId: null }),
    () => editEvent(server, event.id, () => ({ bouts: [] })),
  ]) {
    await expect(edit()).rejects.toMatchObject({ code: 'invalid_state' });
  }
  expect((await fetchEvent(server, event.id)).bouts[0]!.result).toEqual(result);
});

test('a segment keeps its stream when the field is absent, and loses it when it is null', async () => {
  const { id } = await createStreamedEvent(server);
  const { segments } = await editEvent(server, id, (event) => ({
    segments: event.segments.map((segment) => ({
      ...segment,
      streamAssetId: segment.kind === 'main' ? null : undefined,
    })),
  }));
  expect(segments.map(({ streamAssetId }) => streamAssetId !== null)).toEqual([true, true, false]);
});

test('of several simultaneous saves, one is stored and the others are conflicts', async () => {
  const { params, event } = await createEditableEvent();
  const outcomes = await Promise.all(
    ['A', 'B', 'C'].map((name) =>
      editor.call(api.updateEvent, { params, body: { ...event, name } }).then(
        (saved) => saved.name,
        (error) => error.code,
      ),
    ),
  );
  const { name } = await fetchEvent(server, event.id);
  expect(outcomes.sort()).toEqual([name, 'edit_conflict', 'edit_conflict']);
});

test.each<[string, string, GetChanges]>([
  ['change the product', 'ppvProductId', () => ({ ppvProductId: null })],
  ['release recordings', 'libraryReleaseAt', ({ startsAt }) => ({ libraryReleaseAt: startsAt })],
  [
    'change a channel',
    'channel',
    ({ segments }) => ({
      segments: segments.map((item) => ({ ...item, channel: 'subscription' })),
    }),
  ],
  ['remove a pay-per-view segment', 'channel', () => ({ segments: [], bouts: [] })],
])('only an admin can %s', async (_action, field, getChanges) => {
  const { params, event } = await createEditableEvent();
  const input = { params, body: { ...event, ...getChanges(event) } };
  await expect(editor.call(api.updateEvent, input)).rejects.toThrow(`${field}: Only an admin`);
  await expect(admin.call(api.updateEvent, input)).resolves.toMatchObject({ rowVersion: 2 });
});

async function delayMainCard(staffMember: TestUser, params: { id: string }, delayMs: number) {
  const event = await staffMember.call(api.getAdminEvent, { params });
  const mainCard = event.segments[2]!;
  mainCard.broadcastAt = addMs(mainCard.broadcastAt, delayMs).toISOString();
  return staffMember.call(api.updateEvent, { params, body: event });
}

test('an editor cannot extend the prelims over pay-per-view media that has aired', async () => {
  const event = await createStreamedEvent(server, { elapsedMs: 4 * HOUR_MS + 2 * MINUTE_MS });
  const { sequence } = (await findLastMediaSegment(server.database, event.assetId))!;

  await expect
    .soft(delayMainCard(editor, event, HOUR_MS))
    .rejects.toThrow('broadcastAt: Only an admin');

  const prelims = await startPlayback(await createSubscriber(server), event.streams[1]!.id);
  expect(await prelims.fetchSegmentStatus(sequence)).toBe(403);
});

test('an editor delays a pay-per-view until it starts, and later only an admin does', async () => {
  const startsAt = addMs(Date.now(), -4 * HOUR_MS + 5 * MINUTE_MS);
  const event = await createEventWithCard(server, { startsAt });
  expect(await delayMainCard(editor, event, 20 * MINUTE_MS)).toMatchObject({ rowVersion: 2 });

  await editor.call(api.startSegment, { params: event.segments[0]! });

  await expect(delayMainCard(editor, event, HOUR_MS)).rejects.toThrow('broadcastAt: Only an admin');
  expect(await delayMainCard(editor, event, 0)).toMatchObject({ rowVersion: 3 });
  expect(await delayMainCard(admin, event, HOUR_MS)).toMatchObject({ rowVersion: 4 });
});

test.each<[string, GetChanges]>([
  ['timeZone', () => ({ timeZone: 'Mars/Olympus' })],
  ['timeZone', () => ({ timeZone: '+02:00' })],
  ['hasStartTime', () => ({ hasStartTime: false })],
  ['promotionId', () => ({ promotionId: randomUUID() })],
  ['segments.0.channel', (event) => ({ segments: [{ ...event.segments[0]!, channel: 'ppv' }] })],
  ['segments.1.kind', (event) => ({ segments: [event.segments[0]!, event.segments[0]!] })],
  ['bouts.0.segmentKind', () => ({ segments: [] })],
  ['bouts.0.id', ({ bouts }) => ({ bouts: [{ ...bouts[0]!, id: randomUUID() }] })],
  ['bouts.1.id', ({ bouts }) => ({ bouts: [bouts[0]!, bouts[0]!] })],
  ['redFighterId', () => ({ bouts: [{ redFighterId: randomUUID() }] })],
  [
    'bouts.0.blueFighterId',
    ({ bouts: [bout] }) => ({ bouts: [{ ...bout!, blueFighterId: bout!.redFighterId }] }),
  ],
])('an invalid %s is named, and nothing is stored', async (field, getChanges) => {
  const { params, event } = await createEditableEvent();
  await expect(editEvent(server, event.id, getChanges)).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
  expect(await admin.call(api.getAdminEvent, { params })).toEqual(event);
});

test('only a cancelled event without picks or purchases can be deleted', async () => {
  const deleteEvent = (id: string) => admin.call(api.deleteEvent, { params: { id } });
  const purchasedEvent = await createEventWithCard(server);
  await grantPpv(server, (await server.createUser()).id, purchasedEvent);
  for (const { id } of [purchasedEvent, (await createPickedEvent()).event]) {
    await cancelEvent(id);
    await expect(deleteEvent(id)).rejects.toThrow('picked or bought');
  }

  const { id } = await createEventWithCard(server);
  await expect(deleteEvent(id)).rejects.toThrow('Cancel the event');
  await cancelEvent(id);
  await deleteEvent(id);
  await expect(fetchEvent(server, id)).rejects.toMatchObject({ status: 404 });
});
