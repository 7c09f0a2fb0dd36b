import { randomUUID } from 'node:crypto';

import {
  type EndpointInput,
  getFighter,
  listFighterBouts,
  listFighters,
  listWeightClasses,
} from '@combat/contract';
import type { AdminFighter } from '@combat/contract/admin';
import type { Bouts, Events } from '@combat/server/database/generated-types';
import type { Insertable } from 'kysely';
import { describe, expect, test } from 'vitest';

import { createEventWithCard, createFighter } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });

function postFighter(json: object) {
  return server.fetch('/v1/admin/fighters', { token: editor.token, json });
}

async function listNames(query: EndpointInput<typeof listFighters>['query']) {
  const { items } = await server.guest.call(listFighters, { query });
  return items.map(({ name }) => name);
}

await postFighter({ name: 'Vít Procházka', weightClass: 'Light Heavyweight' });
await postFighter({ name: 'Olaf Błachowicz', nickname: 'Granite', weightClass: 'Heavyweight' });
await postFighter({
  name: "Liam O'Malley",
  aliases: ['Sugarloaf Kid'],
  weightClass: 'Heavyweight',
});
await postFighter({ name: 'Luc St-Pierre' });
await postFighter({ name: '田中 蓮' });

describe('search', () => {
  test.each([
    ['prochazka', 'Vít Procházka'],
    ['PROCHÁZKA vit', 'Vít Procházka'],
    ['zk', 'Vít Procházka'],
    ['blachowicz', 'Olaf Błachowicz'],
    ['rani', 'Olaf Błachowicz'],
    ['omalley', "Liam O'Malley"],
    ['O’Malley', "Liam O'Malley"],
    ['sugarloaf', "Liam O'Malley"],
    ['st. pierre', 'Luc St-Pierre'],
    ['stpierre', 'Luc St-Pierre'],
    ['蓮', '田中 蓮'],
  ])('%s finds %s', async (query, expectedName) => {
    expect(await listNames({ query })).toEqual([expectedName]);
  });

  test.each(['%', '_', '\\', '"', "'; --", '{zq,}', 'prochowicz'])(
    '%s is plain text that matches nobody',
    async (query) => {
      expect(await listNames({ query })).toEqual([]);
    },
  );

  test('a NUL is refused with the name of the field', async () => {
    await expect(listNames({ query: 'a\0' })).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(/^query:/),
    });
  });

  test('a given name that is part of the family name still narrows the matches', async () => {
    await createFighter(server, { name: 'Ada Willis' });
    await createFighter(server, { name: 'Will Willis' });
    expect(await listNames({ query: 'will willis' })).toEqual(['Will Willis']);
    expect(await listNames({ query: 'will wi' })).toEqual(['Will Willis']);
  });

  test('a weight class narrows the matches', async () => {
    expect(await listNames({ query: 'ch' })).toEqual(['Olaf Błachowicz', 'Vít Procházka']);
    expect(await listNames({ query: 'ch', weightClass: 'Heavyweight' })).toEqual([
      'Olaf Błachowicz',
    ]);
  });

  test('pages are in the order of the folded names, and neither skip nor repeat namesakes', async () => {
    const names = ['Álvaro Yxx', 'Ben Yxx', 'Ben Yxx', 'Ben Yxx', 'Łukasz Yxx', 'Mo Yxx'];
    for (const name of names.toReversed()) await createFighter(server, { name });
    const fighters = [];
    let cursor: string | undefined;
    do {
      const page = await server.guest.call(listFighters, {
        query: { query: 'yxx', limit: 2, cursor },
      });
      fighters.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(fighters.map(({ name }) => name)).toEqual(names);
    expect(new Set(fighters.map(({ id }) => id)).size).toBe(names.length);
  });

  test('a corrected name replaces the old one in cached results', async () => {
    const fighter = (await (await postFighter({ name: 'Kim Mispelt' })).json()) as AdminFighter;
    expect(await listNames({ query: 'mispelt' })).toEqual(['Kim Mispelt']);
    await server.fetch(`/v1/admin/fighters/${fighter.id}`, {
      method: 'PUT',
      token: editor.token,
      json: { ...fighter, name: 'Kim Quorum' },
    });
    expect(await listNames({ query: 'mispelt' })).toEqual([]);
    expect(await listNames({ query: 'quorum' })).toEqual(['Kim Quorum']);
  });
});

