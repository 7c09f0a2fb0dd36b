import * as api from '@combat/contract/admin';

import { getAdminEvent } from '../../modules/events';
import { countActivePicks, reopenPicks } from '../../modules/picks';
import type { ServerModule } from '../../server-module';
import { createEvent, deleteEvent, updateEvent } from './edit-event';

export { checkSegmentStartUndo } from './admin-only-changes';
export { changeEvent } from './change-event';

export const editEventUseCase: ServerModule = {
  registerRoutes(router, { database }) {
    router.register(api.createEvent, async ({ transaction, session, body }) =>
      getAdminEvent(transaction, await createEvent(transaction, session, body)),
    );
    router.register(api.updateEvent, async ({ transaction, session, params, body }) => {
      await updateEvent(transaction, session, params.id, body);
      return getAdminEvent(transaction, params.id);
    });
    router.register(api.deleteEvent, ({ transaction, params }) =>
      deleteEvent(transaction, params.id),
    );
    router.register(api.getActivePickCount, async ({ query }) => ({
      pickCount: await countActivePicks(database, query.ids ?? []),
    }));
    router.register(api.reopenBoutPicks, ({ transaction, params }) =>
      reopenPicks(transaction, params.id),
    );
  },
};
