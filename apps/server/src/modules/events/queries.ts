import {
  type boutSchema,
  type EventSummary,
  type eventSummarySchema,
  type fightEventSchema,
  idSchema,
  type Page,
  type PageQuery,
  type Segment,
  timestampInputSchema,
} from '@combat/contract';
import { addMs, DAY_MS, type EventPeriod } from '@combat/domain';
import { type Expression, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';

import type { Database } from '../../database/connection';
import type { DB, Events } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import { selectFighterSummary } from '../fighters';
import { toBoutResult } from './bout-results';

export type EventSummaryRow = z.input<typeof eventSummarySchema> & Selectable<Events>;

/** An event that nobody started or finished is listed as upcoming for this long after its start. */
const UPCOMING_GRACE_MS = DAY_MS;

const segmentsColumn = sql<Segment[]>`(
  select coalesce(json_agg(segment order by broadcast_at, kind), '[]')
  from (
    select segments.*, (
      select id from videos where segment_id = segments.id and is_listed
    ) as stream_id
    from segments where event_id = events.id
  ) as segment
)`;

const mainBoutColumn = sql<EventSummary['mainBout']>`(
  select json_build_object(
    'red_name', (select name from fighters where id = red_fighter_id),
    'blue_name', (select name from fighters where id = blue_fighter_id),
    'weight_class', weight_class,
    'is_title_bout', is_title_bout
  )
  from bouts where event_id = events.id and bouts.status <> 'cancelled'
  order by card_order limit 1
)`;

/** Every addition is a subquery, so it runs only for the rows that remain after a limit. */
export function selectEventSummaries(
  database: Database,
): SelectQueryBuilder<DB, 'events', EventSummaryRow> {
  return database
    .selectFrom('events')
    .selectAll()
    .select([
      sql<string>`(select name from promotions where id = promotion_id)`.as('promotion'),
      sql<boolean>`status in ('scheduled', 'live') and exists (
        select from ticket_tiers where event_id = events.id and on_sale_at <= ${new Date()}
      )`.as('ticketsOnSale'),
      mainBoutColumn.as('mainBout'),
      segmentsColumn.as('segments'),
    ]);
}

export function isInPeriod(period: EventPeriod): Expression<boolean> {
  const isUpcoming = sql<boolean>`(
    status = 'live' or (status <> 'completed' and starts_at >= ${getUpcomingCutoff()})
  )`;
  return period === 'upcoming' ? isUpcoming : sql`not ${isUpcoming}`;
}

function getUpcomingCutoff(): Date {
  return addMs(Date.now(), -UPCOMING_GRACE_MS);
}

export function listEvents(
  database: Database,
  query: PageQuery & { period: EventPeriod },
): Promise<Page<EventSummaryRow>> {
  // Redundant, but it lets the index scan skip the whole history.
  const earliestStart = sql<Date>`least(
    ${getUpcomingCutoff()}, (select min(starts_at) from events where status = 'live')
  )`;
  const events = selectEventSummaries(database).where(isInPeriod(query.period));
  const sortColumns = { startsAt: timestampInputSchema, id: idSchema };
  return query.period === 'upcoming'
    ? selectPage(events.where('startsAt', '>=', earliestStart), query, 'asc', sortColumns)
    : selectPage(events, query, 'desc', sortColumns);
}

export async function listEventBouts(
  database: Database,
  eventId: string,
): Promise<z.input<typeof boutSchema>[]> {
  const bouts = await database
    .selectFrom('bouts')
    .selectAll()
    .select((builder) => [
      selectFighterSummary(builder.ref('bouts.redFighterId')).as('redFighter'),
      selectFighterSummary(builder.ref('bouts.blueFighterId')).as('blueFighter'),
    ])
    .where('eventId', '=', eventId)
    .orderBy('cardOrder')
    .orderBy('id')
    .execute();
  return bouts.map((bout) => ({ ...bout, order: bout.cardOrder, result: toBoutResult(bout) }));
}

/** Returns the response of `getEvent`, or throws its 404. */
export async function loadFightEvent(
  database: Database,
  eventId: string,
): Promise<z.input<typeof fightEventSchema>> {
  const event = await selectEventSummaries(database)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
  // The bouts are read second, so they are never older than `version`.
  const bouts = await listEventBouts(database, eventId);
  return { ...event, bouts, version: event.rowVersion + event.changeCount };
}
