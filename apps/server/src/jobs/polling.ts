import type { Logger } from 'pino';

import type { StopFunction } from '../server-module';

export interface PollingOptions {
  logger: Logger;
  name: string;
  intervalMs: number;
}

/** Runs `task` now, and again `intervalMs` after each run ends. An error is logged and skipped. */
export function startPolling(
  { logger, name, intervalMs }: PollingOptions,
  task: () => Promise<void>,
): StopFunction {
  let isStopped = false;
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runTask();

  async function runTask(): Promise<void> {
    await task().catch((error: unknown) => logger.warn({ err: error }, `${name} failed`));
    if (!isStopped) timer = setTimeout(() => void (currentRun = runTask()), intervalMs);
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
    return currentRun;
  };
}
