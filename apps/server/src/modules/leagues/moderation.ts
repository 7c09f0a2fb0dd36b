import type { AdminLeague, AdminListQuery } from '@combat/contract/admin';
import { normalizeInviteCode } from '@combat/domain';
import { sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database, Transaction } from '../../database/connection';
import { matchSubstring } from '../../database/like-pattern';
import { createEditConflictError, createNotFoundError } from '../../http/errors';
import { PLAYER_NAME } from '../picks';
import { notifyMembers } from './memberships';
import { MEMBER_COUNT, OWNER_ID } from './queries';

type LeagueVersion = Pick<AdminLeague, 'id' | 'rowVersion'>;

export function listLeagues(
  database: Database,
  query: AdminListQuery,
): Promise<{ items: AdminLeague[]; total: number }> {
  const text = query.q ?? '';
  const ownerName = sql<string>`(select ${PLAYER_NAME} from users where users.id = ${OWNER_ID})`;
  const selection = database
    .selectFrom('leagues')
    .select(['id', 'name', 'rowVersion', MEMBER_COUNT.as('memberCount')])
    .select([OWNER_ID.as('ownerId'), ownerName.as('ownerName')])
    .where(
      sql<boolean>`${matchSubstring('name', text)} or invite_code = ${normalizeInviteCode(text)}`,
    );
  return selectAdminList(database, selection, query);
}

export async function renameLeague(
  transaction: Transaction,
  id: string,
  { name, rowVersion }: Pick<AdminLeague, 'name' | 'rowVersion'>,
): Promise<LeagueVersion> {
  if ((await lockLeague(transaction, id)).rowVersion !== rowVersion)
    throw createEditConflictError();
  await notifyMembers(transaction, id);
  return transaction
    .updateTable('leagues')
    .set({ name, rowVersion: rowVersion + 1 })
    .where('id', '=', id)
    .returning(['id', 'rowVersion'])
    .executeTakeFirstOrThrow();
}

/** Its members keep their picks and points, which belong to no league. */
export async function deleteLeague(transaction: Transaction, id: string): Promise<void> {
  await lockLeague(transaction, id);
  await notifyMembers(transaction, id);
  await transaction.deleteFrom('leagues').where('id', '=', id).execute();
}

function lockLeague(transaction: Transaction, id: string): Promise<LeagueVersion> {
  return transaction
    .selectFrom('leagues')
    .select(['id', 'rowVersion'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('league'));
}
