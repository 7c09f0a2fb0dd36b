import {
  type getMyPoints,
  idSchema,
  type listMyPickHistory,
  type PageQuery,
  timestampInputSchema,
} from '@combat/contract';
import { getPickWindow, scorePick } from '@combat/domain';
import { countBy, sumBy } from 'es-toolkit';
import { type Expression, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { selectPickableBouts } from './pickable-bouts';

type PickHistory = HandlerOutput<typeof listMyPickHistory>;
type ScoredPick = PickHistory['items'][number]['picks'][number];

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
  query: PageQuery,
): Promise<PickHistory> {
  const pickedEvents = database
    .selectFrom('picks')
    .innerJoin('bouts', 'bouts.id', 'picks.boutId')
    .innerJoin('events', 'events.id', 'bouts.eventId')
    .select(['events.id', 'events.name', 'events.startsAt'])
    .distinct()
    .where('picks.userId', '=', userId);
  const page = await selectPage(pickedEvents, query, 'desc', {
    'events.startsAt': timestampInputSchema,
    'events.id': idSchema,
  });
  const eventIds = page.items.map((event) => event.id);
  const picks = await listEventPicks(database, userId, eventIds);
  const items = page.items.map(({ id: eventId, ...event }) => ({
    ...event,
    eventId,
    picks: picks.filter((pick) => pick.eventId === eventId),
  }));
  return { ...page, items };
}
