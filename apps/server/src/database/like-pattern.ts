import { type RawBuilder, sql } from 'kysely';

/** A case-insensitive substring match that a trigram index can serve. Without `text` it is true. */
export function matchSubstring(column: string, text: string | undefined): RawBuilder<boolean> {
  return text ? sql`${sql.ref(column)} ilike ${`%${escapeLikePattern(text)}%`}` : sql`true`;
}

/** Makes `text` match itself literally inside a LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
