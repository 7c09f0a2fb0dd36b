import { getFighterSearchText } from '@combat/domain';
import { type Selectable, sql } from 'kysely';

import { upsertRows } from '../../database/bulk-upsert';
import type { Transaction } from '../../database/connection';
import type { Divisions, Fighters } from '../../database/generated-types';

const FIGHTER_COLUMNS = [
  'id',
  'externalId',
  'mergedExternalIds',
  'name',
  'nickname',
  'aliases',
  'weightClass',
  'heightCm',
  'reachCm',
  'stance',
  'baseWins',
  'baseLosses',
  'baseDraws',
  'recordAsOf',
] as const;
export type ImportedFighter = Pick<Selectable<Fighters>, (typeof FIGHTER_COLUMNS)[number]>;

export type ImportedDivision = Omit<Selectable<Divisions>, 'rowVersion'>;

export function listFightersForImport(transaction: Transaction): Promise<ImportedFighter[]> {
  return transaction.selectFrom('fighters').select(FIGHTER_COLUMNS).execute();
}

export function saveImportedFighters(
  transaction: Transaction,
  fighters: ImportedFighter[],
): Promise<void> {
  const rows = fighters.map((fighter) => ({
    ...fighter,
    searchText: getFighterSearchText(fighter),
  }));
  return upsertRows(transaction, 'fighters', rows, { isVersioned: true });
}

export function listDivisionsForImport(transaction: Transaction): Promise<ImportedDivision[]> {
  return transaction
    .selectFrom('divisions')
    .select(['id', 'name', 'sortOrder', 'isPoundForPound'])
    .execute();
}

export function saveImportedDivisions(
  transaction: Transaction,
  divisions: ImportedDivision[],
): Promise<void> {
  return upsertRows(transaction, 'divisions', divisions);
}

/** Gives each of the fighters that has no division that of their latest bout, or else ranking, in one. */
export async function fillMissingWeightClasses(
  transaction: Transaction,
  fighterIds: string[],
): Promise<void> {
  // The new rows have no statistics yet, so with a plain join the planner would scan all events
  // or lists for each fighter.
  await sql`
    with derived as materialized (
      select id, coalesce(
        (
          select bouts.weight_class from bouts
          where fighters.id in (bouts.red_fighter_id, bouts.blue_fighter_id)
            and bouts.weight_class = any(array(select name from divisions where not is_pound_for_pound))
          order by (select starts_at from events where id = bouts.event_id) desc, bouts.card_order
          limit 1
        ),
        (
          select divisions.name from ranking_entries
          cross join lateral (select * from ranking_lists where id = list_id limit 1) as list
          join divisions on divisions.id = list.division_id
          where ranking_entries.fighter_id = fighters.id and not divisions.is_pound_for_pound
          order by list.published_on desc, ranking_entries.rank
          limit 1
        )
      ) as weight_class
      from fighters where id = any(${fighterIds}) and weight_class is null
    )
    update fighters set weight_class = derived.weight_class, row_version = row_version + 1
    from derived where fighters.id = derived.id and derived.weight_class is not null
  `.execute(transaction);
}
