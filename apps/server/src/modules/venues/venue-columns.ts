import type { Coordinates, NamedLocation } from '@combat/contract';
import type { VenueInput } from '@combat/contract/admin';
import { sql, type Updateable } from 'kysely';

import type { Transaction } from '../../database/connection';
import type { Venues } from '../../database/generated-types';
import { createFieldError } from '../../http/errors';
import { isSameArea, searchLocations } from '../locations';
import { getVenueSearchText } from './search-text';

const MAX_SUGGESTION_COUNT = 3;

export async function getVenueColumns(
  input: VenueInput,
  transaction: Transaction,
): Promise<Updateable<Venues>> {
  const { lat, lng } = await resolveCoordinates(transaction, input);
  const eventIds = await removeCompletedEvents(transaction, input.eventIds);
  return { ...input, lat, lng, eventIds, searchText: getVenueSearchText(input) };
}

async function resolveCoordinates(
  transaction: Transaction,
  { lat, lng, postcode, city }: VenueInput,
): Promise<Coordinates> {
  if (lat !== null && lng !== null) return { lat, lng };
  if (lat !== null || lng !== null) {
    throw createFieldError(lat === null ? 'lat' : 'lng', 'Enter both coordinates, or neither');
  }
  const postcodes = await findExactMatches(transaction, postcode);
  const cities = await findExactMatches(transaction, city);
  // Countries share postcodes and city names, but rarely a pair of them.
  const postcodesInCity = postcodes.filter((match) =>
    cities.some((other) => isSameArea(match, other)),
  );
  const candidates =
    [postcodesInCity, cities, postcodes].find((matches) => matches.length > 0) ?? [];
  const [location] = candidates;
  if (!location)
    throw createFieldError('lat', 'Enter the coordinates, or a known postcode or city');
  if (candidates.every((other) => other.area === location.area || isSameArea(location, other)))
    return location;
  const suggestions = candidates
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, area }) => `"${candidates === cities ? `${name}, ` : ''}${area}"`);
  throw createFieldError(
    'city',
    `Several places match. Enter one such as ${suggestions.join(' or ')}`,
  );
}

async function findExactMatches(
  transaction: Transaction,
  query: string | null,
): Promise<NamedLocation[]> {
  const locations = await searchLocations(transaction, query ?? '');
  return locations.filter((location) => location.isExactMatch);
}

/** Also removes the ids of deleted events, so that the list does not grow over the years. */
async function removeCompletedEvents(
  transaction: Transaction,
  eventIds: string[],
): Promise<string[]> {
  const events = await transaction
    .selectFrom('events')
    .select('id')
    .where('id', '=', sql<string>`any(${eventIds})`)
    .where('status', '<>', 'completed')
    .orderBy('startsAt')
    .execute();
  return events.map(({ id }) => id);
}
