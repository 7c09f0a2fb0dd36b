import {
  type getMyPoints,
  idSchema,
  type listMyPickHistory,
  type PageQuery,
} from '@combat/contract';
import { getPickWindow, scorePick } from '@combat/domain';
import { countBy, sumBy } from 'es-toolkit';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { selectPickableBouts } from './pickable-bouts';

type PickHistory = HandlerOutput<typeof listMyPickHistory>;
type ScoredPick = PickHistory['items'][number]['picks'][number];

const historyCursorSchema = z.tuple([z.iso.datetime().pipe(z.coerce.date()), idSchema]);

/** Derives points from the bouts as they are now, so they never wait for the scoring job. */
async function listScoredPicks(
  database: Database,
  userId: string,
  boutFilter: Expression<boolean> = sql`true`,
): Promise<ScoredPick[]> {
  const rows = await selectPickableBouts(database)
    .innerJoin('picks', 'picks.boutId', 'bouts.id')
    .innerJoin('fighters', 'fighters.id', 'picks.winnerId')
    .select([
      'picks.id',
      'picks.userId',
      'picks.winnerId',
      'picks.method',
      'picks.pickedAt',
      'picks.matchupVersion as pickedVersion',
      'fighters.name as winnerName',
      sql<string | null>`(
        select name from fighters
        where id in (bouts.red_fighter_id, bouts.blue_fighter_id) and id <> picks.winner_id
          and picks.matchup_version = bouts.matchup_version
      )`.as('opponentName'),
    ])
    .where('picks.userId', '=', userId)
    .where(boutFilter)
    .orderBy('bouts.cardOrder')
    .execute();
  const now = new Date();
  return rows.map((row) => {
    const pick = { ...row, matchupVersion: row.pickedVersion };
    const { status, locksAt } = getPickWindow(row, now);
    return {
      ...pick,
      ...scorePick(pick, row),
      lockedAt: status === 'locked' ? locksAt : null,
      resultMethod: row.result?.method ?? null,
    };
  });
}

export async function getPick(
  database: Database,
  userId: string,
  boutId: string,
): Promise<ScoredPick> {
  const [pick] = await listScoredPicks(database, userId, sql`bouts.id = ${boutId}`);
  if (!pick) throw createNotFoundError('pick');
  return pick;
}

export function listEventPicks(
  database: Database,
  userId: string,
  eventIds: string[],
): Promise<ScoredPick[]> {
  return listScoredPicks(database, userId, sql`bouts.event_id = any(${eventIds})`);
}

export async function getPoints(
  database: Database,
  userId: string,
): Promise<HandlerOutput<typeof getMyPoints>> {
  const picks = (await listScoredPicks(database, userId)).filter((pick) => pick.points !== null);
  const { winner_and_method: correctMethodCount = 0, winner_only: winnerOnlyCount = 0 } = countBy(
    picks,
    (pick) => pick.outcome,
  );
  return {
    totalPoints: sumBy(picks, (pick) => pick.points ?? 0),
    scoredPickCount: picks.length,
    correctWinnerCount: correctMethodCount + winnerOnlyCount,
    correctMethodCount,
  };
}

export async function listPickHistory(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<PickHistory> {
  const cursorKey = decodeCursor(cursor, historyCursorSchema);
  const events = await database
    .selectFrom('picks')
    .innerJoin('bouts', 'bouts.id', 'picks.boutId')
    .innerJoin('events', 'events.id', 'bouts.eventId')
    .select(['events.id as eventId', 'events.name', 'events.startsAt'])
    .distinct()
    .where('picks.userId', '=', userId)
    .$if(cursorKey !== undefined, (selection) =>
      selection.where(sql<boolean>`(events.starts_at, events.id) < (${sql.join(cursorKey ?? [])})`),
    )
    .orderBy('events.startsAt', 'desc')
    .orderBy('events.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(events, limit, (event) => [
    event.startsAt,
    event.eventId,
  ]);
  const picks = await listEventPicks(
    database,
    userId,
    items.map((event) => event.eventId),
  );
  return {
    items: items.map((event) => ({
      ...event,
      picks: picks.filter((pick) => pick.eventId === event.eventId),
    })),
    nextCursor,
  };
}
