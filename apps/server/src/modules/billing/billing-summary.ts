import type { getMyBilling } from '@combat/contract';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { PURCHASES } from './purchases';
import { selectPpvEventIds, selectSubscription } from './viewer-access';

export async function getBillingSummary(
  database: Database,
  userId: string,
): Promise<HandlerOutput<typeof getMyBilling> & { refreshedAt: Date | null }> {
  const now = new Date();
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
  const { requestedAt, ...summary } = await database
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
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('account'));
  return {
    ...summary,
    entitlement: summary.subscription?.entitlement ?? 'none',
    isRefreshPending: requestedAt !== null,
  };
}
