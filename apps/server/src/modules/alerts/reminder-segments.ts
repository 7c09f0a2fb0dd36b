import { type Selectable, sql } from 'kysely';

import type { Transaction } from '../../database/connection';
import type { ReminderSegments } from '../../database/generated-types';

export type ReminderSegment = Selectable<ReminderSegments>;

/** Ignores the id of a segment that is unknown or cancelled: the app can be out of date. */
export async function replaceDeviceReminders(
  transaction: Transaction,
  deviceId: number,
  segmentIds: readonly string[],
): Promise<void> {
  await transaction.deleteFrom('deviceReminders').where('deviceId', '=', deviceId).execute();
  if (segmentIds.length === 0) return;
  await sql`
    with requested as (
      select segments.id, event_id, kind, broadcast_at
      from segments join events on events.id = event_id
      where segments.id = any(${segmentIds}) and events.status <> 'cancelled'
      order by segments.id
    ), tracked as (
      insert into reminder_segments (segment_id, event_id, kind, broadcast_at)
      select * from requested on conflict do nothing
    )
    insert into device_reminders (segment_id, device_id) select id, ${deviceId} from requested
  `.execute(transaction);
}

/** Records the event's moved and deleted segments, and returns all that have reminders. */
export async function refreshReminderSegments(
  transaction: Transaction,
  eventId: string,
  now: Date,
): Promise<ReminderSegment[]> {
  const currentBroadcastAt = sql<Date | null>`(
    select segments.broadcast_at from segments join events on events.id = segments.event_id
    where segments.id = reminder_segments.segment_id and events.status <> 'cancelled'
  )`;
  await transaction
    .updateTable('reminderSegments')
    .set({ broadcastAt: currentBroadcastAt, changedAt: now })
    .where('eventId', '=', eventId)
    .where('broadcastAt', 'is distinct from', currentBroadcastAt)
    .execute();
  return transaction
    .selectFrom('reminderSegments')
    .selectAll()
    .where('eventId', '=', eventId)
    .execute();
}
