import { formatCount } from '@combat/domain';

import { InvalidFileError } from '../errors';

/** A cell without a match is printable ASCII with single spaces between its words. */
const IRREGULAR_TEXT_PATTERN = /[^ -~]|^ | $| {2}/;

export interface SourceRow {
  /** The line of a text file on which the row starts, or the row number in a sheet. */
  line: number;
  cells: string[];
}

export function assertRowLimit(rowCount: number, maxRowCount: number): void {
  if (rowCount > maxRowCount) {
    throw new InvalidFileError(`The limit is ${formatCount(maxRowCount, 'row')}. Split the file.`);
  }
}

/** Composes accents, and removes invisible characters and extra white space. */
export function normalizeCell(cell: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(cell)) return cell;
  return cell
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => normalizeCell(cell) === '');
}
