import type { CacheTag } from '@combat/contract';
import type { ImportField, ImportKind, ImportOptions, ImportReport } from '@combat/contract/admin';
import { chunk, isEqual, isUndefined, omitBy } from 'es-toolkit';

import type { Transaction } from '../../database/connection';
import type { DB } from '../../database/generated-types';
import type { ImportTable } from './import-table';

const DEFAULT_BATCH_SIZE = 2500;

/** Everything that an import would change. Nothing is written while the plan is built. */
export class ImportPlan {
  readonly counts = { createdCount: 0, updatedCount: 0, removedCount: 0 };
  readonly additions: ImportReport['additions'] = [];
  /** In the order of execution. */
  readonly writes: ((transaction: Transaction) => Promise<void>)[] = [];
  /** Stored events whose time, card or results change. */
  readonly changedEventIds = new Set<string>();

  /** Counts the outcome of one row of the file, and returns whether `record` must be saved. */
  countChange<Stored>(storedRecord: Stored | undefined, record: Stored): boolean {
    if (storedRecord === undefined) this.counts.createdCount++;
    else if (isEqual(storedRecord, record)) return false;
    else this.counts.updatedCount++;
    return true;
  }

  addWrites<Item>(
    items: Item[],
    saveBatch: (transaction: Transaction, batch: Item[]) => Promise<void>,
    batchSize = DEFAULT_BATCH_SIZE,
  ): void {
    for (const batch of chunk(items, batchSize)) {
      this.writes.push((transaction) => saveBatch(transaction, batch));
    }
  }

  /** Saves, and lists in the report, records that exist only because a row names them. */
  addNamedRecords<Named extends { name: string }>(
    kind: ImportReport['additions'][number]['kind'],
    records: Named[],
    saveBatch: (transaction: Transaction, batch: Named[]) => Promise<void>,
  ): void {
    if (records.length > 0) this.additions.push({ kind, names: records.map(({ name }) => name) });
    this.addWrites(records, saveBatch);
  }
}

export interface ImportContext<Kind extends ImportKind> {
  transaction: Transaction;
  table: ImportTable<ImportField<Kind>>;
  options: Omit<ImportOptions, 'columns'>;
  plan: ImportPlan;
}

export interface Importer<Kind extends ImportKind> {
  buildPlan(context: ImportContext<Kind>): Promise<void>;
  /** The tables that can grow, whose planner statistics are refreshed. */
  tables: (keyof DB)[];
  tags: CacheTag[];
}

/** An undefined value, which is that of a field without a column, keeps the record's. */
export function applyValues<Stored extends object>(
  record: Stored,
  values: NoInfer<Partial<Stored>>,
): Stored {
  return { ...record, ...omitBy(values, isUndefined) };
}
