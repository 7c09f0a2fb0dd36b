import type { ServerModule } from '../../server-module';
import { pickJobs } from './jobs';
import { registerPickRoutes } from './routes';

export { countActivePicks, filterEventsWithPicks, replacePickedFighter } from './card-changes';
export { EVENT_SCORING_STEPS } from './jobs';
export { recordPickLocks, reopenPicks } from './pick-locks';
export { PLAYER_NAME, publishPlayerNameChange } from './player-name';
export { deletePlayerScores } from './scores';
export { scoreEvent, scoreSeason } from './scoring';
export { listSeasonEventIds } from './seasons';

export const picksModule: ServerModule = { registerRoutes: registerPickRoutes, jobs: pickJobs };
