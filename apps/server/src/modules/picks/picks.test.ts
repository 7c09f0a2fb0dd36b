import { randomUUID } from 'node:crypto';

import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import { addMs, DAY_MS, LEADERBOARD_SIZE } from '@combat/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createEventWithCard,
  createFighter,
  editBout,
  postResult,
} from '../../../../../test/support/factories/events';
import { createSeason, getStanding, submitPick } from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { TestUser } from '../../../../../test/support/test-server';

const server = await setUpTestServer();

async function listOutcomes(fan: TestUser, event: { id: string }) {
  const { picks } = await fan.call(api.getMyEventPicks, { params: event });
  return picks.map((pick) => pick.outcome);
}

async function listEntries(leaderboard: { id: string }) {
  const page = await server.guest.call(api.listLeaderboardEntries, {
    params: leaderboard,
    query: { limit: 100 },
  });
  return page.items;
}

test('points appear with the result, without a season and before the scoring job runs', async () => {
  const fan = await server.createUser();
  const [first, second, third] = (await createEventWithCard(server)).bouts;
  await submitPick(fan, first, 'blue', 'decision');
  const pick = await submitPick(fan, first, 'red', 'submission');
  await submitPick(fan, second);
  await submitPick(fan, third);
  expect(pick).toMatchObject({ userId: fan.id, boutId: first.id, lockedAt: null, points: null });

  await postResult(server, first.id, { winnerId: first.redFighterId, method: 'submission' });
  await postResult(server, second.id, { winnerId: second.blueFighterId });

  expect(await fan.call(api.getMyPoints)).toEqual({
    totalPoints: 15,
    scoredPickCount: 2,
    correctWinnerCount: 1,
    correctMethodCount: 1,
  });
});

test('a pick needs a known bout, one of its fighters, an opponent and a start time', async () => {
  const fan = await server.createUser();
  const [bout, otherBout] = (await createEventWithCard(server)).bouts;
  const untimedEvent = await createEventWithCard(server, { hasStartTime: false });
  const unmatchedEvent = await createEventWithCard(server, {}, { blueFighterId: null });

  await expect(submitPick(fan, { ...bout, id: randomUUID() })).rejects.toMatchObject({
    status: 404,
  });
  await expect(submitPick(fan, { ...otherBout, id: bout.id })).rejects.toHaveProperty(
    'fields.winnerId',
  );
  for (const { bouts } of [untimedEvent, unmatchedEvent]) {
    await expect(submitPick(fan, bouts[0])).rejects.toMatchObject({ code: 'bout_unannounced' });
  }
  const openIds = (await server.guest.call(api.getPickGame)).openEvents.map(({ id }) => id);
  expect(
    [bout.eventId, untimedEvent.id, unmatchedEvent.id].filter((id) => openIds.includes(id)),
  ).toEqual([bout.eventId]);
});

test('a replacement or a cancellation voids a pick, and swapping the corners does not', async () => {
  const fan = await server.createUser();
  const editor = await server.createUser({ staffRole: 'editor' });
  const event = await createEventWithCard(server);
  const [replaced, cancelled, swapped] = event.bouts;
  for (const bout of event.bouts) await submitPick(fan, bout);

  await editBout(server, replaced, { blueFighterId: (await createFighter(server)).id });
  await editBout(server, cancelled, { isCancelled: true });
  await editBout(server, swapped, {
    redFighterId: swapped.blueFighterId,
    blueFighterId: swapped.redFighterId,
    rounds: 5,
  });
  expect(await listOutcomes(fan, event)).toEqual([
    'opponent_replaced',
    'bout_cancelled',
    'pending',
  ]);

  const staleBody = {
    winnerId: replaced.redFighterId,
    method: 'ko_tko',
    matchupVersion: 1,
  } as const;
  await expect(fan.call(api.savePick, { params: replaced, body: staleBody })).rejects.toMatchObject(
    { code: 'matchup_changed' },
  );
  await expect(submitPick(fan, cancelled)).rejects.toMatchObject({ code: 'bout_cancelled' });
  expect(await submitPick(fan, replaced)).toMatchObject({ outcome: 'pending' });

  await editor.call(adminApi.setEventStatus, { params: event, body: { status: 'cancelled' } });
  expect(await listOutcomes(fan, event)).toEqual(Array(3).fill('event_cancelled'));
});

