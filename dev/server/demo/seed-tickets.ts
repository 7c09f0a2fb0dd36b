import { addMs, DAY_MS } from '@combat/domain';

import type { DemoSeed } from './demo-seed';

/** Sales open this long before an event, so the most distant ones show their on-sale time. */
const SALE_DURATION_MS = 60 * DAY_MS;

const TIERS = [
  { name: 'Upper bowl', priceMinor: 4500, capacity: 6000 },
  { name: 'Lower bowl', priceMinor: 9500, capacity: 3500 },
  { name: 'Floor', priceMinor: 18_000, capacity: 600 },
  { name: 'Cageside', priceMinor: 45_000, capacity: 12 },
];

export async function seedTickets({ transaction }: DemoSeed, newEventIds: string[]): Promise<void> {
  const events = await transaction
    .selectFrom('events')
    .select(['id', 'startsAt'])
    .where('status', 'in', ['scheduled', 'cancelled'])
    .execute();
  for (const event of events.filter(({ id }) => newEventIds.includes(id))) {
    const onSaleAt = addMs(event.startsAt, -SALE_DURATION_MS);
    await transaction
      .insertInto('ticketTiers')
      .values(TIERS.map((tier) => ({ ...tier, eventId: event.id, currency: 'EUR', onSaleAt })))
      .execute();
  }
}
