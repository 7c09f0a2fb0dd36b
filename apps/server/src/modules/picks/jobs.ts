import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { JobHandlers } from '../../server-module';
import { tallyPicks } from './pick-card';
import { getNextLockTime, recordPickLocks } from './pick-locks';
import { scoreEvent, scoreSeason } from './scoring';

/** A lock time passes without a write, so a job is needed to record and tally it. */
async function scheduleNextLock(transaction: Transaction, eventId: string): Promise<void> {
  const runAt = await getNextLockTime(transaction, eventId);
  if (runAt)
    await enqueueJob(
      transaction,
      'scoreEvent',
      { eventId },
      { runAt, jobKey: `pick-lock:${eventId}` },
    );
}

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
