import { addMs, DAY_MS } from '@combat/domain';
import { uniq } from 'es-toolkit';

import type { DemoSeed } from './demo-seed';

const HALF_SEASON_MS = 182 * DAY_MS;

const TERMS =
  'Open to fans aged 18 or over, with one account each. Prizes cannot be exchanged for cash and do not include travel. Winners have 30 days to reply.';

/** Creates a season that is half over, with its contest. */
export async function seedSeason({ transaction, now }: DemoSeed): Promise<void> {
  const start = addMs(now, -HALF_SEASON_MS);
  const end = addMs(now, HALF_SEASON_MS);
  const season = await transaction
    .insertInto('seasons')
    .values({
      name: `Season ${uniq([start.getUTCFullYear(), end.getUTCFullYear()]).join('–')}`,
      startsOn: start.toISOString(),
      endsOn: end.toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('contests')
    .values({
      name: 'Season championship',
      seasonId: season.id,
      prizeTitles: [
        'Two cageside seats at a title fight',
        'A replica championship belt',
        'Gloves signed by a champion',
      ],
      terms: TERMS,
    })
    .execute();
}

export async function seedEventContest(
  { transaction }: DemoSeed,
  event: { id: string; name: string },
): Promise<void> {
  await transaction
    .insertInto('contests')
    .values({
      name: `${event.name} challenge`,
      eventId: event.id,
      prizeTitles: ['A poster signed by the whole card', 'An event T-shirt'],
      terms: TERMS,
    })
    .execute();
}
