import { idSchema, type Page, timestampInputSchema, type VideoListQuery } from '@combat/contract';
import { foldText } from '@combat/domain';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import type { Videos } from '../../database/generated-types';
import { createPage, decodeCursor } from '../../database/pagination';
import {
  describeVideos,
  selectListedVideos,
  type VideoRow,
  type VideoSelection,
} from './video-queries';

/** A common search term fills its page from this many of the newest videos. */
const RECENT_VIDEO_COUNT = 300;

/** Must equal the longest prefix of the SQL function `get_video_search_keys`. */
const MAX_PREFIX_LENGTH = 8;

const cursorSchema = z.tuple([timestampInputSchema, idSchema]);

export async function listVideos(
  database: Database,
  query: VideoListQuery,
): Promise<Page<VideoRow>> {
  const selection = query.query
    ? selectMatchingVideos(database, query, foldText(query.query).split(' '))
    : selectSortedVideos(database, query).limit(query.limit + 1);
  const rows = await describeVideos(database, selection, getDirection(query));
  return createPage(rows, query.limit, (video) => [video.startsAt, video.id]);
}

/** Each of `words` must begin a word of the video's search text. An empty word matches nothing. */
function selectMatchingVideos(
  database: Database,
  query: VideoListQuery,
  words: string[],
): RawBuilder<Selectable<Videos>> {
  const patterns = words.map((word) => word && `% ${word}%`);
  const isMatch = sql<boolean>`' ' || search_text like all(${patterns})`;
  const direction = sql.raw(getDirection(query));
  const rowLimit = query.limit + 1;
  const recentVideos = selectSortedVideos(database, query).limit(RECENT_VIDEO_COUNT);
  const indexedMatches = applyFilters(
    selectListedVideos(database, selectCandidates(words, direction)),
    query,
  )
    .selectAll()
    .where(isMatch)
    .orderBy(sql`year ${direction}, starts_at ${direction}, id ${direction}`)
    .limit(rowLimit);
  return sql`(
    with recent_matches as (
      select null::integer as year, * from ${recentVideos} as recent where ${isMatch}
      order by starts_at ${direction}, id ${direction} limit ${rowLimit}
    )
    select * from recent_matches where (select count(*) from recent_matches) = ${rowLimit}
    union all
    select * from ${indexedMatches} as matches
    where (select count(*) from recent_matches) < ${rowLimit}
  )`;
}

/** OFFSET 0 keeps the planner from merging the subqueries, so it reads one year at a time. */
function selectCandidates(words: string[], direction: RawBuilder<unknown>): RawBuilder<unknown> {
  const keys = words.map((word) => sql`year || left(${word}, ${MAX_PREFIX_LENGTH})`);
  return sql`(
    select year, videos.*
    from (
      select generate_series(
        extract(year from min(starts_at) at time zone 'UTC')::integer,
        extract(year from max(starts_at) at time zone 'UTC')::integer
      ) as year
      from videos order by year ${direction}
    ) as years, lateral (
      select * from videos
      where get_video_search_keys(starts_at, search_text) collate "C" @> array[${sql.join(keys)}]
      offset 0
    ) as videos
  )`;
}

function getDirection({ kind }: VideoListQuery): 'asc' | 'desc' {
  return kind === 'live' ? 'asc' : 'desc';
}

function selectSortedVideos(
  database: Database,
  query: VideoListQuery,
): VideoSelection<Selectable<Videos>> {
  return applyFilters(selectListedVideos(database), query)
    .selectAll()
    .orderBy('startsAt', getDirection(query))
    .orderBy('id', getDirection(query));
}

function applyFilters(videos: VideoSelection, query: VideoListQuery): VideoSelection {
  let selection = videos;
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
  const operator = getDirection(query) === 'asc' ? '>' : '<';
  return cursor
    ? selection.where(sql`(starts_at, id)`, operator, sql`(${sql.join(cursor)})`)
    : selection;
}
