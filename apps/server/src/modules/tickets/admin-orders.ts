import { ApiError } from '@combat/contract';
import type { AdminListQuery, ticketOrderFilterSchema } from '@combat/contract/admin';
import { getMinorUnitsPerUnit, normalizeOrderCode, ORDER_CODE_LENGTH } from '@combat/domain';
import { omitBy } from 'es-toolkit';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import type { z } from 'zod';

import { selectAdminList } from '../../database/admin-list';
import type { Database, Transaction } from '../../database/connection';
import type { DB } from '../../database/generated-types';
import { matchPrefix } from '../../database/like-pattern';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import { type Order, ORDER_SORT_COLUMNS, selectOrders } from './order-queries';
import { refundOrder } from './order-transitions';

type OrderFilter = z.output<typeof ticketOrderFilterSchema>;
type AdminOrder = Order & { email: string | null };

const EXPORT_COLUMNS: Record<string, (order: AdminOrder) => unknown> = {
  'Order code': (order) => order.code,
  Ordered: (order) => order.createdAt,
  Event: (order) => order.event.name,
  Tier: (order) => order.tier,
  Quantity: (order) => order.quantity,
  Total: (order) => order.totalMinor / getMinorUnitsPerUnit(order.currency),
  Currency: (order) => order.currency,
  Status: (order) => order.status,
  Email: (order) => order.email,
  'Checked in': (order) => order.checkedInAt,
  'Payment id': (order) => order.paymentId,
};

export const EXPORT_HEADER = Object.keys(EXPORT_COLUMNS);

/** Other requests are served between two batches. */
export const EXPORT_BATCH_SIZE = 500;

export function listAdminOrders(
  database: Database,
  query: AdminListQuery & OrderFilter,
): Promise<{ items: AdminOrder[]; total: number }> {
  const countedRows = database.selectFrom('ticketOrders').select('id').where(matchFilter(query));
  return selectAdminList(database, selectAdminOrders(database, query), query, countedRows);
}

function selectAdminOrders(
  database: Database,
  filter: OrderFilter,
): SelectQueryBuilder<DB, 'ticketOrders' | 'ticketTiers' | 'events', AdminOrder> {
  return selectOrders(database)
    .select((expression) =>
      expression
        .selectFrom('users')
        .select('email')
        .whereRef('users.id', '=', 'userId')
        .as('email'),
    )
    .where(matchFilter(filter));
}

function matchFilter({ q, eventId, userId, status }: OrderFilter): Expression<SqlBool> {
  const columnValues = { 'ticketOrders.eventId': eventId, 'ticketOrders.status': status, userId };
  const hasColumnValues = expressionBuilder<DB, 'ticketOrders'>().and(
    omitBy(columnValues, (value) => value === undefined),
  );
  if (!q) return hasColumnValues;
  const hasBuyer = sql<boolean>`user_id in (select id from users where ${matchPrefix(sql`email`, q)})`;
  // The union reads every match before the first row, and a short prefix has many.
  if (q.length < ORDER_CODE_LENGTH) return hasColumnValues.and(hasBuyer);
  return hasColumnValues.and(sql<boolean>`
    ticket_orders.id in (
      select id from ticket_orders where code = ${normalizeOrderCode(q)}
      union all
      select id from ticket_orders where ${hasBuyer}
    )
  `);
}

export async function* readExportBatches(
  database: Database,
  filter: OrderFilter,
): AsyncIterable<unknown[][]> {
  const selection = selectAdminOrders(database, filter);
  let cursor: string | undefined;
  do {
    const page = await selectPage(
      selection,
      { cursor, limit: EXPORT_BATCH_SIZE },
      'asc',
      ORDER_SORT_COLUMNS,
    );
    yield page.items.map((order) => Object.values(EXPORT_COLUMNS).map((getCell) => getCell(order)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function refundSingleOrder(
  transaction: Transaction,
  orderId: string,
): Promise<{ refundCount: number }> {
  if (!(await refundOrder(transaction, orderId)))
    throw new ApiError(409, 'not_refundable', 'id: Only a paid order can be refunded.');
  return { refundCount: 1 };
}

/** An event can have thousands of orders, so a job refunds them. */
export async function startEventRefund(
  transaction: Transaction,
  eventId: string,
): Promise<{ refundCount: number }> {
  const event = await transaction
    .selectFrom('events')
    .select('status')
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createNotFoundError('event'));
  if (event.status !== 'cancelled')
    throw new ApiError(
      409,
      'event_not_cancelled',
      'Cancel the event before you refund all of its orders.',
    );
  await enqueueJob(transaction, 'refundEventOrders', { eventId });
  return { refundCount: (await listPaidOrders(transaction, eventId)).length };
}

export async function refundEventOrders(database: Database, eventId: string): Promise<void> {
  for (const { id } of await listPaidOrders(database, eventId)) {
    await database.transaction().execute((transaction) => refundOrder(transaction, id));
  }
}

function listPaidOrders(database: Database, eventId: string): Promise<{ id: string }[]> {
  return database
    .selectFrom('ticketOrders')
    .select('id')
    .where('eventId', '=', eventId)
    .where('status', '=', 'paid')
    .execute();
}
