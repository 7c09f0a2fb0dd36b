import type { ServerModule } from '../../server-module';
import { registerLeagueRoutes } from './routes';

export { leaveAllLeagues } from './memberships';

export const leaguesModule: ServerModule = { registerRoutes: registerLeagueRoutes };
