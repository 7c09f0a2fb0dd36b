import * as api from '@combat/contract/admin';

import type { Transaction } from '../../database/connection';
import * as events from '../../modules/events';
import type { ServerModule } from '../../server-module';
import { changeEvent, checkSegmentStartUndo } from '../edit-event';

/** The steps that take only an id: the endpoint, what the id identifies, and the write. */
const STEPS = [
  [api.startSegment, 'segment', events.startSegment],
  [api.startBout, 'bout', events.startBout],
  [api.undoBoutStart, 'bout', events.undoBoutStart],
] as const;

/** Runs `changeEvent` on the event of a segment or bout, and returns the event's id. */
async function changeParentEvent(
  transaction: Transaction,
  childType: 'segment' | 'bout',
  childId: string,
  write: (event: events.LockedEvent) => Promise<void>,
): Promise<string> {
  const eventId = await events.getParentEventId(transaction, childType, childId);
  await changeEvent(transaction, eventId, write);
  return eventId;
}

export const runFightNightUseCase: ServerModule = {
  registerRoutes(router) {
    router.register(api.setEventStatus, ({ transaction, params, body }) =>
      changeEvent(transaction, params.id, (event) =>
        events.setEventStatus(transaction, event, body.status),
      ),
    );

    for (const [endpoint, childType, writeStep] of STEPS) {
      router.register(endpoint, ({ transaction, params: { id } }) =>
        changeParentEvent(transaction, childType, id, (event) => writeStep(transaction, event, id)),
      );
    }

    router.register(api.undoSegmentStart, ({ transaction, session, params: { id } }) =>
      changeParentEvent(transaction, 'segment', id, (event) => {
        checkSegmentStartUndo(session, event, id);
        return events.undoSegmentStart(transaction, event, id);
      }),
    );

    router.register(api.postBoutResult, async ({ transaction, params: { id }, body }) => {
      const eventId = await changeParentEvent(transaction, 'bout', id, (event) =>
        events.postBoutResult(transaction, event, id, body),
      );
      return events.getBout(await events.listEventBouts(transaction, eventId), id);
    });

    router.register(api.removeBoutResult, ({ transaction, params: { id }, body }) =>
      changeParentEvent(transaction, 'bout', id, (event) =>
        events.removeBoutResult(transaction, event, id, body?.expectedResult),
      ),
    );
  },
};
