import { EventEmitter, once } from 'node:events';

import { delay, range, withTimeout } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startDatabaseProxy } from '../../../../test/support/faults/database-proxy';
import { setUpTestServer } from '../../../../test/support/server-fixture';
import { createPool } from '../database/connection';
import { startJobRunner } from './job-runner';
import { getRunnerOptions } from './worker';

const JOB_COUNT = 4;
const STOP_TIMEOUT_MS = 15_000;

const { context, database } = await setUpTestServer({ environment: { WORKER_CONCURRENCY: '5' } });

function enqueueTask(name: string) {
  return sql`select graphile_worker.add_job(${name}, run_at => ${new Date()})`.execute(database);
}

async function listTaskNames() {
  const { rows } = await sql<{ name: string }>`
    select task_identifier as name from graphile_worker.jobs
    where task_identifier in ('blockedTask', 'quickTask')
  `.execute(database);
  return rows.map(({ name }) => name);
}

/** Starts a runner whose first `JOB_COUNT` jobs run until `finishJobs` is called. */
async function startBlockedRunner() {
  const proxy = await startDatabaseProxy(context.config.DATABASE_URL);
  const pool = createPool(proxy.url, 4, () => undefined);
  const finishSignals = new EventEmitter();
  let startCount = 0;
  const stop = await startJobRunner(context, {
    ...getRunnerOptions({ ...context, pool }, []),
    pollInterval: 50,
    parsedCronItems: [],
    taskList: {
      quickTask: () => undefined,
      async blockedTask() {
        const index = startCount++;
        if (index < JOB_COUNT) await once(finishSignals, String(index));
      },
    },
  });
  const stopRunner = () => withTimeout(stop, STOP_TIMEOUT_MS);

  /** The delay puts each job's outcome into a batch of its own. */
  async function finishJobs() {
    for (const index of range(JOB_COUNT)) {
      finishSignals.emit(String(index));
      await delay(100);
    }
  }

  onTestFinished(async () => {
    await finishJobs();
    await stopRunner();
    await proxy.close();
    await pool.end();
  });
  await Promise.all(range(JOB_COUNT).map(() => enqueueTask('blockedTask')));
  await expect.poll(() => startCount).toBe(JOB_COUNT);
  return { proxy, finishJobs, stopRunner, getStartCount: () => startCount };
}

test('jobs whose outcomes could not be recorded run again', async () => {
  const { proxy, finishJobs, getStartCount } = await startBlockedRunner();

  proxy.setFault('reset');
  await finishJobs();
  proxy.setFault(null);

  await expect.poll(listTaskNames).toEqual([]);
  expect(getStartCount()).toBe(2 * JOB_COUNT);
});

test('jobs that outlast a database error run once, and delay no other job', async () => {
  const { proxy, finishJobs, getStartCount } = await startBlockedRunner();

  proxy.setFault('reset');
  await delay(300);
  proxy.setFault(null);
  await delay(1500);
  await enqueueTask('quickTask');

  await expect.poll(listTaskNames).not.toContain('quickTask');
  await finishJobs();
  await expect.poll(listTaskNames).toEqual([]);
  expect(getStartCount()).toBe(JOB_COUNT);
});

test('a runner that could not record outcomes stops', async () => {
  const { proxy, finishJobs, stopRunner } = await startBlockedRunner();

  proxy.setFault('reset');
  await finishJobs();

  await expect(stopRunner()).resolves.toBeUndefined();
});
