import { expect, test } from 'vitest';

import { importFile } from '../../../../../../test/support/factories/imports';
import { setUpTestServer } from '../../../../../../test/support/server-fixture';

const HEADER = 'date,weightclass,fighter,rank';

const server = await setUpTestServer();

function selectEntries(divisionName: string) {
  return server.database
    .selectFrom('rankingLists')
    .innerJoin('divisions', 'divisions.id', 'rankingLists.divisionId')
    .leftJoin('rankingEntries', 'rankingEntries.listId', 'rankingLists.id')
    .leftJoin('fighters', 'fighters.id', 'rankingEntries.fighterId')
    .select(['publishedOn', 'fighters.name', 'fighters.weightClass', 'rank', 'isInterim'])
    .where('divisions.name', '=', divisionName)
    .orderBy('rank')
    .orderBy('fighters.name')
    .execute();
}

test('lists have ties, interim and vacant titles, and pound-for-pound', async () => {
  const lines = [
    HEADER,
    '2024-03-04,Lightweight,NA,0',
    '2024-03-04,Lightweight,Ivan Interim,IC',
    '2024-03-04,Lightweight,Ada Tie,1',
    '2024-03-04,Lightweight,Bo Tie,T1',
    "2024-03-04,Men's Pound-for-Pound,Ada Tie,#1",
    '2024-03-04,Flyweight,Vacant,C',
  ];

  expect(await importFile(server, 'rankings', lines)).toMatchObject({ createdCount: 6 });

  expect(await selectEntries('Lightweight')).toMatchObject([
    { name: 'Ivan Interim', rank: 0, isInterim: true },
    { name: 'Ada Tie', rank: 1, isInterim: false },
    { name: 'Bo Tie', rank: 1 },
  ]);
  expect(await selectEntries('Pound-for-Pound')).toMatchObject([
    { name: 'Ada Tie', weightClass: 'Lightweight' },
  ]);
  expect(await selectEntries('Flyweight')).toMatchObject([
    { publishedOn: '2024-03-04', name: null },
  ]);
  expect(await importFile(server, 'rankings', lines)).toMatchObject({ unchangedCount: 6 });
});

test('a corrected list replaces the stored one, except for a fighter whose row is invalid', async () => {
  const toLines = (...rows: string[]) => [
    HEADER,
    ...rows.map((row) => `2024-03-04,Heavyweight,${row}`),
  ];
  await importFile(server, 'rankings', toLines('Al First,1', 'Ben Second,2', 'Cy Third,3'));

  const report = await importFile(server, 'rankings', toLines('Ben Second,1', 'Al First,2'));
  await importFile(server, 'rankings', toLines('Ben Second,0', 'Al First,second'), {
    skipsInvalidRows: true,
  });

  expect(report).toMatchObject({ updatedCount: 2, removedCount: 1 });
  expect(await selectEntries('Heavyweight')).toMatchObject([
    { name: 'Ben Second', rank: 0 },
    { name: 'Al First', rank: 2 },
  ]);
});

test('a contender needs a name, a division and one rank up to 15', async () => {
  const report = await importFile(server, 'rankings', [
    'weightClass,fighter,rank',
    'Middleweight,Dan Double,1',
    'Middleweight,Dan Double,2',
    'Middleweight,NA,3',
    'Middleweight,Lou Low,16',
    'Catchweight,Cat Weight,1',
  ]);

  expect(report.invalidRows.map((row) => row.column)).toEqual([
    'fighter',
    'fighter',
    'rank',
    'weightClass',
  ]);
});
