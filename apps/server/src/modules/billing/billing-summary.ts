import type { getMyBilling } from '@combat/contract';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { createBatchedQuery } from '../../database/batched-query';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { PURCHASES } from './purchases';
import { selectPpvEventIds, selectSubscription } from './viewer-access';

type BillingSummary = HandlerOutput<typeof getMyBilling> & { refreshedAt: Date | null };

/** A subquery with one row, or none for a deleted account. */
export function selectBillingSummary(
  database: Database,
  userId: Expression<string>,
  now: Expression<Date>,
): RawBuilder<BillingSummary> {
  const purchases = database
    .selectFrom(PURCHASES)
    .selectAll()
    .where('purchases.userId', '=', userId)
    .orderBy('purchasedAt', 'desc');
  const checkouts = database
    .selectFrom('checkouts')
    .select(['eventId', 'status'])
    .where('checkouts.userId', '=', userId);
  return sql`(
    select
      coalesce(subscription.entitlement, 'none') as entitlement,
      to_json(subscription) as subscription,
      ${selectPpvEventIds(userId, now)} as ppv_event_ids,
      ${jsonArrayFrom(purchases)} as purchases,
      ${jsonArrayFrom(checkouts)} as checkouts,
      requested_at is not null as is_refresh_pending,
      refreshed_at
    from users
    left join customer_refreshes on customer_refreshes.user_id = users.id
    left join ${selectSubscription(userId, now)} as subscription on true
    where users.id = ${userId}
  )`;
}

export function createBillingSummaryReader(
  database: Database,
): (userId: string) => Promise<BillingSummary> {
  const findSummaries = createBatchedQuery(database, { userId: 'uuid' }, ({ userId }, now) =>
    selectBillingSummary(database, userId, now),
  );
  return async (userId) => {
    const [summary] = await findSummaries({ userId });
    if (!summary) throw createNotFoundError('account');
    return summary;
  };
}
