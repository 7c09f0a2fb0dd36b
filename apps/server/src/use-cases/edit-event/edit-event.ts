import type { EventInput } from '@combat/contract/admin';
import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import type { Session } from '../../http/access-control';
import { createEditConflictError } from '../../http/errors';
import * as events from '../../modules/events';
import { setSegmentStream } from '../../modules/videos';
import { checkAdminOnlyFields } from './admin-only-changes';
import { changeEvent } from './change-event';

/** Returns the new event's id. */
export async function createEvent(
  transaction: Transaction,
  session: Session,
  input: EventInput,
): Promise<string> {
  checkAdminOnlyFields(session, input);
  const eventId = await events.insertEvent(transaction, input);
  await changeEvent(transaction, eventId, (event) => saveEvent(transaction, session, event, input));
  return eventId;
}

export function updateEvent(
  transaction: Transaction,
  session: Session,
  eventId: string,
  { rowVersion, ...input }: EventInput & { rowVersion: number },
): Promise<void> {
  return changeEvent(transaction, eventId, async (event) => {
    if (event.rowVersion !== rowVersion) throw createEditConflictError();
    checkAdminOnlyFields(session, input, event);
    events.requireState(
      !(await hasPicks(transaction, events.getRemovedBouts(event, input))),
      'Fans have picked a bout that you removed. Cancel it instead, so that they see why.',
    );
    await saveEvent(transaction, session, event, input);
    // Purchases belong to a product, so a new product changes who owns the event.
    if (input.ppvProductId !== event.ppvProductId) await publishChange(transaction, ['my-billing']);
  });
}

/** Ticket orders and contests prevent the deletion through their foreign keys. */
export async function deleteEvent(transaction: Transaction, eventId: string): Promise<void> {
  const event = await events.lockEvent(transaction, eventId);
  events.requireState(
    !(await hasPicks(transaction, event.bouts)) && !(await hasPurchases(transaction, eventId)),
    'Fans have picked or bought this event, so it stays on the schedule.',
  );
  await events.deleteCancelledEvent(transaction, event);
  await publishChange(transaction, ['events', `event:${eventId}`, 'fighters', 'videos']);
}

async function saveEvent(
  transaction: Transaction,
  { staffRole }: Session,
  event: events.LockedEvent,
  input: EventInput,
): Promise<void> {
  const segments = await events.replaceEvent(transaction, event, input);
  for (const [index, segment] of segments.entries()) {
    const assetId = input.segments[index]?.streamAssetId;
    if (assetId !== undefined) await setSegmentStream(transaction, segment.id, assetId, staffRole);
  }
}

/** Void picks count too: their owners must still see why they are void. */
async function hasPicks(transaction: Transaction, bouts: { id: string }[]): Promise<boolean> {
  const boutIds = bouts.map(({ id }) => id);
  if (boutIds.length === 0) return false;
  const pick = await transaction
    .selectFrom('picks')
    .select('id')
    .where('boutId', 'in', boutIds)
    .limit(1)
    .executeTakeFirst();
  return pick !== undefined;
}

async function hasPurchases(transaction: Transaction, eventId: string): Promise<boolean> {
  const purchase = await transaction
    .selectFrom('storeTransactions')
    .select('id')
    .where(
      sql<boolean>`product_id = any(array(select product_id from ppv_products where event_id = ${eventId}))`,
    )
    .where('expiresAt', 'is', null)
    // Without an order, the planner expects an early match and scans the table.
    .orderBy('productId')
    .limit(1)
    .executeTakeFirst();
  return purchase !== undefined;
}
