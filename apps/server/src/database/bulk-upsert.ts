import { snakeCase } from 'es-toolkit';
import { type Insertable, sql } from 'kysely';

import type { Transaction } from './connection';
import type { DB } from './generated-types';

interface UpsertOptions<Row> {
  /** The default is `id`. */
  keyColumns?: (keyof Row & string)[];
  /** Increments the `row_version` of each updated row. */
  isVersioned?: boolean;
}

/**
 * Inserts or updates `rows` in one statement with one JSON parameter, which PostgreSQL parses far
 * faster than a parameter for each value. Every row must have the same properties.
 */
export async function upsertRows<Table extends keyof DB>(
  transaction: Transaction,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
  { keyColumns, isVersioned }: UpsertOptions<DB[Table]> = {},
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map((property) => ({ property, name: snakeCase(property) }));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(({ property, name }) => [name, row[property]])),
  );
  const columnList = sql.join(columns.map(({ name }) => sql.ref(name)));
  const assignments = columns.map(({ name }) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`);
  if (isVersioned) assignments.push(sql`row_version = stored.row_version + 1`);
  await sql`
    insert into ${sql.table(table)} as stored (${columnList})
    select ${columnList}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
    on conflict (${sql.join((keyColumns ?? ['id']).map((column) => sql.ref(column)))})
    do update set ${sql.join(assignments)}
  `.execute(transaction);
}
