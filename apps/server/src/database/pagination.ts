import type { Page, PageQuery } from '@combat/contract';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';

import { createFieldError } from '../http/errors';
import { assertStorable } from '../http/request-validator';

/** Returns the sort key that `createPage` stored in `cursor`, or undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    const key: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    assertStorable(key);
    return keySchema.parse(key);
  } catch {
    throw createFieldError('cursor', 'Expected the nextCursor of an earlier response');
  }
}

/** `rows` must be selected with `limit + 1`: the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const nextCursor =
    rows.length > limit && lastItem !== undefined
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : null;
  return { items, nextCursor };
}

/**
 * Returns one page of `selection` in the order of `sortColumns`, which maps each selected column of
 * a unique key to the schema of its value in a cursor.
 */
export async function selectPage<Tables, Table extends keyof Tables, Row>(
  selection: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc',
  sortColumns: Partial<Record<StringReference<Tables, Table>, z.ZodType>>,
): Promise<Page<Row>> {
  const columns = Object.keys(sortColumns);
  const references = columns.map((column) => sql.ref(column));
  const key = decodeCursor(cursor, z.tuple(Object.values(sortColumns) as [z.ZodType]));
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  const remainingRows = key
    ? selection.where(sql<boolean>`(${sql.join(references)}) ${operator} (${sql.join(key)})`)
    : selection;
  const rows = await references
    .reduce((query, reference) => query.orderBy(reference, direction), remainingRows)
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) =>
    columns.map((column) => row[column.replace(/.*\./, '') as keyof Row]),
  );
}
