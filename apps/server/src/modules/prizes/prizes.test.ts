import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import { addMs, DAY_MS, LEADERBOARD_SIZE, SECOND_MS } from '@combat/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createEventWithCard, postResult } from '../../../../../test/support/factories/events';
import {
  createContest,
  createSeason,
  submitPick,
} from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { enqueueJob } from '../../jobs/enqueue-job';

const server = await setUpTestServer();

type TestEvent = Awaited<ReturnType<typeof createEventWithCard>>;

/** The red corner wins every bout by KO/TKO. */
async function completeEvent(event: TestEvent) {
  const editor = await server.createUser({ staffRole: 'editor' });
  for (const bout of event.bouts)
    await postResult(server, bout.id, { winnerId: bout.redFighterId });
  await editor.call(adminApi.setEventStatus, { params: event, body: { status: 'completed' } });
}

async function closeContest(contest: { id: string }) {
  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(adminApi.closeContest, { params: contest });
}

async function listWinnerNames(leaderboard: { id: string }) {
  await server.context.changes.flush();
  const { items } = await server.guest.call(api.listContests, {
    query: { leaderboardId: leaderboard.id },
  });
  return items[0].prizes.map((prize) => prize.winner?.displayName);
}

async function createClosedContest(displayName: string) {
  const event = await createEventWithCard(server);
  const contest = await createContest(server, { eventId: event.id });
  const winner = await server.createUser({ displayName });
  await submitPick(winner, event.bouts[0]);
  await completeEvent(event);
  await closeContest(contest);
  return { event, contest, winner };
}

test('prize ties go to the most correct methods, then the earliest last pick; staff cannot win', async () => {
  const event = await createEventWithCard(server);
  const contest = await createContest(server, {
    eventId: event.id,
    prizeTitles: ['Belt', 'Gloves', 'Poster', 'Cap'],
  });
  const [earlyFan, lateFan, correctMethodFan, incorrectFan] = await Promise.all(
    ['Early', 'Late', 'Precise', 'Wrong'].map((displayName) => server.createUser({ displayName })),
  );
  const staffMember = await server.createUser({ staffRole: 'ticket_scanner' });
  await submitPick(lateFan, event.bouts[0], 'red', 'decision');
  // The last iteration repeats the early fan's picks, which must keep their times.
  for (const fan of [earlyFan, lateFan, earlyFan]) {
    for (const bout of event.bouts) await submitPick(fan, bout, 'red', 'decision');
    await server.advanceTime(SECOND_MS);
  }
  for (const bout of event.bouts.slice(0, 2)) await submitPick(correctMethodFan, bout);
  for (const bout of event.bouts) await submitPick(staffMember, bout);
  await submitPick(incorrectFan, event.bouts[0], 'blue');
  await completeEvent(event);

  await closeContest(contest);

  expect(await listWinnerNames(event)).toEqual(['Precise', 'Early', 'Late', undefined]);
});

test('a tie that continues below the leaderboard goes to the earliest pick of all players', async () => {
  const event = await createEventWithCard(server);
  const contest = await createContest(server, { eventId: event.id });
  await submitPick(await server.createUser(), event.bouts[0]);
  // The leaderboard lists equal scores by user id, so the highest id is not on it.
  await sql`
    with players as (
      insert into users (id, email, display_name, created_at)
      select lpad(index::text, 32, 'f')::uuid, index || '@example.com', 'Player ' || index, ${new Date()}
      from generate_series(100, 100 + ${LEADERBOARD_SIZE}) as index
      returning id
    )
    insert into picks (user_id, bout_id, matchup_version, winner_id, method, picked_at)
    select players.id, bout_id, matchup_version, winner_id, method,
      picked_at - rank() over (order by players.id) * interval '1 second'
    from players, picks where bout_id = ${event.bouts[0].id}
  `.execute(server.database);
  await completeEvent(event);

  await closeContest(contest);

  expect(await listWinnerNames(event)).toEqual([`Player ${100 + LEADERBOARD_SIZE}`]);
});

