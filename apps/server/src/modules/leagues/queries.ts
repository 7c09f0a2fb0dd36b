import { ApiError, type League, type LeagueSummary } from '@combat/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated-types';
import { createNotFoundError } from '../../http/errors';
import { PLAYER_NAME } from '../picks';

type LeagueRecord = LeagueSummary & {
  inviteCode: string;
  ownerId: string;
  isMember: boolean;
};

const MEMBER_ROWS = sql`league_members where league_id = leagues.id`;
export const MEMBER_COUNT = sql<number>`(select count(*) from ${MEMBER_ROWS})`;

/** The longest-standing member is the owner. */
export const OWNER_ID = sql<string>`(select user_id from ${MEMBER_ROWS} order by join_order limit 1)`;

/** Selects leagues as `userId` sees them. */
function selectLeagues(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'leagues', LeagueRecord> {
  return database
    .selectFrom('leagues')
    .selectAll('leagues')
    .select([
      OWNER_ID.as('ownerId'),
      sql<boolean>`${OWNER_ID} = ${userId}`.as('isOwner'),
      sql<boolean>`exists (select from ${MEMBER_ROWS} and user_id = ${userId})`.as('isMember'),
      MEMBER_COUNT.as('memberCount'),
    ]);
}

export function listUserLeagues(database: Database, userId: string): Promise<LeagueRecord[]> {
  return selectLeagues(database, userId)
    .innerJoin('leagueMembers as memberships', 'memberships.leagueId', 'leagues.id')
    .where('memberships.userId', '=', userId)
    .orderBy('memberships.joinOrder')
    .execute();
}

export function getInvitedLeague(
  database: Database,
  userId: string,
  inviteCode: string,
): Promise<LeagueRecord> {
  return selectLeagues(database, userId)
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirstOrThrow(
      () => new ApiError(404, 'invite_not_found', 'No league has this code. Ask for a new invite.'),
    );
}

/** A league is private, so it is a 404 for anyone who is not a member. */
export async function getJoinedLeague(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<LeagueRecord> {
  const league = await selectLeagues(database, userId)
    .where('id', '=', leagueId)
    .executeTakeFirst();
  if (!league?.isMember) throw createNotFoundError('league');
  return league;
}

/** Without a `leaderboardId`, a member's points are the sum over all events. */
export async function getLeagueStandings(
  database: Database,
  userId: string,
  leagueId: string,
  leaderboardId: string | undefined,
): Promise<League> {
  const league = await getJoinedLeague(database, userId, leagueId);
  const { rows: members } = await sql<League['members'][number]>`
    select league_members.id, ${PLAYER_NAME}, points, rank() over (order by points desc),
      users.id = ${league.ownerId} as is_owner, users.id = ${userId} as is_me
    from league_members
    join users on users.id = league_members.user_id
    cross join lateral (
      select coalesce(sum(points), 0) as points from scores
      where user_id = users.id
        and leaderboard_id in (${leaderboardId ?? sql`select event_id from scored_events`})
    ) as totals
    where league_id = ${leagueId}
    order by points desc, join_order
  `.execute(database);
  return { ...league, members };
}
