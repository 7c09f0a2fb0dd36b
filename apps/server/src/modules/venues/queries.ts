import type {
  Coordinates,
  NearbyVenue,
  Page,
  PageQuery,
  Venue,
  VenueEvent,
} from '@combat/contract';
import { addMs, DAY_MS } from '@combat/domain';
import { round, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { createPage, decodeCursor } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';

const EARTH_RADIUS_KM = 6371.0088;

const VENUE_COLUMNS = [
  'id',
  'name',
  'addressLine',
  'postcode',
  'city',
  'lat',
  'lng',
  'eventIds',
] as const;

/** A chord is the straight line between two points of the unit sphere. */
const cursorKeySchema = z.tuple([z.number().min(0).max(3), z.guid()]);
const FIRST_PAGE_KEY = [-1, '00000000-0000-0000-0000-000000000000'] as const;

type VenueRow = Omit<Venue, 'events'>;

export async function listNearbyVenues(
  database: Database,
  { lat, lng, radiusKm, cursor, limit }: Coordinates & PageQuery & { radiusKm: number },
): Promise<Page<NearbyVenue>> {
  const [lastChord, lastId] = decodeCursor(cursor, cursorKeySchema) ?? FIRST_PAGE_KEY;
  const chord = sql`(get_sphere_point(lat, lng) <-> get_sphere_point(${lat}, ${lng}))`;
  // The index returns venues by distance only, so all that tie with the last one are read.
  const { rows } = await sql<VenueRow & { chord: number }>`
    select * from (
      select ${sql.join(VENUE_COLUMNS.map((column) => sql.ref(column)))}, ${chord} as chord
      from venues
      where (${chord}, id) > (${lastChord}, ${lastId})
      order by chord fetch first (${limit + 1}::integer) rows with ties
    ) as nearest
    order by chord, id limit ${limit + 1}
  `.execute(database);

  const venues = rows
    .map((venue) => ({ ...venue, distanceKm: getDistanceKm(venue.chord) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
  const page = createPage(venues, limit, (venue) => [venue.chord, venue.id]);
  const events = await listUpcomingEvents(database, page.items);
  return { ...page, items: page.items.map((venue) => attachEvents(venue, events)) };
}

export async function getVenue(database: Database, id: string): Promise<Venue> {
  const venue = await database
    .selectFrom('venues')
    .select(VENUE_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('venue'));
  return attachEvents(venue, await listUpcomingEvents(database, [venue]));
}

/** The distance over the surface, to the metre. */
function getDistanceKm(chord: number): number {
  return round(2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2)), 3);
}

async function listUpcomingEvents(database: Database, venues: VenueRow[]): Promise<VenueEvent[]> {
  const eventIds = uniq(venues.flatMap((venue) => venue.eventIds));
  if (eventIds.length === 0) return [];
  const events = await database
    .selectFrom('events')
    .select(['id', 'name', 'startsAt', 'hasStartTime', 'status', 'imageUrl'])
    .where('id', '=', sql<string>`any(${eventIds})`)
    .where(
      sql<boolean>`(status = 'live' or (status = 'scheduled' and starts_at > ${addMs(Date.now(), -DAY_MS)}))`,
    )
    .orderBy('startsAt')
    .execute();
  return events.map((event) => ({ ...event, startsAt: event.startsAt.toISOString() }));
}

function attachEvents<Row extends VenueRow>(venue: Row, upcomingEvents: VenueEvent[]): Row & Venue {
  const events = upcomingEvents.filter(({ id }) => venue.eventIds.includes(id));
  return { ...venue, events, eventIds: events.map(({ id }) => id) };
}
