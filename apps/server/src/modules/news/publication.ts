import type * as api from '@combat/contract/admin';
import { hasPassed } from '@combat/domain';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { createEditConflictError, createNotFoundError } from '../../http/errors';
import type { HandlerInput } from '../../http/router';
import { enqueueJob } from '../../jobs/enqueue-job';

export async function publishArticle(
  transaction: Transaction,
  articleId: string,
  { rowVersion, publishAt, isAlertRequested }: HandlerInput<typeof api.publishArticle>['body'],
): Promise<void> {
  const article = await transaction
    .selectFrom('articles')
    .select(['rowVersion', 'publishedAt', 'isBreaking'])
    .where('id', '=', articleId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('article'));
  if (article.rowVersion !== rowVersion) throw createEditConflictError();

  const now = new Date();
  const publicSince =
    article.publishedAt && hasPassed(article.publishedAt, now) ? article.publishedAt : now;
  const publishedAt = publishAt ?? publicSince;
  await transaction
    .updateTable('articles')
    .set({
      publishedAt,
      isAlertRequested,
      isBreaking: article.isBreaking || isAlertRequested,
      rowVersion: rowVersion + 1,
    })
    .where('id', '=', articleId)
    .execute();

  await announceArticle(transaction, articleId, now);
  if (!hasPassed(publishedAt, now)) {
    const options = { runAt: publishedAt, jobKey: `announceArticle:${articleId}` };
    await enqueueJob(transaction, 'announceArticle', { articleId }, options);
  }
}

export async function unpublishArticle(transaction: Transaction, articleId: string): Promise<void> {
  await transaction
    .updateTable('articles')
    .set({ publishedAt: null, isAlertRequested: false })
    .where('id', '=', articleId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('article'));
  await publishChange(transaction, ['articles']);
}

/**
 * Refreshes the feed, and enqueues the requested alert if the article is public and has had none.
 * The alert's lifetime starts at `requestedAt`, or without it at the scheduled publication time.
 */
export async function announceArticle(
  transaction: Transaction,
  articleId: string,
  requestedAt?: Date,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('articles')
    .set((builder) => ({ alertSentAt: requestedAt ?? builder.ref('publishedAt') }))
    .where('id', '=', articleId)
    .where('publishedAt', '<=', new Date())
    .where('isAlertRequested', '=', true)
    .where('alertSentAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await enqueueJob(transaction, 'sendNewsAlert', { articleId });
  await publishChange(transaction, ['articles']);
}
