import { type Expression, type RawBuilder, sql } from 'kysely';

/** A case-insensitive substring match that a trigram index can serve. Without `text` it is true. */
export function matchSubstring(column: string, text: string | undefined): RawBuilder<boolean> {
  return text ? sql`${sql.ref(column)} ilike ${`%${escapeLikePattern(text)}%`}` : sql`true`;
}

/** A case-insensitive prefix match that a B-tree index of `lowerCaseValue` can serve. */
export function matchPrefix(
  lowerCaseValue: Expression<string>,
  prefix: string,
): RawBuilder<boolean> {
  return sql`${lowerCaseValue} like ${`${escapeLikePattern(prefix.toLowerCase())}%`}`;
}

/** Makes `text` match itself literally inside a LIKE pattern. */
function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
