import type {
  AdminListQuery,
  CheckInResult,
  checkInTicketOrder,
  listCheckInEvents,
} from '@combat/contract/admin';
import { addMs, DAY_MS, normalizeOrderCode } from '@combat/domain';

import { selectAdminList } from '../../database/admin-list';
import { publishUserChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import { matchSubstring } from '../../database/like-pattern';
import type { HandlerOutput } from '../../http/router';
import { type Order, selectOrders } from './order-queries';

/** The row lock makes two scanners admit an order once. */
export async function checkInOrder(
  transaction: Transaction,
  { eventId, code }: { eventId: string; code: string },
): Promise<HandlerOutput<typeof checkInTicketOrder>> {
  const order = await selectOrders(transaction)
    .where('code', '=', normalizeOrderCode(code))
    .forNoKeyUpdate('ticketOrders')
    .executeTakeFirst();
  if (!order) return { outcome: 'unknown_code' };
  const outcome = getOutcome(order, eventId);
  if (outcome === 'admitted') {
    await transaction
      .updateTable('ticketOrders')
      .set({ checkedInAt: new Date() })
      .where('id', '=', order.id)
      .execute();
    if (order.userId) await publishUserChange(transaction, order.userId, ['my-tickets']);
  }
  return { ...order, eventName: order.event.name, outcome };
}

function getOutcome(order: Order, eventId: string): CheckInResult['outcome'] {
  if (order.status === 'refunded') return 'refunded';
  if (order.status !== 'paid') return 'unpaid';
  if (order.event.status === 'cancelled') return 'event_cancelled';
  if (order.eventId !== eventId) return 'other_event';
  return order.checkedInAt ? 'already_used' : 'admitted';
}

export function listTicketedEvents(
  database: Database,
  query: AdminListQuery,
): Promise<HandlerOutput<typeof listCheckInEvents>> {
  const selection = database
    .selectFrom('events')
    .select(['id', 'name', 'startsAt'])
    .where('startsAt', '>', addMs(Date.now(), -DAY_MS))
    .where('status', 'in', ['scheduled', 'live'])
    .where(matchSubstring('name', query.q))
    .where('id', 'in', database.selectFrom('ticketTiers').select('eventId'));
  return selectAdminList(database, selection, query);
}
