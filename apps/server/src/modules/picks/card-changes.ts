import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import { selectCounter } from '../counters';

/** Counts the picks that cancelling the bouts, or replacing a fighter in each, would void. */
export async function countActivePicks(
  database: Database,
  boutIds: readonly string[],
): Promise<number> {
  const bouts = await database
    .selectFrom('bouts')
    .select(
      selectCounter('picks', sql`subject = bouts.id::text and bucket = matchup_version`).as(
        'pickCount',
      ),
    )
    .where('id', '=', sql<string>`any(${boutIds})`)
    .where('status', '<>', 'cancelled')
    .execute();
  return sumBy(bouts, (bout) => bout.pickCount);
}

/** A bulk write needs `recordPickLocks` and the `scoreEvent` job only for these events. */
export async function filterEventsWithPicks(
  database: Database,
  eventIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ eventId: string }>`
    select event_id from unnest(${eventIds}::uuid[]) as event_id,
      lateral (select from scores where leaderboard_id = event_id limit 1) as first_score
    order by event_id
  `.execute(database);
  return rows.map((row) => row.eventId);
}

/** Keeps the picks on a duplicate fighter valid. Call it before deleting the fighter `fromId`. */
export async function replacePickedFighter(
  transaction: Transaction,
  fromId: string,
  toId: string,
): Promise<void> {
  // Waits for uncommitted picks, whose foreign key holds a share lock on this row.
  await transaction
    .selectFrom('fighters')
    .select('id')
    .where('id', '=', fromId)
    .forUpdate()
    .execute();
  for (const table of ['picks', 'pickTallies'] as const) {
    await transaction
      .updateTable(table)
      .set({ winnerId: toId })
      .where('winnerId', '=', fromId)
      .execute();
  }
  await publishChange(transaction, ['my-picks', 'leaderboards']);
}
