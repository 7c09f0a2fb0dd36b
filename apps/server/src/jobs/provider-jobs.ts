import type { WorkerEvents } from 'graphile-worker';

import type { JobName } from './job-payloads';

const PROVIDER_FLAG = 'provider';

/** Jobs that wait for an outside service, and have no named queue to limit their number. */
const PROVIDER_JOB_NAMES = new Set<JobName>([
  'cancelTicketOrder',
  'readPushReceipts',
  'sendPrizeEmail',
  'sendTicketEmail',
]);

export function getJobFlags(name: JobName): string[] | null {
  return PROVIDER_JOB_NAMES.has(name) ? [PROVIDER_FLAG] : null;
}

/**
 * Returns a runner's `forbiddenFlags`. The runner fetches no provider job while half of its slots
 * run one, so a provider that hangs leaves the other slots to scoring and alerts.
 */
export function limitProviderJobs(events: WorkerEvents, concurrency: number): () => string[] {
  let runningCount = 0;
  events.on('job:start', ({ job }) => job.flags?.[PROVIDER_FLAG] && runningCount++);
  events.on('job:complete', ({ job }) => job.flags?.[PROVIDER_FLAG] && runningCount--);
  return () => (runningCount >= concurrency / 2 ? [PROVIDER_FLAG] : []);
}
