import { EventEmitter, once } from 'node:events';

import { range, withTimeout } from 'es-toolkit';
import { Logger } from 'graphile-worker';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startDatabaseProxy } from '../../../../test/support/faults/database-proxy';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import { createPool } from '../database/connection';
import { startJobRunner } from './job-runner';
import { getRunnerOptions } from './worker';

/** graphile-worker's shutdown hangs after this many failed outcome batches. */
const JOB_COUNT = 4;
const STOP_TIMEOUT_MS = 15_000;

const { context, database } = await setUpTestServer({
  environment: { WORKER_CONCURRENCY: String(JOB_COUNT + 1) },
});

function enqueueTask(taskName: string) {
  const statement = sql`select graphile_worker.add_job(${taskName}, run_at => ${new Date()})`;
  return statement.execute(database);
}

async function listJobs(taskName: string) {
  const statement = sql`select id from graphile_worker.jobs where task_identifier = ${taskName}`;
  return (await statement.execute(database)).rows;
}

async function countRunners() {
  return (await database.selectFrom('workerHeartbeats').select('poolId').execute()).length;
}

/** Starts a runner with `JOB_COUNT` jobs of `taskName`, whose first runs wait for `finishJob`. */
async function startBlockedRunner(taskName: string) {
  const proxy = await startDatabaseProxy(context.config.DATABASE_URL);
  const pool = createPool(proxy.url, 4, () => undefined);
  const finishSignals = new EventEmitter();
  const logMessages: string[] = [];
  let startCount = 0;
  const stop = await startJobRunner(context, {
    ...getRunnerOptions({ ...context, pool }, []),
    logger: new Logger(() => (_level, message) => void logMessages.push(message)),
    pollInterval: 50,
    parsedCronItems: [],
    taskList: {
      quickTask: () => undefined,
      async [taskName]() {
        const index = startCount++;
        if (index < JOB_COUNT) await once(finishSignals, String(index));
      },
    },
  });
  const stopRunner = () => withTimeout(stop, STOP_TIMEOUT_MS);
  const finishJob = (index: number) => finishSignals.emit(String(index));
  const countMessages = (prefix: string) =>
    logMessages.filter((message) => message.startsWith(prefix)).length;

  async function finishJobsDuringOutage() {
    proxy.setFault('reset');
    for (const index of range(JOB_COUNT)) {
      finishJob(index);
      await expect.poll(() => countMessages('Failed to complete jobs')).toBe(index + 1);
    }
  }

  onTestFinished(async () => {
    range(JOB_COUNT).forEach(finishJob);
    await stopRunner();
    await proxy.close();
    await pool.end();
  });
  await Promise.all(range(JOB_COUNT).map(() => enqueueTask(taskName)));
  const getStartCount = () => startCount;
  await expect.poll(getStartCount).toBe(JOB_COUNT);
  return { proxy, finishJob, finishJobsDuringOutage, countMessages, getStartCount, stopRunner };
}

test('jobs whose outcomes could not be recorded run again', async () => {
  const runner = await startBlockedRunner('repeatedTask');

  await runner.finishJobsDuringOutage();
  runner.proxy.setFault(null);

  await expect.poll(() => listJobs('repeatedTask')).toEqual([]);
  expect(runner.getStartCount()).toBe(2 * JOB_COUNT);
});

test('a runner that could not record outcomes stops', async () => {
  const runner = await startBlockedRunner('abandonedTask');

  await runner.finishJobsDuringOutage();

  await expect(runner.stopRunner()).resolves.toBeUndefined();
});

test('jobs that outlast a database error run once, and delay no other job', async () => {
  const runnerCount = await countRunners();
  const runner = await startBlockedRunner('longTask');
  await expect.poll(countRunners).toBe(runnerCount + 1);

  runner.proxy.setFault('reset');
  await expect.poll(() => runner.countMessages('Failed to acquire job')).toBeGreaterThan(0);
  runner.proxy.setFault(null);
  await expect.poll(countRunners).toBeGreaterThan(runnerCount + 1);
  await enqueueTask('quickTask');

  await expect.poll(() => listJobs('quickTask')).toEqual([]);
  range(JOB_COUNT).forEach(runner.finishJob);
  await expect.poll(() => listJobs('longTask')).toEqual([]);
  expect(runner.getStartCount()).toBe(JOB_COUNT);
});
