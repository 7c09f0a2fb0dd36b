import { formatCount } from '@combat/domain';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { InvalidFileError } from '../errors';
import { assertRowLimit, isBlankRow, type SourceRow } from './source-row';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_384;

/** The width of an Excel sheet. */
const MAX_COLUMN_COUNT = 16_384;

const UNSUPPORTED_TYPE_MESSAGE =
  'The file is neither UTF-8 text nor an xlsx workbook. Save it as "CSV UTF-8" or as xlsx.';

export function decodeText(content: Uint8Array): string {
  // NUL is valid UTF-8, but no text file has it and PostgreSQL cannot store it.
  if (content.includes(0)) throw new InvalidFileError(UNSUPPORTED_TYPE_MESSAGE);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new InvalidFileError(UNSUPPORTED_TYPE_MESSAGE);
  }
}

/**
 * Returns the rows that are not blank. The delimiter is the one that gives the best header, since
 * title rows and decimal commas mislead a guess from cell counts.
 */
export function parseCsv(
  text: string,
  maxRowCount: number,
  scoreHeader: (cells: string[]) => number,
): SourceRow[] {
  const csv = text.replace(/\r\n?/g, '\n');
  const sample = csv.slice(0, DELIMITER_SAMPLE_LENGTH);
  const rows: SourceRow[] = [];
  let line = 1;
  Papa.parse<string[]>(csv, {
    newline: '\n',
    delimiter: maxBy(DELIMITERS, (delimiter) =>
      Math.max(...Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data.map(scoreHeader)),
    ),
    // The fast mode splits the whole text into lines before the row limit can apply.
    fastMode: false,
    step({ data: cells, errors }) {
      if (errors.length > 0) {
        throw new InvalidFileError(
          `A quoted cell on line ${line} is not closed properly. Write a quotation mark inside a quoted cell twice.`,
        );
      }
      if (cells.length > MAX_COLUMN_COUNT) {
        throw new InvalidFileError(
          `Line ${line} exceeds the limit of ${formatCount(MAX_COLUMN_COUNT, 'column')}.`,
        );
      }
      assertRowLimit(line, maxRowCount);
      // The copy has no spare capacity, which is most of a short array's memory.
      if (!isBlankRow(cells)) rows.push({ line, cells: cells.slice() });
      line += cells.join('').split('\n').length;
    },
  });
  return rows;
}
