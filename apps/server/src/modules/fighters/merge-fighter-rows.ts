import { getFighterSearchText } from '@combat/domain';
import { compact, pick, uniq, without } from 'es-toolkit';
import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';

const OPTIONAL_COLUMNS = [
  'externalId',
  'nickname',
  'weightClass',
  'heightCm',
  'reachCm',
  'stance',
  'photoUrl',
] as const;

const STORED_RECORD_COLUMNS = [
  'baseWins',
  'baseLosses',
  'baseDraws',
  'baseNoContests',
  'baseKoWins',
  'baseSubmissionWins',
  'baseDecisionWins',
  'recordAsOf',
] as const;

export interface FighterMerge {
  duplicateId: string;
  survivorId: string;
}

/**
 * Deletes the duplicate, whose bouts and ranking entries must have been moved. The survivor takes
 * its fans, its names as aliases, and each value that the survivor lacks.
 */
export async function mergeFighterRows(
  transaction: Transaction,
  { duplicateId, survivorId }: FighterMerge,
): Promise<void> {
  await sql`
    insert into favourites (user_id, fighter_id)
    select user_id, ${survivorId} from favourites where fighter_id = ${duplicateId}
    on conflict do nothing
  `.execute(transaction);
  const duplicate = await transaction
    .deleteFrom('fighters')
    .where('id', '=', duplicateId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const survivor = await transaction
    .selectFrom('fighters')
    .selectAll()
    .where('id', '=', survivorId)
    .forUpdate()
    .executeTakeFirstOrThrow();

  const hasStoredRecord = STORED_RECORD_COLUMNS.some((column) => Boolean(survivor[column]));
  const changes = {
    ...pick(
      duplicate,
      OPTIONAL_COLUMNS.filter((column) => survivor[column] === null),
    ),
    ...(!hasStoredRecord && pick(duplicate, STORED_RECORD_COLUMNS)),
    aliases: without(
      uniq([...survivor.aliases, duplicate.name, ...duplicate.aliases]),
      survivor.name,
    ),
  };
  await transaction
    .updateTable('fighters')
    .set({
      ...changes,
      mergedExternalIds: compact([
        ...survivor.mergedExternalIds,
        ...duplicate.mergedExternalIds,
        survivor.externalId && duplicate.externalId,
      ]),
      searchText: getFighterSearchText({ ...survivor, ...changes }),
      rowVersion: survivor.rowVersion + 1,
    })
    .where('id', '=', survivorId)
    .execute();
  await publishChange(transaction, ['fighters', 'my-favourites']);
}
