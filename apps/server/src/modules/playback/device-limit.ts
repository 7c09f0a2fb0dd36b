import { addMs, MINUTE_MS } from '@combat/domain';
import { type Expression, type RawBuilder, sql } from 'kysely';

import { publishUserChange } from '../../database/changes';
import type { Transaction } from '../../database/connection';
import type { Session } from '../../http/access-control';

/** A device, a network or a viewer is current for this long after its latest request. */
const ACTIVITY_WINDOW_MS = MINUTE_MS;

export function getActivityCutoff(): Date {
  return addMs(Date.now(), -ACTIVITY_WINDOW_MS);
}

/** True for a guest, whose `sessionId` is null. Locks the account until the transaction ends. */
export function isWithinDeviceLimit(
  sessionId: string | null | Expression<unknown>,
  deviceLimit: number,
): RawBuilder<boolean> {
  return sql`
    coalesce(lock_and_count_other_devices(${sessionId}, ${getActivityCutoff()}), 0) < ${deviceLimit}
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
    .where('playedAt', '>', getActivityCutoff())
    .groupBy('sessions.id')
    .orderBy(({ fn }) => fn.max('playbackSessions.createdAt'), 'desc')
    .offset(deviceLimit - 1);
  await transaction
    .deleteFrom('playbackSessions')
    .where('sessionId', 'in', oldestDevices)
    .execute();
  await publishUserChange(transaction, session.userId, ['my-playback']);
}
