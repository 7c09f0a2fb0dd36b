import { listFighters } from '@combat/contract';
import { mergeFighters } from '@combat/contract/admin';
import { once } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createFighter } from '../../../../../../test/support/factories/events';
import { importFile } from '../../../../../../test/support/factories/imports';
import { setUpTestServer } from '../../../../../../test/support/server-fixture';

const server = await setUpTestServer();

function selectFighters(name: string) {
  return server.database
    .selectFrom('fighters')
    .selectAll()
    .where('name', '=', name)
    .orderBy('externalId')
    .execute();
}

async function searchFighters(query: string) {
  return (await server.guest.call(listFighters, { query: { query } })).items;
}

test('imported fighters replace a cached search, and the same file then changes nothing', async () => {
  const lines = [
    'externalId,firstName,lastName,weightClass,height,reach,stance',
    `f1,Liang,Na,womens strawweight,5' 5",--,SOUTHPAW`,
  ];
  expect(await searchFighters('liang')).toEqual([]);

  await importFile(server, 'fighters', lines);
  const storedFighters = await selectFighters('Liang Na');
  const secondReport = await importFile(server, 'fighters', lines);

  expect(await searchFighters('liang')).toHaveLength(1);
  expect(storedFighters).toMatchObject([
    { weightClass: "Women's Strawweight", heightCm: 165, reachCm: null, stance: 'Southpaw' },
  ]);
  expect(secondReport).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  expect(await selectFighters('Liang Na')).toEqual(storedFighters);
});

test('a repeated import updates only the mapped fields', async () => {
  await importFile(server, 'fighters', ['externalId,name,height', 'f2,Jan Blachowski,188']);

  await importFile(server, 'fighters', ['externalId,name,nickname', 'f2,Jan Błachowski,The Tower']);

  expect(await selectFighters('Jan Błachowski')).toMatchObject([
    { heightCm: 188, nickname: 'The Tower', rowVersion: 2 },
  ]);
  expect(await searchFighters('tower')).toHaveLength(1);
});

test('an invalid row aborts the import unless invalid rows are skipped, and a dry run saves nothing', async () => {
  const lines = [
    'name,Body Height',
    'Valid Fighter,180',
    'Tall Fighter,very tall',
    ',175',
    'Shifted,Fighter,175',
  ];
  const columns = { height: 'Body Height' };

  const report = await importFile(server, 'fighters', lines, { columns });
  await importFile(server, 'fighters', lines, { columns, skipsInvalidRows: true, isDryRun: true });

  expect(report.invalidRows).toMatchObject([
    { line: 3, column: 'Body Height', cause: expect.stringContaining('"very tall"') },
    { line: 4, column: 'name', cause: 'A value is required.' },
    { line: 5, column: null, cause: 'The row has 3 cells, but the header has 2.' },
  ]);
  expect(await selectFighters('Valid Fighter')).toEqual([]);

  await importFile(server, 'fighters', lines, { columns, skipsInvalidRows: true });
  expect(await selectFighters('Valid Fighter')).toHaveLength(1);
});

test('two fighters may share a name, which then identifies neither', async () => {
  await importFile(server, 'fighters', ['externalId,name', 's1,Bruno Costa', 's2,Bruno Costa']);
  const [, secondFighter] = await selectFighters('Bruno Costa');
  const lines = ['name,nickname', 'Bruno Costa,Bulldog'];

  const report = await importFile(server, 'fighters', lines);
  await importFile(server, 'fighters', lines, {
    fighterChoices: [{ name: 'bruno costa', line: 2, fighterId: secondFighter.id }],
  });

  expect(report.invalidRows[0].cause).toContain(`s2 (${secondFighter.id})`);
  expect(await selectFighters('Bruno Costa')).toMatchObject([
    { nickname: null },
    { nickname: 'Bulldog' },
  ]);
});

test('a row repeated with other values is invalid, and an exact repetition is not', async () => {
  const report = await importFile(server, 'fighters', [
    'externalId,name',
    'd1,Tom Hill',
    'd1,Tom Hill',
    'd1,Tim Hall',
  ]);

  expect(report).toMatchObject({
    createdCount: 1,
    unchangedCount: 1,
    invalidRows: [{ line: 4, column: 'externalId' }],
  });
});

test('an external id is added to the only fighter with that name or alias', async () => {
  const { id } = await createFighter(server, { name: 'Cristina Justa', aliases: ['Cris Android'] });

  await importFile(server, 'fighters', ['externalId,name', 'a1,CRIS ANDROID']);

  expect(await selectFighters('Cristina Justa')).toMatchObject([{ id, externalId: 'a1' }]);
});

test('a duplicate that staff have merged is not created again', async () => {
  const lines = ['externalId,name', 'm1,Zachary Merge', 'm2,Zach Merge'];
  await importFile(server, 'fighters', lines);
  const [[survivor], [duplicate]] = await Promise.all(
    ['Zachary Merge', 'Zach Merge'].map(selectFighters),
  );
  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(mergeFighters, {
    params: { id: survivor.id },
    body: { duplicateId: duplicate.id },
  });

  const report = await importFile(server, 'fighters', lines);
  await importFile(server, 'bouts', [
    'event,date,red,blue,winner',
    'Merge Night,2016-01-09,m2,Any Opponent,m2',
  ]);

  expect(report).toMatchObject({ unchangedCount: 2 });
  expect(await searchFighters('merge')).toMatchObject([{ id: survivor.id, wins: 1 }]);
});

test('an imported record is not counted again when its bouts are imported', async () => {
  await importFile(server, 'fighters', ['name,wins,losses,draws', 'Rita Record,10,2,1']);

  await importFile(server, 'bouts', [
    'event,date,red,blue,winner',
    'Old Night,2015-06-20,Rita Record,Olga Opponent,red',
  ]);

  expect(await searchFighters('rita record')).toMatchObject([{ wins: 10, losses: 2, draws: 1 }]);
});

test('a standard weight class becomes a division, and a misspelt one is invalid', async () => {
  const report = await importFile(
    server,
    'fighters',
    ['name,weightClass', "Mei Small,Women's Atomweight", 'Max Typo,Hevyweight'],
    { skipsInvalidRows: true },
  );

  expect(report).toMatchObject({
    additions: [{ kind: 'divisions', names: ["Women's Atomweight"] }],
    invalidRows: [{ line: 3 }],
  });
});

test('a staff edit made during the import is kept', async () => {
  const { id } = await createFighter(server, { name: 'Eddie Edited' });
  const editFighter = once(() =>
    server.database
      .updateTable('fighters')
      .set({ nickname: 'The Edit' })
      .where('id', '=', id)
      .execute(),
  );

  await importFile(server, 'fighters', ['name,height', 'Eddie Edited,170'], {
    onProgress: async () => void (await editFighter()),
  });

  expect(await selectFighters('Eddie Edited')).toMatchObject([
    { nickname: 'The Edit', heightCm: 170 },
  ]);
});

test('simultaneous imports of one file create each fighter once', async () => {
  const runImport = () => importFile(server, 'fighters', ['name', 'Paula Parallel']);

  await Promise.all([runImport(), runImport(), runImport()]);

  expect(await selectFighters('Paula Parallel')).toHaveLength(1);
});
