import type { Database } from '@combat/server/database/connection';
import { xor } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';

import type { StripeServer } from './stripe-server';

const POLL_OPTIONS = { timeout: 120_000, interval: 250 };

/**
 * Ends the pending reservations, of one tier or of all, and resolves once the workers have settled
 * them. Another process's clock cannot be moved, so the stored expiry moves to `overdueMs` ago.
 */
export async function expireReservations(
  database: Database,
  { tierId, overdueMs = 0 }: { tierId?: string; overdueMs?: number } = {},
) {
  const isPending = sql<boolean>`status = 'pending' and tier_id = coalesce(${tierId}, tier_id)`;
  await database.transaction().execute(async (transaction) => {
    const expiresAt = new Date(Date.now() - overdueMs);
    await sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => ${expiresAt})
      from graphile_worker.jobs
      where task_identifier = 'cancelTicketOrder'
        and run_at in (select expires_at from ticket_orders where ${isPending})
    `.execute(transaction);
    await transaction.updateTable('ticketOrders').set({ expiresAt }).where(isPending).execute();
  });
  await expect
    .poll(
      () => database.selectFrom('ticketOrders').select('id').where(isPending).execute(),
      POLL_OPTIONS,
    )
    .toEqual([]);
}

/** Passes once each charge has one paid order or a refund, and each held seat has a paid order. */
export async function expectSeatsAndChargesToBalance(database: Database, stripe: StripeServer) {
  const paidOrders = database.selectFrom('ticketOrders').where('status', '=', 'paid');
  async function listUnmatchedPayments() {
    const orders = await paidOrders.select(['paymentId', 'totalMinor']).execute();
    const charges = stripe.listCharges().filter(({ isRefunded }) => !isRefunded);
    return xor(
      orders.map(({ paymentId, totalMinor }) => `${paymentId} ${totalMinor}`),
      charges.map(({ paymentId, amountMinor }) => `${paymentId} ${amountMinor}`),
    );
  }
  await expect.poll(listUnmatchedPayments, POLL_OPTIONS).toEqual([]);

  const { rows: unbalancedTiers } = await sql`
    select id, capacity, available_count, sold_count from ticket_tiers, lateral (
      select coalesce(sum(quantity), 0) as sold_count from ticket_orders
      where tier_id = ticket_tiers.id and status = 'paid'
    ) as sales
    where sold_count > capacity or sold_count + available_count <> capacity
  `.execute(database);
  expect(unbalancedTiers).toEqual([]);
}
