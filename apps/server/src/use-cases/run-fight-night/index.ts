import * as api from '@combat/contract/admin';

import * as events from '../../modules/events';
import type { ServerModule } from '../../server-module';
import { changeEvent } from '../edit-event';

/** The steps that take only an id: the endpoint, what the id identifies, and the write. */
const STEPS = [
  [api.startSegment, 'segment', events.startSegment],
  [api.undoSegmentStart, 'segment', events.undoSegmentStart],
  [api.startBout, 'bout', events.startBout],
  [api.undoBoutStart, 'bout', events.undoBoutStart],
  [api.removeBoutResult, 'bout', events.removeBoutResult],
] as const;

export const runFightNightUseCase: ServerModule = {
  registerRoutes(router) {
    router.register(api.setEventStatus, ({ transaction, params, body }) =>
      changeEvent(transaction, params.id, (event) =>
        events.setEventStatus(transaction, event, body.status),
      ),
    );

    for (const [endpoint, child, writeStep] of STEPS) {
      router.register(endpoint, async ({ transaction, params }) => {
        const eventId = await events.getParentEventId(transaction, child, params.id);
        await changeEvent(transaction, eventId, (event) =>
          writeStep(transaction, event, params.id),
        );
      });
    }

    router.register(api.postBoutResult, async ({ transaction, params, body }) => {
      const eventId = await events.getParentEventId(transaction, 'bout', params.id);
      await changeEvent(transaction, eventId, (event) =>
        events.postBoutResult(transaction, event, params.id, body),
      );
      return events.getBout(await events.listEventBouts(transaction, eventId), params.id);
    });
  },
};
