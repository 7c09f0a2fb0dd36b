import { randomBytes, randomUUID } from 'node:crypto';

import { type ApiClient, type NotificationData, registerAlertDevice } from '@combat/contract';
import { getResourceEndpoints, publishArticle, ticketTierResource } from '@combat/contract/admin';
import {
  type AlertPreferences,
  type AlertTopic,
  DEFAULT_ALERT_PREFERENCES,
  type SpoilerSettings,
} from '@combat/domain';
import type { Database } from '@combat/server/database/connection';
import { isMatch } from 'es-toolkit/compat';
import { sql } from 'kysely';

import type { TestServer } from '../test-server';

interface DeviceOptions {
  /** The signed-in account. The default is a guest. */
  client?: ApiClient;
  deviceId?: string;
  pushToken?: string;
  guestPreferences?: Partial<AlertPreferences>;
  guestSpoilerSettings?: SpoilerSettings;
  reminderSegmentIds?: string[];
}

export async function registerDevice(
  server: TestServer,
  {
    client = server.guest,
    deviceId = randomBytes(32).toString('hex'),
    pushToken = `ExponentPushToken[${randomUUID()}]`,
    guestPreferences,
    guestSpoilerSettings,
    reminderSegmentIds = [],
  }: DeviceOptions = {},
) {
  await client.call(registerAlertDevice, {
    body: {
      deviceId,
      pushToken,
      reminderSegmentIds,
      guestSpoilerSettings,
      guestPreferences: { ...DEFAULT_ALERT_PREFERENCES, ...guestPreferences },
    },
  });
  return {
    deviceId,
    pushToken,
    /** Runs the due jobs, then lists the device's pushes whose data matches, oldest first. */
    async listPushes(data: Partial<NotificationData> = {}) {
      await server.runDueJobs();
      const pushes = await server.push.sender.listPushes(pushToken);
      return pushes.filter((push) => isMatch(push.data, data)).reverse();
    },
  };
}

/** Inserts guests' devices that have opted into `topic`. */
export async function insertGuestDevices(
  database: Database,
  topic: AlertTopic,
  deviceCount: number,
) {
  await sql`
    insert into alert_devices (secret_hash, push_token, guest_preferences, registered_at)
    select uuid_send(gen_random_uuid()), 'ExponentPushToken[' || gen_random_uuid() || ']', ${{ [topic]: true }}, ${new Date()}
    from generate_series(1, ${deviceCount})
  `.execute(database);
}

/** Publishes an article with a breaking alert through the API, and returns its id. */
export async function publishBreakingNews(server: TestServer, title = 'Title fight announced') {
  const { id, rowVersion } = await server.database
    .insertInto('articles')
    .values({ title, body: 'Both camps have signed.' })
    .returningAll()
    .executeTakeFirstOrThrow();
  const editor = await server.createUser({ staffRole: 'editor' });
  await editor.call(publishArticle, {
    params: { id },
    body: { rowVersion, isAlertRequested: true },
  });
  return id;
}

/** Creates a ticket tier through the API. The returned function moves its on-sale time. */
export async function scheduleTicketSale(server: TestServer, eventId: string, onSaleAt: Date) {
  const admin = await server.createUser({ staffRole: 'admin' });
  const { create, update } = getResourceEndpoints(ticketTierResource);
  const body = {
    eventId,
    name: randomUUID(),
    priceMinor: 4500,
    currency: 'EUR',
    capacity: 10,
    onSaleAt,
  };
  const { id, rowVersion } = ticketTierResource.record.parse(
    await admin.call(create, { body } as never),
  );
  return (newOnSaleAt: Date) =>
    admin.call(update, {
      params: { id },
      body: { ...body, rowVersion, onSaleAt: newOnSaleAt },
    } as never);
}
