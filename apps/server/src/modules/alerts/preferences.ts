import { type AlertPreferences, DEFAULT_ALERT_PREFERENCES } from '@combat/domain';
import { sql } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Database } from '../../database/connection';

export async function getPreferences(
  database: Database,
  userId: string,
): Promise<AlertPreferences> {
  const row = await database
    .selectFrom('alertPreferences')
    .select('preferences')
    .where('userId', '=', userId)
    .$castTo<{ preferences: Partial<AlertPreferences> }>()
    .executeTakeFirst();
  return { ...DEFAULT_ALERT_PREFERENCES, ...row?.preferences };
}

/** Merges in SQL, so two devices that change different topics do not overwrite each other. */
export async function updatePreferences(
  database: Database,
  userId: string,
  changes: Partial<AlertPreferences>,
): Promise<void> {
  await database
    .insertInto('alertPreferences')
    .values({ userId, preferences: changes })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ preferences: sql`alert_preferences.preferences || excluded.preferences` }),
    )
    .execute();
  await publishUserChange(database, userId, ['my-alerts']);
}

/** Gives the topics that a fan chose as a guest to an account that has made no choice yet. */
export async function inheritGuestPreferences(
  transaction: Database,
  userId: string,
  preferences: AlertPreferences,
): Promise<void> {
  if (!Object.values(preferences).includes(true)) return;
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('alertPreferences')
    .values({ userId, preferences })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows) await publishUserChange(transaction, userId, ['my-alerts']);
}
