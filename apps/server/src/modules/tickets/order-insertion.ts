import { randomBytes, randomUUID } from 'node:crypto';

import { addMs, encodeOrderCode, ORDER_CODE_LENGTH, TICKET_RESERVATION_MS } from '@combat/domain';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import pg from 'pg';

import type { Database } from '../../database/connection';
import { buildJobSpec } from '../../jobs/enqueue-job';
import { type Order, selectOrders } from './order-queries';
import { buildOnSaleCondition } from './tiers';

const UNIQUE_VIOLATION = '23505';

export interface OrderRequest {
  userId: string;
  tierId: string;
  quantity: number;
  /** SHA-256 of the Idempotency-Key header, in hexadecimal. */
  keyHash: string;
}

/**
 * Reserves the seats, and stores the orders with their expiry jobs, in one statement, so that the
 * tier's row lock is held for no network round trip. A request that is repeated or not allowed is
 * left out. If the others do not all fit, nothing is stored.
 */
export async function insertOrders(
  database: Database,
  tierId: string,
  requests: OrderRequest[],
): Promise<Order[]> {
  const now = new Date();
  const expiresAt = addMs(now, TICKET_RESERVATION_MS);
  const newOrders = requests.map((request) => ({
    ...request,
    id: randomUUID(),
    code: encodeOrderCode(randomBytes(ORDER_CODE_LENGTH)),
  }));
  const expiryJob = buildJobSpec(
    'cancelTicketOrder',
    jsonBuildObject({ orderId: sql<string>`request.id` }),
    { runAt: expiresAt },
  );
  try {
    // The last CTE has the table's name, so that selectOrders reads the inserted rows.
    const { rows } = await sql<Order>`
      with request as (
        select request.*
        from ticket_tiers, json_to_recordset(${JSON.stringify(newOrders)})
          as request (id uuid, code text, "userId" uuid, quantity integer, "keyHash" text)
        where ${buildOnSaleCondition(tierId, sql`request.quantity`, now)} and not exists (
          select from ticket_orders
          where user_id = "userId" and (
            idempotency_hash = decode("keyHash", 'hex')
            or (status = 'pending' and event_id = ticket_tiers.event_id)
          )
        )
      ), tier as (
        update ticket_tiers set reserved_count = reserved_count + (select sum(quantity) from request)
        where id = ${tierId} and available_count >= (select sum(quantity) from request)
        returning *
      ), expiry_jobs as (
        select count(*) from graphile_worker.add_jobs(array(select ${expiryJob} from tier, request))
      ), ticket_orders as (
        insert into ticket_orders (
          id, user_id, event_id, tier_id, quantity, total_minor, currency,
          code, idempotency_hash, created_at, expires_at
        )
        select
          request.id, "userId", event_id, tier.id, quantity, price_minor * quantity, currency,
          code, decode("keyHash", 'hex'), ${now}, ${expiresAt}
        from tier, request, expiry_jobs
        returning *
      )
      ${selectOrders(database)}
    `.execute(database);
    return rows;
  } catch (error) {
    // A parallel request of the same user was first. The failed statement reserved nothing.
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) return [];
    throw error;
  }
}
