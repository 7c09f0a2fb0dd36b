import { hash } from 'node:crypto';

import type { EndpointRequest, registerAlertDevice } from '@combat/contract';
import { sql } from 'kysely';

import { compileStatement } from '../../database/compiled-statement';
import type { Database } from '../../database/connection';
import { createQueryBatcher } from '../../database/query-batcher';
import type { Session } from '../../http/access-control';
import { inheritGuestPreferences } from './preferences';
import { replaceDeviceReminders } from './reminder-segments';

type Registration = EndpointRequest<typeof registerAlertDevice>['body'];

type SignedInRegistration = Registration & { sessionId: string };

/**
 * `session` is undefined for a guest. Every start of the app registers its device, nearly always
 * with the stored state, so those requests share one statement and need no transaction.
 */
export function createDeviceRegistrar(
  database: Database,
): (registration: Registration, session: Session | undefined) => Promise<void> {
  const renewInBatch = createQueryBatcher(
    compileDeviceRenewal(database),
    ({ pushToken }) => pushToken,
  );
  return async (registration, session) => {
    const renewedDevices =
      session && (await renewInBatch({ sessionId: session.id, ...registration }));
    if (!renewedDevices?.some(({ pushToken }) => pushToken === registration.pushToken))
      await replaceDevice(database, registration, session);
  };
}

/** Updates and returns the devices for which `replaceDevice` would change only the time. */
function compileDeviceRenewal(
  database: Database,
): (registrations: SignedInRegistration[]) => Promise<{ pushToken: string }[]> {
  return compileStatement(
    database,
    ({ bindJson, now }) => sql<{ pushToken: string }>`
    update alert_devices set registered_at = ${now}
    where id = any(array(
      select (
        select id from alert_devices as device
        where secret_hash = sha256("deviceId"::bytea) and push_token = "pushToken"
          and session_id = "sessionId"
          and array(select segment_id from device_reminders where device_id = device.id order by 1)
            = array(select unnest("reminderSegmentIds") order by 1)
          and (
            not "guestPreferences" @@ '$.* == true'
            or (select true from alert_preferences where user_id = device.user_id)
          )
        for no key update skip locked
      )
      from json_to_recordset(${bindJson((registrations) => registrations)}) as (
        "deviceId" text, "pushToken" text, "sessionId" uuid, "reminderSegmentIds" uuid[],
        "guestPreferences" jsonb
      )
    ))
    returning push_token
  `,
  );
}

/** Replaces everything that is stored about the device. */
async function replaceDevice(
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
    if (session) await inheritGuestPreferences(transaction, session.userId, guestPreferences);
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
