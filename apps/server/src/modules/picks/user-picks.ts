import {
  type getMyPoints,
  idSchema,
  type listMyPickHistory,
  type PageQuery,
  timestampInputSchema,
} from '@combat/contract';
import { getPickWindow, scorePick } from '@combat/domain';
import { countBy, sumBy } from 'es-toolkit';
import { type Expression, type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import { createBatchedQuery } from '../../database/batched-query';
import type { Database } from '../../database/connection';
import type { DB, Picks } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { type PickableBout, selectPickableBouts } from './pickable-bouts';

type PickHistory = HandlerOutput<typeof listMyPickHistory>;
type ScoredPick = PickHistory['items'][number]['picks'][number];

type PickRow = PickableBout &
  Selectable<Picks> & { pickedVersion: number; winnerName: string; opponentName: string | null };

function selectPicks(
  database: Database,
  userId: string | Expression<string>,
): SelectQueryBuilder<DB, 'bouts' | 'events' | 'picks' | 'fighters', PickRow> {
  return selectPickableBouts(database)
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
    .orderBy('bouts.cardOrder');
}

/** Derives points from the bout as it is now, so they never wait for the scoring job. */
function toScoredPick(row: PickRow): ScoredPick {
  const { winnerId, method, pickedVersion: matchupVersion } = row;
  const { outcome, points } = scorePick({ winnerId, method, matchupVersion }, row);
  const { status, locksAt } = getPickWindow(row, new Date());
  return {
    id: row.id,
    userId: row.userId,
    eventId: row.eventId,
    boutId: row.boutId,
    winnerName: row.winnerName,
    opponentName: row.opponentName,
    pickedAt: row.pickedAt,
    winnerId,
    method,
    matchupVersion,
    outcome,
    points,
    lockedAt: status === 'locked' ? locksAt : null,
    resultMethod: row.result?.method ?? null,
  };
}

async function listScoredPicks(
  database: Database,
  userId: string,
  boutFilter: Expression<boolean> = sql`true`,
): Promise<ScoredPick[]> {
  return (await selectPicks(database, userId).where(boutFilter).execute()).map(toScoredPick);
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

export function createEventPicksReader(
  database: Database,
): (userId: string, eventId: string) => Promise<ScoredPick[]> {
  const listPicks = createBatchedQuery(
    database,
    { userId: 'uuid', eventId: 'uuid' },
    ({ userId, eventId }) => selectPicks(database, userId).where('bouts.eventId', '=', eventId),
  );
  return async (userId, eventId) => (await listPicks({ userId, eventId })).map(toScoredPick);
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
  const picks = await listScoredPicks(database, userId, sql`bouts.event_id = any(${eventIds})`);
  const items = page.items.map(({ id: eventId, ...event }) => ({
    ...event,
    eventId,
    picks: picks.filter((pick) => pick.eventId === eventId),
  }));
  return { ...page, items };
}
