import type * as api from '@combat/contract';
import { getPickWindow } from '@combat/domain';
import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import type { HandlerOutput } from '../../http/router';
import { listPickableBouts } from './pickable-bouts';

export async function getPickCard(
  database: Database,
  eventId: string,
): Promise<HandlerOutput<typeof api.getPickCard>> {
  const [bouts, tallies] = await Promise.all([
    listPickableBouts(database, eventId),
    database
      .selectFrom('pickTallies')
      .innerJoin('bouts', 'bouts.id', 'pickTallies.boutId')
      .selectAll('pickTallies')
      .where('bouts.eventId', '=', eventId)
      .whereRef('pickTallies.matchupVersion', '=', 'bouts.matchupVersion')
      .execute(),
  ]);
  const now = new Date();
  return {
    bouts: bouts.map((bout) => ({
      ...getPickWindow(bout, now),
      boutId: bout.boutId,
      tallies: tallies.filter((tally) => tally.boutId === bout.boutId),
    })),
  };
}

/** Counts the picks of each newly locked bout once, so that no request has to. */
export async function tallyPicks(transaction: Transaction, eventId: string): Promise<void> {
  const { numAffectedRows } = await sql`
    with new_locks as (
      update pick_locks set is_tallied = true
      where not is_tallied and bout_id in (select id from bouts where event_id = ${eventId})
      returning bout_id
    )
    insert into pick_tallies (bout_id, matchup_version, winner_id, method, pick_count)
    select bout_id, matchup_version, winner_id, method, count(*)
    from picks join new_locks using (bout_id)
    group by bout_id, matchup_version, winner_id, method
  `.execute(transaction);
  if (numAffectedRows) await publishChange(transaction, ['leaderboards']);
}
