import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import type { FighterMerge } from '../fighters';

/** Relates the duplicate's articles to the survivor, who is listed once in each. */
export async function mergeArticleFighters(
  transaction: Transaction,
  { duplicateId, survivorId }: FighterMerge,
): Promise<void> {
  await sql`
    update articles set
      fighter_ids = array_replace(array_remove(fighter_ids, ${survivorId}), ${duplicateId}, ${survivorId}),
      row_version = row_version + 1
    where fighter_ids @> ${[duplicateId]}
  `.execute(transaction);
  await publishChange(transaction, ['articles']);
}
