import { type Selectable, sql } from 'kysely';

import { upsertRows } from '../../database/bulk-upsert';
import type { Database, Transaction } from '../../database/connection';
import type { Locations } from '../../database/generated-types';

export type StoredLocation = Selectable<Locations>;

export function listLocationsById(
  transaction: Transaction,
  ids: string[],
): Promise<StoredLocation[]> {
  return transaction
    .selectFrom('locations')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
}

/** Creates or replaces the locations and their search keys. */
export async function saveLocations(
  transaction: Transaction,
  locations: StoredLocation[],
): Promise<void> {
  const derivedKeys = sql`
    select prominence, search_key, location_id from derived_location_keys
    where location_id = any(${locations.map(({ id }) => id)})
  `;
  await sql`
    delete from location_keys where (prominence, search_key, location_id) in (${derivedKeys})
  `.execute(transaction);
  await upsertRows(transaction, 'locations', locations);
  await sql`insert into location_keys (prominence, search_key, location_id) ${derivedKeys}`.execute(
    transaction,
  );
}

export async function hasBundledCities(database: Database): Promise<boolean> {
  const markers = await database.selectFrom('bundledCitiesMarker').selectAll().execute();
  return markers.length > 0;
}

export async function markBundledCitiesLoaded(database: Database): Promise<void> {
  await database.insertInto('bundledCitiesMarker').values({ isLoaded: true }).execute();
}