test('a winner gets one email and sees the prize in the app', async () => {
  const { winner } = await createClosedContest('Winner');
  await server.runDueJobs();
  const { prizes } = await winner.call(api.getMyPrizes);

  await enqueueJob(server.database, 'sendPrizeEmail', { prizeId: prizes[0].id });
  await server.runDueJobs();

  expect(prizes).toMatchObject([{ title: 'Signed gloves', position: 1 }]);
  expect(server.email.listEmails(winner.email)).toMatchObject([
    { text: expect.stringContaining('Signed gloves') },
  ]);
});

test('a closed contest keeps its winners after a correction, and cannot be edited or closed again', async () => {
  const { event, contest } = await createClosedContest('Winner');
  const { token } = await server.createUser({ staffRole: 'admin' });

  await postResult(server, event.bouts[0].id, { winnerId: event.bouts[0].blueFighterId });
  await server.runDueJobs();
  const editResponse = await server.fetch(`/v1/admin/contests/${contest.id}`, {
    method: 'PUT',
    token,
    json: { ...contest, rowVersion: contest.rowVersion + 1, prizeTitles: ['Sticker'] },
  });

  expect(await editResponse.json()).toMatchObject({ error: { code: 'contest_closed' } });
  await expect(closeContest(contest)).rejects.toMatchObject({ code: 'contest_closed' });
  expect(await listWinnerNames(event)).toEqual(['Winner']);
});

test('only an admin exports winners; a name stays text, and a deleted account leaves no trace', async () => {
  const { contest, winner } = await createClosedContest('=1+1');
  const admin = await server.createUser({ staffRole: 'admin' });
  const editor = await server.createUser({ staffRole: 'editor' });
  const fetchCsv = ({ token }: { token: string }) =>
    server.fetch(`/v1/admin/contests/${contest.id}/winners.csv`, { token });

  expect((await fetchCsv(editor)).status).toBe(403);
  expect(await (await fetchCsv(admin)).text()).toContain(
    `1,Signed gloves,"'=1+1",${winner.email},15,1,`,
  );

  await winner.call(api.deleteMe);
  expect(await (await fetchCsv(admin)).text()).toContain('1,Signed gloves,Deleted account,,15,1,');
});

test('a contest closes only after its event or season has ended with every result', async () => {
  const event = await createEventWithCard(server, { startsAt: addMs(Date.now(), 4 * DAY_MS) });
  const eventDate = event.startsAt.toISOString().slice(0, 10);
  await submitPick(await server.createUser({ displayName: 'Champion' }), event.bouts[0]);
  const season = await createSeason(server, { startsOn: eventDate, endsOn: eventDate });
  const seasonContest = await createContest(server, { seasonId: season.id });
  const eventContest = await createContest(server, { eventId: event.id });

  await expect(closeContest(eventContest)).rejects.toMatchObject({ code: 'contest_in_progress' });
  await expect(closeContest(seasonContest)).rejects.toMatchObject({ code: 'contest_in_progress' });
  await server.advanceTime(5 * DAY_MS);
  await expect(closeContest(seasonContest)).rejects.toMatchObject({ code: 'results_missing' });
  await completeEvent(event);
  await closeContest(seasonContest);

  expect(await listWinnerNames(season)).toEqual(['Champion']);
});

test('contests are listed latest first, across pages', async () => {
  const latestEvent = await createEventWithCard(server, {
    startsAt: addMs(Date.now(), 100 * DAY_MS),
  });
  await createContest(server, { eventId: latestEvent.id });
  await createContest(server, { eventId: (await createEventWithCard(server)).id });

  const { items } = await server.guest.call(api.listContests, { query: {} });
  const firstPage = await server.guest.call(api.listContests, { query: { limit: 1 } });
  const lastPage = await server.guest.call(api.listContests, {
    query: { cursor: firstPage.nextCursor },
  });

  expect([...firstPage.items, ...lastPage.items]).toEqual(items);
  expect(items[0].leaderboardName).toBe(latestEvent.name);
});
