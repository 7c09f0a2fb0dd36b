import type { PickGame } from '@combat/contract';
import { addMs, DAY_MS, getPickWindow } from '@combat/domain';
import { countBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { selectPickableBouts } from './pickable-bouts';

const MAX_OPEN_EVENTS = 20;
const MAX_SEASONS = 5;
const MAX_SCORED_EVENTS = 10;

export async function getPickGame(database: Database): Promise<PickGame> {
  const now = new Date();
  const [openEvents, seasons, scoredEvents] = await Promise.all([
    listOpenEvents(database, now),
    database
      .selectFrom('seasons')
      .select(['id', 'name'])
      .where('startsOn', '<=', now.toISOString())
      .orderBy('startsOn', 'desc')
      .limit(MAX_SEASONS)
      .execute(),
    database
      .selectFrom('events')
      .innerJoin('scoredEvents', 'scoredEvents.eventId', 'events.id')
      .select(['id', 'name'])
      .orderBy('startsAt', 'desc')
      .limit(MAX_SCORED_EVENTS)
      .execute(),
  ]);
  return { openEvents, seasons, scoredEvents };
}

async function listOpenEvents(database: Database, now: Date): Promise<PickGame['openEvents']> {
  const events = await database
    .selectFrom('events')
    .select(['id', 'name', 'status'])
    .where('status', 'in', ['scheduled', 'live'])
    .where('hasStartTime', '=', true)
    .where('startsAt', '>', addMs(now, -DAY_MS))
    .orderBy('startsAt')
    .limit(MAX_OPEN_EVENTS)
    .execute();
  const bouts = await selectPickableBouts(database)
    .where('bouts.eventId', '=', sql<string>`any(${events.map((event) => event.id)})`)
    .execute();
  const openBoutCounts = countBy(
    bouts.filter((bout) => getPickWindow(bout, now).status === 'open'),
    (bout) => bout.eventId,
  );
  return events
    .map((event) => ({ ...event, openBoutCount: openBoutCounts[event.id] ?? 0 }))
    .filter((event) => event.openBoutCount > 0 || event.status === 'live');
}
