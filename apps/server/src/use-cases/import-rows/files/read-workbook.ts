import { formatCount } from '@combat/domain';
import { mapValues } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';

import { InvalidFileError } from '../errors';
import { assertRowLimit, isBlankRow, type SourceRow } from './source-row';

const MAX_UNPACKED_MEGABYTES = 50;
const MAX_CELL_COUNT = 10_000_000;

/** Deflate expands data about 1,000 times at most, so one chunk overshoots the limit by 4 MB at most. */
const ZIP_CHUNK_BYTES = 4096;

/** A cell with only a time is a date at the workbook's epoch, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** The `r` attribute of a cell or a row, such as "B7" or "7". */
const ADDRESS_PATTERN = /\br\s*=\s*["']([A-Z]*)([^"']*)/g;

/** A cell or row with only a format. LibreOffice writes such rows at the very end of a sheet. */
const EMPTY_ELEMENT_PATTERN =
  /<(?:c|row) r="[A-Z]*1?\d{1,6}"(?: [\w:]+="[\w.]*"){0,20}(?: ?\/>|><\/row>)/g;

/** Returns the rows that are not blank, for each sheet. */
export async function readWorkbook(
  content: Uint8Array,
  maxRowCount: number,
): Promise<SourceRow[][]> {
  try {
    const parts = mapValues(unpackXmlParts(content), (part) => {
      // Latin-1 maps each byte to one character and back.
      const xml = part.toString('latin1');
      assertSheetSize(xml, maxRowCount);
      // The reader would return a cell of the error type, such as #REF!, as empty.
      return Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1');
    });
    // read-excel-file has no limits, so it gets only the parts that passed those above.
    const sheets = await readXlsxFile(new Blob([zipSync(parts, { level: 0 })]));
    return sheets.map(({ data }) => convertRows(data));
  } catch (cause) {
    if (cause instanceof InvalidFileError) throw cause;
    throw new InvalidFileError(
      'The file is not a readable xlsx workbook. Save it as "CSV UTF-8" or as xlsx.',
      { cause },
    );
  }
}

/** Counts the bytes that are unpacked, because the sizes that an archive declares can be false. */
function unpackXmlParts(content: Uint8Array): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let byteCount = 0;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += ZIP_CHUNK_BYTES) {
    const endOffset = offset + ZIP_CHUNK_BYTES;
    archive.push(content.subarray(offset, endOffset), endOffset >= content.length);
    if (byteCount > MAX_UNPACKED_MEGABYTES * 1024 ** 2) {
      throw new InvalidFileError(
        `The limit for an unpacked workbook is ${MAX_UNPACKED_MEGABYTES} MB. Save it as "CSV UTF-8".`,
      );
    }
  }
  return parts;
}

/** The reader allocates the whole rectangle from A1 to the farthest row and column with content. */
function assertSheetSize(xml: string, maxRowCount: number): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', digits] of xml
    .replace(EMPTY_ELEMENT_PATTERN, '')
    .matchAll(ADDRESS_PATTERN)) {
    const columnNumber = [...letters].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rowCount = Math.max(rowCount, Number(digits) || 0);
    columnCount = Math.max(columnCount, columnNumber);
  }
  assertRowLimit(rowCount, maxRowCount);
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw new InvalidFileError(
      `The limit for a sheet is ${formatCount(MAX_CELL_COUNT, 'cell')}. Delete its unused rows and columns.`,
    );
  }
}

function convertRows(data: SheetData): SourceRow[] {
  return data
    .map((values, index) => ({ line: index + 1, cells: values.map(formatCell) }))
    .filter((row) => !isBlankRow(row.cells));
}

function formatCell(value: SheetData[number][number]): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // A workbook stores fractions of a day, which can fall a millisecond short of the second.
  const timestamp = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString();
  const [date = '', time = ''] = timestamp.split(/[T.]/);
  if (value.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}
