import type { InvalidImportRow } from '@combat/contract/admin';
import { formatCount } from '@combat/domain';
import { isEqual } from 'es-toolkit';

import { InvalidFileError, InvalidRowError } from './errors';
import { describeHeaders, type ImportFile } from './files/import-file';
import { isBlankRow, normalizeCell, type SourceRow } from './files/source-row';
import { ImportRow } from './import-row';

const PROGRESS_INTERVAL_ROWS = 1000;
const MAX_EXCERPT_LENGTH = 200;

/** Rows with the same `key` describe one record. `field` is the field that the key comes from. */
export interface RowIdentity<Field> {
  field: Field;
  key: string;
}

/** Walks over a file's rows, and collects those that are invalid. */
export class ImportTable<Field extends string> {
  readonly invalidRows: InvalidImportRow[] = [];

  constructor(
    private readonly file: ImportFile,
    private readonly onProgress: (fraction: number) => Promise<void>,
  ) {}

  hasColumns(...fields: Field[]): boolean {
    return fields.every((field) => field in this.file.columnIndexes);
  }

  /** `alternativeFields`, when all of them have a column, take the place of `fields`. */
  requireColumns(fields: Field[], alternativeFields?: Field[]): void {
    const missingFields = fields.filter((field) => !this.hasColumns(field));
    if (missingFields.length === 0 || (alternativeFields && this.hasColumns(...alternativeFields)))
      return;
    const alternative = alternativeFields ? ` (or to ${alternativeFields.join(' and ')})` : '';
    throw new InvalidFileError(
      `A required column is missing. Map a column to ${missingFields.join(' and ')}${alternative}. ${describeHeaders(this.file.headers)}`,
    );
  }

  /** For a format that only the whole column reveals, such as the order of day and month. */
  getDistinctValues(field: Field): string[] {
    const index = this.file.columnIndexes[field];
    if (index === undefined) return [];
    return [...new Set(this.file.rows.map((row) => row.cells[index] ?? ''))].map(normalizeCell);
  }

  /** `visitRow` must not change anything before it has read all of the row's cells. */
  async visitRows(visitRow: (row: ImportRow<Field>) => void): Promise<void> {
    const { rows, columnIndexes } = this.file;
    for (const [index, source] of rows.entries()) {
      if (index % PROGRESS_INTERVAL_ROWS === 0) await this.onProgress(index / rows.length);
      try {
        this.assertCellCount(source.cells);
        visitRow(new ImportRow(source, columnIndexes));
      } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        this.invalidRows.push(this.describeInvalidRow(source, error));
      }
    }
    await this.onProgress(1);
  }

  /** Returns the valid rows. A repeated identity is dropped if its values are equal, and else invalid. */
  async parseRows<Parsed>(
    parseRow: (row: ImportRow<Field>) => Parsed | undefined,
    getIdentity: (parsed: Parsed) => RowIdentity<Field> | undefined,
  ): Promise<Parsed[]> {
    const rowsByIdentity = new Map<string | number, { line: number; parsed: Parsed }>();
    await this.visitRows((row) => {
      const { line } = row.source;
      const parsed = parseRow(row);
      if (parsed === undefined) return;
      const identity = getIdentity(parsed);
      const earlierRow = identity && rowsByIdentity.get(identity.key);
      if (!earlierRow) rowsByIdentity.set(identity?.key ?? line, { line, parsed });
      else if (!isEqual(earlierRow.parsed, parsed)) {
        row.reject(
          identity.field,
          `Line ${earlierRow.line} has the same ${identity.field} with other values. Give each record its own externalId.`,
        );
      }
    });
    return Array.from(rowsByIdentity.values(), ({ parsed }) => parsed);
  }

  /** A missing or extra delimiter would put the later values into the wrong fields. */
  private assertCellCount(cells: string[]): void {
    const columnCount = this.file.headers.length;
    if (columnCount > 0 && (cells.length < columnCount || !isBlankRow(cells.slice(columnCount)))) {
      throw new InvalidRowError(
        `The row has ${formatCount(cells.length, 'cell')}, but the header has ${columnCount}.`,
      );
    }
  }

  private describeInvalidRow(
    { line, cells }: SourceRow,
    { message, details }: InvalidRowError,
  ): InvalidImportRow {
    const { headers, columnIndexes } = this.file;
    const { field, sharedName } = details;
    const { externalId, ...readableColumnIndexes } = columnIndexes;
    return {
      line,
      field: field ?? null,
      column: headers[columnIndexes[field ?? ''] ?? -1] ?? field ?? null,
      cause: message,
      sharedName,
      excerpt: Object.values(readableColumnIndexes)
        .map((index) => normalizeCell(cells[index] ?? ''))
        .filter(Boolean)
        .join(' · ')
        .slice(0, MAX_EXCERPT_LENGTH),
    };
  }
}
