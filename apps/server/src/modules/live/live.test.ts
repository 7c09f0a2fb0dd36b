import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import {
  ACCOUNT_SNAPSHOT_ENDPOINTS,
  addFavourites,
  type CacheTag,
  getEvent,
  updateSpoilerSettings,
} from '@combat/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { setEntitlement } from '../../../../../test/support/factories/billing';
import { createEventWithCard, postResult } from '../../../../../test/support/factories/events';
import {
  collectChanges,
  connectLiveSocket,
  exchangeHello,
  openLiveSocket,
} from '../../../../../test/support/live-client';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { publishChange, publishUserChange } from '../../database/changes';
import { POLICY_VIOLATION_CODE } from './handshake';

const server = await setUpTestServer();

async function connectClient(token?: string) {
  const socket = await connectLiveSocket(server.url, token);
  onTestFinished(() => socket.terminate());
  const changes = collectChanges(socket);
  const listTags = () => changes.flatMap<string>((change) => change.tags);
  return {
    changes,
    listTags,
    waitForTag: (tag: CacheTag | 'all') => expect.poll(listTags).toContain(tag),
  };
}

async function receiveSnapshot(token?: string) {
  const socket = await openLiveSocket(server.url);
  onTestFinished(() => socket.terminate());
  return (await exchangeHello(socket, token)).account;
}

test('the first message holds the account’s responses, and a guest’s holds none', async () => {
  const fan = await server.createUser();
  const { bouts } = await createEventWithCard(server);
  const expectSameAsResponses = async () => {
    const snapshot = await receiveSnapshot(fan.token);
    for (const { field, endpoint } of ACCOUNT_SNAPSHOT_ENDPOINTS)
      expect(snapshot[field]).toEqual(await fan.call(endpoint));
    return snapshot;
  };
  await expectSameAsResponses();

  await setEntitlement(server, fan.id, 'active');
  await fan.call(addFavourites, { body: { fighterIds: [bouts[0].redFighterId] } });
  await fan.call(updateSpoilerSettings, { body: { isEnabled: true } });
  await server.context.changes.flush();

  expect(await expectSameAsResponses()).toMatchObject({
    billing: { entitlement: 'active', subscription: { willRenew: true } },
    favourites: { fighterIds: [bouts[0].redFighterId] },
    spoilerSettings: { isEnabled: true },
  });
  expect(await receiveSnapshot()).toBeUndefined();
});

test.each(['this account', 'all accounts'])(
  'the first message omits the snapshot after a change of %s during its read',
  async (scope) => {
    const fan = await server.createUser();
    const countBlockedReads = async () =>
      (
        await sql`
        select from pg_locks join pg_database on pg_database.oid = database
        where datname = current_database() and relation = 'favourites'::regclass and not granted
      `.execute(server.database)
      ).rows.length;

    const [snapshot] = await server.database.transaction().execute(async (transaction) => {
      await sql`lock table favourites`.execute(transaction);
      const pendingSnapshot = receiveSnapshot(fan.token);
      await expect.poll(countBlockedReads).toBe(1);
      if (scope === 'all accounts') await publishChange(server.database, ['my-favourites']);
      else await publishUserChange(server.database, fan.id, ['my-billing']);
      await server.context.changes.flush();
      return [pendingSnapshot];
    });

    expect(await snapshot).toBeUndefined();
  },
);

test('a result arrives as the event’s whole card, with a higher version', async () => {
  const { id, bouts } = await createEventWithCard(server);
  const previousCard = await server.guest.call(getEvent, { params: { id } });
  const client = await connectClient();

  await postResult(server, bouts[0].id, { winnerId: bouts[0].redFighterId });

  await client.waitForTag(`event:${id}`);
  const cards = client.changes.flatMap((change) => change.events);
  expect(cards).toEqual([await server.guest.call(getEvent, { params: { id } })]);
  expect(cards[0].version).toBeGreaterThan(previousCard.version);
});

test('the tag of a deleted event arrives without a card', async () => {
  const client = await connectClient();
  const tag = `event:${randomUUID()}` as const;

  await publishChange(server.database, [tag]);

  await client.waitForTag(tag);
  expect(client.changes.flatMap((change) => change.events)).toEqual([]);
});

test('a change of one account reaches each of its sockets and no other', async () => {
  const [fan, otherFan] = await Promise.all([server.createUser(), server.createUser()]);
  const tokens = [fan.token, fan.token, otherFan.token, 'ended-session', undefined];
  const clients = await Promise.all(tokens.map(connectClient));

  await publishUserChange(server.database, fan.id, ['my-tickets']);
  await publishChange(server.database, ['venues']);

  for (const client of clients) await client.waitForTag('venues');
  expect(clients.map((client) => client.listTags().includes('my-tickets'))).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test('a burst of changes is merged into at most four messages a second', async () => {
  const client = await connectClient();
  const startMs = performance.now();

  for (let index = 0; index < 200; index++) await publishChange(server.database, ['fighters']);
  await publishChange(server.database, ['galleries']);

  await client.waitForTag('galleries');
  expect(client.changes.length).toBeLessThanOrEqual(2 + (performance.now() - startMs) / 250);
});

test('an import of thousands of events sends neither their tags nor their cards', async () => {
  const client = await connectClient();

  await publishChange(
    server.database,
    Array.from({ length: 5000 }, () => `event:${randomUUID()}` as const),
  );

  await client.waitForTag('all');
  expect(new Set(client.listTags())).toEqual(new Set(['all']));
});

test.each([
  ['text that is not JSON', ['hello']],
  ['an unknown message', ['{"type":"subscribe"}']],
  ['an oversized hello', [JSON.stringify({ type: 'hello', padding: 'x'.repeat(2000) })]],
  ['a second message', ['{"type":"hello"}', '{"type":"hello"}']],
])('%s closes the socket', async (_description, payloads) => {
  const socket = await openLiveSocket(server.url);

  for (const payload of payloads) socket.send(payload);

  const [code] = (await once(socket, 'close')) as [number];
  expect(code).toBe(POLICY_VIOLATION_CODE);
});
