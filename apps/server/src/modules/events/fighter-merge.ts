import { type RawBuilder, sql } from 'kysely';

import type { Database, Transaction } from '../../database/connection';
import type { FighterMerge } from '../fighters';
import { requireState } from './event-rows';

/** Sorted by id, which is the order in which several events are locked. */
export async function listFighterEventIds(
  database: Database,
  fighterId: string,
): Promise<string[]> {
  const bouts = await database
    .selectFrom('bouts')
    .select('eventId')
    .distinct()
    .where(hasFighter(fighterId))
    .orderBy('eventId')
    .execute();
  return bouts.map(({ eventId }) => eventId);
}

/** Moves the duplicate's bouts and wins to the survivor. `matchupVersion` stays, so picks stand. */
export async function mergeBoutFighters(
  transaction: Transaction,
  { duplicateId, survivorId }: FighterMerge,
): Promise<void> {
  const sharedBout = await transaction
    .selectFrom('bouts')
    .select('id')
    .where(hasFighter(duplicateId))
    .where(hasFighter(survivorId))
    .executeTakeFirst();
  requireState(!sharedBout, 'These fighters are opponents in a bout, so they are two people.');

  const replaceId = (column: string): RawBuilder<string> =>
    sql`case ${sql.ref(column)} when ${duplicateId} then ${survivorId} else ${sql.ref(column)} end`;
  await transaction
    .with('movedBouts', (database) =>
      database
        .updateTable('bouts')
        .set({
          redFighterId: replaceId('redFighterId'),
          blueFighterId: replaceId('blueFighterId'),
          winnerId: replaceId('winnerId'),
        })
        .where(hasFighter(duplicateId))
        .returning('eventId'),
    )
    .updateTable('events')
    .set({ rowVersion: sql`row_version + 1` })
    .where('id', 'in', (builder) => builder.selectFrom('movedBouts').select('eventId'))
    .execute();
}

function hasFighter(fighterId: string): RawBuilder<boolean> {
  return sql`${fighterId} in (red_fighter_id, blue_fighter_id)`;
}
