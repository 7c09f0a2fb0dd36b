import { hash } from 'node:crypto';

import type { EndpointRequest, registerAlertDevice } from '@combat/contract';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import type { Session } from '../../http/access-control';
import { adoptGuestPreferences } from './preferences';
import { replaceDeviceReminders } from './reminder-segments';

type Registration = EndpointRequest<typeof registerAlertDevice>['body'];

/** Replaces everything that is stored about the device. `session` is undefined for a guest. */
export async function registerDevice(
  database: Database,
  { deviceId, pushToken, guestPreferences, guestSpoilerSettings, reminderSegmentIds }: Registration,
  session: Session | undefined,
): Promise<void> {
  const secretHash = hash('sha256', deviceId, 'buffer');
  const values = {
    pushToken,
    userId: session?.userId ?? null,
    sessionId: session?.id ?? null,
    guestPreferences: session ? null : guestPreferences,
    guestSpoilerSettings: !session && guestSpoilerSettings?.isEnabled ? guestSpoilerSettings : null,
    registeredAt: new Date(),
  };
  await database.transaction().execute(async (transaction) => {
    // A reinstalled app can have a new device id and its old token, whose row is then obsolete.
    await sql`select pg_advisory_xact_lock(hashtext('push-token'), hashtext(${pushToken}))`.execute(
      transaction,
    );
    await transaction
      .deleteFrom('alertDevices')
      .where('pushToken', '=', pushToken)
      .where('secretHash', '<>', secretHash)
      .execute();
    const device = await transaction
      .insertInto('alertDevices')
      .values({ secretHash, ...values })
      .onConflict((conflict) => conflict.column('secretHash').doUpdateSet(values))
      .returning('id')
      .executeTakeFirstOrThrow();
    await replaceDeviceReminders(transaction, device.id, reminderSegmentIds);
    if (session) await adoptGuestPreferences(transaction, session.userId, guestPreferences);
  });
}

/** A device that has registered again since `sentAt` keeps its token, which may be a new one. */
export async function clearPushTokens(
  database: Database,
  deviceIds: readonly number[],
  sentAt: Date,
): Promise<void> {
  if (deviceIds.length === 0) return;
  await database
    .updateTable('alertDevices')
    .set({ pushToken: null })
    .where('id', 'in', deviceIds)
    .where('registeredAt', '<=', sentAt)
    .execute();
}

/** A device sends its whole state with each registration, so nothing is lost. */
export async function deleteUnreachableDevices(database: Database): Promise<void> {
  await database.deleteFrom('alertDevices').where('pushToken', 'is', null).execute();
}
