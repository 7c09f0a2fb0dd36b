import { addMs, DAY_MS } from '@combat/domain';
import { sql } from 'kysely';

import type { ServerContext } from '../server-context';
import type { ServerModule } from '../server-module';

const RETENTION_MS = 30 * DAY_MS;

/** graphile-worker keeps a job that has used all of its attempts forever. */
async function deleteFailedJobs({ database }: ServerContext): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where attempts >= max_attempts and run_at < ${addMs(Date.now(), -RETENTION_MS)}
  `.execute(database);
}

export const jobRetentionModule: ServerModule = {
  jobs: { deleteFailedJobs },
  schedules: { deleteFailedJobs: '50 4 * * *' },
};
