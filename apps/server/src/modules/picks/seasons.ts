import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated-types';

/** An event belongs to the season that contains its local date. Seasons do not overlap. */
function selectSeasonEvents(
  database: Database,
): SelectQueryBuilder<DB, 'events' | 'seasons', object> {
  return database.selectFrom('events').innerJoin('seasons', (join) =>
    join.on(sql<boolean>`
        (events.starts_at at time zone events.time_zone)::date
        between seasons.starts_on and seasons.ends_on
      `),
  );
}

export function selectSeasonId(
  database: Database,
  eventId: string,
): SelectQueryBuilder<DB, 'events' | 'seasons', { id: string }> {
  return selectSeasonEvents(database).select('seasons.id').where('events.id', '=', eventId);
}

export async function listSeasonEventIds(database: Database, seasonId: string): Promise<string[]> {
  const events = await selectSeasonEvents(database)
    .select('events.id')
    .where('seasons.id', '=', seasonId)
    .execute();
  return events.map((event) => event.id);
}
