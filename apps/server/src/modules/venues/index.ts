import type { ServerModule } from '../../server-module';
import { registerVenueRoutes } from './routes';

export * from './import-repository';

export const venuesModule: ServerModule = { registerRoutes: registerVenueRoutes };
