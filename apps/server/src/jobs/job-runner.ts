import { EventEmitter } from 'node:events';

import { once } from 'es-toolkit';
import { run, type RunnerOptions, type WorkerEvents, type WorkerPool } from 'graphile-worker';

import type { ServerContext } from '../server-context';
import type { StopFunction } from '../server-module';
import { startPolling } from './polling';
import { limitProviderJobs } from './provider-jobs';
import { startHeartbeat, unlockJobs } from './worker-heartbeat';

const RESTART_INTERVAL_MS = 1000;

interface MonitoredRunner {
  poolId: string;
  hasFailed(): boolean;
  stop: StopFunction;
}

/**
 * Keeps a graphile-worker runner running. A runner stops permanently when it cannot record a job's
 * outcome, and never runs a job that it locked in a query whose response was lost. After either
 * error the runner is replaced, and its jobs are unlocked.
 */
export async function startJobRunner(
  context: ServerContext,
  options: RunnerOptions,
): Promise<StopFunction> {
  const { database, logger } = context;
  let runner = await startMonitoredRunner(context, options);
  const stopPolling = startPolling(
    { logger, name: 'Job runner restart', intervalMs: RESTART_INTERVAL_MS },
    async () => {
      if (!runner.hasFailed()) return;
      await runner.stop();
      await unlockJobs(database, runner.poolId);
      runner = await startMonitoredRunner(context, options);
      logger.info('Job runner restarted');
    },
  );
  return async () => {
    await stopPolling();
    await runner.stop();
  };
}

async function startMonitoredRunner(
  context: ServerContext,
  options: RunnerOptions,
): Promise<MonitoredRunner> {
  const concurrency = context.config.WORKER_CONCURRENCY;
  const events: WorkerEvents = new EventEmitter();
  const poolCreation = new Promise<{ workerPool: WorkerPool }>((resolve) =>
    events.once('pool:create', resolve),
  );
  let hasFailed = false;
  events.on('worker:getJob:error', () => (hasFailed = true));
  events.on('pool:gracefulShutdown', () => (hasFailed = true));

  const forbiddenFlags = limitProviderJobs(events, concurrency);
  const runner = await run({ ...options, events, concurrency, forbiddenFlags });
  const { workerPool } = await poolCreation;
  const stopHeartbeat = startHeartbeat(context, workerPool.id);
  return {
    poolId: workerPool.id,
    hasFailed: () => hasFailed,
    stop: once(async () => {
      // Not awaited: it rejects after a runner has stopped itself, and waits out cron's backoff.
      runner.stop().catch(() => undefined);
      await workerPool.promise.catch((error: unknown) =>
        context.logger.warn({ err: error }, 'Job runner failed'),
      );
      await stopHeartbeat();
    }),
  };
}
