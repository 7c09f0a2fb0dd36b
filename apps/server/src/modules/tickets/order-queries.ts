import { idSchema, type Page, type PageQuery, timestampInputSchema } from '@combat/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { Database } from '../../database/connection';
import type { DB, Events, TicketOrders } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';

export type OrderRow = Selectable<TicketOrders>;

/** An order with what its ticket shows. */
export interface Order extends OrderRow {
  tier: string;
  event: Pick<
    Selectable<Events>,
    'name' | 'venue' | 'city' | 'hasStartTime' | 'timeZone' | 'status' | 'imageUrl'
  > & { startsAt: string };
}

export type OrderSelection = SelectQueryBuilder<
  DB,
  'ticketOrders' | 'ticketTiers' | 'events',
  Order
>;

export const ORDER_SORT_COLUMNS = {
  'ticketOrders.createdAt': timestampInputSchema,
  'ticketOrders.id': idSchema,
};

export function selectOrders(database: Database): OrderSelection {
  return database
    .selectFrom('ticketOrders')
    .innerJoin('ticketTiers', 'ticketTiers.id', 'ticketOrders.tierId')
    .innerJoin('events', 'events.id', 'ticketOrders.eventId')
    .selectAll('ticketOrders')
    .select((expression) => [
      'ticketTiers.name as tier',
      jsonBuildObject({
        name: expression.ref('events.name'),
        venue: expression.ref('events.venue'),
        city: expression.ref('events.city'),
        startsAt: expression.ref('events.startsAt'),
        hasStartTime: expression.ref('events.hasStartTime'),
        timeZone: expression.ref('events.timeZone'),
        status: expression.ref('events.status'),
        imageUrl: expression.ref('events.imageUrl'),
      }).as('event'),
    ]);
}

export function getUserOrder(database: Database, userId: string, orderId: string): Promise<Order> {
  return selectOrders(database)
    .where('ticketOrders.id', '=', orderId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('order'));
}

export function listUserOrders(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<Order>> {
  const selection = selectOrders(database)
    .where('userId', '=', userId)
    .where('ticketOrders.status', '<>', 'failed');
  return selectPage(selection, query, 'desc', ORDER_SORT_COLUMNS);
}
