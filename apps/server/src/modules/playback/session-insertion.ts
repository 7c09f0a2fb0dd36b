import type { ViewerAccess } from '@combat/domain';
import { sql } from 'kysely';

import { compileStatement } from '../../database/compiled-statement';
import type { Database } from '../../database/connection';
import { createQueryBatcher } from '../../database/query-batcher';
import { selectEntitlement, selectPpvEventIds } from '../billing';
import { isWithinDeviceLimit } from './device-limit';
import { selectNetworkEntry } from './session-activity';

export interface PlaybackSessionIdentity {
  id: string;
  /** A keyed hash of the network that opens it. */
  networkHash: string;
}

/** A guest has neither `sessionId` nor `userId`. */
interface NewPlaybackSession extends PlaybackSessionIdentity {
  videoId: string;
  sessionId?: string;
  userId?: string;
}

interface Insertion extends ViewerAccess {
  id: string;
  /** False when the account is at its device limit. */
  isInserted: boolean;
}

export type SessionInserter = (row: NewPlaybackSession) => Promise<Insertion>;

/** Viewers who press play at the same moment share one statement and one commit. */
export function createSessionInserter(database: Database, deviceLimit: number): SessionInserter {
  const insertInBatch = createQueryBatcher(
    compileSessionInsertion(database, deviceLimit),
    (row) => row.userId ?? row.id,
  );
  return async (row) => {
    const insertion = (await insertInBatch(row)).find(({ id }) => id === row.id);
    if (!insertion)
      throw new Error(`The playback session insertion returned no row for id ${row.id}`);
    return insertion;
  };
}

/** Nearly every request succeeds, so one statement inserts the rows and reads the viewers' access. */
export function compileSessionInsertion(
  database: Database,
  deviceLimit: number,
): (rows: NewPlaybackSession[]) => Promise<Insertion[]> {
  const userId = sql<string | null>`requests.user_id`;
  // The device limit locks each account, so every process takes them in the same order.
  return compileStatement(
    database,
    ({ bindJson, now }) => sql<Insertion>`
    with requests (id, network_hash, video_id, session_id, user_id) as materialized (
      select * from json_to_recordset(${bindJson((rows) => rows)})
        as (id uuid, "networkHash" text, "videoId" uuid, "sessionId" uuid, "userId" uuid)
      order by "userId"
    ),
    inserted as (
      insert into playback_sessions (id, video_id, session_id, created_at, played_at, entitled_at, networks)
      select id, video_id, session_id, ${now}, ${now}, ${now}, ${selectNetworkEntry(now)} from requests
      where ${isWithinDeviceLimit(sql`session_id`, deviceLimit, now)}
      returning id
    )
    select
      id,
      id in (select id from inserted) as is_inserted,
      ${selectEntitlement(userId, now)} as entitlement,
      ${selectPpvEventIds(userId, now)} as ppv_event_ids
    from requests
  `,
  );
}
