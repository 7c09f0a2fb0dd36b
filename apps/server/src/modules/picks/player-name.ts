import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Database } from '../../database/connection';

/** What other fans see of the joined `users` row. It never reveals the email address or the id. */
export const PLAYER_NAME = sql<string>`
  coalesce(users.display_name, 'Fan ' || upper(left(md5(users.id::text), 4)), 'Deleted account')
`.as('displayName');

/** Publishes only for a player in a top 100, so that other renames cause no refetch. */
export async function publishPlayerNameChange(database: Database, userId: string): Promise<void> {
  const topScore = await database
    .selectFrom('topScores')
    .select('position')
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  if (topScore) await publishChange(database, ['leaderboards', 'prizes']);
}
