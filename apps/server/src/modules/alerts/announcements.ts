import type { Database } from '../../database/connection';
import type { JobPayloads } from '../../jobs/job-payloads';
import { findPublishedArticle } from '../news';
import { enqueueAlert, getAlertWindow } from './alert-queue';
import { createNewsMessage, createPrizeMessage } from './messages';

/** Does nothing if the article has been withdrawn since the job was enqueued. */
export async function enqueueNewsAlert(database: Database, articleId: string): Promise<void> {
  const article = await findPublishedArticle(database, articleId);
  if (!article) return;
  await enqueueAlert(database, {
    ...getAlertWindow('news', Date.now()),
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
  if (!winner) return;
  await enqueueAlert(database, {
    ...getAlertWindow('prize', Date.now()),
    ...createPrizeMessage(prizeId, prizeTitle),
    subjectId: prizeId,
    userId,
  });
}
