import { ApiError, idSchema, type Page, type PageQuery } from '@combat/contract';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import { z } from 'zod';

import { publishChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import type { TicketTiers } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import { enqueueJob } from '../../jobs/enqueue-job';

type Tier = Selectable<TicketTiers>;

export function listTiers(
  database: Database,
  eventId: string,
  query: PageQuery,
): Promise<Page<Tier>> {
  const selection = database.selectFrom('ticketTiers').selectAll().where('eventId', '=', eventId);
  return selectPage(selection, query, 'asc', { priceMinor: z.int32(), id: idSchema });
}

/** A condition on `ticket_tiers`: `quantity` seats of the tier can be sold at `now`. */
export function buildOnSaleCondition(
  tierId: string,
  quantity: number | RawBuilder<unknown>,
  now: Date,
): RawBuilder<boolean> {
  return sql<boolean>`
    ticket_tiers.id = ${tierId} and available_count >= ${quantity} and on_sale_at <= ${now}
    and (select status from events where id = ticket_tiers.event_id) in ('scheduled', 'live')
  `;
}

/** A tier decides whether its event shows "Buy tickets", and when the on-sale alert is sent. */
export async function handleTierWrite(
  transaction: Transaction,
  { before, after }: { before?: Tier; after?: Tier },
): Promise<void> {
  if (before && after && before.eventId !== after.eventId) {
    throw new ApiError(
      409,
      'tier_has_event',
      'eventId: A tier cannot move to another event. Create a new tier there.',
    );
  }
  const eventId = String((after ?? before)?.eventId);
  await publishChange(transaction, [`event:${eventId}`]);
  await enqueueJob(transaction, 'syncEventAlerts', { eventId });
}
