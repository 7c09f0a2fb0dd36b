import { foldText } from '@combat/domain';
import { memoize } from 'es-toolkit';

import { InvalidRowError } from './errors';

export interface NamedRecord {
  id: string;
  externalId?: string | null;
  mergedExternalIds?: string[];
  name: string;
}

/** The key by which names match. A name without letters or digits is its own key. */
export function getNameKey(name: string): string {
  return foldText(name) || name;
}

/** Every id by which a file can refer to the record. */
export function listRecordIds({ id, externalId, mergedExternalIds = [] }: NamedRecord): string[] {
  return [id, externalId ?? id, ...mergedExternalIds];
}

/** Finds records by id, by external id, and by exact name after folding. */
export class RecordIndex<Stored extends NamedRecord> {
  private readonly recordsById = new Map<string, Stored>();
  private readonly recordsByName = new Map<string, Stored[]>();
  // A history repeats each name many times.
  private readonly getKey = memoize(getNameKey);

  constructor(
    records: Stored[],
    private readonly getNames: (record: Stored) => string[] = (record) => [record.name],
  ) {
    for (const record of records) this.add(record);
  }

  add(record: Stored): Stored {
    for (const id of listRecordIds(record)) this.recordsById.set(id, record);
    for (const key of new Set(this.getNames(record).map(getNameKey))) {
      const records = this.recordsByName.get(key) ?? [];
      records.push(record);
      this.recordsByName.set(key, records);
    }
    return record;
  }

  findById(id: string): Stored | undefined {
    return this.recordsById.get(id);
  }

  findByName(name: string): Stored[] {
    return this.recordsByName.get(this.getKey(name)) ?? [];
  }
}

export function createSharedNameError(
  name: string,
  pluralNoun: string,
  candidates: NamedRecord[],
  details?: InvalidRowError['details'],
): InvalidRowError {
  const ids = candidates.map(({ id, externalId }) => (externalId ? `${externalId} (${id})` : id));
  return new InvalidRowError(
    `"${name}" is the name of ${candidates.length} ${pluralNoun}. Use the id of one: ${ids.join(', ')}.`,
    details,
  );
}
