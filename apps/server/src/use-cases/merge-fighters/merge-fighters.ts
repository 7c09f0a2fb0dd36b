import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { createFieldError, createNotFoundError } from '../../http/errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import { mergeAnnouncedWinners } from '../../modules/alerts';
import { listFighterEventIds, lockEvent, mergeBoutFighters } from '../../modules/events';
import { type FighterMerge, mergeFighterRows } from '../../modules/fighters';
import { mergeArticleFighters } from '../../modules/news';
import { filterEventsWithPicks, recordPickLocks, replacePickedFighter } from '../../modules/picks';
import { mergeRankingEntries } from '../../modules/rankings';

/** Sends no alert, because no time, matchup or result changes. */
export async function mergeFighters(transaction: Transaction, merge: FighterMerge): Promise<void> {
  const { duplicateId, survivorId } = merge;
  await validateMerge(transaction, merge);
  const eventIds = await listFighterEventIds(transaction, duplicateId);
  for (const eventId of eventIds) {
    await lockEvent(transaction, eventId);
    await recordPickLocks(transaction, eventId);
  }

  await mergeBoutFighters(transaction, merge);
  await replacePickedFighter(transaction, duplicateId, survivorId);
  await mergeAnnouncedWinners(transaction, merge);
  await mergeRankingEntries(transaction, merge);
  await mergeArticleFighters(transaction, merge);
  await mergeFighterRows(transaction, merge);

  for (const eventId of await filterEventsWithPicks(transaction, eventIds)) {
    await enqueueJob(transaction, 'scoreEvent', { eventId });
  }
  await enqueueJob(transaction, 'syncFighterVideos', { fighterId: survivorId });
  await publishChange(transaction, ['events', ...eventIds.map((id) => `event:${id}` as const)]);
}

async function validateMerge(
  transaction: Transaction,
  { duplicateId, survivorId }: FighterMerge,
): Promise<void> {
  const fighters = await transaction
    .selectFrom('fighters')
    .select('id')
    .where('id', 'in', [duplicateId, survivorId])
    .execute();
  if (!fighters.some(({ id }) => id === survivorId)) throw createNotFoundError('fighter');
  if (fighters.length < 2) throw createFieldError('duplicateId', 'Choose another fighter');
}
