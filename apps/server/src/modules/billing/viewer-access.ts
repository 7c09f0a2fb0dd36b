import type { Entitlement, ViewerAccess } from '@combat/domain';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/connection';

type Operand<Value> = Value | Expression<Value | null>;

/** The subscription that decides an account's entitlement. */
interface Subscription {
  entitlement: Entitlement;
  expiresAt: Date;
  willRenew: boolean;
  /** Null for temporary access. */
  store: string | null;
}

/** True for up to an hour after an auto-renewing period ends, until the provider reports on it. */
export function isAwaitingRenewal(now: Operand<Date>): RawBuilder<boolean> {
  return sql`(
    will_renew and expires_at_as_of < expires_at
    and expires_at between ${now}::timestamptz - interval '1 hour' and ${now}
  )`;
}

/** A subquery with at most one row. */
export function selectSubscription(
  userId: Operand<string>,
  now: Operand<Date>,
): RawBuilder<Subscription> {
  return sql`(
    select
      case
        when is_refunded then 'expired'
        when grace_expires_at > ${now} and grace_expires_at >= expires_at then 'grace'
        when expires_at > ${now} or ${isAwaitingRenewal(now)} then 'active'
        else 'expired'
      end::entitlement as entitlement,
      case
        when is_refunded then least(expires_at, is_refunded_as_of)
        else greatest(expires_at, grace_expires_at)
      end as expires_at,
      will_renew,
      store
    from current_transactions as periods
    where periods.user_id = ${userId} and expires_at is not null
    union all
    select 'active', temporary_access_until, false, null
    from checkouts as grants
    where grants.user_id = ${userId} and event_id is null and temporary_access_until > ${now}
    order by entitlement desc, expires_at desc
    limit 1
  )`;
}

export function selectEntitlement(
  userId: Operand<string>,
  now: Operand<Date>,
): RawBuilder<Entitlement> {
  return sql`coalesce(
    (select entitlement from ${selectSubscription(userId, now)} as subscription), 'none'
  )`;
}

export function selectPpvEventIds(
  userId: Operand<string>,
  now: Operand<Date>,
): RawBuilder<string[]> {
  return sql`array(
    select event_id
    from current_transactions as purchases join ppv_products using (product_id)
    where purchases.user_id = ${userId} and expires_at is null and not is_refunded
    union
    select event_id
    from checkouts as grants
    where grants.user_id = ${userId} and event_id is not null and temporary_access_until > ${now}
  )`;
}

export async function getEntitlement(
  database: Database,
  userId: string,
): Promise<{ entitlement: Entitlement; entitlementExpiresAt: Date | null }> {
  const subscription = await database
    .selectFrom(selectSubscription(userId, new Date()).as('subscription'))
    .selectAll()
    .executeTakeFirst();
  return {
    entitlement: subscription?.entitlement ?? 'none',
    entitlementExpiresAt: subscription?.expiresAt ?? null,
  };
}

export function getViewerAccess(database: Database, userId: string): Promise<ViewerAccess> {
  const now = new Date();
  return database
    .selectNoFrom([
      selectEntitlement(userId, now).as('entitlement'),
      selectPpvEventIds(userId, now).as('ppvEventIds'),
    ])
    .executeTakeFirstOrThrow();
}
