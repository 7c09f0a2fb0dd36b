import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/connection';
import type { JobName, JobPayloads } from './job-payloads';
import { getJobFlags } from './provider-jobs';

export interface JobOptions {
  runAt?: Date;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
  /** Jobs in one queue run one at a time. Use a small, fixed set of names. */
  queueName?: string;
  /** Lower runs first; the default is 0. */
  priority?: number;
  /** The default is 25, with exponential backoff. */
  maxAttempts?: number;
}

/** Pass the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Name extends JobName>(
  transaction: Database,
  name: Name,
  payload: JobPayloads[Name],
  options?: JobOptions,
): Promise<void> {
  const payloadJson = sql<JobPayloads[Name]>`${JSON.stringify(payload)}::json`;
  await sql`select graphile_worker.add_jobs(array[${buildJobSpec(name, payloadJson, options)}])`.execute(
    transaction,
  );
}

/** An argument of `graphile_worker.add_jobs`, for a write that enqueues within its own statement. */
export function buildJobSpec<Name extends JobName>(
  name: Name,
  payload: Expression<JobPayloads[Name]>,
  { runAt = new Date(), jobKey, queueName, priority, maxAttempts }: JobOptions = {},
): RawBuilder<unknown> {
  return sql`
    row(
      ${name}, ${payload}, ${queueName}, ${runAt}, ${maxAttempts}, ${jobKey}, ${priority},
      ${getJobFlags(name)}
    )::graphile_worker.job_spec
  `;
}
