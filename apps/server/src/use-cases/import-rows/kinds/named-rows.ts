import { countBy } from 'es-toolkit';

import type { ImportPlan } from '../import-plan';
import type { RowIdentity } from '../import-table';
import { getNameKey, type NamedRecord, type RecordIndex } from '../record-index';

/** A parsed row of fighters, events or venues. */
export interface NamedRow<Stored> {
  /** An empty cell is undefined here, so that it never removes a stored external id. */
  externalId: string | undefined;
  /** What `RecordIndex.findByName` takes. */
  name: string;
  /** The record that the row identifies, whatever the other rows contain. */
  storedRecord: Stored | undefined;
  values: Partial<Stored>;
}

/** `qualifier` distinguishes new records that have one name and no external id. */
export function getRowIdentity(
  { storedRecord, externalId, name }: NamedRow<NamedRecord>,
  qualifier = '',
): RowIdentity<'externalId' | 'name'> {
  const field = externalId === undefined ? 'name' : 'externalId';
  return {
    field,
    key: storedRecord?.id ?? `${field}:${externalId ?? getNameKey(name) + qualifier}`,
  };
}

/** Builds the record of each row, counts the outcomes, and returns the records that must be saved. */
export function listChangedRecords<Stored extends NamedRecord, Row extends NamedRow<Stored>>(
  plan: ImportPlan,
  index: RecordIndex<Stored>,
  rows: Row[],
  buildRecord: (row: Row) => Stored,
): Stored[] {
  return matchRemainingRows(index, rows).flatMap((row) => {
    const record = buildRecord(row);
    if (row.externalId !== undefined && row.externalId !== record.id)
      record.externalId = row.externalId;
    return plan.countChange(row.storedRecord, record) ? [record] : [];
  });
}

/**
 * Matches by name the rows that identify no record, such as one that brings the external id of a
 * fighter whom a bout import created. The name must be unique in the file and in the database.
 */
function matchRemainingRows<Stored extends NamedRecord, Row extends NamedRow<Stored>>(
  index: RecordIndex<Stored>,
  rows: Row[],
): Row[] {
  const findRecord = (row: Row): Stored | undefined =>
    row.storedRecord ?? findUniqueNameMatch(index, row);
  const rowCounts = countBy(rows, (row) => findRecord(row)?.id ?? '');
  return rows.map((row) => {
    const storedRecord = findRecord(row);
    return storedRecord && rowCounts[storedRecord.id] === 1 ? { ...row, storedRecord } : row;
  });
}

/** Returns the only record with the name, unless it has another external id. */
export function findUniqueNameMatch<Stored extends NamedRecord>(
  index: RecordIndex<Stored>,
  { name, externalId }: Pick<NamedRow<Stored>, 'name' | 'externalId'>,
): Stored | undefined {
  const [record, otherRecord] = index.findByName(name);
  return otherRecord || (externalId && record?.externalId) ? undefined : record;
}
