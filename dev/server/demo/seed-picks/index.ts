import { PICK_METHODS } from '@combat/domain';
import { EVENT_SCORING_STEPS } from '@combat/server/modules/picks';
import { sql } from 'kysely';

import type { DemoSeed } from '../demo-seed';
import { seedEventContest, seedSeason } from './contests';
import { DEMO_PLAYER_EMAILS, seedFans } from './fans';

const PICKED_PAST_EVENT_COUNT = 3;

export async function seedPicks(seed: DemoSeed, newEventIds: string[]): Promise<void> {
  const { transaction } = seed;
  if (seed.isFirstRun) await seedFans(seed);
  await seedSeason(seed);
  const events = await transaction
    .selectFrom('events')
    .select(['id', 'name', 'status'])
    .where('id', '=', sql<string>`any(${newEventIds})`)
    .where('discipline', '=', 'mma')
    .where('hasStartTime', '=', true)
    .orderBy('startsAt')
    .execute();
  const pastEvents = events
    .filter(({ status }) => status === 'completed')
    .slice(-PICKED_PAST_EVENT_COUNT);
  const liveEvents = events.filter(({ status }) => status === 'live');
  const nextEvents = events.filter(({ status }) => status === 'scheduled').slice(0, 1);

  for (const event of [...pastEvents, ...liveEvents, ...nextEvents]) {
    await insertPicks(seed, event.id);
    for (const runStep of EVENT_SCORING_STEPS) await runStep(transaction, event.id);
  }
  // The last event's contest stays open, so that closing one can be tried in the console.
  for (const event of [...pastEvents.slice(-1), ...nextEvents]) await seedEventContest(seed, event);
}

/** Bytes of a hash make the choices reproducible. Each bout has its own share of picks on red. */
async function insertPicks({ transaction, now }: DemoSeed, eventId: string): Promise<void> {
  await sql`
    insert into picks (user_id, bout_id, matchup_version, winner_id, method, picked_at)
    select users.id, bouts.id, matchup_version,
      case when get_byte(pick_hash, 0) < 80 + get_byte(bout_hash, 0) / 2
        then red_fighter_id else blue_fighter_id end,
      (${PICK_METHODS}::pick_method[])[1 + get_byte(pick_hash, 1) % ${PICK_METHODS.length}],
      least(starts_at, ${now}) - make_interval(mins => 10 * (1 + get_byte(pick_hash, 2)))
    from users, bouts join events on events.id = bouts.event_id,
      sha256(convert_to(events.name || card_order, 'UTF8')) as bout_hash,
      sha256(bout_hash || convert_to(email, 'UTF8')) as pick_hash
    where email = any(${DEMO_PLAYER_EMAILS}) and event_id = ${eventId}
      and blue_fighter_id is not null and get_byte(pick_hash, 3) < 200
  `.execute(transaction);
}
