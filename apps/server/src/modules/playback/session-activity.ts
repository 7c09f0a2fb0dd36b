import { type RawBuilder, sql } from 'kysely';

import { compileStatement } from '../../database/compiled-statement';
import type { Database } from '../../database/connection';
import { createQueryBatcher } from '../../database/query-batcher';
import { isWithinDeviceLimit, selectActivityCutoff } from './device-limit';

interface Activity {
  /** A playback session's id. */
  id: string;
  networkHash: string;
  isEntitled: boolean;
}

interface RecordedActivity {
  id: string;
  /** The networks that have used the playback session recently. */
  networkCount: number;
}

/**
 * The returned function resolves to undefined when the playback session is gone, or when its
 * device was idle and other devices have reached the limit since.
 */
export function createActivityRecorder(
  database: Database,
  deviceLimit: number,
): (activity: Activity) => Promise<RecordedActivity | undefined> {
  const updateInBatch = createQueryBatcher(compileActivityUpdate(database), ({ id }) => id);

  return async function recordActivity(activity): Promise<RecordedActivity | undefined> {
    const recorded = (await updateInBatch(activity)).find(({ id }) => id === activity.id);
    if (recorded) return recorded;
    const isResumed = await resumeSession(database, activity.id, deviceLimit);
    return isResumed ? recordActivity(activity) : undefined;
  };
}

/** The entry of `playback_sessions.networks` for a row with a `network_hash` column. */
export function selectNetworkEntry(now: RawBuilder<Date>): RawBuilder<unknown> {
  return sql`jsonb_build_object(network_hash, ${toEpochMs(now)})`;
}

function toEpochMs(time: RawBuilder<Date>): RawBuilder<number> {
  return sql`1000 * date_part('epoch', ${time})`;
}

/** Leaves out idle playback sessions. Every process locks the rows in the same order. */
function compileActivityUpdate(
  database: Database,
): (activities: Activity[]) => Promise<RecordedActivity[]> {
  return compileStatement<Activity[], RecordedActivity>(database, ({ bindJson, now }) => {
    const cutoff = selectActivityCutoff(now);
    return sql`
      with activities (id, network_hash, is_entitled) as (
        select * from json_to_recordset(${bindJson((activities) => activities)})
          as (id uuid, "networkHash" text, "isEntitled" boolean)
      )
      update playback_sessions as stored set
        played_at = ${now},
        entitled_at = case when is_entitled then ${now} else entitled_at end,
        networks = (
          select jsonb_object_agg(key, value)
          from jsonb_each(networks || ${selectNetworkEntry(now)})
          where value::float8 > ${toEpochMs(cutoff)}
        )
      from activities
      where stored.id = activities.id and stored.id = any(array(
        select id from playback_sessions
        where id = any(array(select id from activities)) and played_at > ${cutoff}
        order by id for no key update
      ))
      returning stored.id, (select count(*) from jsonb_object_keys(networks)) as network_count
    `;
  });
}

async function resumeSession(
  database: Database,
  id: string,
  deviceLimit: number,
): Promise<boolean> {
  const now = new Date();
  const { numAffectedRows } = await sql`
    update playback_sessions set played_at = ${now}
    where id = ${id} and case
      when played_at > ${selectActivityCutoff(now)} then true
      else ${isWithinDeviceLimit(sql`session_id`, deviceLimit, now)}
    end
  `.execute(database);
  return Boolean(numAffectedRows);
}
