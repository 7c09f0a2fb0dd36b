import { fightEventSchema } from '@combat/contract';
import { hasPassed } from '@combat/domain';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/connection';
import { loadFightEvent } from '../events';
import type { FighterMerge } from '../fighters';
import {
  type Alert,
  enqueueAlert,
  finishAlert,
  getAlertKey,
  scheduleDelivery,
} from './alert-queue';
import { type EventState, planEventAlerts } from './event-alert-plan';
import { refreshReminderSegments } from './reminder-segments';

/**
 * Makes the event's stored alerts match the plan for its current rows. It is not told what changed,
 * so a repeated, late or reordered job gives the same outcome.
 */
export async function syncEventAlerts(database: Database, eventId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('event-alerts'), hashtext(${eventId}))`.execute(
      transaction,
    );
    const now = new Date();
    await deleteUnstartedAlerts(transaction, eventId, now);
    const startedAlerts = await listLatestStartedAlerts(transaction, eventId);
    const state = await loadEventState(transaction, eventId, startedAlerts, now);
    if (!state) return;
    const plan = planEventAlerts(state);

    for (const alert of startedAlerts.filter(({ expiresAt }) => !hasPassed(expiresAt, now))) {
      const isPlanned = plan.some((plannedAlert) => isSameRevision(plannedAlert, alert));
      if (!isPlanned && alert.status === 'pending')
        await finishAlert(transaction, alert.id, 'cancelled');
      if (isPlanned && alert.status === 'cancelled') await resumeAlert(transaction, alert);
    }
    for (const plannedAlert of plan) {
      const hasStarted = startedAlerts.some((alert) => isSameRevision(plannedAlert, alert));
      if (!hasStarted) await enqueueAlert(transaction, plannedAlert);
    }
  });
}

/** A result's revision contains its winner's id, so a merge would otherwise read as a correction. */
export async function mergeAnnouncedWinners(
  transaction: Transaction,
  { duplicateId, survivorId }: FighterMerge,
): Promise<void> {
  await transaction
    .updateTable('alerts')
    .set({ revision: sql`replace(revision, ${duplicateId}, ${survivorId})` })
    .where('revision', 'like', `${duplicateId}:%`)
    .execute();
}

type AlertIdentity = Pick<Alert, 'type' | 'subjectId' | 'revision'>;

function isSameRevision(left: AlertIdentity, right: AlertIdentity): boolean {
  return getAlertKey(left) === getAlertKey(right) && left.revision === right.revision;
}

/** They are planned anew. An expired one that the plan omits stays, to be counted. */
async function deleteUnstartedAlerts(
  transaction: Transaction,
  eventId: string,
  now: Date,
): Promise<void> {
  await transaction
    .deleteFrom('alerts')
    .where('eventId', '=', eventId)
    .where('startedAt', 'is', null)
    .where((expression) => expression('expiresAt', '>', now).or('type', '=', 'results'))
    .execute();
}

/** What fans were last told about each subject. */
function listLatestStartedAlerts(transaction: Transaction, eventId: string): Promise<Alert[]> {
  return transaction
    .selectFrom('alerts')
    .distinctOn(['type', 'subjectId'])
    .selectAll()
    .where('eventId', '=', eventId)
    .where('startedAt', 'is not', null)
    .orderBy('type')
    .orderBy('subjectId')
    .orderBy('id', 'desc')
    .execute();
}

/** Resolves to undefined if the event has been deleted. */
async function loadEventState(
  transaction: Transaction,
  eventId: string,
  startedAlerts: readonly Alert[],
  now: Date,
): Promise<EventState | undefined> {
  const details = await transaction
    .selectFrom('events')
    .select([
      'timeZone',
      sql<Date | null>`(select min(on_sale_at) from ticket_tiers where event_id = events.id)`.as(
        'onSaleAt',
      ),
    ])
    .where('id', '=', eventId)
    .executeTakeFirst();
  if (!details) return undefined;
  return {
    ...details,
    event: fightEventSchema.parse(await loadFightEvent(transaction, eventId)),
    reminderSegments: await refreshReminderSegments(transaction, eventId, now),
    announcedBoutIds: startedAlerts
      .filter(({ type }) => type === 'results')
      .map(({ subjectId }) => subjectId),
    now,
  };
}

/** After staff undo a step, the fan-out continues with the devices that it had not reached. */
async function resumeAlert(transaction: Transaction, alert: Alert): Promise<void> {
  await transaction
    .updateTable('alerts')
    .set({ status: 'pending', finishedAt: null })
    .where('id', '=', alert.id)
    .execute();
  await scheduleDelivery(transaction, getAlertKey(alert), alert.sendAt);
}
