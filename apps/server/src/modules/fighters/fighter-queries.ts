import type * as api from '@combat/contract';
import { type FighterSummary, idSchema } from '@combat/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../database/pagination';
import { matchSearchText } from '../../database/text-search';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';

const cursorSchema = z.tuple([z.string(), idSchema]);

export async function listFighters(
  database: Database,
  { query, weightClass, ids, cursor, limit }: HandlerInput<typeof api.listFighters>['query'],
): Promise<HandlerOutput<typeof api.listFighters>> {
  const cursorKey = decodeCursor(cursor, cursorSchema);
  let page = database
    .selectFrom('fighters')
    .select(['id', 'sortKey', 'heightCm', 'reachCm', 'stance'])
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit + 1);
  if (query) page = page.where(matchSearchText('searchText', query));
  if (weightClass) page = page.where('weightClass', '=', weightClass);
  if (ids) page = page.where(sql<boolean>`id = any(${ids})`);
  if (cursorKey) page = page.where(sql<boolean>`(sort_key, id) > (${sql.join(cursorKey)})`);

  const rows = await database
    .selectFrom(page.as('page'))
    .innerJoin('fighterSummaries', 'fighterSummaries.id', 'page.id')
    .selectAll('fighterSummaries')
    .select(['sortKey', 'heightCm', 'reachCm', 'stance'])
    .orderBy('sortKey')
    .orderBy('page.id')
    .$narrowType<FighterSummary>()
    .execute();
  return createPage(rows, limit, (row) => [row.sortKey, row.id]);
}

export function getFighterProfile(
  database: Database,
  fighterId: string,
): Promise<api.FighterProfile> {
  const winsByMethod = sql<api.FighterProfile['winsByMethod']>`(
    select json_build_object(
      'ko_tko', base_ko_wins + count(*) filter (where method = 'ko_tko'),
      'submission', base_submission_wins + count(*) filter (where method = 'submission'),
      'decision', base_decision_wins + count(*) filter (where method = 'decision')
    )
    from get_record_results(fighters.id, fighters.record_as_of)
    where winner_id = fighters.id
  )`;
  const rankings = database
    .selectFrom('currentRankingLists as list')
    .innerJoin('rankingEntries as entry', 'entry.listId', 'list.id')
    .select(['list.weightClass', 'entry.rank', 'entry.isInterim'])
    .where('entry.fighterId', '=', fighterId)
    .orderBy('list.isPoundForPound')
    .orderBy('entry.rank')
    .$narrowType<{ weightClass: string }>();
  return database
    .selectFrom('fighters')
    .innerJoin('fighterSummaries', 'fighterSummaries.id', 'fighters.id')
    .selectAll('fighterSummaries')
    .select(['heightCm', 'reachCm', 'stance'])
    .select([winsByMethod.as('winsByMethod'), jsonArrayFrom(rankings).as('rankings')])
    .where('fighters.id', '=', fighterId)
    .$narrowType<FighterSummary>()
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
