import { MINUTE_MS } from '@combat/domain';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectActivityCutoff } from './device-limit';

const MAX_SAMPLE_COUNT = 720;

/** True while a device of the account plays a video of the event. False for a null `userId`. */
export function isWatchingEvent(
  userId: Expression<unknown>,
  eventId: string | null,
): RawBuilder<boolean> {
  return sql`exists (
    select from sessions
    join playback_sessions on playback_sessions.session_id = sessions.id
    join videos on videos.id = video_id
    where sessions.user_id = ${userId} and event_id = ${eventId} and played_at > ${selectActivityCutoff()}
  )`;
}

/** Stores this minute's number of devices on each event's live streams. */
export async function sampleViewerCounts(database: Database): Promise<void> {
  const minute = new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
  await sql`
    insert into viewer_counts (event_id, sampled_at, viewer_count)
    select event_id, ${minute}, count(distinct coalesce(session_id, playback_sessions.id))
    from videos
    left join playback_sessions on video_id = videos.id and played_at > ${selectActivityCutoff()}
    where kind = 'live' and starts_at <= ${new Date()} and event_id is not null
    group by event_id
    on conflict (event_id, sampled_at) do update set viewer_count = excluded.viewer_count
  `.execute(database);
}

/** The latest samples, oldest first. */
export async function listViewerCounts(
  database: Database,
  eventId: string,
): Promise<{ time: Date; viewerCount: number }[]> {
  const samples = await database
    .selectFrom('viewerCounts')
    .select(['sampledAt as time', 'viewerCount'])
    .where('eventId', '=', eventId)
    .orderBy('sampledAt', 'desc')
    .limit(MAX_SAMPLE_COUNT)
    .execute();
  return samples.reverse();
}
