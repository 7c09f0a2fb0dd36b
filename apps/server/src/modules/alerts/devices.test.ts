import { randomUUID } from 'node:crypto';

import {
  deleteMe,
  deleteSession,
  getAlertPreferences,
  updateAlertPreferences,
} from '@combat/contract';
import { getAlertRecipientCount } from '@combat/contract/admin';
import { DEFAULT_ALERT_PREFERENCES } from '@combat/domain';
import { expect, test } from 'vitest';

import { publishBreakingNews, registerDevice } from '../../../../../test/support/factories/alerts';
import { createEventWithCard } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { enqueueJob } from '../../jobs/enqueue-job';

const server = await setUpTestServer();

test('an account’s topics apply to all its devices, until one of them signs out', async () => {
  const phoneSession = await server.createUser();
  const tabletSession = await server.createUser({ email: phoneSession.email });
  const phone = await registerDevice(server, { client: phoneSession });
  const tablet = await registerDevice(server, { client: tabletSession });
  await phoneSession.call(updateAlertPreferences, { body: { news: true } });

  const articleId = await publishBreakingNews(server, 'First story');
  await server.runDueJobs();
  await tabletSession.call(deleteSession);
  await publishBreakingNews(server, 'Second story');

  expect(await phone.listPushes()).toMatchObject([
    { body: 'First story' },
    { body: 'Second story' },
  ]);
  expect(await tablet.listPushes()).toMatchObject([{ data: { type: 'news', articleId } }]);
});

test('an account adopts a guest’s topics only if it has made no choice', async () => {
  const fan = await server.createUser();

  await registerDevice(server, { client: fan });
  await registerDevice(server, { client: fan, guestPreferences: { results: true } });
  await fan.call(updateAlertPreferences, { body: { tuneIn: true } });
  await registerDevice(server, { client: fan, guestPreferences: { news: true } });

  expect(await fan.call(getAlertPreferences)).toEqual({
    ...DEFAULT_ALERT_PREFERENCES,
    results: true,
    tuneIn: true,
  });
});

test('a signed-in device that registers again stores whatever has changed', async () => {
  const client = await server.createUser();
  const segmentId = (await createEventWithCard(server)).segments[0].id;
  const { deviceId, pushToken } = await registerDevice(server, { client });
  const device = { client, deviceId, pushToken, guestPreferences: { fighterNext: true } };
  const selectReminders = server.database
    .selectFrom('deviceReminders')
    .innerJoin('alertDevices', 'id', 'deviceId')
    .select(['segmentId', 'pushToken'])
    .where('userId', '=', client.id);

  await registerDevice(server, device);
  expect(await client.call(getAlertPreferences)).toMatchObject({ fighterNext: true });

  await registerDevice(server, { ...device, reminderSegmentIds: [segmentId] });
  expect(await selectReminders.execute()).toEqual([{ segmentId, pushToken }]);

  await registerDevice(server, { ...device, reminderSegmentIds: [segmentId], pushToken: 'new' });
  expect(await selectReminders.execute()).toEqual([{ segmentId, pushToken: 'new' }]);
});

test('deleting the account removes its preferences and devices', async () => {
  const fan = await server.createUser();
  const { pushToken } = await registerDevice(server, {
    client: fan,
    guestPreferences: { news: true },
  });

  await fan.call(deleteMe);

  const { database } = server;
  expect(
    await database
      .selectFrom('alertPreferences')
      .selectAll()
      .where('userId', '=', fan.id)
      .execute(),
  ).toEqual([]);
  expect(
    await database
      .selectFrom('alertDevices')
      .selectAll()
      .where('pushToken', '=', pushToken)
      .execute(),
  ).toEqual([]);
});

test('a token that several device ids register counts as one recipient', async () => {
  const options = {
    pushToken: 'ExponentPushToken[reinstalled]',
    guestPreferences: { tickets: true },
  };
  const editor = await server.createUser({ staffRole: 'editor' });

  await Promise.all(Array.from({ length: 5 }, () => registerDevice(server, options)));

  expect(await editor.call(getAlertRecipientCount, { query: { topic: 'tickets' } })).toEqual({
    recipientCount: 1,
  });
});

test('a guessable device id is refused, and an unknown segment is ignored', async () => {
  await expect(registerDevice(server, { deviceId: '1' })).rejects.toThrow(/^deviceId: /);
  await expect(
    registerDevice(server, { reminderSegmentIds: [randomUUID()] }),
  ).resolves.toBeDefined();
});

test('each winner of a prize is told once, without an opt-in', async () => {
  const fans = await Promise.all([server.createUser(), server.createUser(), server.createUser()]);
  const devices = await Promise.all(fans.map((client) => registerDevice(server, { client })));
  const prize = { prizeId: randomUUID(), prizeTitle: 'Signed gloves' };

  for (const winner of [fans[0], fans[0], fans[1]]) {
    await enqueueJob(server.database, 'sendPrizeAlert', { ...prize, userId: winner.id });
  }

  const expectedPushes = [
    { body: 'Signed gloves', data: { type: 'prize', prizeId: prize.prizeId } },
  ];
  expect(await devices[0].listPushes()).toMatchObject(expectedPushes);
  expect(await devices[1].listPushes()).toMatchObject(expectedPushes);
  expect(await devices[2].listPushes()).toEqual([]);
});
