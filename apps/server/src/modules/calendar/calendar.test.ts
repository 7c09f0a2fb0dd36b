import { randomUUID } from 'node:crypto';

import { CALENDAR_FEED_PATH, getEventCalendarPath } from '@combat/contract';
import { setEventStatus } from '@combat/contract/admin';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import {
  createEventWithCard,
  createPromotion,
  editEvent,
} from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { FEED_BATCH_SIZE } from './calendar';

const server = await setUpTestServer();

async function readEntries(path: string) {
  const response = await server.fetch(path);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  const text = await response.text();
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

/** Parses the calendar at `path` with ical.js, and returns its only entry for the event. */
async function readEntry(eventId: string, path = CALENDAR_FEED_PATH) {
  const entries = (await readEntries(path)).filter(({ uid }) => uid === eventId);
  expect(entries).toHaveLength(1);
  return entries[0]!;
}

test.each([
  ['2031-03-29T20:00:00+01:00', '2031-03-29T19:00:00Z', '20:00 CET'],
  ['2031-03-30T20:00:00+02:00', '2031-03-30T18:00:00Z', '20:00 CEST'],
])('an event at %s, beside a daylight-saving change, starts at %s', async (time, utc, local) => {
  const { id } = await createEventWithCard(server, {
    startsAt: new Date(time),
    timeZone: 'Europe/Warsaw',
  });
  const entry = await readEntry(id);
  expect(entry.startDate.toString()).toBe(utc);
  expect(entry.duration.toString()).toBe('PT7H');
  expect(entry.description).toContain(`Early prelims · ${local} · Subscription`);
});

test('commas, semicolons, backslashes, line breaks and long lines stay intact', async () => {
  const name = `Night 1: Blood, Sweat; Tears\\\nEND:VEVENT ${'Łódź 🥊 '.repeat(12)}II`;
  const { id } = await createEventWithCard(server, { name, venue: 'Hall; 2', city: 'Reno,\nNV' });
  for (const path of [CALENDAR_FEED_PATH, getEventCalendarPath(id)]) {
    const { summary, location } = await readEntry(id, path);
    expect({ summary, location }).toEqual({ summary: name, location: 'Hall; 2, Reno,\nNV' });
  }
});

test('an event without a start time lasts the whole of its date', async () => {
  const { id } = await createEventWithCard(server);
  await editEvent(server, id, () => ({
    startsAt: '2031-12-31T00:00:00Z',
    hasStartTime: false,
    segments: [],
    bouts: [],
  }));
  const { startDate, endDate } = await readEntry(id);
  expect([startDate.toString(), endDate.toString()]).toEqual(['2031-12-31', '2032-01-01']);
});

test('a renamed, moved or cancelled event updates its entry', async () => {
  const { id } = await createEventWithCard(server);
  const original = await readEntry(id);

  await editEvent(server, id, () => ({
    name: 'Open 9: Renamed',
    startsAt: '2031-05-01T18:00:00Z',
  }));
  const moved = await readEntry(id);
  expect(moved.summary).toBe('Open 9: Renamed');
  expect(moved.startDate.toString()).toBe('2031-05-01T18:00:00Z');
  expect(moved.sequence).toBeGreaterThan(original.sequence);

  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(setEventStatus, { params: { id }, body: { status: 'cancelled' } });
  const cancelled = await readEntry(id);
  expect(cancelled.component.getFirstPropertyValue('status')).toBe('CANCELLED');
  expect(cancelled.sequence).toBeGreaterThan(moved.sequence);
});

test('the feed has every event once, however old', async () => {
  const { id: promotionId } = await createPromotion(server);
  const oldEvents = Array.from({ length: 3 * FEED_BATCH_SIZE }, (_, index) => ({
    name: `Night ${index}`,
    promotionId,
    startsAt: new Date('1999-01-01T20:00:00Z'),
  }));
  await server.database.insertInto('events').values(oldEvents).execute();
  await createEventWithCard(server);

  const events = await server.database.selectFrom('events').select('id').execute();
  const entries = await readEntries(CALENDAR_FEED_PATH);
  expect(entries.map(({ uid }) => uid).sort()).toEqual(events.map(({ id }) => id).sort());
});

test('a query string redirects to the cached feed', async () => {
  const { url } = await server.fetch(`${CALENDAR_FEED_PATH}?nocache=1`);
  expect(new URL(url)).toMatchObject({ pathname: CALENDAR_FEED_PATH, search: '' });
});

test('an unknown or malformed event id is refused', async () => {
  expect((await server.fetch(getEventCalendarPath(randomUUID()))).status).toBe(404);
  expect((await server.fetch(getEventCalendarPath('1'))).status).toBe(400);
});