test('the history lists the picked events, latest first, across pages', async () => {
  const fan = await server.createUser();
  const eventIds = [];
  for (const dayCount of [3, 2, 1]) {
    const event = await createEventWithCard(server, {
      startsAt: addMs(Date.now(), dayCount * DAY_MS),
    });
    for (const bout of event.bouts.slice(0, dayCount)) await submitPick(fan, bout);
    eventIds.push(event.id);
  }

  const firstPage = await fan.call(api.listMyPickHistory, { query: { limit: 2 } });
  const lastPage = await fan.call(api.listMyPickHistory, {
    query: { cursor: firstPage.nextCursor },
  });

  const events = [...firstPage.items, ...lastPage.items];
  expect(events.map((event) => event.eventId)).toEqual(eventIds);
  expect(events.map((event) => event.picks.length)).toEqual([3, 2, 1]);
});

test('equal points share a rank, and a leaderboard contains no email address or user id', async () => {
  const event = await createEventWithCard(server);
  const [bout] = event.bouts;
  for (const method of ['ko_tko', 'ko_tko', 'decision'] as const) {
    await submitPick(await server.createUser(), bout, 'red', method);
  }
  await postResult(server, bout.id, { winnerId: bout.redFighterId });
  await server.runDueJobs();

  const response = await server.fetch(`/v1/leaderboards/${event.id}`);

  const displayName = expect.stringMatching(/^Fan [0-9A-F]{4}$/);
  expect(await response.json()).toEqual({
    items: [
      { position: 1, rank: 1, points: 15, displayName },
      { position: 2, rank: 1, points: 15, displayName },
      { position: 3, rank: 3, points: 10, displayName },
    ],
    nextCursor: null,
  });
});

test('a fan below the top 100 has a rank, and moves up when accounts are deleted', async () => {
  const event = await createEventWithCard(server);
  const [bout] = event.bouts;
  const fans = [];
  for (const index of range(LEADERBOARD_SIZE + 2)) {
    fans.push(await server.createUser());
    await submitPick(fans[index], bout, 'red', index < LEADERBOARD_SIZE ? 'ko_tko' : 'decision');
  }
  const [leader, unlistedFan, fan] = fans.slice(-3);
  await postResult(server, bout.id, { winnerId: bout.redFighterId });
  await server.runDueJobs();

  await unlistedFan.call(api.deleteMe);
  expect(await getStanding(fan, event)).toMatchObject({
    rank: 101,
    position: null,
    rankedPlayerCount: 101,
  });

  await leader.call(api.deleteMe);
  expect(await getStanding(fan, event)).toMatchObject({
    rank: 100,
    position: 100,
    rankedPlayerCount: 100,
  });
  expect(await listEntries(event)).toHaveLength(LEADERBOARD_SIZE);
});

test('a new display name replaces the cached one on a leaderboard', async () => {
  const fan = await server.createUser({ displayName: 'Old Name' });
  const event = await createEventWithCard(server);
  await submitPick(fan, event.bouts[0]);
  await postResult(server, event.bouts[0].id, { winnerId: event.bouts[0].redFighterId });
  await server.runDueJobs();
  expect(await listEntries(event)).toMatchObject([{ displayName: 'Old Name' }]);

  await fan.call(api.updateMe, { body: { displayName: 'New Name' } });

  await expect.poll(() => listEntries(event)).toMatchObject([{ displayName: 'New Name' }]);
});

test('a season cannot overlap another or end before it starts', async () => {
  await createSeason(server, { startsOn: '2001-01-01', endsOn: '2001-12-31' });

  await expect(
    createSeason(server, { startsOn: '2001-12-31', endsOn: '2002-06-30' }),
  ).rejects.toThrow(/status 400.*overlap/);
  await expect(
    createSeason(server, { startsOn: '2003-02-01', endsOn: '2003-01-01' }),
  ).rejects.toThrow(/status 400.*endsOn/);
});
