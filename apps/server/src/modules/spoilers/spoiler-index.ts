import type { getSpoilerIndex, SpoilerIndex } from '@combat/contract';
import { addMs, DAY_MS, SPOILER_WINDOW_MS } from '@combat/domain';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { HandlerOutput } from '../../http/router';
import { selectWinsByMethod } from '../fighters';
import { listSpoilerEvents } from './spoiler-events';

/** Ranking lists and seasons have dates without a time zone. */
const TIME_ZONE_MARGIN_MS = 2 * DAY_MS;

export async function loadSpoilerIndex(
  database: Database,
): Promise<HandlerOutput<typeof getSpoilerIndex>> {
  const now = new Date();
  const earliestDate = addMs(now, -SPOILER_WINDOW_MS - TIME_ZONE_MARGIN_MS).toISOString();
  const events = await listSpoilerEvents(database, now);
  const boutIds = events.flatMap(({ bouts }) => bouts.map(({ id }) => id));
  const [fighters, divisions, seasons] = await Promise.all([
    listFighterRecords(database, boutIds),
    listDivisionRankings(database, earliestDate),
    database.selectFrom('seasons').select('id').where('endsOn', '>=', earliestDate).execute(),
  ]);
  return { events, fighters, divisions, seasonIds: seasons.map(({ id }) => id) };
}

/** One statement, so that each record includes exactly the results beside it. */
async function listFighterRecords(
  database: Database,
  boutIds: string[],
): Promise<SpoilerIndex['fighters']> {
  const { rows } = await sql<SpoilerIndex['fighters'][number]>`
    select fighters.id, wins, losses, draws, no_contests, recent.bouts,
      ${selectWinsByMethod()} as wins_by_method
    from (
      select fighter_id, json_agg(json_build_object(
        'bout_id', bouts.id, 'event_id', event_id, 'winner_id', winner_id, 'method', method
      )) as bouts
      from bouts
      join events on events.id = event_id and discipline = 'mma'
      cross join unnest(array[red_fighter_id, blue_fighter_id]) as fighter_id
      where bouts.id = any(${boutIds})
      group by fighter_id
    ) as recent
    join fighters on fighters.id = recent.fighter_id
    join fighter_summaries on fighter_summaries.id = fighters.id
    order by fighters.id
  `.execute(database);
  return rows;
}

async function listDivisionRankings(
  database: Database,
  earliestDate: string,
): Promise<SpoilerIndex['divisions']> {
  const { rows } = await sql<SpoilerIndex['divisions'][number]>`
    select weight_class, (
      select json_agg(list order by published_on desc)
      from (
        select published_on, array(
          select json_build_object('fighter_id', fighter_id, 'rank', rank, 'is_interim', is_interim)
          from ranking_entries where list_id = ranking_lists.id
        ) as entries
        from ranking_lists
        where division_id = division.division_id and published_on >= (
          select coalesce(max(published_on), ${earliestDate}) from ranking_lists
          where division_id = division.division_id and published_on < ${earliestDate}
        )
      ) as list
    ) as lists
    from current_ranking_lists as division
    order by is_pound_for_pound, sort_order
  `.execute(database);
  return rows;
}
