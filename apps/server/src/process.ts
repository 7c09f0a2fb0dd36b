import { existsSync } from 'node:fs';

import { withTimeout } from 'es-toolkit';

/** Below the 30 s after which common process managers send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Reads `.env` in the working directory. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** The message of `error` and of each cause. A refused connection has only a code. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause === undefined ? message : `${message}\nCause: ${describeError(error.cause)}`;
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

/** Runs `stop` on the first SIGINT or SIGTERM, then exits, with code 1 if it fails or times out. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= withTimeout(stop, SHUTDOWN_TIMEOUT_MS).then(
        () => process.exit(0),
        (cause: unknown) => exitWithError(new Error('Graceful shutdown failed', { cause })),
      );
    });
  }
}
