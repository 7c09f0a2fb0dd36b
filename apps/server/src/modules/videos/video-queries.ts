import {
  idSchema,
  type Page,
  timestampInputSchema,
  type Video,
  type VideoListQuery,
} from '@combat/contract';
import { type Expression, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import type { DB, Videos } from '../../database/generated-types';
import { createPage, decodeCursor } from '../../database/pagination';
import { matchSearchText } from '../../database/text-search';

/** A common search term fills its page from this many of the newest videos. */
const RECENT_VIDEO_COUNT = 4000;

const cursorSchema = z.tuple([timestampInputSchema, idSchema]);

export type VideoRow = Omit<Video, 'startsAt' | 'endsAt'> & {
  startsAt: Date;
  endsAt: Date | null;
  promotionId: string;
};

type VideoSelection<Row = object> = SelectQueryBuilder<DB, 'videos', Row>;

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

export function selectListedVideos(database: Database): VideoSelection {
  return database.selectFrom('videos').where('isListed', '=', true);
}

export async function listVideos(
  database: Database,
  query: VideoListQuery,
): Promise<Page<VideoRow>> {
  const direction = query.kind === 'live' ? 'asc' : 'desc';
  const candidates = selectCandidates(database, query, direction);
  const rowLimit = query.limit + 1;
  const readPage = (selection: VideoSelection): Promise<VideoRow[]> =>
    describeVideos(database, selection.selectAll().limit(rowLimit), direction);

  /** The gram index has no order, so it is used only for a term that is too rare to fill a page. */
  async function searchVideos(text: string): Promise<VideoRow[]> {
    const isMatch = matchSearchText('searchText', text);
    const recentMatches = database
      .selectFrom(candidates.select(['id', 'searchText']).limit(RECENT_VIDEO_COUNT).as('recent'))
      .select('id')
      .where(isMatch)
      .limit(rowLimit);
    const ids = (await recentMatches.execute()).map((video) => video.id);
    return readPage(
      candidates.where(ids.length === rowLimit ? sql<boolean>`id = any(${ids})` : isMatch),
    );
  }

  const rows = await (query.query ? searchVideos(query.query) : readPage(candidates));
  return createPage(rows, query.limit, (video) => [video.startsAt, video.id]);
}

function selectCandidates(
  database: Database,
  query: VideoListQuery,
  direction: 'asc' | 'desc',
): VideoSelection {
  let selection = selectListedVideos(database);
  for (const column of ['access', 'kind', 'discipline', 'promotionId', 'eventId'] as const) {
    const value = query[column];
    if (value !== undefined) selection = selection.where(column, '=', value);
  }
  if (query.kind !== 'live') selection = selection.where('startsAt', '<=', new Date());
  if (query.ids) selection = selection.where(sql<boolean>`id = any(${query.ids})`);
  if (query.year !== undefined) {
    selection = selection
      .where('startsAt', '>=', new Date(Date.UTC(query.year)))
      .where('startsAt', '<', new Date(Date.UTC(query.year + 1)));
  }
  const cursor = decodeCursor(query.cursor, cursorSchema);
  if (cursor) {
    const operator = direction === 'asc' ? '>' : '<';
    selection = selection.where(sql`(starts_at, id)`, operator, sql`(${sql.join(cursor)})`);
  }
  return selection.orderBy('startsAt', direction).orderBy('id', direction);
}
