import type * as api from '@combat/contract/admin';
import { sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database } from '../../database/connection';
import { matchSubstring } from '../../database/like-pattern';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';
import { isInPeriod } from './queries';

export function listAdminEvents(
  database: Database,
  query: HandlerInput<typeof api.listAdminEvents>['query'],
): Promise<HandlerOutput<typeof api.listAdminEvents>> {
  let selection = database.selectFrom('events').selectAll().where(matchSubstring('name', query.q));
  if (query.status) selection = selection.where('status', '=', query.status);
  if (query.period) selection = selection.where(isInPeriod(query.period));
  return selectAdminList(database, selection, query);
}

/** One statement, so that `rowVersion` and the card come from the same snapshot. */
export function getAdminEvent(
  database: Database,
  eventId: string,
): Promise<HandlerOutput<typeof api.getAdminEvent>> {
  return database
    .selectFrom('events')
    .selectAll()
    .select([
      sql<api.AdminEvent['segments']>`(
        select coalesce(json_agg(segment order by kind), '[]')
        from (
          select segments.*, videos.asset_id as stream_asset_id
          from segments left join videos on videos.segment_id = segments.id
          where segments.event_id = events.id
        ) as segment
      )`.as('segments'),
      sql<api.AdminEvent['bouts']>`(
        select coalesce(json_agg(bout order by card_order, id), '[]')
        from (
          select
            bouts.*, segments.kind as segment_kind, bouts.status = 'cancelled' as is_cancelled,
            exists (select from pick_locks where bout_id = bouts.id) as has_pick_lock
          from bouts left join segments on segments.id = segment_id
          where bouts.event_id = events.id
        ) as bout
      )`.as('bouts'),
    ])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
}
