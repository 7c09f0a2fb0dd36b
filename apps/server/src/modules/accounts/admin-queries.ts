import type * as api from '@combat/contract/admin';
import { sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database } from '../../database/connection';
import { escapeLikePattern } from '../../database/like-pattern';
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
  const prefixPattern = `${escapeLikePattern(query.q ?? '').toLowerCase()}%`;
  const selection = database
    .selectFrom('users')
    .selectAll()
    .$if(query.isStaff === true, (users) => users.where('staffRole', 'is not', null))
    .$if(Boolean(query.q), (users) =>
      users.where(
        sql<boolean>`(email like ${prefixPattern} or lower(display_name) like ${prefixPattern})`,
      ),
    );
  return selectAdminList(database, selection, query);
}

export function listAuditEntries(
  database: Database,
  query: api.AdminListQuery,
): Promise<HandlerOutput<typeof api.listAuditEntries>> {
  const selection = database
    .selectFrom('auditEntries')
    .leftJoin('users', 'users.id', 'actorId')
    .selectAll('auditEntries')
    .select('users.email as actorEmail')
    .$if(Boolean(query.q), (entries) =>
      entries.where(
        sql`concat_ws(' ', action, target_id, users.email)`,
        'ilike',
        `%${escapeLikePattern(query.q ?? '')}%`,
      ),
    );
  return selectAdminList(database, selection, query);
}
