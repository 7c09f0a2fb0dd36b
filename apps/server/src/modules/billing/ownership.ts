import { type RawBuilder, sql } from 'kysely';

import type { Transaction } from '../../database/connection';
import type { Transfer } from '../../interfaces/billing-provider';
import { BILLING_CHANGE } from './billing-change';

/**
 * The account that a row named `reports` belongs to: the reported one, moved by each later
 * transfer. Null when that account is deleted, or is not allowed sandbox purchases.
 */
export function selectOwnerId(sandboxEmails: readonly string[]): RawBuilder<string | null> {
  return sql`(
    select id from users
    where id = (
      with recursive owners (user_id, since) as (
        select coalesce(reports.reported_user_id, reports.user_id), reports.reported_user_id_as_of
        union all
        select to_user_id, occurred_at
        from owners, lateral (
          select to_user_id, occurred_at from store_transfers
          where from_user_id = owners.user_id and occurred_at > owners.since
            and (store_transfers.store = reports.store) is not false
            and (store_transfers.is_sandbox = reports.is_sandbox) is not false
          order by occurred_at, to_user_id
          limit 1
        ) as next_transfer
      )
      select user_id from owners order by since desc limit 1
    ) and (not reports.is_sandbox or email = any(${sandboxEmails}))
    for key share
  )`;
}

/** Stores `transfer`, and derives again the owner of every transaction that it can affect. */
export async function saveTransfer(
  transaction: Transaction,
  { fromUserIds, ...transfer }: Transfer,
  sandboxEmails: readonly string[],
): Promise<void> {
  if (fromUserIds.length === 0) return;
  // Otherwise a transfer and a concurrent report would each miss the other's uncommitted row.
  await sql`lock table store_transactions in share row exclusive mode`.execute(transaction);
  await transaction
    .insertInto('storeTransfers')
    .values(fromUserIds.map((fromUserId) => ({ ...transfer, fromUserId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await sql`
    with recursive sources (id) as (
      select unnest(${fromUserIds}::uuid[])
      union
      select from_user_id from store_transfers join sources on to_user_id = sources.id
    ),
    candidates as (
      select id, user_id from store_transactions
      where reported_user_id = any(array(table sources)) or user_id = any(${fromUserIds})
    ),
    reassigned as (
      update store_transactions as reports set user_id = ${selectOwnerId(sandboxEmails)}
      where id = any(array(select id from candidates))
      returning user_id
    )
    select ${BILLING_CHANGE}
    from (select user_id from candidates union select user_id from reassigned) as owners
    where user_id is not null
  `.execute(transaction);
}
