import { attributeErrors, InvalidRowError } from './errors';
import { normalizeCell, type SourceRow } from './files/source-row';

const MAX_CELL_LENGTH = 500;

/** Case matters: "Na" is a family name. */
const UNKNOWN_VALUE_PATTERN = /^(?:[-–—]*|NA|na|#?[Nn]\/[Aa]|NULL|null)$/;

/** Control characters, the mark of an earlier decoding failure, and spreadsheet error values. */
const CORRUPT_TEXT_PATTERN =
  /[\p{Cc}\p{Surrogate}\uFFFD]|^#(?:REF!|VALUE!|NAME\?|DIV\/0!|NUM!|#+)$/u;

/** Receives normalized text that is not empty, and throws an `InvalidRowError` to refuse it. */
export type CellParser<Value> = (text: string) => Value;

/** Reads the cells of one row by field. */
export class ImportRow<Field extends string> {
  constructor(
    readonly source: SourceRow,
    private readonly columnIndexes: Record<string, number>,
  ) {}

  /** Returns undefined for a field without a column, and null for an unknown value. */
  read<Value>(field: Field, parseCell: CellParser<Value>): Value | null | undefined {
    const index = this.columnIndexes[field];
    if (index === undefined) return undefined;
    const text = normalizeCell(this.source.cells[index] ?? '');
    if (UNKNOWN_VALUE_PATTERN.test(text)) return null;
    if (text.length > MAX_CELL_LENGTH)
      this.reject(field, `The limit for a cell is ${MAX_CELL_LENGTH} characters.`);
    if (CORRUPT_TEXT_PATTERN.test(text))
      this.reject(field, `The text ${JSON.stringify(text)} is damaged. Type it again.`);
    return attributeErrors(field, () => parseCell(text));
  }

  readRequired<Value>(field: Field, parseCell: CellParser<Value>): Value {
    return this.read(field, parseCell) ?? this.reject(field, 'A value is required.');
  }

  reject(field: Field, cause: string): never {
    throw new InvalidRowError(cause, { field });
  }
}