test('only divisions that have fighters are offered as weight classes', async () => {
  const { items } = await server.guest.call(listWeightClasses);
  expect(items.map(({ name }) => name)).toEqual(['Light Heavyweight', 'Heavyweight']);
});

test.each([
  ['weightClass', { weightClass: 'Paperweight' }],
  ['baseWins', { baseWins: 2, baseKoWins: 3 }],
  ['recordAsOf', { recordAsOf: '0000-01-01' }],
])('a fighter with an invalid %s is refused', async (field, values) => {
  const response = await postFighter({ name: 'Invalid Input', ...values });
  expect(response.status).toBe(400);
  expect(await response.json()).toHaveProperty(['error', 'fields', field]);
  expect(await listNames({ query: 'invalid' })).toEqual([]);
});

describe('a career', async () => {
  const { id } = await createFighter(server, {
    baseWins: 10,
    baseKoWins: 4,
    recordAsOf: '2020-06-01',
  });
  const params = { id };

  /** The fighter is in all three bouts, as in a tournament. */
  function createTournament(event: Partial<Insertable<Events>>, bout: Partial<Insertable<Bouts>>) {
    return createEventWithCard(
      server,
      { status: 'completed', ...event },
      { redFighterId: id, status: 'completed', ...bout },
    );
  }

  const win = { winnerId: id, method: 'submission' } as const;
  const listedEvents = [
    await createTournament({ status: 'scheduled' }, { status: 'scheduled', blueFighterId: null }),
    await createTournament({ startsAt: '2023-01-01T20:00Z', discipline: 'grappling' }, win),
    await createTournament({ startsAt: '2022-01-01T20:00Z' }, { method: 'no_contest' }),
    await createTournament({ startsAt: '2021-01-01T20:00Z' }, win),
    await createTournament({ startsAt: '2020-06-02T03:00Z', timeZone: 'America/Los_Angeles' }, win),
  ];
  await createTournament({ status: 'cancelled' }, { status: 'scheduled' });

  test('the record adds only the MMA results after the stored record’s local date', async () => {
    expect(await server.guest.call(getFighter, { params })).toMatchObject({
      wins: 13,
      losses: 0,
      noContests: 3,
      winsByMethod: { koTko: 4, submission: 3, decision: 0 },
    });
  });

  test('`before` leaves out the event that starts at that time, and later ones', async () => {
    const query = { before: '2022-01-01T20:00:00Z', limit: 1 };
    const { items } = await server.guest.call(listFighterBouts, { params, query });
    expect(items).toMatchObject([{ startsAt: '2021-01-01T20:00:00.000Z', result: win }]);
  });

  test('bouts are listed latest first across pages, without those of a cancelled event', async () => {
    const firstPage = await server.guest.call(listFighterBouts, { params, query: { limit: 4 } });
    const lastPage = await server.guest.call(listFighterBouts, {
      params,
      query: { cursor: firstPage.nextCursor! },
    });
    expect(
      [...firstPage.items, ...lastPage.items].map((bout) => [bout.id, bout.opponent?.id ?? null]),
    ).toEqual(
      listedEvents.flatMap(({ bouts }) => bouts.map((bout) => [bout.id, bout.blueFighterId])),
    );
  });
});

test.each(['', '/bouts'])('/v1/fighters/:id%s is a 404 for an unknown fighter', async (suffix) => {
  expect((await server.fetch(`/v1/fighters/${randomUUID()}${suffix}`)).status).toBe(404);
});
