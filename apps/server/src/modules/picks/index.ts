import type { ServerModule } from '../../server-module';

export { countActivePicks, filterEventsWithPicks, replacePickedFighter } from './card-changes';
export { recordPickLocks, reopenPicks } from './pick-locks';

export const picksModule: ServerModule = {};
