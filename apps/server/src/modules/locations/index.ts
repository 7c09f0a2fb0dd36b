import type { ServerModule } from '../../server-module';
import { registerLocationRoutes } from './routes';

export { getLocationKey } from './location-keys';
export {
  hasBundledCities,
  listLocationsById,
  markBundledCitiesLoaded,
  saveLocations,
  type StoredLocation,
} from './repository';
export { isSameArea, searchLocations } from './search';

export const locationsModule: ServerModule = { registerRoutes: registerLocationRoutes };
