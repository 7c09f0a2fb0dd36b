import type { AdminListQuery, AdminRankingList, RankingListInput } from '@combat/contract/admin';
import { addMs, DAY_MS, hasPassed } from '@combat/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { selectAdminList } from '../../database/admin-list';
import { publishChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import type { DB } from '../../database/generated-types';
import { matchSubstring } from '../../database/like-pattern';
import { createEditConflictError, createFieldError, createNotFoundError } from '../../http/errors';
import type { FighterMerge } from '../fighters';

export async function listRankingLists(
  database: Database,
  query: AdminListQuery,
): Promise<{ items: AdminRankingList[]; total: number }> {
  let selection = selectRankingLists(database);
  if (query.q) {
    // With the ids as constants, the planner knows how many lists match.
    const divisions = await database
      .selectFrom('divisions')
      .select('id')
      .where(matchSubstring('name', query.q))
      .execute();
    selection = selection.where(sql<boolean>`division_id = any(${divisions.map(({ id }) => id)})`);
  }
  return selectAdminList(database, selection, query);
}

export function getRankingList(database: Database, listId: string): Promise<AdminRankingList> {
  return selectRankingLists(database)
    .where('rankingLists.id', '=', listId)
    .executeTakeFirstOrThrow(() => createNotFoundError('ranking list'));
}

export async function createRankingList(
  transaction: Transaction,
  { entries, ...columns }: RankingListInput,
): Promise<AdminRankingList> {
  assertDateNotInFuture(columns.publishedOn);
  const { id } = await transaction
    .insertInto('rankingLists')
    .values(columns)
    .returning('id')
    .executeTakeFirstOrThrow();
  await replaceEntries(transaction, id, entries);
  return getRankingList(transaction, id);
}

export async function updateRankingList(
  transaction: Transaction,
  listId: string,
  { entries, rowVersion, ...columns }: RankingListInput & { rowVersion: number },
): Promise<AdminRankingList> {
  assertDateNotInFuture(columns.publishedOn);
  const { id } = await getRankingList(transaction, listId);
  await transaction
    .updateTable('rankingLists')
    .set({ ...columns, rowVersion: sql`row_version + 1` })
    .where('id', '=', id)
    .where('rowVersion', '=', rowVersion)
    .returning('id')
    .executeTakeFirstOrThrow(() => createEditConflictError());
  await replaceEntries(transaction, id, entries);
  return getRankingList(transaction, id);
}

export async function deleteRankingList(transaction: Transaction, listId: string): Promise<void> {
  await transaction
    .deleteFrom('rankingLists')
    .where('id', '=', listId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('ranking list'));
  await publishChange(transaction, ['rankings']);
}

/** Gives the duplicate's entries to the survivor. On a list with both, the survivor's entry stays. */
export async function mergeRankingEntries(
  transaction: Transaction,
  { duplicateId, survivorId }: FighterMerge,
): Promise<void> {
  await sql`
    with removed_entries as (delete from ranking_entries where fighter_id = ${duplicateId} returning *)
    insert into ranking_entries (list_id, fighter_id, rank, is_interim)
    select list_id, ${survivorId}, rank, is_interim from removed_entries
    on conflict do nothing
  `.execute(transaction);
  await publishChange(transaction, ['rankings']);
}

function selectRankingLists(
  database: Database,
): SelectQueryBuilder<DB, 'rankingLists' | 'divisions', AdminRankingList> {
  return database
    .selectFrom('rankingLists')
    .innerJoin('divisions', 'divisions.id', 'divisionId')
    .selectAll('rankingLists')
    .select((list) => [
      'divisions.name as weightClass',
      sql<boolean>`ranking_lists.id in (select id from current_ranking_lists)`.as('isCurrent'),
      jsonArrayFrom(
        list
          .selectFrom('rankingEntries')
          .select(['fighterId', 'rank', 'isInterim'])
          .whereRef('listId', '=', 'rankingLists.id')
          .orderBy('rank')
          .orderBy('isInterim'),
      ).as('entries'),
    ]);
}

/** A list dated in the future would hide each list published before that date. */
function assertDateNotInFuture(publishedOn: string): void {
  // The editor's calendar can be one day ahead of UTC.
  if (!hasPassed(publishedOn, addMs(new Date(), DAY_MS))) {
    throw createFieldError('publishedOn', 'Use today’s date or an earlier one');
  }
}

async function replaceEntries(
  transaction: Transaction,
  listId: string,
  entries: RankingListInput['entries'],
): Promise<void> {
  await transaction.deleteFrom('rankingEntries').where('listId', '=', listId).execute();
  if (entries.length > 0) {
    const rows = entries.map((entry) => ({ ...entry, listId }));
    await transaction.insertInto('rankingEntries').values(rows).execute();
  }
  await publishChange(transaction, ['rankings']);
}
