import { MINUTE_MS } from '@combat/domain';
import { enqueueJob } from '@combat/server/jobs/enqueue-job';
import { expect, onTestFinished, test } from 'vitest';

import { startExpoPushServer } from '../support/expo-push-server';
import { insertGuestDevices } from '../support/factories/alerts';
import { createProductionStorage } from '../support/production-storage';
import { startServerProcess } from '../support/server-process';

const DEVICE_COUNT = 100_000;
const BATCH_SIZE = 100;

test('a worker killed during a fan-out to 100,000 devices loses none and repeats one batch', async () => {
  const { database, databaseUrl, close } = await createProductionStorage();
  onTestFinished(close);
  const expoServer = await startExpoPushServer();
  onTestFinished(() => expoServer.close());
  const countMessages = () => expoServer.acceptedMessages.length;

  async function startWorker() {
    const worker = await startServerProcess({
      databaseUrl,
      role: 'worker',
      // As for a project whose limit Expo has raised. At 600 a second this takes three minutes.
      environment: { ...expoServer.environment, PUSH_MESSAGES_PER_SECOND: '20000' },
    });
    onTestFinished(async () => void (await worker.stop()));
    return worker;
  }

  await insertGuestDevices(database, 'news', DEVICE_COUNT);
  const article = await database
    .insertInto('articles')
    .values({ title: 'Champion retires', body: 'The title is vacant.', publishedAt: new Date() })
    .returning('id as articleId')
    .executeTakeFirstOrThrow();
  await enqueueJob(database, 'sendNewsAlert', article);
  const firstWorker = await startWorker();
  await expect.poll(countMessages, { timeout: MINUTE_MS }).toBeGreaterThan(DEVICE_COUNT / 10);

  // The worst moment: the push service has accepted a batch that the worker has not recorded.
  const acknowledgedCount = countMessages();
  expoServer.setFault('lost_response', 1);
  await expect.poll(countMessages).toBe(acknowledgedCount + BATCH_SIZE);
  await firstWorker.stop('SIGKILL');
  await Promise.all([startWorker(), startWorker()]);

  await expect
    .poll(() => database.selectFrom('alerts').select(['status', 'processedCount']).execute(), {
      timeout: 4 * MINUTE_MS,
      interval: 500,
    })
    .toEqual([{ status: 'sent', processedCount: DEVICE_COUNT }]);
  expect(new Set(expoServer.acceptedMessages.map(({ to }) => to)).size).toBe(DEVICE_COUNT);
  expect(countMessages()).toBe(DEVICE_COUNT + BATCH_SIZE);
});
