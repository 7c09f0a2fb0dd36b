import { addMs, HOUR_MS, MINUTE_MS } from '@combat/domain';
import { toResultColumns } from '@combat/server/modules/events';
import { changeEvent } from '@combat/server/use-cases/edit-event';

import type { DemoSeed } from '../demo-seed';
import { createDemoResult } from './results';
import { LIVE_ELAPSED_MINUTES } from './series';

/** A restart within an hour of seeding the live event continues that event. */
const MAX_LIVE_AGE_MS = LIVE_ELAPSED_MINUTES * MINUTE_MS + HOUR_MS;

/** Completes the demo events that ended while the server was stopped. Posted results stay. */
export async function completeStaleEvents({ transaction, now }: DemoSeed): Promise<void> {
  const staleEvents = await transaction
    .updateTable('events')
    .set({ status: 'completed' })
    .where('externalId', '^@', 'demo-')
    .where('status', 'in', ['scheduled', 'live'])
    .where('startsAt', '<', addMs(now, -MAX_LIVE_AGE_MS))
    .returning('id')
    .execute();
  for (const { id } of staleEvents) {
    await changeEvent(transaction, id, async ({ bouts, discipline }) => {
      for (const bout of bouts.filter(({ status }) => ['scheduled', 'live'].includes(status))) {
        const result = bout.blueFighterId ? createDemoResult(bout, discipline, bout.id) : null;
        await transaction
          .updateTable('bouts')
          .set({ ...toResultColumns(result), status: result ? 'completed' : 'cancelled' })
          .where('id', '=', bout.id)
          .execute();
      }
    });
  }
}
