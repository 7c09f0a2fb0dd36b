import type * as api from '@combat/contract';
import { type FighterSummary, idSchema } from '@combat/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import { matchSearchText } from '../../database/text-search';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';
import type { ServerContext } from '../../server-context';

/**
 * The search is planned for each request, because its best index depends on the text. The records
 * of the page come from a prepared statement, because planning them takes as long as reading them.
 */
export async function listFighters(
  { database, preparedDatabase }: ServerContext,
  { query, weightClass, ids, ...pageQuery }: HandlerInput<typeof api.listFighters>['query'],
): Promise<HandlerOutput<typeof api.listFighters>> {
  let matches = database.selectFrom('fighters').select(['sortKey', 'id']);
  if (query) matches = matches.where(matchSearchText('searchText', query));
  if (weightClass) matches = matches.where('weightClass', '=', weightClass);
  if (ids) matches = matches.where(sql<boolean>`id = any(${ids})`);
  const page = await selectPage(matches, pageQuery, 'asc', { sortKey: z.string(), id: idSchema });
  if (page.items.length === 0) return { items: [], nextCursor: null };

  const items = await selectFighters(preparedDatabase)
    .where(sql<boolean>`fighters.id = any(${page.items.map(({ id }) => id)})`)
    .orderBy('sortKey')
    .orderBy('fighters.id')
    .execute();
  return { ...page, items };
}

/** A subquery on the enclosing query's `fighters` row. */
export function selectWinsByMethod(): RawBuilder<api.FighterProfile['winsByMethod']> {
  return sql`(
    select json_build_object(
      'ko_tko', base_ko_wins + count(*) filter (where method = 'ko_tko'),
      'submission', base_submission_wins + count(*) filter (where method = 'submission'),
      'decision', base_decision_wins + count(*) filter (where method = 'decision')
    )
    from get_record_results(fighters.id, fighters.record_as_of)
    where winner_id = fighters.id
  )`;
}

export function getFighterProfile(
  database: Database,
  fighterId: string,
): Promise<api.FighterProfile> {
  const rankings = database
    .selectFrom('currentRankingLists as list')
    .innerJoin('rankingEntries as entry', 'entry.listId', 'list.id')
    .select(['list.weightClass', 'entry.rank', 'entry.isInterim'])
    .where('entry.fighterId', '=', fighterId)
    .orderBy('list.isPoundForPound')
    .orderBy('entry.rank')
    .$narrowType<{ weightClass: string }>();
  return selectFighters(database)
    .select([selectWinsByMethod().as('winsByMethod'), jsonArrayFrom(rankings).as('rankings')])
    .where('fighters.id', '=', fighterId)
    .executeTakeFirstOrThrow(() => createNotFoundError('fighter'));
}

export async function listWeightClasses(
  database: Database,
): Promise<HandlerOutput<typeof api.listWeightClasses>> {
  const items = await database
    .selectFrom('divisions')
    // With EXISTS, the planner may hash the whole fighters table.
    .crossJoinLateral((divisions) =>
      divisions
        .selectFrom('fighters')
        .select('weightClass')
        .whereRef('weightClass', '=', 'divisions.name')
        .orderBy('weightClass')
        .orderBy('sortKey')
        .limit(1)
        .as('firstFighter'),
    )
    .select(['id', 'name'])
    .orderBy('sortOrder')
    .execute();
  return { items, nextCursor: null };
}

function selectFighters(
  database: Database,
): SelectQueryBuilder<DB, 'fighters' | 'fighterSummaries', api.Fighter> {
  return database
    .selectFrom('fighters')
    .innerJoin('fighterSummaries', 'fighterSummaries.id', 'fighters.id')
    .selectAll('fighterSummaries')
    .select(['heightCm', 'reachCm', 'stance'])
    .$narrowType<FighterSummary>();
}
