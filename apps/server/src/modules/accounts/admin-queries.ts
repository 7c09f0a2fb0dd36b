import type * as api from '@combat/contract/admin';
import { sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database } from '../../database/connection';
import { matchPrefix, matchSubstring } from '../../database/like-pattern';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';

export function getAdminUser(
  database: Database,
  userId: string,
): Promise<HandlerOutput<typeof api.getUser>> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('account'));
}

export function listUsers(
  database: Database,
  query: HandlerInput<typeof api.listUsers>['query'],
): Promise<HandlerOutput<typeof api.listUsers>> {
  const { q: prefix = '' } = query;
  const selection = database
    .selectFrom('users')
    .selectAll()
    .$if(query.isStaff === true, (users) => users.where('staffRole', 'is not', null))
    .$if(prefix !== '', (users) =>
      users.where(
        sql<boolean>`(${matchPrefix(sql`email`, prefix)} or ${matchPrefix(sql`lower(display_name)`, prefix)})`,
      ),
    );
  return selectAdminList(database, selection, query);
}

export async function listAuditEntries(
  database: Database,
  query: api.AdminListQuery,
): Promise<HandlerOutput<typeof api.listAuditEntries>> {
  let selection = database
    .selectFrom('auditEntries')
    .leftJoin('users', 'users.id', 'actorId')
    .selectAll('auditEntries')
    .select('users.email as actorEmail');
  if (query.q) {
    selection = selection.where(sql<boolean>`
      ${matchSubstring('action', query.q)} or ${matchSubstring('targetId', query.q)}
      or actor_id = any(${await listActorIds(database, query.q)})
    `);
  }
  return selectAdminList(database, selection, query);
}

/** A former staff member is found by the whole address. */
async function listActorIds(database: Database, text: string): Promise<string[]> {
  const actors = await database
    .selectFrom('users')
    .select('id')
    .where(
      sql<boolean>`email = ${text.toLowerCase()} or staff_role is not null and ${matchSubstring('email', text)}`,
    )
    .execute();
  return actors.map(({ id }) => id);
}
