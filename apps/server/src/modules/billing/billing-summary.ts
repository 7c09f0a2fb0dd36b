import type { getMyBilling } from '@combat/contract';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { createBatchedQuery } from '../../database/batched-query';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { PURCHASES } from './purchases';
import { selectPpvEventIds, selectSubscription } from './viewer-access';

type BillingSummary = HandlerOutput<typeof getMyBilling> & { refreshedAt: Date | null };

export function createBillingSummaryReader(
  database: Database,
): (userId: string) => Promise<BillingSummary> {
  const findSummaries = createBatchedQuery(
    database,
    { userId: 'uuid', now: 'timestamptz' },
    ({ userId, now }) => {
      const subscription = database
        .selectFrom(selectSubscription(userId, now).as('subscription'))
        .selectAll();
      const purchases = database
        .selectFrom(PURCHASES)
        .selectAll()
        .where('purchases.userId', '=', userId)
        .orderBy('purchasedAt', 'desc');
      const checkouts = database
        .selectFrom('checkouts')
        .select(['eventId', 'status'])
        .where('checkouts.userId', '=', userId);
      return database
        .selectFrom('users')
        .leftJoin('customerRefreshes', 'userId', 'users.id')
        .select([
          'requestedAt',
          'refreshedAt',
          selectPpvEventIds(userId, now).as('ppvEventIds'),
          jsonObjectFrom(subscription).as('subscription'),
          jsonArrayFrom(purchases).as('purchases'),
          jsonArrayFrom(checkouts).as('checkouts'),
        ])
        .where('users.id', '=', userId);
    },
  );

  return async (userId) => {
    const [summary] = await findSummaries({ userId, now: new Date() });
    if (!summary) throw createNotFoundError('account');
    return {
      ...summary,
      entitlement: summary.subscription?.entitlement ?? 'none',
      isRefreshPending: summary.requestedAt !== null,
    };
  };
}
