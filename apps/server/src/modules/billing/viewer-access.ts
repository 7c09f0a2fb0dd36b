import { type Entitlement, hasPassed, type ViewerAccess } from '@combat/domain';

import type { Database } from '../../database/connection';

export async function getEntitlement(
  database: Database,
  userId: string,
): Promise<{ entitlement: Entitlement; entitlementExpiresAt: Date | null }> {
  const subscription = await database
    .selectFrom('subscriptions')
    .select('expiresAt')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  if (!subscription) return { entitlement: 'none', entitlementExpiresAt: null };
  return {
    entitlement: hasPassed(subscription.expiresAt, Date.now()) ? 'expired' : 'active',
    entitlementExpiresAt: subscription.expiresAt,
  };
}

export async function getViewerAccess(database: Database, userId: string): Promise<ViewerAccess> {
  const { entitlement } = await getEntitlement(database, userId);
  const events = await database
    .selectFrom('purchases')
    .innerJoin('events', 'ppvProductId', 'productId')
    .select('events.id')
    .where('userId', '=', userId)
    .execute();
  return { entitlement, ppvEventIds: events.map((event) => event.id) };
}
