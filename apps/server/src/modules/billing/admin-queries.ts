import type * as api from '@combat/contract/admin';
import { addMs, HOUR_MS } from '@combat/domain';
import { type RawBuilder, sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database } from '../../database/connection';
import { matchPrefix } from '../../database/like-pattern';
import { createNotFoundError } from '../../http/errors';
import type { HandlerInput, HandlerOutput } from '../../http/router';
import { selectCounter } from '../counters';
import { PURCHASES } from './purchases';

/** The chart of a past event ends this long after the event's start. */
const EVENT_DURATION_MS = 6 * HOUR_MS;

export async function listPurchases(
  database: Database,
  query: HandlerInput<typeof api.listPurchases>['query'],
): Promise<HandlerOutput<typeof api.listPurchases>> {
  const { q, eventId } = query;
  const isMatch = sql<boolean>`
    ${eventId ? isProductOfEvent(eventId) : sql`true`} and ${q ? await matchIdOrBuyer(database, q) : sql`true`}
  `;
  const selection = database
    .selectFrom(PURCHASES)
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('purchases')
    .select('email')
    .where(isMatch);
  const countedRows = sql`(
    select from store_transactions as purchases
    where expires_at is null and ${isMatch}
      and (not is_provisional or (select true from current_transactions where id = purchases.id))
  )`;
  return selectAdminList(database, selection, query, countedRows);
}

/** One condition with `or` would read every buyer of a short prefix before the first row. */
async function matchIdOrBuyer(database: Database, text: string): Promise<RawBuilder<boolean>> {
  const transaction = await database
    .selectFrom('storeTransactions')
    .select('id')
    .where('id', '=', text)
    .executeTakeFirst();
  return transaction
    ? sql`purchases.id = ${text}`
    : sql`user_id in (select id from users where ${matchPrefix(sql`email`, text)})`;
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
    .where(matchPrefix(sql`email`, query.q ?? ''));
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
  const { startsAt } = await database
    .selectFrom('events')
    .select('startsAt')
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
  const endsAt = new Date(Math.min(Date.now(), startsAt.getTime() + EVENT_DURATION_MS));
  const firstBin = sql`date_bin('5 minutes', ${addMs(endsAt, -8 * HOUR_MS)}::timestamptz, 'epoch')`;
  const isOfEvent = isProductOfEvent(eventId, 'subject');
  const { rows } = await sql<{ time: Date; purchaseCount: number; totalCount: number }>`
    select time, coalesce(sum(delta), 0) as purchase_count,
      ${selectCounter('purchases', isOfEvent)} as total_count
    from generate_series(${firstBin}, ${endsAt}, '5 minutes') as time
    left join counter_deltas
      on counter = 'purchases' and ${isOfEvent} and to_timestamp(bucket) = time
    group by time order by time
  `.execute(database);
  return { totalCount: rows[0]?.totalCount ?? 0, points: rows };
}

function isProductOfEvent(eventId: string, column = 'product_id'): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(array(
    select product_id from ppv_products where event_id = ${eventId}
  ))`;
}
