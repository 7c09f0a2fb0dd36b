import { addMs, MINUTE_MS } from '@combat/domain';
import { countBy, zipWith } from 'es-toolkit';
import { sql } from 'kysely';

import type { PushReceipt, PushTicket } from '../../interfaces/push-sender';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { ServerContext } from '../../server-context';
import type { Recipient } from './audience';
import { clearPushTokens } from './devices';

export const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** The retries end after about ten hours, and receipts last for a day. */
const RECEIPT_JOB_OPTIONS = { priority: 10, maxAttempts: 11 };

interface SentBatch {
  alertId: number;
  sentAt: Date;
  recipients: readonly Recipient[];
  /** In the order of `recipients`. */
  tickets: readonly PushTicket[];
}

interface StoredTicket {
  deviceId: number;
  receiptId: string;
}

type DeviceOutcome = { deviceId: number } & (PushTicket | PushReceipt);

/** Moves the alert's fan-out past the batch, and schedules the reading of its receipts. */
export async function recordBatch(
  context: ServerContext,
  { alertId, sentAt, recipients, tickets }: SentBatch,
): Promise<void> {
  const outcomes = zipWith(recipients, tickets, ({ deviceId }, ticket) => ({
    deviceId,
    ...ticket,
  }));
  const storedTickets: StoredTicket[] = outcomes
    .filter((outcome) => outcome.status === 'accepted')
    .map(({ deviceId, receiptId }) => ({ deviceId, receiptId }));

  await context.database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('alerts')
      .set({
        lastDeviceId: recipients.at(-1)?.deviceId,
        processedCount: sql`processed_count + ${recipients.length}`,
        retryCount: 0,
      })
      .where('id', '=', alertId)
      .executeTakeFirst();
    // The alert was deleted with its event or account during the request.
    if (numUpdatedRows === 0n) return;
    await sql`
      insert into push_totals as stored (alert_id, sent_minute, message_count, failed_count)
      values (
        ${alertId}, date_trunc('minute', ${sentAt}::timestamptz),
        ${recipients.length}, ${recipients.length - storedTickets.length}
      )
      on conflict (alert_id, sent_minute) do update
      set message_count = stored.message_count + excluded.message_count,
        failed_count = stored.failed_count + excluded.failed_count
    `.execute(transaction);
    const batch = await transaction
      .insertInto('pushBatches')
      .values({ alertId, sentAt, tickets: JSON.stringify(storedTickets) })
      .returning('id as batchId')
      .executeTakeFirstOrThrow();
    await enqueueJob(transaction, 'readPushReceipts', batch, {
      ...RECEIPT_JOB_OPTIONS,
      runAt: addMs(sentAt, RECEIPT_DELAY_MS),
    });
  });
  await handleFailures(context, outcomes, sentAt);
}

export async function readPushReceipts(context: ServerContext, batchId: number): Promise<void> {
  const { database, pushSender } = context;
  const batch = await database
    .selectFrom('pushBatches')
    .select(['sentAt', sql<StoredTicket[]>`tickets`.as('tickets')])
    .where('id', '=', batchId)
    .executeTakeFirst();
  if (!batch) return;
  const receipts = await pushSender.getReceipts(batch.tickets.map((ticket) => ticket.receiptId));
  const outcomes = batch.tickets.flatMap(({ deviceId, receiptId }) => {
    const receipt = receipts.get(receiptId);
    return receipt ? { deviceId, ...receipt } : [];
  });
  await handleFailures(context, outcomes, batch.sentAt);
  await database.deleteFrom('pushBatches').where('id', '=', batchId).execute();
}

/** Clears invalid tokens, and reports other failures, such as expired Apple or Google credentials. */
async function handleFailures(
  { database, logger, errorReporter }: ServerContext,
  outcomes: readonly DeviceOutcome[],
  sentAt: Date,
): Promise<void> {
  const invalidTokens = outcomes.filter((outcome) => outcome.status === 'invalid_token');
  await clearPushTokens(
    database,
    invalidTokens.map(({ deviceId }) => deviceId),
    sentAt,
  );

  const failures = outcomes.filter((outcome) => outcome.status === 'failed');
  if (failures.length === 0) return;
  const countsByReason = countBy(failures, ({ reason }) => reason);
  logger.warn({ countsByReason }, 'Pushes were not delivered');
  const error = new Error(`Pushes were not delivered: ${Object.keys(countsByReason).join(', ')}`);
  errorReporter.reportError(error, { source: 'deliverAlerts' });
}
