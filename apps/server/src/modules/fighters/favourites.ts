import { ApiError, FAVOURITE_LIMIT_MESSAGE, MAX_FAVOURITE_COUNT } from '@combat/contract';
import { difference } from 'es-toolkit';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated-types';

export function selectFavourites(
  database: Database,
  userId: string | Expression<string>,
): SelectQueryBuilder<DB, 'favourites', { fighterId: string }> {
  return database
    .selectFrom('favourites')
    .select('fighterId')
    .where('userId', '=', userId)
    .orderBy('fighterId');
}

export async function listFavouriteIds(database: Database, userId: string): Promise<string[]> {
  return (await selectFavourites(database, userId).execute()).map((row) => row.fighterId);
}

/** Adds as many of `fighterIds` as fit, so that a guest's list can merge into a long one. */
export async function addFavourites(
  database: Database,
  userId: string,
  fighterIds: string[],
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Serializes one user's additions, which would otherwise pass the limit together.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    const currentIds = await listFavouriteIds(transaction, userId);
    const newIds = difference(fighterIds, currentIds);
    if (newIds.length === 0) return;
    if (currentIds.length >= MAX_FAVOURITE_COUNT) {
      throw new ApiError(409, 'too_many_favourites', FAVOURITE_LIMIT_MESSAGE);
    }
    await transaction
      .insertInto('favourites')
      .columns(['userId', 'fighterId'])
      .expression(
        transaction
          .selectFrom('fighters')
          .select([sql.val(userId).as('userId'), 'id'])
          .where(sql<boolean>`id = any(${newIds})`)
          .limit(MAX_FAVOURITE_COUNT - currentIds.length),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await publishUserChange(transaction, userId, ['my-favourites']);
  });
}

export async function removeFavourite(
  database: Database,
  userId: string,
  fighterId: string,
): Promise<void> {
  await database
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('fighterId', '=', fighterId)
    .execute();
  await publishUserChange(database, userId, ['my-favourites']);
}
