import { type Expression, type RawBuilder, sql } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import type { Session } from '../../http/access-control';

/** A device, a network or a viewer is current for a minute after its latest request. */
export function selectActivityCutoff(now: Date | Expression<Date> = new Date()): RawBuilder<Date> {
  return sql`(${now}::timestamptz - interval '1 minute')`;
}

/** True for a guest, whose `sessionId` is null. Locks the account until the transaction ends. */
export function isWithinDeviceLimit(
  sessionId: string | null | Expression<unknown>,
  deviceLimit: number,
  now?: Date | Expression<Date>,
): RawBuilder<boolean> {
  return sql`
    coalesce(lock_and_count_other_devices(${sessionId}, ${selectActivityCutoff(now)}), 0) < ${deviceLimit}
  `;
}

/** Revokes the tokens of the devices that began playing earliest, to leave room for `session`. */
export async function revokeOldestDevices(
  transaction: Transaction,
  session: Session,
  deviceLimit: number,
): Promise<void> {
  await sql`select ${isWithinDeviceLimit(session.id, deviceLimit)}`.execute(transaction);
  const oldestDevices = transaction
    .selectFrom('sessions')
    .innerJoin('playbackSessions', 'sessionId', 'sessions.id')
    .select('sessions.id')
    .where('userId', '=', session.userId)
    .where('sessions.id', '<>', session.id)
    .where('playedAt', '>', selectActivityCutoff())
    .groupBy('sessions.id')
    .orderBy(({ fn }) => fn.max('playbackSessions.createdAt'), 'desc')
    .offset(deviceLimit - 1);
  await transaction
    .deleteFrom('playbackSessions')
    .where('sessionId', 'in', oldestDevices)
    .execute();
  await publishUserChange(transaction, session.userId, ['my-playback']);
}
