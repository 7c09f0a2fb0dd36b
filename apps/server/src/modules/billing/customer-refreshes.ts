import { setTimeout } from 'node:timers/promises';

import { addMs, SECOND_MS } from '@combat/domain';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { ServerContext } from '../../server-context';
import { compileReportMerge } from './store-transactions';
import { isAwaitingRenewal } from './viewer-access';

/** The provider delivers a webhook within 60 s. */
export const WEBHOOK_TIMEOUT_MS = 90 * SECOND_MS;

/** Of the provider's 60 requests a minute; the rest stay free for fans who restore. */
const MAX_OVERDUE_REFRESHES_PER_MINUTE = 40;

const REFRESH_PRIORITIES = { interactive: 0, overdue: 10 };

/** Queues one refresh per account, however often it is requested. Skips deleted accounts. */
export async function requestRefreshes(
  transaction: Transaction,
  userIds: readonly string[],
  priority: keyof typeof REFRESH_PRIORITIES = 'interactive',
): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    insert into customer_refreshes (user_id, requested_at)
    select id, ${new Date()} from users where id = any(${userIds}) order by id for key share
    on conflict (user_id) do update set requested_at = excluded.requested_at
    returning user_id
  `.execute(transaction);
  for (const { userId } of rows) {
    await enqueueJob(
      transaction,
      'refreshCustomer',
      { userId },
      {
        jobKey: `refreshCustomer:${userId}`,
        queueName: 'billing-provider',
        priority: REFRESH_PRIORITIES[priority],
      },
    );
  }
}

/** Requests a refresh for accounts whose purchase or renewal should have had its webhook by now. */
export async function refreshOverdueCustomers({ database }: ServerContext): Promise<void> {
  const now = new Date();
  const cutoff = addMs(now, -WEBHOOK_TIMEOUT_MS);
  await database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ userId: string }>`
      with overdue as (
        select user_id from checkouts where status = 'confirming' and created_at <= ${cutoff}
        union
        select user_id from store_transactions as periods
        where ${isAwaitingRenewal(now)} and expires_at <= ${cutoff} and expires_at = (
          select max(expires_at) from store_transactions where user_id = periods.user_id
        )
      )
      select user_id from overdue left join customer_refreshes using (user_id)
      where requested_at is null
      order by refreshed_at nulls first
      limit ${MAX_OVERDUE_REFRESHES_PER_MINUTE}
    `.execute(transaction);
    const userIds = rows.map(({ userId }) => userId);
    await requestRefreshes(transaction, userIds, 'overdue');
  });
}

/** Rebuilds an account's transactions from the provider's REST API. */
export async function refreshCustomer(
  { database, billingProvider, config }: ServerContext,
  { userId }: { userId: string },
): Promise<void> {
  const startedAt = new Date();
  const request = await database
    .selectFrom('customerRefreshes')
    .select('requestedAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  // Asking for a deleted account would create it again at the provider.
  if (!request?.requestedAt || !billingProvider) return;

  // The queue runs one job at a time, so holding it enforces the rate limit across all workers.
  const requestInterval = setTimeout(billingProvider.requestIntervalMs);
  try {
    const reports = uniqBy(await billingProvider.listTransactions(userId), ({ id }) => id);
    await database.transaction().execute(async (transaction) => {
      await compileReportMerge(transaction, config.BILLING_SANDBOX_ACCOUNTS)({ reports });
      await completeRefresh(transaction, userId, startedAt);
    });
  } finally {
    await requestInterval;
  }
}

/** An overdue checkout that the refresh has not fulfilled has no purchase in the store. */
async function completeRefresh(
  transaction: Transaction,
  userId: string,
  startedAt: Date,
): Promise<void> {
  await transaction
    .deleteFrom('checkouts')
    .where('userId', '=', userId)
    .where('status', '=', 'confirming')
    .where('createdAt', '<=', addMs(startedAt, -WEBHOOK_TIMEOUT_MS))
    .execute();
  await transaction
    .updateTable('customerRefreshes')
    .set({
      refreshedAt: startedAt,
      requestedAt: sql`case when requested_at > ${startedAt} then requested_at end`,
    })
    .where('userId', '=', userId)
    .execute();
  await publishUserChange(transaction, userId, ['my-billing']);
}
