import { EventEmitter } from 'node:events';

import { once } from 'es-toolkit';
import { run, type RunnerOptions, type WorkerEventMap, type WorkerEvents } from 'graphile-worker';

import type { ServerContext } from '../server-context';
import type { StopFunction } from '../server-module';
import { limitProviderJobs } from './provider-jobs';
import { startHeartbeat } from './worker-heartbeat';

export interface MonitoredRunner {
  poolId: string;
  hasFailed(): boolean;
  hasStopped(): boolean;
  /** Resolves when the running jobs have returned, and never rejects. */
  stop: StopFunction;
}

/** Starts one graphile-worker runner with its heartbeat. */
export async function startMonitoredRunner(
  context: ServerContext,
  options: RunnerOptions,
): Promise<MonitoredRunner> {
  const concurrency = context.config.WORKER_CONCURRENCY;
  const events: WorkerEvents = new EventEmitter();
  const poolCreation = waitForEvent(events, 'pool:create');
  // After a fatal error graphile-worker 0.17 miscounts its pending outcome batches, and
  // `workerPool.promise` may never settle. The second event means that every job has returned.
  const shutdownAfterFatalError = Promise.all([
    waitForEvent(events, 'pool:fatalError'),
    waitForEvent(events, 'pool:gracefulShutdown:complete'),
  ]);
  let hasFailed = false;
  let hasStopped = false;
  events.on('worker:getJob:error', () => (hasFailed = true));
  events.on('pool:gracefulShutdown', () => (hasFailed = true));

  const forbiddenFlags = limitProviderJobs(events, concurrency);
  const runner = await run({ ...options, events, concurrency, forbiddenFlags });
  const { workerPool } = await poolCreation;
  const stopHeartbeat = startHeartbeat(context, workerPool.id);
  return {
    poolId: workerPool.id,
    hasFailed: () => hasFailed,
    hasStopped: () => hasStopped,
    stop: once(async () => {
      // Not awaited: it rejects after a runner has stopped itself, and waits out cron's backoff.
      runner.stop().catch(() => undefined);
      const error = await Promise.race([
        workerPool.promise.catch((error: unknown) => error),
        shutdownAfterFatalError.then(([{ error }]) => error),
      ]);
      if (error) context.logger.warn({ err: error }, 'Job runner failed');
      await stopHeartbeat();
      hasStopped = true;
    }),
  };
}

function waitForEvent<Name extends keyof WorkerEventMap>(
  events: WorkerEvents,
  name: Name,
): Promise<WorkerEventMap[Name]> {
  return new Promise((resolve) => events.once(name, resolve));
}
