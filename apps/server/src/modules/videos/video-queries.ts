import type { Video } from '@combat/contract';
import {
  type Expression,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
} from 'kysely';

import type { Database } from '../../database/connection';
import type { DB, Videos } from '../../database/generated-types';

export type VideoRow = Omit<Video, 'startsAt' | 'endsAt'> & {
  startsAt: Date;
  endsAt: Date | null;
  promotionId: string;
};

export type VideoSelection<Row = object> = SelectQueryBuilder<DB, 'videos', Row>;

/** Adds names and artwork to the rows of `selection`, which must already be limited. */
export async function describeVideos(
  database: Database,
  selection: Expression<Selectable<Videos>>,
  direction: 'asc' | 'desc' = 'desc',
): Promise<VideoRow[]> {
  // Subqueries are planned in a fraction of the time of three joins.
  const { rows } = await sql<VideoRow>`
    select
      id, title, kind, access, is_included_in_ppv, promotion_id, discipline, event_id, segment_id,
      bout_id, starts_at, duration_sec,
      case when kind = 'live' then range_ends_at end as ends_at,
      (select name from promotions where id = page.promotion_id) as promotion,
      (select name from events where id = page.event_id) as event_name,
      coalesce(
        image_url,
        (select poster_url from media_assets where id = page.asset_id),
        (select image_url from events where id = page.event_id)
      ) as image_url
    from ${selection} as page
    order by starts_at ${sql.raw(direction)}, id ${sql.raw(direction)}
  `.execute(database);
  return rows;
}

/** `source` is the table, or a subquery that has all of its columns. */
export function selectListedVideos(
  database: Database,
  source: RawBuilder<unknown> = sql`videos`,
): VideoSelection {
  const selection = database.selectFrom(source.as('videos')) as unknown as VideoSelection;
  return selection.where('isListed', '=', true);
}
