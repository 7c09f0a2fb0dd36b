import * as api from '@combat/contract';
import * as adminApi from '@combat/contract/admin';
import type { AlertTopic } from '@combat/domain';
import { expect, test } from 'vitest';

import { registerDevice } from '../../../../../test/support/factories/alerts';
import { grantPpv, refundPurchase } from '../../../../../test/support/factories/billing';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { submitPick } from '../../../../../test/support/factories/picks';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { compactCounters } from './counters';

const server = await setUpTestServer();
const { database } = server;
const editor = await server.createUser({ staffRole: 'editor' });

/** Asserts the count before and after two concurrent compactions. */
async function expectCount(readCount: () => Promise<number>, expectedCount: number) {
  expect(await readCount()).toBe(expectedCount);
  await Promise.all([compactCounters(database), compactCounters(database)]);
  expect(await readCount()).toBe(expectedCount);
}

function expectRecipientCount(topic: AlertTopic, expectedCount: number) {
  return expectCount(
    async () =>
      (await editor.call(adminApi.getAlertRecipientCount, { query: { topic } })).recipientCount,
    expectedCount,
  );
}

test('the recipient count follows sign-in, opt-out, an invalid token and account deletion', async () => {
  const fan = await server.createUser();
  const device = await registerDevice(server, { guestPreferences: { news: true } });
  await expectRecipientCount('news', 1);

  await registerDevice(server, { ...device, client: fan });
  await expectRecipientCount('news', 0);

  await fan.call(api.updateAlertPreferences, { body: { news: true, results: true } });
  await registerDevice(server, { client: fan });
  await expectRecipientCount('news', 2);

  await fan.call(api.updateAlertPreferences, { body: { news: false } });
  await database
    .updateTable('alertDevices')
    .set({ pushToken: null })
    .where('pushToken', '=', device.pushToken)
    .execute();
  await expectRecipientCount('news', 0);
  await expectRecipientCount('results', 1);

  await fan.call(api.deleteMe);
  await expectRecipientCount('results', 0);
});

test('a device counts when it is registered while its account’s opt-in is uncommitted', async () => {
  const fan = await server.createUser();

  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('alertPreferences')
      .values({ userId: fan.id, preferences: { tickets: true } })
      .execute();
    await registerDevice(server, { client: fan });
    await expectRecipientCount('tickets', 0);
  });

  await expectRecipientCount('tickets', 1);
});

test('the pick count follows a changed pick, a replaced opponent and account deletion', async () => {
  const [bout] = (await createEventWithCard(server)).bouts;
  const fans = [await server.createUser(), await server.createUser()];
  const readCount = async () =>
    (await editor.call(adminApi.getActivePickCount, { query: { ids: [bout.id] } })).pickCount;

  for (const fan of fans) await submitPick(fan, bout);
  await submitPick(fans[0], bout, 'blue');
  await expectCount(readCount, 2);
  expect(
    await database
      .selectFrom('counterDeltas')
      .select('delta')
      .where('subject', '=', bout.id)
      .execute(),
  ).toEqual([{ delta: 2 }]);

  await database
    .updateTable('bouts')
    .set({ matchupVersion: 2 })
    .where('id', '=', bout.id)
    .execute();
  await submitPick(fans[0], bout);
  await expectCount(readCount, 1);

  await fans[0].call(api.deleteMe);
  await expectCount(readCount, 0);
});

test('the purchase count drops with a refund, and keeps the purchase of a deleted account', async () => {
  const event = await createEventWithCard(server);
  const fan = await server.createUser();
  const readCount = async () =>
    (await editor.call(adminApi.getPurchaseCounts, { params: event })).totalCount;

  await grantPpv(server, fan.id, event);
  const purchase = await grantPpv(server, editor.id, event);
  await fan.call(api.deleteMe);
  await expectCount(readCount, 2);

  await refundPurchase(server, purchase);
  await expectCount(readCount, 1);
});
