import {
  idSchema,
  type listContests as listContestsEndpoint,
  type PrizeAward,
} from '@combat/contract';
import { type Selectable, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import type { PrizeAwards } from '../../database/generated-types';
import { createPage, decodeCursor } from '../../database/pagination';
import type { HandlerInput, HandlerOutput } from '../../http/router';
import { PLAYER_NAME } from '../picks';

type ContestWinner = Selectable<PrizeAwards> & { email: string | null; displayName: string };

/** Sorts an open contest before every closed one. */
const OPEN_SORT_TIME = new Date('9999-01-01T00:00:00Z');

const contestCursorSchema = z.tuple([z.iso.datetime().pipe(z.coerce.date()), idSchema]);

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
  { cursor, limit, leaderboardId }: HandlerInput<typeof listContestsEndpoint>['query'],
): Promise<HandlerOutput<typeof listContestsEndpoint>> {
  const cursorKey = decodeCursor(cursor, contestCursorSchema);
  const sortTime = sql<Date>`coalesce(closed_at, ${OPEN_SORT_TIME})`;
  let selection = database
    .selectFrom('contests')
    .leftJoin('events', 'events.id', 'contests.eventId')
    .leftJoin('seasons', 'seasons.id', 'contests.seasonId')
    .selectAll('contests')
    .select([
      sortTime.as('sortTime'),
      sql<string>`coalesce(events.name, seasons.name)`.as('leaderboardName'),
    ])
    .orderBy('sortTime', 'desc')
    .orderBy('contests.id', 'desc')
    .limit(limit + 1);
  if (leaderboardId) selection = selection.where('leaderboardId', '=', leaderboardId);
  if (cursorKey)
    selection = selection.where(
      sql<boolean>`(${sortTime}, contests.id) < (${sql.join(cursorKey)})`,
    );

  const page = createPage(await selection.execute(), limit, (row) => [row.sortTime, row.id]);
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
