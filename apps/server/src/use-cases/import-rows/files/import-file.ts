import {
  IMPORT_FIELDS,
  type ImportKind,
  type ImportLayout,
  type ImportOptions,
} from '@combat/contract/admin';
import { dropRightWhile, isEqual, maxBy } from 'es-toolkit';

import { InvalidFileError } from '../errors';
import { decodeText, parseCsv } from './read-text';
import { assertRowLimit, isBlankRow, normalizeCell, type SourceRow } from './source-row';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const MAX_HEADER_ROW_INDEX = 30;
const SAMPLE_ROW_COUNT = 5;
const EMPTY_FILE_MESSAGE = 'The file is empty.';

/** In a header's score, one known name outweighs any number of other cells. */
const KNOWN_HEADER_SCORE = 100_000;

type ColumnMapping = ImportOptions['columns'];

/** A file's data rows, and the column of each field. */
export interface ImportFile extends Omit<ImportLayout, 'sampleRows'> {
  kind: ImportKind;
  rows: SourceRow[];
}

interface ReadOptions {
  kind: ImportKind;
  columns: ColumnMapping;
  maxRowCount: number;
}

/** Reads CSV or xlsx. The header is the row, on any sheet, that names the most fields. */
export async function readImportFile(
  content: Buffer,
  { kind, columns, maxRowCount }: ReadOptions,
): Promise<ImportFile> {
  const fields: readonly string[] = IMPORT_FIELDS[kind];
  const unknownField = Object.keys(columns).find((field) => !fields.includes(field));
  if (unknownField !== undefined) {
    throw new InvalidFileError(
      `"${unknownField}" is not a field of ${kind}. The fields are: ${fields.join(', ') || 'none'}.`,
    );
  }
  if (kind === 'locations') {
    return {
      kind,
      headers: [],
      columnIndexes: {},
      rows: splitTabbedLines(decodeText(content), maxRowCount),
    };
  }

  const scoreHeader = createHeaderScorer(fields.map((field) => columns[field] ?? field));
  const sheets = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
    ? await (await import('./read-workbook')).readWorkbook(content, maxRowCount)
    : [parseCsv(decodeText(content), maxRowCount, scoreHeader)];
  const candidates = sheets.flatMap((rows) =>
    rows.slice(0, MAX_HEADER_ROW_INDEX).map(({ cells }, index) => ({ rows, cells, index })),
  );
  const header = maxBy(candidates, ({ cells }) => scoreHeader(cells));
  if (!header) throw new InvalidFileError(EMPTY_FILE_MESSAGE);

  const headers = dropRightWhile(header.cells.map(normalizeCell), (name) => name === '');
  return {
    kind,
    headers,
    columnIndexes: findColumnIndexes(headers, fields, columns),
    // Joined files and paged reports repeat the header.
    rows: header.rows
      .slice(header.index + 1)
      .filter(({ cells }) => cells[0] !== header.cells[0] || !isEqual(cells, header.cells)),
  };
}

export function getLayout({ headers, columnIndexes, rows }: ImportFile): ImportLayout {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).map(({ line, cells }) => ({
    line,
    cells: cells.slice(0, headers.length).map((cell) => cell.slice(0, 200)),
  }));
  return { headers, columnIndexes, sampleRows };
}

/** GeoNames files have no quoting: a quotation mark in them is text. */
function splitTabbedLines(text: string, maxRowCount: number): SourceRow[] {
  if (text.trim() === '') throw new InvalidFileError(EMPTY_FILE_MESSAGE);
  const lines = text.split(/\r\n?|\n/, maxRowCount + 1);
  assertRowLimit(lines.length, maxRowCount);
  return lines
    .map((line, index) => ({ line: index + 1, cells: line.split('\t') }))
    .filter((row) => !isBlankRow(row.cells));
}

function getHeaderKey(header: string): string {
  return normalizeCell(header).toLowerCase().replace(/[ _-]/g, '');
}

function createHeaderScorer(expectedHeaders: string[]): (cells: string[]) => number {
  const expectedKeys = new Set(expectedHeaders.map(getHeaderKey));
  return (cells) => {
    const keys = [...new Set(cells.map(getHeaderKey))].filter(Boolean);
    return keys.filter((key) => expectedKeys.has(key)).length * KNOWN_HEADER_SCORE + keys.length;
  };
}

function findColumnIndexes(
  headers: string[],
  fields: readonly string[],
  columns: ColumnMapping,
): Record<string, number> {
  const columnIndexes: Record<string, number> = {};
  const headerKeys = headers.map(getHeaderKey);
  for (const field of fields) {
    const mappedHeader = columns[field];
    if (mappedHeader === null) continue;
    const key = getHeaderKey(mappedHeader ?? field);
    const index = headerKeys.indexOf(key);
    if (index !== headerKeys.lastIndexOf(key)) {
      throw new InvalidFileError(
        `${field}: Several columns are named "${headers[index]}". Rename all but one.`,
      );
    }
    if (index >= 0) columnIndexes[field] = index;
    else if (mappedHeader !== undefined) {
      throw new InvalidFileError(
        `${field}: There is no column "${mappedHeader}". ${describeHeaders(headers)}`,
      );
    }
  }
  return columnIndexes;
}

export function describeHeaders(headers: string[]): string {
  return `The file's columns are: ${headers
    .map((header) => JSON.stringify(header))
    .join(', ')
    .slice(0, 1000)}.`;
}
