import { createValueError, InvalidRowError } from '../errors';
import type { CellParser } from '../import-row';

export function createTextParser(maxLength: number): CellParser<string> {
  return (text) => {
    if (text.length > maxLength) throw new InvalidRowError(`The limit is ${maxLength} characters.`);
    return text;
  };
}

/** The limits of the console's forms, so that staff can edit every imported record. */
export const parseShortText = createTextParser(100);
export const parseLongText = createTextParser(200);

export function parseExternalId(text: string): string {
  if (/^\d(?:[.,]\d+)?E\+\d+$/i.test(text)) {
    throw createValueError(
      text,
      'an id that a spreadsheet has not rounded (format the column as text)',
    );
  }
  // Data frame libraries write the whole numbers of a column with gaps as decimals.
  return text.replace(/^(\d+)\.0$/, '$1');
}
