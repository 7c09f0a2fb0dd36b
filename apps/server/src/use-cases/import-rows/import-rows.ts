import { setImmediate } from 'node:timers/promises';

import type {
  ImportField,
  ImportKind,
  ImportOptions,
  ImportProgress,
  ImportReport,
} from '@combat/contract/admin';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import pg from 'pg';

import { publishChange } from '../../database/changes';
import type { Database, Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/enqueue-job';
import { filterEventsWithPicks, recordPickLocks } from '../../modules/picks';
import type { ImportFile } from './files/import-file';
import { type Importer, ImportPlan } from './import-plan';
import { ImportTable } from './import-table';
import { boutImporter } from './kinds/bouts';
import { eventImporter } from './kinds/events';
import { fighterImporter } from './kinds/fighters';
import { locationImporter } from './kinds/locations';
import { rankingImporter } from './kinds/rankings';
import { venueImporter } from './kinds/venues';

const SERIALIZATION_FAILURE_CODE = '40001';
const PROGRESS_STEP_PERCENT = 5;

/** A smaller import leaves the statistics to autovacuum: sampling would take longer than it did. */
const MIN_ANALYZED_ROW_COUNT = 500;

const IMPORTERS: Record<ImportKind, Importer<ImportKind>> = {
  fighters: fighterImporter,
  events: eventImporter,
  bouts: boutImporter,
  rankings: rankingImporter,
  venues: venueImporter,
  locations: locationImporter,
};

export interface ImportRequest extends Omit<ImportOptions, 'columns'> {
  skipsInvalidRows: boolean;
  isDryRun: boolean;
  onProgress?: (progress: ImportProgress) => void | Promise<void>;
}

/** Imports a file in one transaction. Throws an `InvalidFileError` when no row can be read. */
export function importRows(
  database: Database,
  file: ImportFile,
  request: ImportRequest,
): Promise<ImportReport> {
  // Under repeatable read, a staff edit made after the plan was built fails the attempt instead
  // of being overwritten, and the next attempt builds on the edit.
  const transactionBuilder = database.transaction().setIsolationLevel('repeatable read');
  return pRetry(
    () => transactionBuilder.execute((transaction) => runImport(transaction, file, request)),
    {
      retries: 3,
      minTimeout: 0,
      shouldRetry: (error) =>
        error instanceof pg.DatabaseError && error.code === SERIALIZATION_FAILURE_CODE,
    },
  );
}

/**
 * Makes imports run one at a time. Unlike an advisory lock, LOCK takes no snapshot before it
 * waits, and this mode blocks no read or write of a row.
 */
export async function lockImports(transaction: Transaction): Promise<void> {
  await sql`lock table imports in share update exclusive mode`.execute(transaction);
}

async function runImport(
  transaction: Transaction,
  file: ImportFile,
  request: ImportRequest,
): Promise<ImportReport> {
  if (!request.isDryRun) await lockImports(transaction);
  const importer = IMPORTERS[file.kind];
  const table = new ImportTable<ImportField>(file, createProgressReporter('checking', request));
  const plan = new ImportPlan();
  await importer.buildPlan({ transaction, table, options: request, plan });

  const { invalidRows } = table;
  const isSaved = !request.isDryRun && (invalidRows.length === 0 || request.skipsInvalidRows);
  if (isSaved && plan.writes.length > 0) {
    await executePlan(transaction, plan, createProgressReporter('saving', request));
    if (plan.counts.createdCount + plan.counts.updatedCount >= MIN_ANALYZED_ROW_COUNT) {
      const tables = sql.join(importer.tables.map((name) => sql.table(name)));
      await sql`analyze ${tables}`.execute(transaction);
    }
    const eventTags = [...plan.changedEventIds].map((eventId) => `event:${eventId}` as const);
    await publishChange(transaction, [...importer.tags, ...eventTags]);
  }

  const { counts, additions } = plan;
  const invalidCount = invalidRows.length;
  const unchangedCount =
    file.rows.length - counts.createdCount - counts.updatedCount - invalidCount;
  return { isSaved, ...counts, unchangedCount, invalidCount, invalidRows, additions };
}

async function executePlan(
  transaction: Transaction,
  plan: ImportPlan,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<void> {
  const eventIds = [...plan.changedEventIds];
  // A later start time must not reopen the picks that the current one has locked.
  for (const eventId of await filterEventsWithPicks(transaction, eventIds)) {
    await recordPickLocks(transaction, eventId);
  }
  for (const [index, executeWrite] of plan.writes.entries()) {
    await reportProgress(index / plan.writes.length);
    await executeWrite(transaction);
  }
  // A bout that moved has brought its picks to another event.
  for (const eventId of await filterEventsWithPicks(transaction, eventIds)) {
    await recordPickLocks(transaction, eventId);
    await enqueueJob(transaction, 'scoreEvent', { eventId });
  }
  await reportProgress(1);
}

/** The returned function also yields to the event loop, so the process keeps serving requests. */
function createProgressReporter(
  phase: ImportProgress['phase'],
  { onProgress }: ImportRequest,
): (fraction: number) => Promise<void> {
  let reportedPercent: number | undefined;
  return async (fraction) => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent !== reportedPercent) await onProgress?.({ phase, percent });
    reportedPercent = percent;
    await setImmediate();
  };
}
