import { listEvents } from '@combat/contract';
import { listAdminEvents } from '@combat/contract/admin';
import { addMs, DAY_MS, type EventPeriod, type EventStatus, HOUR_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import {
  createEventWithCard,
  editBout,
  editSegment,
  fetchEvent,
} from '../../../../../test/support/factories/events';
import { createTier } from '../../../../../test/support/factories/tickets';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();

async function listEventNames(period: EventPeriod, cursor?: string): Promise<string[]> {
  const page = await server.guest.call(listEvents, { query: { period, cursor, limit: 2 } });
  const laterNames = page.nextCursor ? await listEventNames(period, page.nextCursor) : [];
  return [...page.items.map(({ name }) => name), ...laterNames];
}

test('each event is in one period, in order and across pages', async () => {
  const now = new Date();
  const events: [name: string, status: EventStatus, offsetMs: number][] = [
    ['still live', 'live', -3 * DAY_MS],
    ['delayed', 'scheduled', -HOUR_MS],
    ['simultaneous', 'scheduled', DAY_MS],
    ['simultaneous', 'scheduled', DAY_MS],
    ['simultaneous', 'cancelled', DAY_MS],
    ['just finished', 'completed', -2 * HOUR_MS],
    ['never started', 'scheduled', -2 * DAY_MS],
    ['cancelled', 'cancelled', -9 * DAY_MS],
  ];
  for (const [name, status, offsetMs] of events) {
    await createEventWithCard(server, { name, status, startsAt: addMs(now, offsetMs) });
  }
  const names = events.map(([name]) => name);
  expect(await listEventNames('upcoming')).toEqual(names.slice(0, 5));
  expect(await listEventNames('past')).toEqual(names.slice(5));

  const editor = await server.createUser({ staffRole: 'editor' });
  const query = { period: 'upcoming', sort: 'startsAt', perPage: 2 } as const;
  expect(await editor.call(listAdminEvents, { query })).toMatchObject({
    items: [{ name: 'still live' }, { name: 'delayed' }],
    total: 5,
  });
});

test('a TV segment has no stream, and a cancelled main event gives way to the next bout', async () => {
  const { id, segments, bouts } = await createEventWithCard(server);
  await editSegment(server, segments[0]!, { channel: 'tv', broadcasterName: 'Channel 9' });
  await editBout(server, bouts[0]!, { isCancelled: true });

  const event = await fetchEvent(server, id);
  expect(event.segments).toMatchObject([
    { kind: 'early_prelims', streamId: expect.any(String) },
    { kind: 'prelims', streamId: expect.any(String) },
    { kind: 'main', streamId: null, broadcasterName: 'Channel 9' },
  ]);
  expect(event.mainBout?.redName).toBe(event.bouts[1]!.redFighter.name);
});

test('ticketsOnSale becomes true at the first on-sale time', async () => {
  const { id } = await createEventWithCard(server);
  await createTier(server.database, { eventId: id, onSaleAt: addMs(Date.now(), HOUR_MS) });
  expect((await fetchEvent(server, id)).ticketsOnSale).toBe(false);
  await server.advanceTime(HOUR_MS);
  expect((await fetchEvent(server, id)).ticketsOnSale).toBe(true);
});
