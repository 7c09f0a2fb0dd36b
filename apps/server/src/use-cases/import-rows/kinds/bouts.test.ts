import { getEvent, getMyPoints, listFighters, savePick } from '@combat/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createEventWithCard } from '../../../../../../test/support/factories/events';
import { importFile } from '../../../../../../test/support/factories/imports';
import { setUpTestServer } from '../../../../../../test/support/server-fixture';

const server = await setUpTestServer();

async function getCard(eventName: string) {
  const { id } = await server.database
    .selectFrom('events')
    .select('id')
    .where('name', '=', eventName)
    .executeTakeFirstOrThrow();
  return (await server.guest.call(getEvent, { params: { id } })).bouts;
}

async function findFighter(query: string) {
  return (await server.guest.call(listFighters, { query: { query } })).items.at(0);
}

test('a tournament night creates its event and fighters, in the order of the file', async () => {
  const lines = [
    'event,date,matchup,winner,weightClass,rounds,method,round,time',
    'Open 1,1997-12-21,Kazu Sato vs. Marcus Reis,W/L,Open 1 Heavyweight Tournament Title Bout,1 Rnd + OT (15-3),Submission (Armbar),1,13:44',
    'Open 1,1997-12-21,KAZU SATŌ vs Marcus Reis,NC/NC,Heavyweight Bout,No Time Limit,Overturned,1,1:51',
    'Open 1,1997-12-21,John V. Smith vs. Kazu Sato,D/D,Superfight Championship Bout,3,Decision - Majority,3,5:00',
    'Open 1,1997-12-21,John V. Smith vs. Marcus Reis,marcus reis,Catch Weight,--,,,',
  ];

  const report = await importFile(server, 'bouts', lines);
  const card = await getCard('Open 1');

  expect(report.additions).toEqual(
    expect.arrayContaining([
      { kind: 'events', names: ['Open 1'] },
      { kind: 'fighters', names: ['Kazu Sato', 'Marcus Reis', 'John V. Smith'] },
    ]),
  );
  expect(card).toMatchObject([
    {
      order: 1,
      weightClass: 'Heavyweight',
      isTitleBout: false,
      rounds: 1,
      result: {
        winnerId: card[0].redFighterId,
        method: 'submission',
        methodDetail: 'Armbar',
        time: '13:44',
      },
    },
    {
      order: 2,
      rounds: null,
      result: { winnerId: null, method: 'no_contest', methodDetail: 'Overturned' },
    },
    {
      order: 3,
      weightClass: null,
      isTitleBout: true,
      result: { winnerId: null, method: 'draw', methodDetail: 'Majority' },
    },
    {
      order: 4,
      weightClass: 'Catchweight',
      result: { winnerId: card[3].blueFighterId, method: null, round: null },
    },
  ]);
  expect(await findFighter('kazu sato')).toMatchObject({
    wins: 1,
    losses: 0,
    draws: 1,
    noContests: 1,
  });
  expect(await importFile(server, 'bouts', lines)).toMatchObject({
    unchangedCount: 4,
    additions: [],
  });
});

test('a fighter without a division gets that of the latest bout in one', async () => {
  await importFile(server, 'fighters', ['name,weightClass', 'Stays Put,Bantamweight']);

  await importFile(server, 'bouts', [
    'event,date,red,blue,weightClass',
    'Move 2,2011-01-01,Moves Up,Stays Put,Welterweight',
    'Move 3,2012-01-01,Moves Up,Stays Put,Catchweight',
    'Move 1,2010-01-01,Moves Up,Stays Put,Lightweight',
  ]);

  expect(await findFighter('moves up')).toMatchObject({ weightClass: 'Welterweight' });
  expect(await findFighter('stays put')).toMatchObject({ weightClass: 'Bantamweight' });
});

