import { ApiError } from '@combat/contract';
import { LEADERBOARD_SIZE } from '@combat/domain';
import { type Expression, type Selectable, sql } from 'kysely';

import { publishChange, publishUserChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import type { Contests } from '../../database/generated-types';
import { createNotFoundError } from '../../http/errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import { filterEventsWithPicks, listSeasonEventIds, scoreEvent, scoreSeason } from '../picks';

type Contest = Selectable<Contests>;

interface Winner {
  userId: string;
  points: number;
  methodCount: number;
  lastPickedAt: Date;
}

export function assertContestOpen(contest: Contest | undefined): void {
  if (contest?.closedAt)
    throw new ApiError(409, 'contest_closed', 'This contest is closed and can no longer change.');
}

/** Awards the prizes permanently: a later correction changes the leaderboard, not the winners. */
export async function closeContest(transaction: Transaction, contestId: string): Promise<void> {
  const contest = await transaction
    .selectFrom('contests')
    .selectAll()
    .where('id', '=', contestId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('contest'));
  assertContestOpen(contest);
  await assertContestEnded(transaction, contest);
  await assertResultsComplete(transaction, contest);
  // The job for the last result may still be waiting.
  await (contest.eventId ? scoreEvent : scoreSeason)(transaction, contest.leaderboardId);

  const winners = await selectWinners(transaction, contest);
  for (const [index, title] of contest.prizeTitles.entries()) {
    const winner = winners[index];
    if (winner) await awardPrize(transaction, { ...winner, contestId, title, position: index + 1 });
  }
  await transaction
    .updateTable('contests')
    .set({ closedAt: new Date(), rowVersion: contest.rowVersion + 1 })
    .where('id', '=', contestId)
    .execute();
  await publishChange(transaction, ['prizes']);
}

async function assertContestEnded(transaction: Transaction, contest: Contest): Promise<void> {
  const [endedRecord, message] = contest.eventId
    ? [
        sql`events where id = ${contest.eventId} and status in ('completed', 'cancelled')`,
        'Finish the event before you close its contest.',
      ]
    : [
        sql`seasons where id = ${contest.seasonId} and ends_on <= ${new Date().toISOString()}`,
        'The contest can be closed from the last day of its season.',
      ];
  const { rows } = await sql`select id from ${endedRecord}`.execute(transaction);
  if (rows.length === 0) throw new ApiError(409, 'contest_in_progress', message);
}

async function assertResultsComplete(transaction: Transaction, contest: Contest): Promise<void> {
  const eventIds = await filterEventsWithPicks(
    transaction,
    contest.eventId
      ? [contest.eventId]
      : await listSeasonEventIds(transaction, contest.leaderboardId),
  );
  const incompleteEvent = await transaction
    .selectFrom('events')
    .innerJoin('bouts', 'bouts.eventId', 'events.id')
    .select('events.name')
    .where('events.id', '=', sql<string>`any(${eventIds})`)
    .where('events.status', '<>', 'cancelled')
    .where('bouts.status', 'in', ['scheduled', 'live'])
    .where('bouts.blueFighterId', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (incompleteEvent)
    throw new ApiError(
      409,
      'results_missing',
      `${incompleteEvent.name} has a bout without a result. Post the result or cancel the bout.`,
    );
}

/** Reads every score only when a prize goes to a total that may continue below `top_scores`. */
async function selectWinners(transaction: Transaction, contest: Contest): Promise<Winner[]> {
  const topScores = sql`top_scores where leaderboard_id = ${contest.leaderboardId}`;
  const isAboveLastTopScore = sql`user_id = any(array(
    select user_id from ${topScores}
      and points > all(select points from ${topScores} and position = ${LEADERBOARD_SIZE})
  ))`;
  const winners = await rankPlayers(transaction, contest, isAboveLastTopScore);
  return winners.length === contest.prizeTitles.length
    ? winners
    : rankPlayers(transaction, contest, sql`points > 0`);
}

/** Ties go to the most correct methods, then to the earliest last pick. Staff cannot win. */
async function rankPlayers(
  transaction: Transaction,
  { leaderboardId, prizeTitles }: Contest,
  isCandidate: Expression<unknown>,
): Promise<Winner[]> {
  const { rows } = await sql<Winner>`
    with candidates as (
      select user_id, points, method_count from scores
      where leaderboard_id = ${leaderboardId} and ${isCandidate}
        and user_id not in (select id from users where staff_role is not null)
      order by points desc, method_count desc
      fetch first ${prizeTitles.length} rows with ties
    )
    select *, (
      select max(picked_at)
      from picks
      join bouts on bouts.id = picks.bout_id and bouts.matchup_version = picks.matchup_version
      join scored_events using (event_id)
      where picks.user_id = candidates.user_id and bouts.status = 'completed'
        and ${leaderboardId} in (event_id, season_id)
    ) as last_picked_at
    from candidates
    order by points desc, method_count desc, last_picked_at, user_id
    limit ${prizeTitles.length}
  `.execute(transaction);
  return rows;
}

async function awardPrize(
  transaction: Transaction,
  award: Winner & { contestId: string; title: string; position: number },
): Promise<void> {
  const { userId, title: prizeTitle } = award;
  const { id: prizeId } = await transaction
    .insertInto('prizeAwards')
    .values(award)
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, 'sendPrizeAlert', { userId, prizeId, prizeTitle });
  await enqueueJob(transaction, 'sendPrizeEmail', { prizeId });
  await publishUserChange(transaction, userId, ['my-picks']);
}
