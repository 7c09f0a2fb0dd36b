import type * as api from '@combat/contract';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { PLAYER_NAME } from './player-name';

export function listLeaderboardEntries(
  database: Database,
  leaderboardId: string,
  query: api.PageQuery,
): Promise<HandlerOutput<typeof api.listLeaderboardEntries>> {
  const entries = database
    .selectFrom('topScores')
    .innerJoin('users', 'users.id', 'topScores.userId')
    .select(['position', 'rank', 'points', PLAYER_NAME])
    .where('leaderboardId', '=', leaderboardId);
  return selectPage(entries, query, 'asc', { position: z.int32() });
}

/** Reads the rank from the histogram, whose size does not depend on the number of players. */
export async function getStanding(
  database: Database,
  userId: string,
  leaderboardId: string,
): Promise<HandlerOutput<typeof api.getMyStanding>> {
  const { rows } = await sql<HandlerOutput<typeof api.getMyStanding>>`
    select ${PLAYER_NAME}, top_scores.position, coalesce(scores.points, 0) as points,
      case when scores.points > 0 then higher_player_count + 1 end as rank, ranked_player_count
    from users
    left join scores on scores.user_id = users.id and scores.leaderboard_id = ${leaderboardId}
    left join top_scores using (user_id, leaderboard_id)
    cross join lateral (
      select coalesce(sum(player_count), 0) as ranked_player_count,
        coalesce(sum(player_count) filter (where points > scores.points), 0) as higher_player_count
      from score_histograms where leaderboard_id = ${leaderboardId}
    ) as histogram
    where users.id = ${userId}
  `.execute(database);
  if (!rows[0]) throw createNotFoundError('account');
  return rows[0];
}
