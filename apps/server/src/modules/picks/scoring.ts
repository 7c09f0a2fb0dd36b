import { PICK_METHODS, scorePick } from '@combat/domain';
import { compact, isSubset, union } from 'es-toolkit';
import { sql } from 'kysely';

import type { Transaction } from '../../database/connection';
import { filterEventsWithPicks } from './card-changes';
import { listPickableBouts, type PickableBout } from './pickable-bouts';
import { acquireScoringLock, addScores, type ScoreDeltas } from './scores';
import { listSeasonEventIds, selectSeasonId } from './seasons';

type DecidedBout = PickableBout & { result: { winnerId: string } };

/**
 * Brings the scores of an event and its season up to date; a repeated call changes nothing.
 * A new result adds only that bout's points. Any other change recomputes the whole event.
 */
export async function scoreEvent(transaction: Transaction, eventId: string): Promise<void> {
  await acquireScoringLock(transaction);
  const seasonId = (await selectSeasonId(transaction, eventId).executeTakeFirst())?.id ?? null;
  const decidedBouts = (await listPickableBouts(transaction, eventId)).filter(isDecided);
  const current = { eventId, seasonId, resultKeys: decidedBouts.map(getResultKey) };
  const previous = (await transaction
    .deleteFrom('scoredEvents')
    .where('eventId', '=', eventId)
    .returningAll()
    .executeTakeFirst()) ?? { ...current, resultKeys: [] as string[] };

  if (previous.seasonId !== seasonId) {
    if (previous.seasonId)
      await addScores(transaction, [previous.seasonId], [selectStoredScores(eventId, -1)]);
    if (seasonId) await addScores(transaction, [seasonId], [selectStoredScores(eventId, 1)]);
  }

  const leaderboardIds = compact([eventId, seasonId]);
  const newBouts = decidedBouts.filter((bout) => !previous.resultKeys.includes(getResultKey(bout)));
  if (!isSubset(current.resultKeys, previous.resultKeys)) {
    await addScores(transaction, leaderboardIds, [
      ...decidedBouts.map(selectPickScores),
      selectStoredScores(eventId, -1),
    ]);
  } else if (newBouts.length > 0) {
    await addScores(transaction, leaderboardIds, newBouts.map(selectPickScores));
  }

  if (decidedBouts.length > 0)
    await transaction.insertInto('scoredEvents').values(current).execute();
}

/** Scores the events that are in the season, and those that were until it was changed or deleted. */
export async function scoreSeason(transaction: Transaction, seasonId: string): Promise<void> {
  await acquireScoringLock(transaction);
  const scoredEvents = await transaction
    .selectFrom('scoredEvents')
    .select('eventId')
    .where('seasonId', '=', seasonId)
    .execute();
  const eventIds = union(
    scoredEvents.map((event) => event.eventId),
    await filterEventsWithPicks(transaction, await listSeasonEventIds(transaction, seasonId)),
  );
  for (const eventId of eventIds) await scoreEvent(transaction, eventId);
  await sql`
    delete from scores
    where leaderboard_id = ${seasonId} and not exists (select from seasons where id = ${seasonId})
  `.execute(transaction);
}

/** Equal keys mean equal points. Picks change only after reopening, which replaces the lock. */
function getResultKey({ boutId, lockId, matchupVersion, result }: PickableBout): string {
  return [boutId, lockId, matchupVersion, result?.winnerId, result?.method].join(':');
}

function isDecided(bout: PickableBout): bout is DecidedBout {
  return bout.eventStatus !== 'cancelled' && Boolean(bout.result?.winnerId);
}

/** `scorePick` supplies the points of each method, so that the SQL contains no scoring rule. */
function selectPickScores(bout: DecidedBout): ScoreDeltas {
  const { boutId, matchupVersion } = bout;
  const { winnerId } = bout.result;
  const methodRows = PICK_METHODS.map((method) => {
    const { outcome, points } = scorePick({ winnerId, method, matchupVersion }, bout);
    const methodCount = outcome === 'winner_and_method' ? 1 : 0;
    return sql`(${method}::pick_method, ${points}::integer, ${methodCount}::integer)`;
  });
  return sql`
    select user_id, points, method_count
    from picks
    join (values ${sql.join(methodRows)}) as methods (method, points, method_count) using (method)
    where bout_id = ${boutId} and winner_id = ${winnerId} and matchup_version = ${matchupVersion}
  `;
}

function selectStoredScores(eventId: string, sign: 1 | -1): ScoreDeltas {
  return sql`
    select user_id, points * ${sign}, method_count * ${sign}
    from scores where leaderboard_id = ${eventId} and points > 0
  `;
}
