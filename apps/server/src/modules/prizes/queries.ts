import {
  idSchema,
  type listContests as listContestsEndpoint,
  type PrizeAward,
  timestampInputSchema,
} from '@combat/contract';
import { type Selectable, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { PrizeAwards } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import type { HandlerInput, HandlerOutput } from '../../http/router';
import { PLAYER_NAME } from '../picks';

type ContestWinner = Selectable<PrizeAwards> & { email: string | null; displayName: string };

export function listWinners(database: Database, contestIds: string[]): Promise<ContestWinner[]> {
  return database
    .selectFrom('prizeAwards')
    .leftJoin('users', 'users.id', 'prizeAwards.userId')
    .selectAll('prizeAwards')
    .select(['users.email', PLAYER_NAME])
    .where('contestId', '=', sql<string>`any(${contestIds})`)
    .orderBy('position')
    .execute();
}

export async function listContests(
  database: Database,
  { leaderboardId, ...query }: HandlerInput<typeof listContestsEndpoint>['query'],
): Promise<HandlerOutput<typeof listContestsEndpoint>> {
  const contests = database
    .selectFrom('contests')
    .leftJoin('events', 'events.id', 'contests.eventId')
    .leftJoin('seasons', 'seasons.id', 'contests.seasonId')
    .selectAll('contests')
    .select([
      sql<Date>`coalesce(events.starts_at, seasons.ends_on::timestamp at time zone 'UTC')`.as(
        'endsAt',
      ),
      sql<string>`coalesce(events.name, seasons.name)`.as('leaderboardName'),
    ])
    .where((builder) => builder.and({ leaderboardId }))
    .as('namedContests');
  const page = await selectPage(database.selectFrom(contests).selectAll(), query, 'desc', {
    endsAt: timestampInputSchema,
    id: idSchema,
  });
  const winners = await listWinners(
    database,
    page.items.map((contest) => contest.id),
  );
  const items = page.items.map((contest) => {
    const contestWinners = winners.filter((winner) => winner.contestId === contest.id);
    return {
      ...contest,
      prizes: contest.prizeTitles.map((title, index) => ({
        title,
        position: index + 1,
        winner: contestWinners[index] ?? null,
      })),
    };
  });
  return { ...page, items };
}

export function listUserPrizes(database: Database, userId: string): Promise<PrizeAward[]> {
  return database
    .selectFrom('prizeAwards')
    .innerJoin('contests', 'contests.id', 'prizeAwards.contestId')
    .select(['prizeAwards.id', 'eventId', 'contests.name as contestName', 'position', 'title'])
    .where('userId', '=', userId)
    .orderBy('closedAt', 'desc')
    .execute();
}
