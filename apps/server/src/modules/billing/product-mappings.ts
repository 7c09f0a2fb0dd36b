import type * as api from '@combat/contract/admin';
import { sql } from 'kysely';

import { selectAdminList } from '../../database/admin-list';
import type { Database, Transaction } from '../../database/connection';
import { matchSubstring } from '../../database/like-pattern';
import { createFieldError } from '../../http/errors';
import type { HandlerOutput } from '../../http/router';
import { BILLING_CHANGE } from './billing-change';

type UnmappedProductList = HandlerOutput<typeof api.listUnmappedProducts>;

/** The recursion reads one index entry per product, where `distinct` would read every purchase. */
const UNMAPPED_PRODUCTS = sql<UnmappedProductList['items'][number]>`(
  with recursive products (id) as (
    select min(product_id) from store_transactions where expires_at is null
    union all
    select (
      select min(product_id) from store_transactions
      where expires_at is null and product_id > products.id
    )
    from products where id is not null
  )
  select products.id, purchase_count, last_purchased_at, events.name as event_name
  from products
  left join product_mappings on product_id = products.id
  left join events on events.id = event_id
  cross join lateral (
    select count(*) as purchase_count, max(purchased_at) as last_purchased_at
    from store_transactions where expires_at is null and product_id = products.id
  ) as sales
  where products.id is not null
    and not exists (select from events where ppv_product_id = products.id)
)`.as('products');

export function listUnmappedProducts(
  database: Database,
  query: api.AdminListQuery,
): Promise<UnmappedProductList> {
  const selection = database
    .selectFrom(UNMAPPED_PRODUCTS)
    .selectAll()
    .where(matchSubstring('id', query.q));
  return selectAdminList(database, selection, query);
}

/** Access is derived from the mapping, so it reaches earlier purchases too. */
export async function setProductMapping(
  transaction: Transaction,
  { productId, eventId }: { productId: string; eventId: string | null },
): Promise<void> {
  const owningEvent = await transaction
    .selectFrom('events')
    .select('name')
    .where('ppvProductId', '=', productId)
    .executeTakeFirst();
  if (owningEvent) {
    throw createFieldError('productId', `Already the product of ${owningEvent.name}`);
  }
  await transaction.deleteFrom('productMappings').where('productId', '=', productId).execute();
  if (eventId !== null) {
    await transaction.insertInto('productMappings').values({ productId, eventId }).execute();
  }
  await transaction
    .selectFrom('storeTransactions')
    .select(BILLING_CHANGE.as('notification'))
    .where('productId', '=', productId)
    .where('expiresAt', 'is', null)
    .where('userId', 'is not', null)
    .execute();
}
