import { addMs, DAY_MS, hasPassed, toEpochMs } from '@combat/domain';
import { enqueueJob } from '@combat/server/jobs/enqueue-job';
import { uniq } from 'es-toolkit';

import type { DemoSeed } from '../demo-seed';

const SEASON_DURATION_MS = 364 * DAY_MS;

const TERMS =
  'Open to fans aged 18 or over, with one account each. Prizes cannot be exchanged for cash and do not include travel. Winners have 30 days to reply.';

/** Unless a season is running or planned, creates one that is up to half over, with its contest. */
export async function seedSeason({ transaction, now }: DemoSeed): Promise<void> {
  const lastSeason = await transaction
    .selectFrom('seasons')
    .select('endsOn')
    .orderBy('endsOn', 'desc')
    .limit(1)
    .executeTakeFirst();
  const lastSeasonEndMs = lastSeason ? toEpochMs(lastSeason.endsOn) + DAY_MS : 0;
  if (!hasPassed(lastSeasonEndMs, now)) return;

  const start = new Date(Math.max(lastSeasonEndMs, now.getTime() - SEASON_DURATION_MS / 2));
  const end = addMs(start, SEASON_DURATION_MS);
  const season = await transaction
    .insertInto('seasons')
    .values({
      name: `Season ${uniq([start.getUTCFullYear(), end.getUTCFullYear()]).join('–')}`,
      startsOn: start.toISOString(),
      endsOn: end.toISOString(),
    })
    // A season that was shortened in the console can have this name.
    .onConflict((conflict) => conflict.column('name').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!season) return;
  if (lastSeason) await enqueueJob(transaction, 'scoreSeason', { seasonId: season.id });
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
