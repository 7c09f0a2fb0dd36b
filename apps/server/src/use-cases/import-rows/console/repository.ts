import { ApiError } from '@combat/contract';
import { type FileImport, fileImportSchema } from '@combat/contract/admin';
import { addMs, DAY_MS } from '@combat/domain';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../../database/connection';
import { createNotFoundError } from '../../../http/errors';

const RETENTION_MS = 2 * DAY_MS;

const IMPORT_COLUMNS = fileImportSchema.keyof().options;

/** Identifies one preview or application of an import. */
export interface ImportRevision {
  importId: string;
  revision: number;
}

type ImportState = Partial<Omit<FileImport, 'id' | 'kind' | 'fileName'>>;

export async function createImport(
  transaction: Transaction,
  file: Pick<FileImport, 'kind' | 'fileName'> & { content: Buffer },
): Promise<ImportRevision> {
  return transaction
    .insertInto('imports')
    .values({ ...file, options: {}, status: 'previewing', createdAt: new Date() })
    .returning(['id as importId', 'revision'])
    .executeTakeFirstOrThrow();
}

export async function getImport(database: Database, importId: string): Promise<FileImport> {
  const row = await database
    .selectFrom('imports')
    .select(IMPORT_COLUMNS)
    .where('id', '=', importId)
    .executeTakeFirstOrThrow(() => createNotFoundError('import'));
  return fileImportSchema.parse(row);
}

/** Returns undefined when the revision is finished, or a later one has replaced it. */
export async function findPendingContent(
  database: Database,
  { importId, revision }: ImportRevision,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('imports')
    .select('content')
    .where('id', '=', importId)
    .where('revision', '=', revision)
    .where('status', 'in', ['previewing', 'applying'])
    .executeTakeFirst();
  return row?.content;
}

export async function startRevision(
  transaction: Transaction,
  importId: string,
  allowedStatuses: FileImport['status'][],
  state: ImportState,
): Promise<ImportRevision> {
  const importRevision = await transaction
    .updateTable('imports')
    .set({ ...state, progress: null, errorMessage: null, revision: sql`revision + 1` })
    .where('id', '=', importId)
    .where('status', 'in', allowedStatuses)
    .returning(['id as importId', 'revision'])
    .executeTakeFirst();
  if (importRevision) return importRevision;
  const { status } = await getImport(transaction, importId);
  throw new ApiError(
    409,
    'invalid_state',
    `This is not possible while the import's status is "${status}".`,
  );
}

export async function saveImportState(
  database: Database,
  { importId, revision }: ImportRevision,
  state: ImportState,
): Promise<void> {
  await database
    .updateTable('imports')
    .set(state)
    .where('id', '=', importId)
    .where('revision', '=', revision)
    .execute();
}

export async function deleteExpiredImports(database: Database): Promise<void> {
  await database
    .deleteFrom('imports')
    .where('createdAt', '<', addMs(Date.now(), -RETENTION_MS))
    .execute();
}
