import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import { MAX_LEAGUE_MEMBERS, MAX_LEAGUES_PER_USER } from '@combat/domain';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createEventWithCard, postResult } from '../../../../../test/support/factories/events';
import { submitPick } from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import type { TestUser } from '../../../../../test/support/test-server';

const server = await setUpTestServer();

function getLeague(fan: TestUser, { id }: { id: string }, leaderboardId?: string) {
  return fan.call(api.getLeague, { params: { id }, query: { leaderboardId } });
}

function joinLeague(fan: TestUser, code: string) {
  return fan.call(api.joinLeague, { body: { code } });
}

/** The first name is the owner's. */
async function createLeagueWithMembers(...displayNames: string[]) {
  const fans = await Promise.all(
    displayNames.map((displayName) => server.createUser({ displayName })),
  );
  const league = await getLeague(
    fans[0],
    await fans[0].call(api.createLeague, { body: { name: 'Gym' } }),
  );
  for (const fan of fans.slice(1)) await joinLeague(fan, league.inviteCode);
  return { league: await getLeague(fans[0], league), fans };
}

async function listErrorCodes(requests: Promise<unknown>[]) {
  const responses = await Promise.allSettled(requests);
  return responses.flatMap((response) =>
    response.status === 'rejected' ? response.reason.code : [],
  );
}

test('a league is visible only to members, who join with its code in any spelling', async () => {
  const { league } = await createLeagueWithMembers('Ana');
  const fan = await server.createUser();
  await expect(getLeague(fan, league)).rejects.toMatchObject({ status: 404 });
  expect(
    await fan.call(api.getLeagueInvite, { params: { code: league.inviteCode } }),
  ).toMatchObject({ name: 'Gym', isMember: false });

  await joinLeague(fan, ` ${league.inviteCode.toLowerCase()} `);
  await joinLeague(fan, `${server.url}/leagues/join/${league.inviteCode}`);

  expect(await fan.call(api.getMyLeagues)).toEqual({
    leagues: [{ id: league.id, name: 'Gym', memberCount: 2, isOwner: false }],
  });
});

test('a league ranks its members by event or over all events, without their emails or user ids', async () => {
  const { league, fans } = await createLeagueWithMembers('Ana', 'Ben', 'Cleo');
  const events = [await createEventWithCard(server), await createEventWithCard(server)];
  for (const [index, { bouts }] of events.entries()) {
    await submitPick(fans[index + 1], bouts[0]);
    await postResult(server, bouts[0].id, { winnerId: bouts[0].redFighterId });
  }
  await server.runDueJobs();
  const listStandings = async (leaderboardId?: string) =>
    (await getLeague(fans[0], league, leaderboardId)).members.map(
      ({ rank, displayName, points }) => `${rank} ${displayName} ${points}`,
    );

  expect(await listStandings()).toEqual(['1 Ben 15', '1 Cleo 15', '3 Ana 0']);
  expect(await listStandings(events[1].id)).toEqual(['1 Cleo 15', '2 Ana 0', '2 Ben 0']);
  const response = await server.fetch(`/v1/me/leagues/${league.id}`, { token: fans[0].token });
  expect(await response.text()).not.toMatch(
    new RegExp(['@', ...fans.map((fan) => fan.id)].join('|')),
  );
});

test('only the owner removes a member, who cannot rejoin with the old code', async () => {
  const { league, fans } = await createLeagueWithMembers('Ana', 'Ben', 'Cleo');
  const [owner, member, otherMember] = fans;
  const { league: otherLeague } = await createLeagueWithMembers('Dara');
  const removeMember = (fan: TestUser, memberId: string) =>
    fan.call(api.removeLeagueMember, { params: { id: league.id, memberId } });
  await expect(removeMember(otherMember, league.members[1].id)).rejects.toMatchObject({
    status: 403,
  });
  await expect(removeMember(owner, otherLeague.members[0].id)).rejects.toMatchObject({
    status: 404,
  });

  await removeMember(owner, league.members[1].id);

  await expect(getLeague(member, league)).rejects.toMatchObject({ status: 404 });
  await expect(joinLeague(member, league.inviteCode)).rejects.toMatchObject({
    code: 'invite_not_found',
  });
});

