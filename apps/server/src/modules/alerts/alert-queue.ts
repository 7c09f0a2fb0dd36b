import { addMs, type AlertType, DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '@combat/domain';
import type { Selectable } from 'kysely';

import type { Database } from '../../database/connection';
import type { Alerts, AlertStatus } from '../../database/generated-types';
import type { PushContent } from '../../interfaces/push-sender';
import { enqueueJob } from '../../jobs/enqueue-job';

/** How long an alert is worth sending. */
const ALERT_LIFETIMES_MS: Record<AlertType, number> = {
  fighterNext: 30 * MINUTE_MS,
  timeChange: DAY_MS,
  tuneIn: HOUR_MS,
  prize: 7 * DAY_MS,
  results: HOUR_MS,
  tickets: 6 * HOUR_MS,
  news: 6 * HOUR_MS,
};

const RETENTION_MS = 90 * DAY_MS;

/** Ahead of jobs with the default priority, such as scoring. */
const DELIVERY_JOB_PRIORITY = -1;

export type Alert = Selectable<Alerts>;

export interface AlertWindow {
  type: AlertType;
  sendAt: Date;
  expiresAt: Date;
}

export interface NewAlert extends AlertWindow, PushContent {
  subjectId: string;
  revision?: string;
  eventId?: string;
  userId?: string;
}

export function getAlertWindow(type: AlertType, sendAt: Instant): AlertWindow {
  return { type, sendAt: new Date(sendAt), expiresAt: addMs(sendAt, ALERT_LIFETIMES_MS[type]) };
}

/** A second alert for the same article, or the same prize and winner, is ignored. */
export async function enqueueAlert(database: Database, alert: NewAlert): Promise<void> {
  await database
    .insertInto('alerts')
    .values(alert)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await scheduleDelivery(database, getAlertKey(alert), alert.sendAt);
}

/** Identifies what an alert is about, whatever its revision. */
export function getAlertKey({ type, subjectId }: Pick<Alert, 'type' | 'subjectId'>): string {
  return `${type}:${subjectId}`;
}

/** Replaces the waiting delivery job that has the same `key`. */
export function scheduleDelivery(database: Database, key: string, runAt: Date): Promise<void> {
  return enqueueJob(
    database,
    'deliverAlerts',
    {},
    { runAt, jobKey: `deliverAlerts:${key}`, priority: DELIVERY_JOB_PRIORITY },
  );
}

/** Most urgent first, which is the order of the alert_type enum. */
export function listDueAlerts(database: Database): Promise<Alert[]> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .where('status', '=', 'pending')
    .where('sendAt', '<=', new Date())
    .orderBy('type')
    .orderBy('sendAt')
    .orderBy('id')
    .execute();
}

export async function finishAlert(
  database: Database,
  alertId: number,
  status: Exclude<AlertStatus, 'pending'>,
): Promise<void> {
  await database
    .updateTable('alerts')
    .set({ status, finishedAt: new Date() })
    .where('id', '=', alertId)
    .where('status', '=', 'pending')
    .execute();
}

export async function deleteOldAlerts(database: Database): Promise<void> {
  await database
    .deleteFrom('alerts')
    .where('expiresAt', '<', addMs(Date.now(), -RETENTION_MS))
    .execute();
}
