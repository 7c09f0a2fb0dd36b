import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import { addMs, DAY_MS, HOUR_MS } from '@combat/domain';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { advanceClock } from '../../../../../test/support/clock';
import {
  createEventWithCard,
  editBout,
  editSegment,
  postResult,
} from '../../../../../test/support/factories/events';
import { getStanding, submitPick } from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { Transaction } from '../../database/connection';
import { countActivePicks } from './card-changes';
import { recordPickLocks } from './pick-locks';

const server = await setUpTestServer();

const LOCKED_ERROR = { status: 409, code: 'bout_locked' };

async function getCardBout(bout: { id: string; eventId: string }) {
  const card = await server.guest.call(api.getPickCard, { params: { id: bout.eventId } });
  return card.bouts.find(({ boutId }) => boutId === bout.id);
}

async function countWaitingLocks() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event = 'advisory'
  `.execute(server.database);
  return rows.length;
}

test('each bout locks with its segment, and the lock time follows a move to another segment', async () => {
  const fan = await server.createUser();
  const event = await createEventWithCard(server);
  const [mainBout, movedBout, earlyBout] = event.bouts;
  await editBout(server, movedBout, { segmentKind: 'early_prelims' });
  expect(await getCardBout(movedBout)).toMatchObject({
    status: 'open',
    locksAt: event.startsAt.toISOString(),
  });

  await server.advanceTime(DAY_MS);

  await expect(submitPick(fan, earlyBout)).rejects.toMatchObject(LOCKED_ERROR);
  await expect(submitPick(fan, movedBout)).rejects.toMatchObject(LOCKED_ERROR);
  expect(await submitPick(fan, mainBout)).toMatchObject({ lockedAt: null });
});

test('moving the time or the bout does not reopen a pick, and the staff action does', async () => {
  const event = await createEventWithCard(server);
  const bout = event.bouts[2];
  await server.advanceTime(DAY_MS);
  const fan = await server.createUser();
  const editor = await server.createUser({ staffRole: 'editor' });
  await expect(editor.call(adminApi.reopenBoutPicks, { params: bout })).rejects.toMatchObject({
    code: 'picks_not_reopenable',
  });

  await editSegment(server, event.segments[2], {
    broadcastAt: addMs(Date.now(), HOUR_MS).toISOString(),
  });
  await expect(submitPick(fan, bout)).rejects.toMatchObject(LOCKED_ERROR);
  await editBout(server, bout, { segmentKind: 'main' });
  await expect(submitPick(fan, bout)).rejects.toMatchObject(LOCKED_ERROR);

  await editor.call(adminApi.reopenBoutPicks, { params: bout });
  expect(await submitPick(fan, bout)).toMatchObject({ lockedAt: null });
});

test('an early start or result locks a bout, and undoing it does not reopen the pick', async () => {
  const fan = await server.createUser();
  const editor = await server.createUser({ staffRole: 'editor' });
  const event = await createEventWithCard(server);
  const [decidedBout, startedBout] = event.bouts;

  await editor.call(adminApi.startSegment, { params: event.segments[2] });
  await editor.call(adminApi.undoSegmentStart, { params: event.segments[2] });
  await editor.call(adminApi.startBout, { params: startedBout });
  await editor.call(adminApi.undoBoutStart, { params: startedBout });
  await postResult(server, decidedBout.id, { winnerId: decidedBout.redFighterId });
  await editor.call(adminApi.removeBoutResult, { params: decidedBout });

  for (const bout of event.bouts)
    await expect(submitPick(fan, bout)).rejects.toMatchObject(LOCKED_ERROR);
});

test('how fans picked is published at the lock time, and not before', async () => {
  const bout = (await createEventWithCard(server)).bouts[2];
  for (const corner of ['red', 'red', 'blue'] as const)
    await submitPick(await server.createUser(), bout, corner);
  await editBout(server, bout, { rounds: 5 });
  await server.runDueJobs();
  expect(await getCardBout(bout)).toMatchObject({ status: 'open', tallies: [] });

  await server.advanceTime(DAY_MS);

  const { tallies } = await getCardBout(bout);
  expect(new Set(tallies)).toEqual(
    new Set([
      { winnerId: bout.redFighterId, method: 'ko_tko', pickCount: 2 },
      { winnerId: bout.blueFighterId, method: 'ko_tko', pickCount: 1 },
    ]),
  );
});

test('how fans picked is published on a card that staff never edited, and again after a reopening', async () => {
  const event = await createEventWithCard(server);
  const [bout] = event.bouts;
  await submitPick(await server.createUser(), bout);

  await server.advanceTime(event.segments[0].broadcastAt.getTime() - Date.now());
  expect((await getCardBout(bout)).tallies).toMatchObject([{ pickCount: 1 }]);

  await editSegment(server, event.segments[0], {
    broadcastAt: addMs(Date.now(), HOUR_MS).toISOString(),
  });
  await server.runDueJobs();
  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(adminApi.reopenBoutPicks, { params: bout });
  await submitPick(await server.createUser(), bout);

  await server.advanceTime(HOUR_MS);
  expect((await getCardBout(bout)).tallies).toMatchObject([{ pickCount: 2 }]);
});

test.each<[string, (transaction: Transaction, boutId: string) => unknown]>([
  [
    'the bout starts',
    (transaction, boutId) =>
      transaction.updateTable('bouts').set({ status: 'live' }).where('id', '=', boutId).execute(),
  ],
  ['the lock time passes', () => advanceClock(DAY_MS)],
])('a pick is refused when %s while it waits for a card change', async (_, lockBout) => {
  const fan = await server.createUser();
  const bout = (await createEventWithCard(server)).bouts[2];

  const { response } = await server.database.transaction().execute(async (transaction) => {
    await recordPickLocks(transaction, bout.eventId);
    const pendingResponse = submitPick(fan, bout).catch((error: unknown) => error);
    await expect.poll(countWaitingLocks).toBe(1);
    await lockBout(transaction, bout.id);
    return { response: pendingResponse };
  });

  expect(await response).toMatchObject(LOCKED_ERROR);
  expect(await countActivePicks(server.database, [bout.id])).toBe(0);
});

test('each pick that races a result is stored before the lock and scored, or is refused', async () => {
  const event = await createEventWithCard(server);
  const [bout] = event.bouts;
  const editor = await server.createUser({ staffRole: 'editor' });
  const fans = await Promise.all(range(40).map(() => server.createUser()));
  const submitPicks = (group: typeof fans) =>
    Promise.allSettled(group.map((fan) => submitPick(fan, bout)));

  const [earlierResponses, , laterResponses] = await Promise.all([
    submitPicks(fans.slice(0, 10)),
    editor.call(adminApi.postBoutResult, { params: bout, body: { winnerId: bout.redFighterId } }),
    submitPicks(fans.slice(10)),
  ]);
  await server.runDueJobs();

  for (const [index, response] of [...earlierResponses, ...laterResponses].entries()) {
    const { picks } = await fans[index].call(api.getMyEventPicks, { params: event });
    if (response.status === 'rejected') {
      expect(response.reason).toMatchObject(LOCKED_ERROR);
      expect(picks).toEqual([]);
    } else {
      expect(Date.parse(picks[0].pickedAt)).toBeLessThanOrEqual(Date.parse(picks[0].lockedAt));
      expect(await getStanding(fans[index], event)).toMatchObject({ points: 10, rank: 1 });
    }
  }
});
