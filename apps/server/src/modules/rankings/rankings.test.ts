import { getFighter, listRankings } from '@combat/contract';
import {
  createRankingList,
  deleteRankingList,
  listRankingLists,
  updateRankingList,
} from '@combat/contract/admin';
import { beforeEach, expect, test } from 'vitest';

import { createFighter } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });
const fighterIds = new Map<string, string>();
for (const name of ['Ann', 'Bea', 'Cy', 'Di', 'Eve']) {
  fighterIds.set(name, (await createFighter(server, { name, weightClass: 'Flyweight' })).id);
}

beforeEach(async () => {
  await server.database.deleteFrom('rankingLists').execute();
});

async function publishList(
  division: string,
  publishedOn: string,
  ranks: Record<string, number | 'interim'>,
) {
  const { id: divisionId } = await server.database
    .selectFrom('divisions')
    .select('id')
    .where('name', '=', division)
    .executeTakeFirstOrThrow();
  const entries = Object.entries(ranks).map(([name, rank]) => ({
    fighterId: fighterIds.get(name)!,
    rank: rank === 'interim' ? 0 : rank,
    isInterim: rank === 'interim',
  }));
  return editor.call(createRankingList, { body: { divisionId, publishedOn, entries } });
}

async function loadRankings() {
  return (await server.guest.call(listRankings, { query: {} })).items;
}

function loadFighter(name: string) {
  return server.guest.call(getFighter, { params: { id: fighterIds.get(name)! } });
}

test('the latest list has champions first, ties, and movement since the previous list', async () => {
  await publishList('Flyweight', '2024-01-01', { Eve: 1 });
  await publishList('Flyweight', '2024-02-01', { Bea: 0, Cy: 1, Ann: 2, Di: 4 });
  await publishList('Flyweight', '2024-03-01', { Eve: 2, Cy: 2, Di: 1, Ann: 'interim', Bea: 0 });

  expect(await loadRankings()).toMatchObject([
    {
      publishedOn: '2024-03-01',
      entries: [
        { fighter: { name: 'Bea' }, rank: 0, isInterim: false, movement: 0 },
        { fighter: { name: 'Ann' }, rank: 0, isInterim: true, movement: 2 },
        { fighter: { name: 'Di' }, rank: 1, movement: 3 },
        { fighter: { name: 'Cy' }, rank: 2, movement: -1 },
        { fighter: { name: 'Eve' }, rank: 2, movement: null },
      ],
    },
  ]);
  expect(await loadFighter('Ann')).toMatchObject({ rank: 0, isInterim: true });
});

test('a profile has every current ranking, and its rank is that of the fighter’s division', async () => {
  await publishList('Pound-for-Pound', '2024-03-01', { Ann: 1 });
  await publishList('Bantamweight', '2024-03-01', { Ann: 3 });
  await publishList('Flyweight', '2024-03-01', { Ann: 7 });

  expect(await loadFighter('Ann')).toMatchObject({
    rank: 7,
    rankings: [
      { weightClass: 'Bantamweight' },
      { weightClass: 'Flyweight' },
      { weightClass: 'Pound-for-Pound', rank: 1 },
    ],
  });
  const { nextCursor } = await server.guest.call(listRankings, { query: { limit: 2 } });
  expect(await server.guest.call(listRankings, { query: { cursor: nextCursor! } })).toMatchObject({
    items: [{ isPoundForPound: true, entries: [{ movement: 0 }] }],
    nextCursor: null,
  });
});

test('a division ends with an empty list, or a year after its last one', async () => {
  await publishList('Flyweight', '2022-01-01', { Ann: 0 });
  await publishList('Featherweight', '2024-02-01', { Cy: 0 });
  await publishList('Featherweight', '2024-03-01', {});
  await publishList('Bantamweight', '2024-03-01', { Bea: 0 });

  expect(await loadRankings()).toMatchObject([{ weightClass: 'Bantamweight' }]);
  expect(await loadFighter('Ann')).toMatchObject({ rank: null, rankings: [] });
  expect(await editor.call(listRankingLists, { query: { q: 'fly' } })).toMatchObject({
    items: [{ isCurrent: false }],
  });
});

test('a correction shows at once, and one based on an older version is refused', async () => {
  const list = await publishList('Flyweight', '2024-03-01', { Ann: 1 });
  const correctRank = (rank: number) =>
    editor.call(updateRankingList, {
      params: list,
      body: { ...list, entries: [{ ...list.entries[0]!, rank }] },
    });
  expect(await loadFighter('Ann')).toMatchObject({ rank: 1 });

  await correctRank(2);
  await expect(correctRank(3)).rejects.toMatchObject({ code: 'edit_conflict' });
  expect(await loadFighter('Ann')).toMatchObject({ rank: 2 });

  await editor.call(deleteRankingList, { params: list });
  expect(await loadFighter('Ann')).toMatchObject({ rank: null });
});

const entry = { fighterId: fighterIds.get('Ann')!, rank: 1 };

test.each([
  ['publishedOn', { publishedOn: '2999-01-01' }],
  ['entries.1.fighterId', { entries: [entry, entry] }],
  ['entries.0.isInterim', { entries: [{ ...entry, isInterim: true }] }],
  ['entries.0.rank', { entries: [{ ...entry, rank: 16 }] }],
])('a list with an invalid %s is refused', async (field, values) => {
  const list = await publishList('Flyweight', '2024-03-01', { Bea: 1 });
  await expect(
    editor.call(updateRankingList, { params: list, body: { ...list, ...values } }),
  ).rejects.toHaveProperty(['fields', field]);
});
