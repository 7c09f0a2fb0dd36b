import type { RunnerOptions } from 'graphile-worker';

import type { ServerContext } from '../server-context';
import type { StopFunction } from '../server-module';
import { type MonitoredRunner, startMonitoredRunner } from './monitored-runner';
import { startPolling } from './polling';
import { unlockJobs } from './worker-heartbeat';

const RESTART_INTERVAL_MS = 1000;

/**
 * Keeps a graphile-worker runner running. A runner stops permanently when it cannot record a job's
 * outcome, and never runs a job that it locked in a query whose response was lost. After either
 * error another runner starts at once. The failed one stops, which signals its running jobs to abort
 * after 5 s. When they have returned, the jobs that it still holds are unlocked.
 */
export async function startJobRunner(
  context: ServerContext,
  options: RunnerOptions,
): Promise<StopFunction> {
  const { database, logger } = context;
  const failedRunners = new Set<MonitoredRunner>();
  let currentRunner = await startMonitoredRunner(context, options);

  async function replaceFailedRunner(): Promise<void> {
    if (!currentRunner.hasFailed()) return;
    failedRunners.add(currentRunner);
    void currentRunner.stop();
    currentRunner = await startMonitoredRunner(context, options);
    logger.info('Job runner restarted');
  }

  async function unlockStoppedRunners(): Promise<void> {
    for (const runner of failedRunners) {
      if (!runner.hasStopped()) continue;
      await unlockJobs(database, runner.poolId);
      failedRunners.delete(runner);
    }
  }

  const stopPolling = startPolling(
    { logger, name: 'Job runner restart', intervalMs: RESTART_INTERVAL_MS },
    () => replaceFailedRunner().then(unlockStoppedRunners),
  );
  return async () => {
    await stopPolling();
    await Promise.all([currentRunner, ...failedRunners].map((runner) => runner.stop()));
  };
}
