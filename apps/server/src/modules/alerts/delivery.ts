import { setTimeout } from 'node:timers/promises';

import type { NotificationData } from '@combat/contract';
import {
  addMs,
  hasPassed,
  isOutcomeHidden,
  MINUTE_MS,
  type OutcomeScope,
  SECOND_MS,
} from '@combat/domain';

import type { Database } from '../../database/connection';
import type { PushMessage } from '../../interfaces/push-sender';
import type { ServerContext } from '../../server-context';
import { listAlertOutcomes } from './alert-outcomes';
import {
  type Alert,
  finishAlert,
  getAlertKey,
  listDueAlerts,
  scheduleDelivery,
} from './alert-queue';
import { countRecipients, getAlertAudience, listRecipients, type Recipient } from './audience';
import { runWithDeliveryLock } from './delivery-lock';
import { HIDDEN_OUTCOME_BODY } from './messages';
import { recordBatch } from './push-batches';

const STANDBY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/**
 * Sends the due alerts one batch at a time, and chooses the most urgent alert anew for each batch.
 * One job delivers at a time, so its pace is the pace of the whole deployment.
 */
export async function deliverAlerts(
  context: ServerContext,
  abortSignal: AbortSignal,
): Promise<void> {
  if ((await listDueAlerts(context.database)).length === 0) return;
  // While anything is due, a standby job keeps trying the lock, and takes over if its holder stops.
  await scheduleDelivery(context.database, 'standby', addMs(Date.now(), STANDBY_DELAY_MS));

  await runWithDeliveryLock(context.database, async (database) => {
    let pacingDelay = Promise.resolve();
    while (!abortSignal.aborted) {
      const alert = await findNextAlert(database);
      if (!alert) break;
      const recipients = await listRecipients(database, getAlertAudience(alert), {
        afterDeviceId: alert.lastDeviceId,
        limit: context.pushSender.batchSize,
      });
      if (recipients.length === 0) {
        await finishAlert(database, alert.id, 'sent');
        continue;
      }
      await pacingDelay;
      pacingDelay = setTimeout(
        Math.ceil((recipients.length * SECOND_MS) / context.pushSender.messagesPerSecond),
      );
      await sendBatch({ ...context, database }, alert, recipients);
    }
    await pacingDelay;
  });
}

/** Starts the alerts that have become due and expires the stale ones, then returns the most urgent. */
async function findNextAlert(database: Database): Promise<Alert | undefined> {
  let nextAlert: Alert | undefined;
  for (const dueAlert of await listDueAlerts(database)) {
    const alert = dueAlert.startedAt ? dueAlert : await startAlert(database, dueAlert);
    if (alert && hasPassed(alert.expiresAt, Date.now()))
      await finishAlert(database, alert.id, 'expired');
    else nextAlert ??= alert;
  }
  return nextAlert;
}

/** Resolves to undefined if the alert has been deleted since it was read. */
async function startAlert(database: Database, alert: Alert): Promise<Alert | undefined> {
  const recipientCount = await countRecipients(database, getAlertAudience(alert));
  return database
    .updateTable('alerts')
    .set({ recipientCount, startedAt: new Date() })
    .where('id', '=', alert.id)
    .returningAll()
    .executeTakeFirst();
}

/** Progress is stored after the request, so a crash repeats this batch and skips nobody. */
async function sendBatch(
  context: ServerContext,
  alert: Alert,
  recipients: Recipient[],
): Promise<void> {
  const hasSpoilerMode = recipients.some(({ spoilerSettings }) => spoilerSettings?.isEnabled);
  const outcomes = hasSpoilerMode ? await listAlertOutcomes(context.database, alert) : [];
  const sentAt = new Date();
  const tickets = await context.pushSender
    .sendMessages(recipients.map((recipient) => createPushMessage(alert, outcomes, recipient)))
    .catch((error: unknown) => postponeAlert(context, alert, error));
  if (tickets) await recordBatch(context, { alertId: alert.id, sentAt, recipients, tickets });
}

function createPushMessage(
  { title, body, data, expiresAt }: Alert,
  outcomes: readonly OutcomeScope[],
  { pushToken, spoilerSettings }: Recipient,
): PushMessage {
  const isHidden =
    spoilerSettings &&
    outcomes.some((scope) => isOutcomeHidden(spoilerSettings, scope, Date.now()));
  return {
    to: pushToken,
    title,
    body: isHidden ? HIDDEN_OUTCOME_BODY : body,
    data: data as NotificationData,
    expiresAt,
  };
}

/** Backs off this alert only: the failure may be caused by its batch, and must not block others. */
async function postponeAlert(
  { database, logger, errorReporter }: ServerContext,
  alert: Alert,
  error: unknown,
): Promise<undefined> {
  logger.warn({ err: error, alertId: alert.id }, 'Push request failed');
  if (alert.retryCount === 0) errorReporter.reportError(error, { source: 'deliverAlerts' });
  const retryCount = alert.retryCount + 1;
  const sendAt = addMs(Date.now(), Math.min(2 ** retryCount * SECOND_MS, MAX_RETRY_DELAY_MS));
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('alerts')
      .set({ retryCount, sendAt })
      .where('id', '=', alert.id)
      .execute();
    await scheduleDelivery(transaction, `retry:${getAlertKey(alert)}`, sendAt);
  });
}
