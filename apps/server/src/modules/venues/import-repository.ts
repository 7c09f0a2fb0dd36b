import type { Selectable } from 'kysely';

import { upsertRows } from '../../database/bulk-upsert';
import type { Transaction } from '../../database/connection';
import type { Venues } from '../../database/generated-types';
import { getVenueSearchText } from './search-text';

const VENUE_COLUMNS = [
  'id',
  'externalId',
  'name',
  'addressLine',
  'postcode',
  'city',
  'lat',
  'lng',
] as const;
export type ImportedVenue = Pick<Selectable<Venues>, (typeof VENUE_COLUMNS)[number]>;

export function listVenuesForImport(transaction: Transaction): Promise<ImportedVenue[]> {
  return transaction.selectFrom('venues').select(VENUE_COLUMNS).execute();
}

export function saveImportedVenues(
  transaction: Transaction,
  venues: ImportedVenue[],
): Promise<void> {
  const rows = venues.map((venue) => ({ ...venue, searchText: getVenueSearchText(venue) }));
  return upsertRows(transaction, 'venues', rows, { isVersioned: true });
}
