import { type RawBuilder, sql } from 'kysely';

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
  await sql`select ${buildEnqueueExpression(name, payload, options)}`.execute(transaction);
}

/** For a write that enqueues its job within a single statement. */
export function buildEnqueueExpression<Name extends JobName>(
  name: Name,
  payload: JobPayloads[Name],
  { runAt = new Date(), jobKey, queueName, priority, maxAttempts }: JobOptions = {},
): RawBuilder<unknown> {
  return sql`
    graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, run_at => ${runAt}, job_key => ${jobKey},
      queue_name => ${queueName}, priority => ${priority}, max_attempts => ${maxAttempts},
      flags => ${getJobFlags(name)}
    )
  `;
}
