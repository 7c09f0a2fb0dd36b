import type { Page } from '@combat/contract';
import type { z } from 'zod';

import { createFieldError } from '../http/errors';

/** Returns the sort key that `createPage` stored in `cursor`, or undefined for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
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
