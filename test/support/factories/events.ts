import { randomUUID } from 'node:crypto';

import { type EndpointInput, getEvent } from '@combat/contract';
import {
  type AdminEvent,
  getAdminEvent,
  postBoutResult,
  updateEvent,
} from '@combat/contract/admin';
import { addMs, brand, DAY_MS, foldText, HOUR_MS } from '@combat/domain';
import { publishChange } from '@combat/server/database/changes';
import type { Bouts, Events, Fighters } from '@combat/server/database/generated-types';
import type { Insertable } from 'kysely';

import type { TestServer, TestStorage } from '../test-server';

export function createPromotion(
  { database }: Pick<TestStorage, 'database'>,
  name = 'Test Promotion',
) {
  return database
    .insertInto('promotions')
    .values({ name })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createFighter(
  server: TestStorage,
  values: Partial<Insertable<Fighters>> = {},
) {
  const name = values.name ?? `Fighter ${randomUUID().slice(0, 8)}`;
  const fighter = await server.database
    .insertInto('fighters')
    .values({ name, searchText: foldText(name), ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishChange(server.database, ['fighters']);
  await server.context.changes.flush();
  return fighter;
}

/**
 * Creates an event that starts tomorrow, with three segments two hours apart and one bout in each.
 * `segments` and `bouts` are in card order: the pay-per-view main card, prelims, early prelims.
 */
export async function createEventWithCard(
  server: TestStorage,
  values: Partial<Insertable<Events>> = {},
  boutValues: Partial<Insertable<Bouts>> = {},
) {
  const { database } = server;
  const promotion = await createPromotion(server, brand.name);
  const suffix = randomUUID().slice(0, 8);
  const event = await database
    .insertInto('events')
    .values({
      name: `Event ${suffix}`,
      promotionId: promotion.id,
      startsAt: addMs(Date.now(), DAY_MS),
      ppvProductId: `ppv_${suffix}`,
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const segments = await database
    .insertInto('segments')
    .values([
      {
        eventId: event.id,
        kind: 'main',
        channel: 'ppv',
        broadcastAt: addMs(event.startsAt, 4 * HOUR_MS),
      },
      {
        eventId: event.id,
        kind: 'prelims',
        channel: 'subscription',
        broadcastAt: addMs(event.startsAt, 2 * HOUR_MS),
      },
      {
        eventId: event.id,
        kind: 'early_prelims',
        channel: 'subscription',
        broadcastAt: event.startsAt,
      },
    ])
    .returningAll()
    .execute();
  const boutRows = await Promise.all(
    segments.map(async (segment, index) => ({
      eventId: event.id,
      segmentId: segment.id,
      cardOrder: index + 1,
      redFighterId: (await createFighter(server)).id,
      blueFighterId: (await createFighter(server)).id,
      weightClass: 'Lightweight',
      rounds: 3,
      ...boutValues,
    })),
  );
  const bouts = await database.insertInto('bouts').values(boutRows).returningAll().execute();
  await publishChange(database, ['events']);
  await server.context.changes.flush();
  return { ...event, segments, bouts };
}

/** Posts a result through the API as a new editor. The default is a KO/TKO at 1:00 of round 1. */
export async function postResult(
  server: TestServer,
  boutId: string,
  result: EndpointInput<typeof postBoutResult>['body'],
) {
  const editor = await server.createUser({ staffRole: 'editor' });
  return editor.call(postBoutResult, {
    params: { id: boutId },
    body: { method: 'ko_tko', round: 1, time: '1:00', ...result },
  });
}

/** Saves the fields that `getChanges` returns through the event editor's API, as a new admin. */
export async function editEvent(
  server: TestServer,
  eventId: string,
  getChanges: (event: AdminEvent) => Partial<EndpointInput<typeof updateEvent>['body']>,
) {
  const admin = await server.createUser({ staffRole: 'admin' });
  const params = { id: eventId };
  const event = await admin.call(getAdminEvent, { params });
  return admin.call(updateEvent, { params, body: { ...event, ...getChanges(event) } });
}

export function editBout(
  server: TestServer,
  { id, eventId }: { id: string; eventId: string },
  changes: Partial<AdminEvent['bouts'][number]>,
) {
  return editEvent(server, eventId, ({ bouts }) => ({
    bouts: bouts.map((bout) => (bout.id === id ? { ...bout, ...changes } : bout)),
  }));
}

export function editSegment(
  server: TestServer,
  { kind, eventId }: { kind: string; eventId: string },
  changes: Partial<AdminEvent['segments'][number]>,
) {
  return editEvent(server, eventId, ({ segments }) => ({
    segments: segments.map((segment) =>
      segment.kind === kind ? { ...segment, ...changes } : segment,
    ),
  }));
}

/** Reads the event as a fan's app does. */
export function fetchEvent(server: TestServer, eventId: string) {
  return server.guest.call(getEvent, { params: { id: eventId } });
}
