import { createValueError } from '../errors';
import type { CellParser } from '../import-row';

const CM_PER_UNIT = { cm: 1, m: 100, in: 2.54, ft: 30.48 };
const MIN_BODY_LENGTH_CM = 100;
const MAX_BODY_LENGTH_CM = 260;

/** Accepts "3.0", which tools write for a column with gaps, but not the ambiguous "3.000". */
export function createIntegerParser(min: number, max: number): CellParser<number> {
  return (text) => {
    const value = Number(/^\+?\d+(?:\.00?|(?:\.\d+)?E\+\d+)?$/i.exec(text.replace(',', '.'))?.[0]);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw createValueError(text, `a whole number from ${min} to ${max}`);
  };
}

function createCoordinateParser(
  maxDegrees: number,
  [positive, negative]: [string, string],
): CellParser<number> {
  const pattern = new RegExp(
    `^([-−+]?)(\\d*[.,]?\\d+(?:E[-+]?\\d+)?) ?°? ?([${positive}${negative}]?)$`,
  );
  return (text) => {
    const [, sign, digits, hemisphere] = pattern.exec(text.toUpperCase()) ?? [];
    const degrees = Number(digits?.replace(',', '.'));
    if (!(degrees <= maxDegrees) || (sign && hemisphere)) {
      throw createValueError(text, `decimal degrees from -${maxDegrees} to ${maxDegrees}`);
    }
    // Subtraction, because negating 0 gives -0, which differs from the stored 0.
    return sign === '-' || sign === '−' || hemisphere === negative ? 0 - degrees : degrees;
  };
}

export const parseLatitude = createCoordinateParser(90, ['N', 'S']);
export const parseLongitude = createCoordinateParser(180, ['E', 'W']);

/** Reads a height or a reach, and returns whole centimetres. */
export function parseBodyLength(text: string): number {
  const lengthCm = listPossibleLengthsCm(text).find(
    (value) => value >= MIN_BODY_LENGTH_CM && value <= MAX_BODY_LENGTH_CM,
  );
  if (lengthCm !== undefined) return Math.round(lengthCm);
  throw createValueError(
    text,
    `a length from ${MIN_BODY_LENGTH_CM} to ${MAX_BODY_LENGTH_CM} cm, such as 180 cm, 1.80 m, 5' 11" or 71"`,
  );
}

function listPossibleLengthsCm(text: string): number[] {
  const length = text
    .toLowerCase()
    .replace(/ ?\(.*\)$/, '')
    .replace(/ ?½/, '.5')
    .replace(',', '.')
    .replace(/["”“″]|['’′]{2}|in(?:ch(?:es)?|\.)/, 'in')
    .replace(/['’‘′]|f(?:ee|oo)?t\.?/, 'ft');

  const [, feet, inches = 0] = /^(\d) ?(?:ft|-) ?(?:(\d+(?:\.\d+)?) ?(?:in)?)?$/.exec(length) ?? [];
  if (feet !== undefined && Number(inches) < 12) {
    return [Number(feet) * CM_PER_UNIT.ft + Number(inches) * CM_PER_UNIT.in];
  }
  // A number without a unit is a human length in only one of these.
  const [, amount, statedUnit] = /^(\d+(?:\.\d+)?) ?(cm|m|in)?$/.exec(length) ?? [];
  return (['cm', 'm', 'in'] as const)
    .filter((unit) => unit === (statedUnit ?? unit))
    .map((unit) => Number(amount) * CM_PER_UNIT[unit]);
}
