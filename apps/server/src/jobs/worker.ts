import { EventEmitter } from 'node:events';

import {
  Logger,
  parseCronItems,
  type RunnerOptions,
  runOnce,
  type Task,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';

import { redactEmailAddresses } from '../logger';
import { describeError } from '../process';
import type { ServerContext } from '../server-context';
import type { ServerModule, StopFunction } from '../server-module';
import { startJobRunner } from './job-runner';

const POLL_INTERVAL_MS = 1000;

/** Starts the job runner, the cron schedules and each module's continuous service. */
export async function startWorker(
  context: ServerContext,
  modules: readonly ServerModule[],
): Promise<StopFunction> {
  const schedules = modules.flatMap((serverModule) => Object.entries(serverModule.schedules ?? {}));
  const stopRunner = await startJobRunner(context, {
    ...getRunnerOptions(context, modules),
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: parseCronItems(schedules.map(([task, match]) => ({ task, match }))),
  });
  const serviceStopFunctions = await Promise.all(
    modules.map(async (serverModule) => serverModule.startService?.(context)),
  );

  return async () => {
    await Promise.all([stopRunner, ...serviceStopFunctions].map(async (stop) => stop?.()));
  };
}

export async function runDueJobs(
  context: ServerContext,
  modules: readonly ServerModule[],
): Promise<void> {
  let jobCount = 0;
  const events: WorkerEvents = new EventEmitter();
  events.on('job:start', () => jobCount++);
  await runOnce({ ...getRunnerOptions(context, modules), events });
  // A run ends while a named queue is still locked by the job that it just finished.
  if (jobCount > 0) await runDueJobs(context, modules);
}

export function getRunnerOptions(
  context: ServerContext,
  modules: readonly ServerModule[],
): RunnerOptions {
  return {
    pgPool: context.pool,
    taskList: createTaskList(context, modules),
    useNodeTime: true,
    noHandleSignals: true,
    // Without batching, a runner stops before it has recorded its last jobs' outcomes.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // createTaskList logs job errors, which the runner's own messages repeat.
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
  };
}

function createTaskList(context: ServerContext, modules: readonly ServerModule[]): TaskList {
  const handlers = modules.flatMap((serverModule) => Object.entries(serverModule.jobs ?? {}));
  return Object.fromEntries(
    handlers.map(([name, handler]): [string, Task] => [
      name,
      async (payload, { job, abortSignal }) => {
        try {
          await handler(context, payload as never, {
            attemptCount: job.attempts,
            isLastAttempt: job.attempts >= job.max_attempts,
            abortSignal,
          });
        } catch (error) {
          context.logger.error({ err: error, source: name }, 'Job failed');
          context.errorReporter.reportError(error, { source: name });
          // The runner stores and logs the message, and an SMTP error quotes the recipient.
          throw new Error(redactEmailAddresses(describeError(error)), { cause: error });
        }
      },
    ]),
  );
}
