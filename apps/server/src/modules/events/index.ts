import type { ServerModule } from '../../server-module';
import { registerEventRoutes } from './routes';

export { getAdminEvent } from './admin-queries';
export { toResultColumns } from './bout-results';
export { postBoutResult, removeBoutResult, startBout, undoBoutStart } from './bout-steps';
export { deleteCancelledEvent, getRemovedBouts, insertEvent, replaceEvent } from './card-writes';
export { getBout, getParentEventId, type LockedEvent, lockEvent, requireState } from './event-rows';
export { setEventStatus, startSegment, undoSegmentStart } from './event-steps';
export { listFighterEventIds, mergeBoutFighters } from './fighter-merge';
export * from './import-repository';
export {
  type EventSummaryRow,
  listEventBouts,
  loadFightEvent,
  selectEventSummaries,
} from './queries';

export const eventsModule: ServerModule = { registerRoutes: registerEventRoutes };
