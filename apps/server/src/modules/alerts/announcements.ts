import { isOutcomeHidden } from '@combat/domain';

import type { Database } from '../../database/connection';
import type { JobPayloads } from '../../jobs/job-payloads';
import { getSpoilerSettings } from '../spoilers';
import { listAlertOutcomes } from './alert-outcomes';
import { enqueueAlert, getAlertWindow } from './alert-queue';
import { createNewsMessage, createPrizeMessage } from './messages';

/** Does nothing if the article has been withdrawn since the job was enqueued. */
export async function enqueueNewsAlert(database: Database, articleId: string): Promise<void> {
  const article = await database
    .selectFrom('articles')
    .select(['id', 'title', 'alertSentAt'])
    .where('id', '=', articleId)
    .where('publishedAt', '<=', new Date())
    .executeTakeFirst();
  if (!article) return;
  await enqueueAlert(database, {
    ...getAlertWindow('news', article.alertSentAt ?? Date.now()),
    ...createNewsMessage(article),
    subjectId: articleId,
  });
}

/** Does nothing if the winner has deleted their account since the job was enqueued. */
export async function enqueuePrizeAlert(
  database: Database,
  { userId, prizeId, prizeTitle }: JobPayloads['sendPrizeAlert'],
): Promise<void> {
  const winner = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!winner || (await isPrizeHidden(database, userId, prizeId))) return;
  await enqueueAlert(database, {
    ...getAlertWindow('prize', Date.now()),
    ...createPrizeMessage(prizeId, prizeTitle),
    subjectId: prizeId,
    userId,
  });
}

/** Only winners get this push, so any text would tell them that their picks were right. */
async function isPrizeHidden(
  database: Database,
  userId: string,
  prizeId: string,
): Promise<boolean> {
  const settings = await getSpoilerSettings(database, userId);
  const outcomes = await listAlertOutcomes(database, { type: 'prize', subjectId: prizeId });
  return outcomes.some((scope) => isOutcomeHidden(settings, scope, Date.now()));
}
