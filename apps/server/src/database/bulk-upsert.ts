import { mapKeys, memoize, snakeCase } from 'es-toolkit';
import { type Insertable, type RawBuilder, sql } from 'kysely';

import type { Transaction } from './connection';
import type { DB } from './generated-types';

interface UpsertOptions {
  /** Increments the `row_version` of each updated row. */
  isVersioned?: boolean;
}

const getColumnName = memoize(snakeCase);

/**
 * Inserts `rows` in one statement with one JSON parameter, which PostgreSQL parses far faster than
 * a parameter for each value. Every row must have the same properties.
 */
export async function insertRows<Table extends keyof DB>(
  transaction: Transaction,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
  conflictClause: RawBuilder<unknown> = sql``,
): Promise<void> {
  if (!rows[0]) return;
  const records = rows.map((row: Record<string, unknown>) =>
    mapKeys(row, (_value, property) => getColumnName(property)),
  );
  const columnList = sql.join(Object.keys(rows[0]).map((property) => sql.ref(property)));
  await sql`
    insert into ${sql.table(table)} as stored (${columnList})
    select ${columnList}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
    ${conflictClause}
  `.execute(transaction);
}

/** Like `insertRows`, but updates a stored row that has the same `id`. */
export async function upsertRows<Table extends keyof DB>(
  transaction: Transaction,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
  { isVersioned }: UpsertOptions = {},
): Promise<void> {
  if (!rows[0]) return;
  const assignments = Object.keys(rows[0]).map(
    (property) => sql`${sql.ref(property)} = excluded.${sql.ref(property)}`,
  );
  if (isVersioned) assignments.push(sql`row_version = stored.row_version + 1`);
  await insertRows(
    transaction,
    table,
    rows,
    sql`on conflict (id) do update set ${sql.join(assignments)}`,
  );
}
