import { createDatabase } from '@combat/server/database/connection';
import type { BillingFailureReason } from '@combat/server/interfaces/billing-provider';
import type { Kysely } from 'kysely';
import type pg from 'pg';

import type { StoreTransaction } from './revenuecat-format';

export interface FakeTransaction extends StoreTransaction {
  /** The Apple ID or Google account that paid. */
  storeAccountId: string;
  isAwaitingApproval: boolean;
}

export interface FakeStoreSettings {
  areWebhooksDelayed: boolean;
  /** How the REST API fails; null when it works. */
  apiFailure: BillingFailureReason | null;
}

export type FakeStoreDatabase = Kysely<{
  'dev.storeTransactions': FakeTransaction;
  'dev.storeSettings': FakeStoreSettings;
  /** Delayed webhooks, as JSON. */
  'dev.storeOutbox': { body: string };
}>;

export async function openFakeStoreDatabase(pool: pg.Pool): Promise<FakeStoreDatabase> {
  await pool.query(/* sql */ `
    create table if not exists dev.store_transactions (
      id text primary key,
      original_id text not null,
      user_id uuid not null,
      store_account_id text not null,
      product_id text not null,
      is_awaiting_approval boolean not null,
      purchased_at timestamptz not null,
      expires_at timestamptz,
      grace_expires_at timestamptz,
      unsubscribed_at timestamptz,
      refunded_at timestamptz
    );
    create table if not exists dev.store_outbox (body text not null);
    create table if not exists dev.store_settings as
      select false as are_webhooks_delayed, null::text as api_failure;
  `);
  return createDatabase(pool) as unknown as FakeStoreDatabase;
}
