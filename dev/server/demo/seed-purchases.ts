import { addMs, DAY_MS, MINUTE_MS } from '@combat/domain';

import { DEMO_ADMIN_EMAIL, type DemoSeed } from './demo-seed';
import { getStableInteger, getStableItem } from './random';
import { DEMO_PLAYER_EMAILS } from './seed-picks/fans';

const STORES = ['app_store', 'play_store', 'app_store', 'rc_billing'];
const SALES_WINDOW_MS = 7 * DAY_MS;

/** The demo fans buy this week's pay-per-views, most of them at the last moment. */
export async function seedPurchases(
  { transaction, now }: DemoSeed,
  newEventIds: readonly string[],
): Promise<void> {
  if (newEventIds.length === 0) return;
  const sales = await transaction
    .selectFrom(['events', 'users'])
    .select(['users.id as userId', 'email', 'ppvProductId as productId', 'startsAt'])
    .where('events.id', 'in', newEventIds)
    .where('ppvProductId', 'is not', null)
    .where('startsAt', '>', addMs(now, -SALES_WINDOW_MS))
    .where('startsAt', '<', addMs(now, SALES_WINDOW_MS))
    .where('email', 'in', DEMO_PLAYER_EMAILS)
    .where('email', '<>', DEMO_ADMIN_EMAIL)
    .$narrowType<{ productId: string }>()
    .execute();
  const rows = sales.map(({ userId, email, productId, startsAt }, index) => {
    const key = `${email} ${productId}`;
    const leadMinutes = getStableInteger(key, 1000) ** 3 / 2_500_000;
    const purchasedAt = addMs(startsAt < now ? startsAt : now, -leadMinutes * MINUTE_MS);
    return {
      id: `${now.getTime()}${String(index).padStart(4, '0')}`,
      userId,
      reportedUserId: userId,
      reportedUserIdAsOf: purchasedAt,
      productId,
      store: getStableItem(STORES, email),
      purchasedAt,
    };
  });
  if (rows.length > 0) await transaction.insertInto('storeTransactions').values(rows).execute();
}
