import { randomUUID } from 'node:crypto';

import type { ImportField } from '@combat/contract/admin';

import {
  type ImportedVenue,
  listVenuesForImport,
  saveImportedVenues,
} from '../../../modules/venues';
import { applyValues, type Importer } from '../import-plan';
import type { ImportRow } from '../import-row';
import { createSharedNameError, RecordIndex } from '../record-index';
import { parseLatitude, parseLongitude } from '../values/numbers';
import { createTextParser, parseExternalId, parseLongText } from '../values/text';
import { getRowIdentity, listChangedRecords, type NamedRow } from './named-rows';

const parsePostcode = createTextParser(20);

interface VenueRow extends NamedRow<ImportedVenue> {
  values: Pick<ImportedVenue, 'name' | 'addressLine' | 'lat' | 'lng'> & Partial<ImportedVenue>;
}

export const venueImporter: Importer<'venues'> = {
  tables: ['venues'],
  tags: ['venues'],

  async buildPlan({ transaction, table, plan }) {
    table.requireColumns(['name', 'addressLine', 'lat', 'lng']);
    const index = new RecordIndex(await listVenuesForImport(transaction), (venue) => [
      getFullName(venue),
    ]);
    const rows = await table.parseRows((row) => parseRow(row, index), getRowIdentity);
    plan.addWrites(listChangedRecords(plan, index, rows, buildVenue), saveImportedVenues);
  },
};

function parseRow(
  row: ImportRow<ImportField<'venues'>>,
  index: RecordIndex<ImportedVenue>,
): VenueRow {
  const externalId = row.read('externalId', parseExternalId) ?? undefined;
  const values = {
    name: row.readRequired('name', parseLongText),
    addressLine: row.readRequired('addressLine', parseLongText),
    postcode: row.read('postcode', parsePostcode),
    lat: row.readRequired('lat', parseLatitude),
    lng: row.readRequired('lng', parseLongitude),
  };
  const name = getFullName(values);
  if (externalId !== undefined)
    return { externalId, name, values, storedRecord: index.findById(externalId) };
  const venues = index.findByName(name);
  if (venues.length > 1) throw createSharedNameError(name, 'venues', venues, { field: 'name' });
  return { externalId, name, values, storedRecord: venues[0] };
}

function buildVenue({ storedRecord, values }: VenueRow): ImportedVenue {
  return applyValues<ImportedVenue>(
    storedRecord ?? { ...values, id: randomUUID(), externalId: null, postcode: null, city: null },
    values,
  );
}

/** The branches of a chain share a name, so the address is a part of a venue's identity. */
function getFullName({ name, addressLine }: Pick<ImportedVenue, 'name' | 'addressLine'>): string {
  return `${name}, ${addressLine}`;
}
