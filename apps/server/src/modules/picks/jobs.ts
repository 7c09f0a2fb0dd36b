import type { JobHandlers } from '../../server-module';
import { tallyPicks } from './pick-card';
import { recordPickLocks, scheduleNextLock } from './pick-locks';
import { scoreEvent, scoreSeason } from './scoring';

/** What the `scoreEvent` job does, in order. Each step is idempotent. */
export const EVENT_SCORING_STEPS = [recordPickLocks, scoreEvent, tallyPicks, scheduleNextLock];

export const pickJobs: JobHandlers = {
  async scoreEvent({ database }, { eventId }) {
    // Separate transactions, so that picks on later bouts are not blocked while scoring runs.
    for (const runStep of EVENT_SCORING_STEPS) {
      await database.transaction().execute((transaction) => runStep(transaction, eventId));
    }
  },
  scoreSeason: ({ database }, { seasonId }) =>
    database.transaction().execute((transaction) => scoreSeason(transaction, seasonId)),
};
