import { publishChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/enqueue-job';
import { type LockedEvent, lockEvent } from '../../modules/events';
import { recordPickLocks } from '../../modules/picks';
import { syncEventVideos } from '../../modules/videos';

/**
 * Runs `write` on the locked event, then updates all that depends on an event: pick locks, videos,
 * points, alerts and caches. Every change to an event or its card goes through this function.
 */
export async function changeEvent(
  transaction: Transaction,
  eventId: string,
  write: (event: LockedEvent) => Promise<void>,
): Promise<void> {
  const event = await lockEvent(transaction, eventId);
  // A lock time that has passed must be recorded before `write` can move it.
  await recordPickLocks(transaction, eventId);
  await write(event);
  await recordPickLocks(transaction, eventId);
  await syncEventVideos(transaction, eventId);
  await enqueueJob(transaction, 'scoreEvent', { eventId });
  await enqueueJob(transaction, 'syncEventAlerts', { eventId });
  await publishChange(transaction, ['events', `event:${eventId}`, 'fighters']);
}
