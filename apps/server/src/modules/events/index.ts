import type { ServerModule } from '../../server-module';
import { registerEventRoutes } from './routes';

export { getAdminEvent } from './admin-queries';
export { toBoutResult } from './bout-results';
export {
  type EventSummaryRow,
  listEventBouts,
  loadFightEvent,
  selectEventSummaries,
} from './queries';

export const eventsModule: ServerModule = { registerRoutes: registerEventRoutes };
