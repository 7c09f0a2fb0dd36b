import { ApiError } from '@combat/contract';
import {
  addMs,
  type CheckoutStatus,
  HOUR_MS,
  ownsStoreItem,
  TEMPORARY_ACCESS_HOURS,
} from '@combat/domain';

import type { Database, Transaction } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { BILLING_CHANGE } from './billing-change';
import { getViewerAccess } from './viewer-access';

/** Throws the reason, in the fan's words, why the item must not be bought now. */
export async function assertPurchasable(
  database: Database,
  userId: string,
  eventId: string | null,
): Promise<void> {
  if (eventId !== null) await assertEventOnSale(database, eventId);
  // Read before the access: a webhook ends the checkout and grants the item in one commit.
  const checkout = await database
    .selectFrom('checkouts')
    .select('status')
    .where('userId', '=', userId)
    .where('eventId', 'is not distinct from', eventId)
    .executeTakeFirst();
  if (ownsStoreItem(await getViewerAccess(database, userId), eventId)) {
    const message = eventId ? 'You already own this pay-per-view.' : 'You’re already subscribed.';
    throw new ApiError(409, 'already_owned', message);
  }
  if (checkout?.status === 'confirming') {
    const message = 'We’re still confirming your payment. There’s no need to pay again.';
    throw new ApiError(409, 'purchase_confirming', message);
  }
}

async function assertEventOnSale(database: Database, eventId: string): Promise<void> {
  const event = await database
    .selectFrom('events')
    .select(['status', 'ppvProductId'])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
  if (event.status === 'cancelled') {
    throw new ApiError(409, 'event_cancelled', 'This event was cancelled, so it can’t be bought.');
  }
  if (event.ppvProductId === null) {
    throw new ApiError(409, 'not_on_sale', 'This event has no pay-per-view on sale.');
  }
}

/** Stores nothing when the webhook came first. */
export async function saveCheckout(
  database: Database,
  userId: string,
  { eventId, status }: { eventId: string | null; status: CheckoutStatus },
): Promise<void> {
  if (ownsStoreItem(await getViewerAccess(database, userId), eventId)) return;
  const createdAt = new Date();
  await database
    .insertInto('checkouts')
    .values({ userId, eventId, status, createdAt })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'eventId'])
        .doUpdateSet({ status, createdAt })
        .where('checkouts.status', '=', 'awaiting_approval'),
    )
    .returning(BILLING_CHANGE.as('notification'))
    .execute();
}

/** Lets the pending buyer `userId`, or without it every one, watch. */
export async function grantTemporaryAccess(
  transaction: Transaction,
  userId?: string,
): Promise<void> {
  const pendingBuyers = transaction
    .updateTable('checkouts')
    .set({ temporaryAccessUntil: addMs(Date.now(), TEMPORARY_ACCESS_HOURS * HOUR_MS) })
    .where('status', '=', 'confirming')
    .returning(BILLING_CHANGE.as('notification'));
  const rows = await (
    userId ? pendingBuyers.where('userId', '=', userId) : pendingBuyers
  ).execute();
  if (rows.length === 0) {
    throw new ApiError(409, 'no_pending_buyer', 'No payment is waiting for confirmation any more.');
  }
}
