import { chunk, medianBy } from 'es-toolkit';

import { listLocationsById, saveLocations, type StoredLocation } from '../../../modules/locations';
import type { Importer } from '../import-plan';
import { parseGeoNamesRow } from '../values/geonames';

const READ_BATCH_SIZE = 5000;

type LocationGroup = [StoredLocation, ...StoredLocation[]];

export const locationImporter: Importer<'locations'> = {
  tables: ['locations', 'locationKeys'],
  tags: ['locations'],

  async buildPlan({ transaction, table, plan }) {
    const groups = new Map<string, LocationGroup>();
    await table.visitRows((row) => {
      const location = parseGeoNamesRow(row.source.cells);
      const group = groups.get(location.id);
      if (group) group.push(location);
      else groups.set(location.id, [location]);
    });

    for (const batch of chunk(Array.from(groups.values(), mergeLocations), READ_BATCH_SIZE)) {
      const storedLocations = await listLocationsById(
        transaction,
        batch.map(({ id }) => id),
      );
      const storedById = new Map(storedLocations.map((location) => [location.id, location]));
      plan.addWrites(
        batch.filter((location) => plan.countChange(storedById.get(location.id), location)),
        saveLocations,
      );
    }
  },
};

/** A postcode has a row for each place that it covers. */
function mergeLocations(group: LocationGroup): StoredLocation {
  return {
    ...group[0],
    lat: medianBy(group, ({ lat }) => lat),
    lng: medianBy(group, ({ lng }) => lng),
  };
}
