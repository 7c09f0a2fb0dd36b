import type { ServerModule } from '../../server-module';
import { registerRankingRoutes } from './routes';

export * from './import-repository';
export { mergeRankingEntries } from './ranking-lists';

export const rankingsModule: ServerModule = { registerRoutes: registerRankingRoutes };
