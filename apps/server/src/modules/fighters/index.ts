import type { ServerModule } from '../../server-module';
import { registerFighterRoutes } from './routes';

export { selectFavourites } from './favourites';
export { selectWinsByMethod } from './fighter-queries';
export { selectFighterSummary } from './fighter-summary';
export * from './import-repository';
export { type FighterMerge, mergeFighterRows } from './merge-fighter-rows';

export const fightersModule: ServerModule = { registerRoutes: registerFighterRoutes };
