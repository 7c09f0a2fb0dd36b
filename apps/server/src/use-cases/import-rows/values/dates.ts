import type { DateOrder } from '@combat/contract/admin';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { memoize } from 'es-toolkit';

import { createValueError, InvalidFileError } from '../errors';
import type { CellParser } from '../import-row';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

const TIME_PATTERN =
  /(?:T|,? (?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([AP]M)? ?(?:Z|UTC|GMT)?(?:([-+]\d\d):?(\d\d)?)?$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]* /i;
const YEAR_LAST_PATTERN = /^(\d\d?) (\d\d?) (?:\d\d|\d{4})$/;

/** date-fns formats for text whose separators are spaces. `yyyy` would also read "26" as the year 26. */
const YEAR_LAST_FORMATS = { dmy: ['d M yy', 'd M yyyy'], mdy: ['M d yy', 'M d yyyy'] };
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'MMMM do yy',
  'MMMM do yyyy',
  'do MMMM yy',
  'do MMMM yyyy',
  'yyyy MMMM do',
];

export interface ImportedDate {
  /** The calendar date as the file states it, as YYYY-MM-DD. */
  date: string;
  /** Null without a time of day. A time without an offset is in UTC. */
  instant: Date | null;
}

/** Without `dateOrder`, the column's values must show whether the day or the month comes first. */
export function createDateParser(
  field: string,
  columnValues: string[],
  dateOrder: DateOrder | null,
): CellParser<ImportedDate> {
  const yearLastFormats = YEAR_LAST_FORMATS[dateOrder ?? inferDateOrder(field, columnValues)];
  return memoize((text: string) => {
    const words = getDateWords(text);
    const date = parseCalendarDate(
      words,
      YEAR_LAST_PATTERN.test(words) ? yearLastFormats : UNAMBIGUOUS_FORMATS,
    );
    const instant = parseInstant(text, date ?? '');
    if (date === undefined || (instant && !isValid(instant))) {
      throw createValueError(
        text,
        'a date such as 2025-09-13, 13 Sep 2025 or 2025-09-13 21:00+02:00',
      );
    }
    return { date, instant };
  });
}

/** The date of `instant` in UTC, as YYYY-MM-DD. */
export function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

function getDateWords(text: string): string {
  return text
    .replace(TIME_PATTERN, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[-/., ]+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/\bsept\b/i, 'Sep')
    .trim();
}

function inferDateOrder(field: string, columnValues: string[]): DateOrder {
  const dates = columnValues.flatMap((text) => {
    const [, first, second] = YEAR_LAST_PATTERN.exec(getDateWords(text))?.map(Number) ?? [];
    return first && second && first !== second ? [{ text, first, second }] : [];
  });
  const dayFirstDate = dates.find(({ first, second }) => first > 12 && second <= 12);
  const monthFirstDate = dates.find(({ first, second }) => first <= 12 && second > 12);
  const ambiguousDate = dates.find(({ first, second }) => first <= 12 && second <= 12);
  const hint = 'Choose the date order (--date-order dmy or mdy).';
  if (dayFirstDate && monthFirstDate) {
    throw new InvalidFileError(
      `${field}: "${dayFirstDate.text}" starts with the day, but "${monthFirstDate.text}" with the month. ${hint}`,
    );
  }
  if (ambiguousDate && !dayFirstDate && !monthFirstDate) {
    throw new InvalidFileError(
      `${field}: Day and month are ambiguous in the whole file, as in "${ambiguousDate.text}". ${hint}`,
    );
  }
  return monthFirstDate ? 'mdy' : 'dmy';
}

function parseCalendarDate(words: string, formats: string[]): string | undefined {
  for (const format of formats) {
    const date = parse(words, format, new Date());
    if (date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR)
      return lightFormat(date, 'yyyy-MM-dd');
  }
  return undefined;
}

function parseInstant(text: string, date: string): Date | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, clockHours, minutes, seconds = '00', period, offsetHours = '+00', offsetMinutes = '00'] =
    match;
  const hours = period
    ? (Number(clockHours) % 12) + (/p/i.test(period) ? 12 : 0)
    : Number(clockHours);
  const time = `${String(hours).padStart(2, '0')}:${minutes}:${seconds}`;
  // Databases and spreadsheets export a date as midnight without a zone.
  if (time === '00:00:00' && !/(?:Z|UTC|GMT|[-+][\d:]+)$/i.test(match[0])) return null;
  return new Date(`${date}T${time}${offsetHours}:${offsetMinutes}`);
}
