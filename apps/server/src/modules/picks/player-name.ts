import { sql } from 'kysely';

/** What other fans see of the joined `users` row. It never reveals the email address or the id. */
export const PLAYER_NAME = sql<string>`
  coalesce(users.display_name, 'Fan ' || upper(left(md5(users.id::text), 4)), 'Deleted account')
`.as('displayName');