test('each invalid row is reported in its column, and creates nothing when it is skipped', async () => {
  await importFile(server, 'fighters', ['externalId,name', 'twin-1,Sam Twin', 'twin-2,Sam Twin']);

  const report = await importFile(
    server,
    'bouts',
    [
      'event,date,red,blue,winner,method',
      'Unlisted Night,,Ghost One,Ghost Two,,',
      'Ghost Night,2001-01-01,Ghost One,Sam Twin,,',
      'Ghost Night,2001-01-01,Ghost One,ghost one,,',
      'Ghost Night,2001-01-01,Ghost One,TBA,,',
      'Ghost Night,2001-01-01,Ghost One,Ghost Two,Ghost Three,KO',
      'Ghost Night,2001-01-01,Ghost One,Ghost Two,,KO',
      'Ghost Night,2001-01-01,Ghost One,Ghost Two,red,Draw',
      'Twin Night,2001-01-01,twin-1,twin-2,twin-2,DQ',
      'Twin Night,2001-01-01,twin-1,twin-2,,No Contest',
    ],
    { skipsInvalidRows: true },
  );

  expect(report.invalidRows.map((row) => row.column)).toEqual([
    'event',
    'blue',
    'blue',
    'blue',
    'winner',
    'winner',
    'method',
  ]);
  expect(JSON.stringify(report.additions)).not.toContain('Ghost');
  expect(await findFighter('ghost')).toBeUndefined();
  expect(await getCard('Twin Night')).toMatchObject([
    { result: { method: 'disqualification' } },
    { result: { method: 'no_contest' } },
  ]);
});

test('a file with a part of a card keeps the order and the fields that it lacks', async () => {
  await importFile(server, 'bouts', [
    'event,date,red,blue,winner,method,round',
    'Fix Night,2005-05-05,Main Red,Main Blue,red,KO,1',
    'Fix Night,2005-05-05,Second Red,Second Blue,red,U-DEC,3',
  ]);
  const [mainBout, secondBout] = await getCard('Fix Night');

  await importFile(server, 'bouts', [
    'event,red,blue,winner',
    'Fix Night,Late Red,Late Blue,',
    'Fix Night,Second Blue,Second Red,red',
  ]);
  await importFile(server, 'bouts', [
    'event,red,blue,winner,method',
    'Fix Night,Main Red,Main Blue,,',
  ]);

  expect(await getCard('Fix Night')).toMatchObject([
    { id: mainBout.id, result: mainBout.result },
    {
      id: secondBout.id,
      matchupVersion: 1,
      result: { winnerId: secondBout.blueFighterId, method: 'decision', round: 3 },
    },
    { order: 3, result: null },
  ]);
});

test('another opponent under the same external id starts a new matchup', async () => {
  const header = 'externalId,event,date,red,blue,winner';
  await importFile(server, 'bouts', [
    header,
    'b1,Swap Night,2006-06-06,Kept Fighter,First Opponent,blue',
  ]);

  await importFile(server, 'bouts', [
    header,
    'b1,Swap Night,2006-06-06,Kept Fighter,Second Opponent,',
  ]);

  expect(await getCard('Swap Night')).toMatchObject([{ matchupVersion: 2, result: null }]);
});

test('an imported result scores the picks of its event, and sends no alert', async () => {
  const [event, unpickedEvent] = [
    await createEventWithCard(server),
    await createEventWithCard(server),
  ];
  const fan = await server.createUser();
  await fan.call(savePick, {
    params: { id: event.bouts[0].id },
    body: { winnerId: event.bouts[0].redFighterId, method: 'ko_tko' },
  });

  await importFile(server, 'bouts', [
    'event,red,blue,winner,method',
    ...[event, unpickedEvent].map(
      ({ name, bouts: [bout] }) => `${name},${bout.redFighterId},${bout.blueFighterId},W,TKO`,
    ),
  ]);

  const { rows: jobs } = await sql<{
    name: string;
  }>`
    select task_identifier as name from graphile_worker.jobs
    where key is distinct from ${`pick-lock:${event.id}`}
  `.execute(server.database);
  expect(jobs.filter(({ name }) => /score|alert/i.test(name))).toEqual([{ name: 'scoreEvent' }]);
  await server.runDueJobs();
  expect(await fan.call(getMyPoints)).toMatchObject({ totalPoints: 15 });
});
