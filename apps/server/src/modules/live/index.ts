import type { ServerModule } from '../../server-module';
import { registerLiveRoutes } from './routes';

export const liveModule: ServerModule = { registerRoutes: registerLiveRoutes };
