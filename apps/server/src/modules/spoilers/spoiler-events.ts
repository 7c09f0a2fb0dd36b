import { SPOILER_INDEX_LIFETIME_MS, type SpoilerEvent } from '@combat/contract';
import { addMs, DAY_MS, SPOILER_WINDOW_MS } from '@combat/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/connection';

/** The extra day covers an event that starts early, or that has a date but no time. */
const LOOKAHEAD_MS = SPOILER_INDEX_LIFETIME_MS + DAY_MS;

export type SpoilerEventRow = Omit<SpoilerEvent, 'startsAt'> & { startsAt: Date };

/** The events whose outcomes spoiler mode can hide now or soon, latest first. */
export function listSpoilerEvents(database: Database, now: Date): Promise<SpoilerEventRow[]> {
  return database
    .selectFrom('events')
    .select((event) => [
      'id',
      'name',
      'startsAt',
      'hasStartTime',
      sql<boolean>`status <> 'scheduled'`.as('hasStarted'),
      jsonArrayFrom(
        event
          .selectFrom('bouts')
          .select(['bouts.id', 'segmentId'])
          .whereRef('eventId', '=', 'events.id')
          .where('bouts.status', '<>', 'cancelled')
          .where(
            sql<boolean>`(bouts.status = 'completed' or events.status in ('scheduled', 'live'))`,
          )
          .orderBy('cardOrder'),
      ).as('bouts'),
    ])
    .where('startsAt', '>', addMs(now, -SPOILER_WINDOW_MS))
    .where(sql<boolean>`(starts_at < ${addMs(now, LOOKAHEAD_MS)} or status <> 'scheduled')`)
    .orderBy('startsAt', 'desc')
    .orderBy('id')
    .execute();
}
