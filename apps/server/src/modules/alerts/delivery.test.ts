import { getAlertDelivery, getAlertRecipientCount, unpublishArticle } from '@combat/contract/admin';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@combat/domain';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { startExpoPushServer } from '../../../../../test/support/expo-push-server';
import {
  insertGuestDevices,
  publishBreakingNews,
  registerDevice,
} from '../../../../../test/support/factories/alerts';
import { createEventWithCard, postResult } from '../../../../../test/support/factories/events';
import { setUpTestServer } from '../../../../../test/support/server-fixture';
import { createExpoPushSender } from '../../adapters/expo-push-sender';
import { enqueueJob } from '../../jobs/enqueue-job';
import { RECEIPT_DELAY_MS } from './push-batches';

const expoServer = await startExpoPushServer();
afterAll(() => expoServer.close());
const { acceptedMessages } = expoServer;
const expoSender = createExpoPushSender(expoServer.environment);

/** Each entry runs during one batch, before the fan-out records its progress. */
const batchActions: (() => Promise<unknown>)[] = [];
const reportedErrors: unknown[] = [];

const server = await setUpTestServer({
  dependencies: {
    errorReporter: { reportError: (error) => void reportedErrors.push(error) },
    pushSender: {
      ...expoSender,
      async sendMessages(messages) {
        const tickets = await expoSender.sendMessages(messages);
        await batchActions.shift()?.();
        return tickets;
      },
    },
  },
});

beforeEach(async () => {
  await server.database.deleteFrom('alertDevices').execute();
  expoServer.setFault(null);
  acceptedMessages.length = 0;
  reportedErrors.length = 0;
});

async function postAnyResult() {
  const event = await createEventWithCard(server);
  await postResult(server, event.bouts[0].id, { winnerId: event.bouts[0].redFighterId });
  await server.runDueJobs();
  return event.id;
}

async function getDeliveryTotals(eventId: string) {
  const editor = await server.createUser({ staffRole: 'editor' });
  return (await editor.call(getAlertDelivery, { params: { id: eventId } })).points.at(-1);
}

async function countResultRecipients() {
  const editor = await server.createUser({ staffRole: 'editor' });
  return (await editor.call(getAlertRecipientCount, { query: { topic: 'results' } }))
    .recipientCount;
}

test('a result goes ahead of a news fan-out that is under way', async () => {
  await insertGuestDevices(server.database, 'news', 250);
  await insertGuestDevices(server.database, 'results', 1);
  batchActions.push(postAnyResult);

  await publishBreakingNews(server);
  await server.runDueJobs();

  expect(acceptedMessages).toHaveLength(251);
  expect(acceptedMessages.findIndex(({ data }) => data?.type === 'results')).toBe(100);
});

test('withdrawing an article stops its fan-out', async () => {
  await insertGuestDevices(server.database, 'news', 250);
  const editor = await server.createUser({ staffRole: 'editor' });
  const id = await publishBreakingNews(server);
  batchActions.push(() => editor.call(unpublishArticle, { params: { id } }));

  await server.runDueJobs();

  expect(acceptedMessages).toHaveLength(100);
});

test('concurrent workers stay under 600 messages a second together, and repeat nothing', async () => {
  await insertGuestDevices(server.database, 'news', 500);
  for (const title of ['First', 'Second', 'Third']) await publishBreakingNews(server, title);
  const startMs = performance.now();

  await Promise.all([server.runDueJobs(), server.runDueJobs(), server.runDueJobs()]);
  await server.advanceTime(MINUTE_MS);

  expect(acceptedMessages).toHaveLength(1500);
  expect(acceptedMessages[1200].acceptedAtMs - startMs).toBeGreaterThan(2000);
});

test('a fan-out continues where it stopped after an outage of the push service', async () => {
  await insertGuestDevices(server.database, 'results', 250);
  batchActions.push(() => Promise.resolve(expoServer.setFault('server_error')));

  const eventId = await postAnyResult();
  await server.advanceTime(MINUTE_MS);
  expect(await getDeliveryTotals(eventId)).toMatchObject({ sentCount: 100, waitingCount: 150 });
  expoServer.setFault(null);
  await server.advanceTime(MINUTE_MS);

  expect(new Set(acceptedMessages.map(({ to }) => to)).size).toBe(250);
  expect(await getDeliveryTotals(eventId)).toMatchObject({ sentCount: 250, waitingCount: 0 });
  expect(reportedErrors).toMatchObject([{ statusCode: 500 }]);
});

test('an alert that an outage delays past its lifetime is counted as expired and never sent', async () => {
  await insertGuestDevices(server.database, 'results', 3);
  expoServer.setFault('unauthorized');
  const eventId = await postAnyResult();
  expoServer.setFault(null);

  await server.advanceTime(HOUR_MS);

  expect(acceptedMessages).toEqual([]);
  expect(await getDeliveryTotals(eventId)).toMatchObject({
    sentCount: 0,
    waitingCount: 0,
    expiredCount: 3,
  });
});

test('a result that no worker handled within its lifetime is counted as expired, once', async () => {
  await insertGuestDevices(server.database, 'results', 3);
  const { id: eventId, bouts } = await createEventWithCard(server);
  for (const winnerId of [bouts[0].redFighterId, bouts[0].blueFighterId])
    await postResult(server, bouts[0].id, { winnerId });

  await server.advanceTime(6 * HOUR_MS);

  expect(await getDeliveryTotals(eventId)).toMatchObject({ sentCount: 0, expiredCount: 3 });
});

test('breaking news that no worker handled within its lifetime expires unsent', async () => {
  await insertGuestDevices(server.database, 'news', 3);
  const articleId = await publishBreakingNews(server);

  await server.advanceTime(6 * HOUR_MS);

  expect(acceptedMessages).toEqual([]);
  expect(
    await server.database
      .selectFrom('alerts')
      .select(['status', 'recipientCount'])
      .where('subjectId', '=', articleId)
      .execute(),
  ).toEqual([{ status: 'expired', recipientCount: 3 }]);
});

test('a token that a ticket or a receipt reports as invalid is cleared, unless it was replaced', async () => {
  const guestPreferences = { results: true };
  const [refusedDevice, uninstalledDevice, renewedDevice] = await Promise.all(
    Array.from({ length: 4 }, () => registerDevice(server, { guestPreferences })),
  );
  expoServer.invalidateToken(refusedDevice.pushToken);

  const eventId = await postAnyResult();
  expect(await countResultRecipients()).toBe(3);
  expect(await getDeliveryTotals(eventId)).toMatchObject({ sentCount: 3, failedCount: 1 });
  expoServer.invalidateToken(uninstalledDevice.pushToken);
  expoServer.invalidateToken(renewedDevice.pushToken);
  await registerDevice(server, { deviceId: renewedDevice.deviceId, guestPreferences });
  await server.advanceTime(RECEIPT_DELAY_MS);

  expect(await countResultRecipients()).toBe(2);
});

test('the retention job deletes old alerts and the devices that have no token', async () => {
  await registerDevice(server, { guestPreferences: { results: true } });
  const uninstalledDevice = await registerDevice(server, { guestPreferences: { results: true } });
  expoServer.invalidateToken(uninstalledDevice.pushToken);
  const eventId = await postAnyResult();

  await server.advanceTime(91 * DAY_MS);
  await enqueueJob(server.database, 'deleteExpiredAlerts', {});
  await server.runDueJobs();

  expect(await getDeliveryTotals(eventId)).toBeUndefined();
  expect(await server.database.selectFrom('alertDevices').select('id').execute()).toHaveLength(1);
});
