import { LEADERBOARD_SIZE } from '@combat/domain';
import { type RawBuilder, sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { selectSeasonId } from './seasons';

/** A query that returns (user_id, points, method_count), with any number of rows for one user. */
export type ScoreDeltas = RawBuilder<unknown>;

/** Holds the hash tables of about a million players, which would otherwise spill to disk. */
const SCORING_WORK_MEMORY = '128MB';

/** Serializes every change of points until the transaction ends. */
export async function acquireScoringLock(transaction: Transaction): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended('scores', 0)),
      set_config('work_mem', ${SCORING_WORK_MEMORY}, true)
  `.execute(transaction);
}

/**
 * Inserts a player's empty event and season scores at pick time, which takes index maintenance
 * out of scoring. ON CONFLICT alone would wait for a scoring transaction that updates the row.
 */
export async function createEmptyScores(
  transaction: Transaction,
  userId: string,
  eventId: string,
): Promise<void> {
  await sql`
    insert into scores (leaderboard_id, user_id)
    select id, ${userId}
    from (select ${eventId}::uuid as id union all ${selectSeasonId(transaction, eventId)}) as leaderboards
    where not exists (select from scores where user_id = ${userId} and leaderboard_id = id)
    on conflict do nothing
  `.execute(transaction);
}

/** Adds the sum of `deltas` to each leaderboard and ranks it. Requires the scoring lock. */
export async function addScores(
  transaction: Transaction,
  leaderboardIds: readonly string[],
  deltas: readonly ScoreDeltas[],
): Promise<void> {
  // A table has statistics, unlike a CTE, so the joins below are planned for its real size.
  await sql`
    create temporary table score_deltas as
    select user_id, sum(points)::integer as points, sum(method_count)::integer as method_count
    from (${sql.join(deltas, sql` union all `)}) as deltas (user_id, points, method_count)
    group by user_id
    having sum(points) <> 0 or sum(method_count) <> 0
  `.execute(transaction);
  await sql`analyze score_deltas (user_id)`.execute(transaction);

  for (const leaderboardId of leaderboardIds) {
    // A row is missing when the event joined its season after the player's last pick.
    await sql`
      insert into scores (leaderboard_id, user_id)
      select ${leaderboardId}, user_id from score_deltas
      where not exists (
        select from scores where leaderboard_id = ${leaderboardId} and user_id = score_deltas.user_id
      )
      on conflict do nothing
    `.execute(transaction);
    await sql`
      update scores
      set points = scores.points + score_deltas.points,
        method_count = scores.method_count + score_deltas.method_count
      from score_deltas
      where leaderboard_id = ${leaderboardId} and scores.user_id = score_deltas.user_id
    `.execute(transaction);
    await rankLeaderboard(transaction, leaderboardId);
  }
  await sql`drop table score_deltas`.execute(transaction);
}

/** Rebuilds the two small tables from which every rank is read. */
async function rankLeaderboard(transaction: Transaction, leaderboardId: string): Promise<void> {
  for (const table of ['scoreHistograms', 'topScores'] as const) {
    await transaction.deleteFrom(table).where('leaderboardId', '=', leaderboardId).execute();
  }
  const rankedScores = sql`scores where leaderboard_id = ${leaderboardId} and points > 0`;
  const listOrder = sql`order by points desc, method_count desc, user_id`;
  await sql`
    insert into score_histograms (leaderboard_id, points, player_count)
    select ${leaderboardId}, points, count(*) from ${rankedScores} group by points
  `.execute(transaction);
  await sql`
    insert into top_scores (leaderboard_id, user_id, points, position, rank)
    select leaderboard_id, user_id, points,
      row_number() over (${listOrder}), rank() over (order by points desc)
    from (select * from ${rankedScores} ${listOrder} limit ${LEADERBOARD_SIZE}) as leaders
  `.execute(transaction);
  await publishChange(transaction, ['leaderboards']);
}

/** Removes a player from every leaderboard. Call it before locking or deleting the user's row. */
export async function deletePlayerScores(transaction: Transaction, userId: string): Promise<void> {
  await acquireScoringLock(transaction);
  await sql`
    with deleted as (delete from scores where user_id = ${userId} returning leaderboard_id, points)
    update score_histograms set player_count = player_count - 1
    where (leaderboard_id, points) in (select leaderboard_id, points from deleted)
  `.execute(transaction);
  const topScores = await transaction
    .selectFrom('topScores')
    .select('leaderboardId')
    .where('userId', '=', userId)
    .execute();
  for (const { leaderboardId } of topScores) await rankLeaderboard(transaction, leaderboardId);
}
