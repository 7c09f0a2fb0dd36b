import { idSchema, type LibraryRow, type Page, type VideoListQuery } from '@combat/contract';
import { brand } from '@combat/domain';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../database/pagination';
import { describeVideos, type VideoRow } from './video-queries';

const VIDEOS_PER_ROW = 10;

const cursorSchema = z.tuple([z.int32().positive(), idSchema]);

type LibraryQuery = Pick<VideoListQuery, 'cursor' | 'limit' | 'discipline'>;
type RowHeading = Omit<LibraryRow, 'videos'>;

/** Newest year first. Within a year, the brand's own promotion precedes its partners. */
export async function listLibraryRows(
  database: Database,
  query: LibraryQuery,
): Promise<Page<RowHeading & { videos: VideoRow[] }>> {
  const page = createPage(await listHeadings(database, query), query.limit, (heading) => [
    heading.year,
    heading.promotionId,
  ]);
  const videos = await describeVideos(
    database,
    sql`(
      select newest.*
      from unnest(
        ${page.items.map((heading) => heading.promotionId)}::uuid[],
        ${page.items.map((heading) => heading.year)}::integer[]
      ) as headings (promotion_id, year),
      lateral (${selectRowVideos(query)} limit ${VIDEOS_PER_ROW}) as newest
    )`,
  );
  const items = page.items.map((heading) => ({
    ...heading,
    videos: videos.filter(
      ({ promotionId, startsAt }) =>
        promotionId === heading.promotionId && startsAt.getUTCFullYear() === heading.year,
    ),
  }));
  return { ...page, items };
}

/** Steps from each year of a promotion to its previous one, with one index probe for each. */
async function listHeadings(database: Database, query: LibraryQuery): Promise<RowHeading[]> {
  const [cursorYear, cursorPromotionId] = decodeCursor(query.cursor, cursorSchema) ?? [];
  const firstExcludedYear = Math.min(cursorYear ?? Infinity, new Date().getUTCFullYear()) + 1;
  const sortKey = sql`name <> ${brand.name}, name`;
  const { rows } = await sql<RowHeading>`
    with recursive headings (promotion_id, year) as (
      select id, ${firstExcludedYear}::integer from promotions
      union all
      select headings.promotion_id, extract(year from previous.starts_at at time zone 'UTC')::integer
      from headings, lateral (
        ${selectPromotionVideos(query)} and starts_at < ${getYearStart(sql`year`)}
        order by starts_at desc limit 1
      ) as previous
    )
    select promotion_id, name as promotion, year
    from headings join promotions on promotions.id = promotion_id
    where year < ${firstExcludedYear} and (
      year is distinct from ${cursorYear}
      or (${sortKey}) > (select ${sortKey} from promotions where id = ${cursorPromotionId})
    )
    order by year desc, ${sortKey}
    limit ${query.limit + 1}
  `.execute(database);
  return rows;
}

function selectPromotionVideos({ discipline }: LibraryQuery): RawBuilder<unknown> {
  return sql`
    select * from videos
    where promotion_id = headings.promotion_id and is_listed and kind <> 'live'
      and starts_at <= ${new Date()} ${discipline ? sql`and discipline = ${discipline}` : sql``}
  `;
}

function selectRowVideos(query: LibraryQuery): RawBuilder<unknown> {
  return sql`
    ${selectPromotionVideos(query)}
      and starts_at >= ${getYearStart(sql`year`)} and starts_at < ${getYearStart(sql`year + 1`)}
    order by starts_at desc, id desc
  `;
}

function getYearStart(year: RawBuilder<unknown>): RawBuilder<Date> {
  return sql`make_timestamptz(${year}, 1, 1, 0, 0, 0, 'UTC')`;
}
