import type { ServerModule } from '../../server-module';
import { registerSpoilerRoutes } from './routes';

export { getSpoilerSettings, selectSpoilerSettings } from './settings';
export { listSpoilerEvents, type SpoilerEventRow } from './spoiler-events';

export const spoilersModule: ServerModule = { registerRoutes: registerSpoilerRoutes };
