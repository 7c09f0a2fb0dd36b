import type { SpoilerSettingsUpdate } from '@combat/contract';
import {
  addMs,
  DEFAULT_SPOILER_SETTINGS,
  mergeSpoilerSettings,
  type SpoilerSettings,
} from '@combat/domain';
import type { Expression, SelectQueryBuilder } from 'kysely';

import { createBatchedQuery } from '../../database/batched-query';
import { publishUserChange } from '../../database/changes';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated-types';

export function selectSpoilerSettings(
  database: Database,
  userId: string | Expression<string>,
): SelectQueryBuilder<DB, 'spoilerSettings', { settings: SpoilerSettings }> {
  return database
    .selectFrom('spoilerSettings')
    .select('settings')
    .where('userId', '=', userId)
    .$castTo();
}

export async function getSpoilerSettings(
  database: Database,
  userId: string,
): Promise<SpoilerSettings> {
  const row = await selectSpoilerSettings(database, userId).executeTakeFirst();
  return row?.settings ?? DEFAULT_SPOILER_SETTINGS;
}

/** The form of `getSpoilerSettings` for the request that every signed-in app polls. */
export function createSpoilerSettingsReader(
  database: Database,
): (userId: string) => Promise<SpoilerSettings> {
  const findSettings = createBatchedQuery(database, { userId: 'uuid' }, ({ userId }) =>
    selectSpoilerSettings(database, userId),
  );
  return async (userId) =>
    (await findSettings({ userId }))[0]?.settings ?? DEFAULT_SPOILER_SETTINGS;
}

export function updateSpoilerSettings(
  database: Database,
  userId: string,
  { isEnabled, revealedIds, modeChangeAgeMs = 0 }: SpoilerSettingsUpdate,
): Promise<SpoilerSettings> {
  const modeChangedAt = addMs(Date.now(), -modeChangeAgeMs);
  return database.transaction().execute(async (transaction) => {
    // The upsert locks the row, so that simultaneous changes from two devices both apply.
    const row = await transaction
      .insertInto('spoilerSettings')
      .values({ userId, settings: JSON.stringify(DEFAULT_SPOILER_SETTINGS) })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
      .returning(['settings', 'modeChangedAt'])
      .$castTo<{ settings: SpoilerSettings; modeChangedAt: Date | null }>()
      .executeTakeFirstOrThrow();
    const isLatestModeChange =
      isEnabled !== undefined && (row.modeChangedAt === null || row.modeChangedAt <= modeChangedAt);
    const settings = mergeSpoilerSettings(row.settings, {
      revealedIds,
      ...(isLatestModeChange && { isEnabled }),
    });
    await transaction
      .updateTable('spoilerSettings')
      .set({ settings: JSON.stringify(settings), ...(isLatestModeChange && { modeChangedAt }) })
      .where('userId', '=', userId)
      .execute();
    await publishUserChange(transaction, userId, ['my-spoilers']);
    return settings;
  });
}
