import type { Router } from './http/router';
import type { JobName, JobPayloads } from './jobs/job-payloads';
import type { ServerContext } from './server-context';

export interface JobExecution {
  /** 1 on the first run. */
  attemptCount: number;
  isLastAttempt: boolean;
  /** Aborted 5 s after the worker starts to shut down, or its job runner fails. */
  abortSignal: AbortSignal;
}

/** A handler must be idempotent: a job runs again after an error or a crash. */
export type JobHandlers = {
  [Name in JobName]?: (
    context: ServerContext,
    payload: JobPayloads[Name],
    execution: JobExecution,
  ) => Promise<void>;
};

export type StopFunction = () => Promise<void>;

/** What a module or a use case contributes to the API and worker processes. */
export interface ServerModule {
  registerRoutes?(router: Router, context: ServerContext): void | Promise<void>;
  jobs?: JobHandlers;
  /** Cron expressions, in UTC, for jobs that take no payload. */
  schedules?: Partial<Record<JobName, string>>;
  /** Starts work that runs continuously in each worker process. */
  startService?(context: ServerContext): StopFunction | Promise<StopFunction>;
}
