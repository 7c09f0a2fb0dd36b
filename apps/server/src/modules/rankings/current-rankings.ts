import { idSchema, type Page, type PageQuery, type RankingList } from '@combat/contract';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../database/pagination';
import { selectFighterSummary } from '../fighters';

const cursorSchema = z.tuple([z.int32(), idSchema]);

/** An empty list withdraws a division's ranking, so it is left out. */
export async function listCurrentRankings(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<RankingList>> {
  const cursorKey = decodeCursor(cursor, cursorSchema);
  const { rows } = await sql<RankingList & { sortOrder: number; divisionId: string }>`
    select list.*, ranking.entries
    from current_ranking_lists as list
    left join lateral (
      select id from ranking_lists
      where division_id = list.division_id and published_on < list.published_on
      order by published_on desc limit 1
    ) as previous_list on true
    cross join lateral (
      select json_agg(entry order by rank, is_interim, fighter ->> 'name') as entries
      from (
        select
          entry.rank,
          entry.is_interim,
          case when previous_list.id is null then 0 else previous_entry.rank - entry.rank end as movement,
          ${selectFighterSummary(sql.ref<string>('entry.fighterId'))} as fighter
        from ranking_entries as entry
        left join ranking_entries as previous_entry
          on previous_entry.list_id = previous_list.id and previous_entry.fighter_id = entry.fighter_id
        where entry.list_id = list.id
        order by entry.rank
      ) as entry
    ) as ranking
    where ranking.entries is not null
      ${cursorKey ? sql`and (sort_order, division_id) > (${sql.join(cursorKey)})` : sql``}
    order by sort_order, division_id
    limit ${limit + 1}
  `.execute(database);
  return createPage(rows, limit, (row) => [row.sortOrder, row.divisionId]);
}
