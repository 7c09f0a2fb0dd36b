import { ApiError } from '@combat/contract';
import { getPickWindow } from '@combat/domain';
import { sql } from 'kysely';

import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { createNotFoundError } from '../../http/errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import { listPickableBouts, type PickableBout, selectPickableBouts } from './pickable-bouts';

type LockMode = 'shared' | 'exclusive';

/**
 * Orders picks (shared) against changes to the event (exclusive). It is an advisory lock because
 * those are granted in request order, whereas a stream of FOR SHARE row locks starves a writer.
 */
async function acquireEventLock(
  transaction: Transaction,
  eventId: string,
  mode: LockMode,
): Promise<void> {
  const lockFunction =
    mode === 'shared' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  await sql`select ${lockFunction}(hashtextextended(${`picks:${eventId}`}, 0))`.execute(
    transaction,
  );
}

/** Acquires the lock of the bout's event, and returns the bout as it is under that lock. */
export async function acquireBout(
  transaction: Transaction,
  boutId: string,
  mode: LockMode,
): Promise<PickableBout> {
  const { eventId } = await transaction
    .selectFrom('bouts')
    .select('eventId')
    .where('id', '=', boutId)
    .executeTakeFirstOrThrow(() => createNotFoundError('bout'));
  await acquireEventLock(transaction, eventId, mode);
  return selectPickableBouts(transaction)
    .where('bouts.id', '=', boutId)
    .executeTakeFirstOrThrow(() => createNotFoundError('bout'));
}

/**
 * Makes the event's current pick locks permanent, and blocks new picks until the transaction ends.
 * Call it before and after each change to the event, and before locking any of its bout rows.
 */
export async function recordPickLocks(transaction: Transaction, eventId: string): Promise<void> {
  await acquireEventLock(transaction, eventId, 'exclusive');
  const bouts = await listPickableBouts(transaction, eventId);
  const now = new Date();
  const newLocks = bouts.flatMap((bout) => {
    const { status, locksAt } = getPickWindow(bout, now);
    return status === 'locked' && !bout.lockedAt
      ? [{ boutId: bout.boutId, lockedAt: locksAt }]
      : [];
  });
  if (newLocks.length > 0) await transaction.insertInto('pickLocks').values(newLocks).execute();
}

/** Rejects with a 409 when the bout would lock again at once. */
export async function reopenPicks(transaction: Transaction, boutId: string): Promise<void> {
  const bout = await acquireBout(transaction, boutId, 'exclusive');
  if (getPickWindow({ ...bout, lockedAt: null }, new Date()).status !== 'open')
    throw new ApiError(
      409,
      'picks_not_reopenable',
      'Picks reopen only while the bout and its segment have not started and the broadcast time is in the future.',
    );
  await transaction.deleteFrom('pickLocks').where('boutId', '=', boutId).execute();
  await scheduleNextLock(transaction, bout.eventId);
  await publishChange(transaction, ['events', `event:${bout.eventId}`]);
}

/** A lock time passes without a write, so a job is needed to record and tally it. */
export async function scheduleNextLock(transaction: Transaction, eventId: string): Promise<void> {
  const bouts = await listPickableBouts(transaction, eventId);
  const now = new Date();
  const lockTimesMs = bouts
    .filter((bout) => !bout.lockedAt)
    .flatMap((bout) => getPickWindow(bout, now).locksAt?.getTime() ?? []);
  if (lockTimesMs.length === 0) return;
  await enqueueJob(
    transaction,
    'scoreEvent',
    { eventId },
    { runAt: new Date(Math.min(...lockTimesMs)), jobKey: `pick-lock:${eventId}` },
  );
}
