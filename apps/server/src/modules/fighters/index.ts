import type { ServerModule } from '../../server-module';

export { selectFighterSummary } from './fighter-summary';

export const fightersModule: ServerModule = {};
