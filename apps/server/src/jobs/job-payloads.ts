import type { AlertJobPayloads } from './payloads/alerts';
import type { BillingJobPayloads } from './payloads/billing';
import type { BroadcastJobPayloads } from './payloads/broadcasts';
import type { ImportJobPayloads } from './payloads/imports';
import type { NewsJobPayloads } from './payloads/news';
import type { PickJobPayloads } from './payloads/picks';
import type { PlaybackJobPayloads } from './payloads/playback';
import type { TicketJobPayloads } from './payloads/tickets';

/** Every job with its payload. Payloads hold ids, never personal data. */
export interface JobPayloads
  extends
    AlertJobPayloads,
    BillingJobPayloads,
    BroadcastJobPayloads,
    ImportJobPayloads,
    NewsJobPayloads,
    PickJobPayloads,
    PlaybackJobPayloads,
    TicketJobPayloads {
  compactCounters: object;
  deleteExpiredSignIns: object;
  deleteFailedJobs: object;
}

export type JobName = keyof JobPayloads;
