import { execa, type Result, type ResultPromise } from 'execa';
import which from 'which';

import type { BroadcastConfig } from '../../config/broadcast-config';

const MAX_ERROR_OUTPUT_LENGTH = 1000;

const PROCESS_OPTIONS = {
  buffer: false,
  // execa's own error quotes the command line, which can contain a password.
  reject: false,
  // On SIGTERM, ffmpeg keeps waiting for a blocked read.
  killSignal: 'SIGKILL',
} as const;

/** ffmpeg or ffprobe ran and exited with a failure status. */
export class ProgramExitError extends Error {
  override readonly name = 'ProgramExitError';

  constructor(
    program: string,
    exitCode: number,
    readonly errorOutput: string,
  ) {
    super(`${program} exited with code ${exitCode}: ${errorOutput}`);
  }
}

interface RunningProgram {
  subprocess: ResultPromise<typeof PROCESS_OPTIONS>;
  /** Waits for the exit, and throws unless it was a success. */
  assertSuccess: () => Promise<void>;
}

export function startProgram(
  program: string,
  programArguments: readonly string[],
  { signal, ...options }: { signal: AbortSignal; cwd?: string; input?: Buffer },
): RunningProgram {
  const subprocess = execa(program, programArguments, {
    ...PROCESS_OPTIONS,
    ...options,
    cancelSignal: signal,
  });
  let errorOutput = '';
  subprocess.stderr.on('data', (chunk: Buffer) => {
    errorOutput = removeQueryStrings(errorOutput + String(chunk)).slice(-MAX_ERROR_OUTPUT_LENGTH);
  });

  function createError({ exitCode, code, signal: exitSignal }: Result): Error {
    return exitCode
      ? new ProgramExitError(program, exitCode, errorOutput.trim())
      : new Error(`${program} failed with ${exitSignal ?? code}`);
  }

  return {
    subprocess,
    async assertSuccess() {
      const result = await subprocess;
      signal.throwIfAborted();
      if (result.failed) throw createError(result);
    },
  };
}

export async function findMissingPrograms(config: BroadcastConfig): Promise<string[]> {
  const programs = [config.FFMPEG_PATH, config.FFPROBE_PATH];
  const paths = await Promise.all(programs.map((program) => which(program, { nothrow: true })));
  return programs.filter((_, index) => !paths[index]);
}

/** The query string of a live source's URL holds its password. */
function removeQueryStrings(text: string): string {
  return text.replace(/\?\S*/g, '?');
}
