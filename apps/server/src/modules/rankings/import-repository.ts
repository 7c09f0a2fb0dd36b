import { type Selectable, sql } from 'kysely';

import { insertRows, upsertRows } from '../../database/bulk-upsert';
import type { Transaction } from '../../database/connection';
import type { RankingEntries, RankingLists } from '../../database/generated-types';

type ListRow = Pick<Selectable<RankingLists>, 'id' | 'divisionId' | 'publishedOn'>;

export type ImportedRankingEntry = Pick<
  Selectable<RankingEntries>,
  'listId' | 'fighterId' | 'rank' | 'isInterim'
>;

export interface ImportedRankingList extends ListRow {
  /** By fighter id. */
  positions: Map<string, Pick<ImportedRankingEntry, 'rank' | 'isInterim'>>;
}

export function listRankingListsForImport(transaction: Transaction): Promise<ListRow[]> {
  return transaction
    .selectFrom('rankingLists')
    .select(['id', 'divisionId', 'publishedOn'])
    .execute();
}

export function listRankingEntriesForImport(
  transaction: Transaction,
  listIds: string[],
): Promise<ImportedRankingEntry[]> {
  return transaction
    .selectFrom('rankingEntries')
    .select(['listId', 'fighterId', 'rank', 'isInterim'])
    .where('listId', '=', sql<string>`any(${listIds})`)
    .execute();
}

/** Saves the lists without their entries. */
export function saveImportedRankingLists(
  transaction: Transaction,
  lists: ImportedRankingList[],
): Promise<void> {
  const listRows = lists.map(({ positions, ...list }) => list);
  return upsertRows(transaction, 'rankingLists', listRows, { isVersioned: true });
}

export async function deleteRankingEntries(
  transaction: Transaction,
  listIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('rankingEntries')
    .where('listId', '=', sql<string>`any(${listIds})`)
    .execute();
}

export function insertImportedRankingEntries(
  transaction: Transaction,
  lists: ImportedRankingList[],
): Promise<void> {
  const entries = lists.flatMap(({ id: listId, positions }) =>
    Array.from(positions, ([fighterId, position]) => ({ listId, fighterId, ...position })),
  );
  return insertRows(transaction, 'rankingEntries', entries);
}
