import {
  ACCOUNT_SNAPSHOT_ENDPOINTS,
  type AccountSnapshot,
  accountSnapshotSchema,
} from '@combat/contract';
import { DEFAULT_SPOILER_SETTINGS } from '@combat/domain';
import { sql } from 'kysely';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';

import { createBatchedQuery } from '../../database/batched-query';
import type { ChangeListener } from '../../database/change-listener';
import type { Database } from '../../database/connection';
import { selectBillingSummary } from '../billing';
import { selectFavourites } from '../fighters';
import { selectSpoilerSettings } from '../spoilers';

const SNAPSHOT_TAGS = ACCOUNT_SNAPSHOT_ENDPOINTS.flatMap(({ endpoint }) => endpoint.tags);

/**
 * The returned function resolves to undefined when the account is deleted or changes during the
 * read. A caller that subscribes to its changes right afterwards therefore misses none.
 */
export function createAccountSnapshotReader(
  database: Database,
  changes: ChangeListener,
): (userId: string) => Promise<AccountSnapshot | undefined> {
  const findSnapshots = createBatchedQuery(database, { userId: 'uuid' }, ({ userId }, now) =>
    database.selectNoFrom([
      jsonObjectFrom(selectBillingSummary(database, userId, now)).as('billing'),
      jsonBuildObject({ fighterIds: sql`array(${selectFavourites(database, userId)})` }).as(
        'favourites',
      ),
      selectSpoilerSettings(database, userId).as('spoilerSettings'),
    ]),
  );

  const validReads = new Set<{ userId: string }>();
  changes.on('change', ({ tags, userId }) => {
    if (!SNAPSHOT_TAGS.some((tag) => tags.includes(tag))) return;
    for (const read of validReads) {
      if (userId === undefined || userId === read.userId) validReads.delete(read);
    }
  });
  changes.on('reset', () => validReads.clear());

  return async (userId) => {
    const read = { userId };
    validReads.add(read);
    try {
      const [row] = await findSnapshots(read);
      if (!row?.billing || !validReads.has(read)) return undefined;
      row.spoilerSettings ??= DEFAULT_SPOILER_SETTINGS;
      return accountSnapshotSchema.parse(row);
    } finally {
      validReads.delete(read);
    }
  };
}
