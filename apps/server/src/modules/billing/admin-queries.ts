import type * as api from '@combat/contract/admin';
import { addMs, HOUR_MS } from '@combat/domain';
import { type RawBuilder, sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database } from '../../database/connection';
import { escapeLikePattern } from '../../database/like-pattern';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';
import { PURCHASES } from './purchases';

/** A search for a short prefix lists the purchases of this many accounts. */
const MAX_MATCHED_ACCOUNTS = 1000;

/** The chart of a past event ends this long after the event's start. */
const EVENT_DURATION_MS = 6 * HOUR_MS;

export function listPurchases(
  database: Database,
  query: HandlerInput<typeof api.listPurchases>['query'],
): Promise<HandlerOutput<typeof api.listPurchases>> {
  const { q = '', eventId = '' } = query;
  const selection = database
    .selectFrom(PURCHASES)
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('purchases')
    .select('email')
    .$if(eventId !== '', (purchases) => purchases.where(isProductOfEvent(eventId)))
    .$if(q !== '', (purchases) =>
      purchases.where(sql<boolean>`(
        purchases.id = ${q} or user_id = any(array(
          select id from users where ${hasEmailPrefix(q)} order by email limit ${MAX_MATCHED_ACCOUNTS}
        ))
      )`),
    );
  return selectAdminList(database, selection, query);
}

export function listPendingBuyers(
  database: Database,
  query: api.AdminListQuery,
): Promise<HandlerOutput<typeof api.listPendingBuyers>> {
  const selection = database
    .selectFrom('checkouts')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('events', 'events.id', 'eventId')
    .selectAll('checkouts')
    .select(['email', 'events.name as eventName'])
    .where('checkouts.status', '=', 'confirming')
    .where(hasEmailPrefix(query.q ?? ''));
  return selectAdminList(database, selection, query);
}

export function getProviderActivity(
  database: Database,
): Promise<{ lastWebhookAt: Date | null; pendingBuyerCount: number }> {
  return database
    .selectFrom('checkouts')
    .select([
      sql<number>`count(distinct user_id)`.as('pendingBuyerCount'),
      sql<Date | null>`(select max(received_at) from billing_webhooks)`.as('lastWebhookAt'),
    ])
    .where('status', '=', 'confirming')
    .executeTakeFirstOrThrow();
}

/** Leaves out refunded and sandbox purchases. The points cover the last eight hours. */
export async function getPurchaseCounts(
  database: Database,
  eventId: string,
): Promise<HandlerOutput<typeof api.getPurchaseCounts>> {
  const sales = sql`
    store_transactions where expires_at is null and ${isProductOfEvent(eventId)}
      and not (is_refunded or is_sandbox or is_provisional)
  `;
  const { startsAt, totalCount } = await database
    .selectFrom('events')
    .select(['startsAt', sql<number>`(select count(*) from ${sales})`.as('totalCount')])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
  const endsAt = new Date(Math.min(Date.now(), startsAt.getTime() + EVENT_DURATION_MS));
  const binTime = (time: unknown): RawBuilder<Date> =>
    sql`date_bin('5 minutes', ${time}::timestamptz, 'epoch')`;
  const firstBin = binTime(addMs(endsAt, -8 * HOUR_MS));
  const { rows: points } = await sql<{ time: Date; purchaseCount: number }>`
    select time, coalesce(purchase_count, 0) as purchase_count
    from generate_series(${firstBin}, ${endsAt}, '5 minutes') as time
    left join (
      select ${binTime(sql`purchased_at`)} as time, count(*) as purchase_count
      from ${sales} and purchased_at >= ${firstBin}
      group by time
    ) as bins using (time)
    order by time
  `.execute(database);
  return { totalCount, points };
}

function isProductOfEvent(eventId: string): RawBuilder<boolean> {
  return sql`product_id = any(array(select product_id from ppv_products where event_id = ${eventId}))`;
}

function hasEmailPrefix(prefix: string): RawBuilder<boolean> {
  return sql`email like ${`${escapeLikePattern(prefix).toLowerCase()}%`}`;
}
