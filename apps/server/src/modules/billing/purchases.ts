import type { PurchaseStatus } from '@combat/domain';
import { sql } from 'kysely';

interface PurchaseRow {
  id: string;
  kind: 'ppv';
  storeTransactionId: string;
  userId: string | null;
  productId: string;
  eventId: string | null;
  eventName: string | null;
  status: PurchaseStatus;
  store: string;
  isSandbox: boolean;
  purchasedAt: Date;
}

/** The one-time transactions with their events, to select from. */
export const PURCHASES = sql<PurchaseRow>`(
  select
    id, 'ppv' as kind, id as store_transaction_id, user_id, product_id, event_id, event_name,
    store, is_sandbox, purchased_at,
    case when is_refunded then 'refunded' when event_id is null then 'pending' else 'granted' end
      as status
  from current_transactions left join lateral (
    select event_id, name as event_name from ppv_products join events on events.id = event_id
    where ppv_products.product_id = current_transactions.product_id
    limit 1
  ) as event on true
  where expires_at is null
)`.as('purchases');
