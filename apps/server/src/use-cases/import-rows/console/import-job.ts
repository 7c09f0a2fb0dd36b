import { IMPORT_UPLOAD, type ImportReport } from '@combat/contract/admin';

import type { Database, Transaction } from '../../../database/connection';
import { enqueueJob } from '../../../jobs/enqueue-job';
import type { JobPayloads } from '../../../jobs/job-payloads';
import { InvalidFileError } from '../errors';
import { getLayout, readImportFile } from '../files/import-file';
import { importRows } from '../import-rows';
import { findPendingContent, getImport, saveImportState } from './repository';

const MAX_LISTED_ROW_COUNT = 500;

export function enqueueImport(
  transaction: Transaction,
  payload: JobPayloads['runImport'],
): Promise<void> {
  // One queue bounds the memory, and lets the job use a second connection for its progress.
  return enqueueJob(transaction, 'runImport', payload, {
    queueName: 'imports',
    jobKey: `import:${payload.importId}`,
    maxAttempts: 3,
  });
}

export async function runImportJob(
  database: Database,
  payload: JobPayloads['runImport'],
  isLastAttempt: boolean,
): Promise<void> {
  const content = await findPendingContent(database, payload);
  if (!content) return;
  const { kind, options } = await getImport(database, payload.importId);
  try {
    const file = await readImportFile(content, {
      kind,
      columns: options.columns,
      maxRowCount: IMPORT_UPLOAD.maxRowCount,
    });
    await saveImportState(database, payload, { layout: getLayout(file) });
    const report = await importRows(database, file, {
      ...options,
      ...payload,
      onProgress: (progress) => saveImportState(database, payload, { progress }),
    });
    await saveImportState(database, payload, {
      status: report.isSaved ? 'applied' : 'previewed',
      report: truncateReport(report),
    });
  } catch (error) {
    const isFileInvalid = error instanceof InvalidFileError;
    if (isFileInvalid || isLastAttempt) {
      const errorMessage = isFileInvalid
        ? error.message
        : 'The server could not finish the import. Try again.';
      await saveImportState(database, payload, { status: 'failed', report: null, errorMessage });
    }
    if (!isFileInvalid) throw error;
  }
}

function truncateReport(report: ImportReport): ImportReport {
  return { ...report, invalidRows: report.invalidRows.slice(0, MAX_LISTED_ROW_COUNT) };
}
