import { type AdminListQuery, getTotalLimit } from '@combat/contract/admin';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from './connection';

/**
 * Sorts and pages `selection`, which must have an `id` output column and one named `query.sort`.
 * `countedRows` selects the same rows without the joins that make counting them slow.
 */
export async function selectAdminList<Tables, Table extends keyof Tables, Row>(
  database: Database,
  selection: SelectQueryBuilder<Tables, Table, Row>,
  query: AdminListQuery,
  countedRows: Expression<unknown> = selection,
): Promise<{ items: Row[]; total: number }> {
  const { page, perPage, sort, order, ids } = query;
  const offset = (page - 1) * perPage;
  const idFilter = ids ? sql`where id = any(${ids})` : sql``;
  const direction = order === 'asc' ? sql`asc` : sql`desc`;
  const [pageResult, countResult] = await Promise.all([
    sql<Row>`
      select * from ${selection} as records ${idFilter}
      order by ${sql.ref(sort)} ${direction}, id ${direction} limit ${perPage} offset ${offset}
    `.execute(database),
    sql<{ total: number }>`
      select count(*) as total
      from (select from ${countedRows} as records ${idFilter} limit ${getTotalLimit(query)}) as counted
    `.execute(database),
  ]);
  return { items: pageResult.rows, total: countResult.rows[0]?.total ?? 0 };
}