test('ownership passes on when the owner leaves or is deleted, and the last departure deletes the league', async () => {
  const { league, fans } = await createLeagueWithMembers('Ana', 'Ben', 'Cleo');
  const getOwnerName = async () =>
    (await getLeague(fans[2], league)).members.find((member) => member.isOwner).displayName;

  await fans[0].call(api.leaveLeague, { params: league });
  expect(await getOwnerName()).toBe('Ben');
  await fans[1].call(api.deleteMe);
  expect(await getOwnerName()).toBe('Cleo');
  await fans[2].call(api.deleteMe);

  await expect(joinLeague(fans[0], league.inviteCode)).rejects.toMatchObject({
    code: 'invite_not_found',
  });
});

test('an editor finds a league by its code or name, renames it and deletes it', async () => {
  const { league, fans } = await createLeagueWithMembers('Ana', 'Ben');
  const editor = await server.createUser({ staffRole: 'editor' });
  const findLeagues = async (q: string) =>
    (await editor.call(adminApi.listLeagues, { query: { q } })).items;
  const renameLeague = (name: string) =>
    editor.call(adminApi.renameLeague, { params: league, body: { name, rowVersion: 1 } });
  expect(await findLeagues(league.inviteCode.toLowerCase())).toEqual([
    {
      id: league.id,
      rowVersion: 1,
      name: 'Gym',
      memberCount: 2,
      ownerId: fans[0].id,
      ownerName: 'Ana',
    },
  ]);

  await renameLeague('Sunday sparring');
  await expect(renameLeague('Open mat')).rejects.toMatchObject({ code: 'edit_conflict' });
  expect((await getLeague(fans[1], league)).name).toBe('Sunday sparring');
  expect(await findLeagues('sparring')).toHaveLength(1);

  await editor.call(adminApi.deleteLeague, { params: league });
  expect(await fans[1].call(api.getMyLeagues)).toEqual({ leagues: [] });
});

test('an admin finds a fan by display name and resets it, which removes it from the league', async () => {
  const { league, fans } = await createLeagueWithMembers('Ana', 'Rude Name');
  const admin = await server.createUser({ staffRole: 'admin' });
  const { items } = await admin.call(adminApi.listUsers, { query: { q: 'rude' } });

  await admin.call(adminApi.resetDisplayName, { params: items[0] });

  expect((await getLeague(fans[0], league)).members[1].displayName).toMatch(/^Fan [\dA-F]{4}$/);
});

test('concurrent joins do not exceed the member limit', async () => {
  const { league } = await createLeagueWithMembers('Ana');
  const users = await server.database
    .insertInto('users')
    .values(
      range(MAX_LEAGUE_MEMBERS - 2).map((index) => ({
        email: `member${index}@example.com`,
        createdAt: new Date(),
      })),
    )
    .returning('id')
    .execute();
  await server.database
    .insertInto('leagueMembers')
    .values(users.map((user) => ({ leagueId: league.id, userId: user.id })))
    .execute();
  const fans = await Promise.all(range(4).map(() => server.createUser()));

  const errorCodes = await listErrorCodes(fans.map((fan) => joinLeague(fan, league.inviteCode)));

  expect(errorCodes).toEqual(Array(3).fill('league_full'));
});

test('concurrent creations do not exceed the limit of leagues per fan', async () => {
  const fan = await server.createUser();

  const errorCodes = await listErrorCodes(
    range(MAX_LEAGUES_PER_USER + 2).map((index) =>
      fan.call(api.createLeague, { body: { name: `League ${index}` } }),
    ),
  );

  expect(errorCodes).toEqual(['league_limit', 'league_limit']);
});

test('repeated wrong codes are rate limited', async () => {
  const fan = await server.createUser();

  expect(await listErrorCodes(range(31).map(() => joinLeague(fan, '00000000')))).toContain(
    'rate_limited',
  );
});

test('a staff search stops counting at 200 matches', async () => {
  const rows = range(201).map((index) => ({ name: 'Office pool', inviteCode: `POOL${index}` }));
  await server.database.insertInto('leagues').values(rows).execute();
  const editor = await server.createUser({ staffRole: 'editor' });
  await sql`
    insert into league_members (league_id, user_id)
    select id, ${editor.id} from leagues where name = 'Office pool'
  `.execute(server.database);

  const { total } = await editor.call(adminApi.listLeagues, { query: { q: 'office' } });

  expect(total).toBe(200);
});
