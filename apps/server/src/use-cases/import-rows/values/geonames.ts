import { uniq } from 'es-toolkit';

import { getLocationKey, type StoredLocation } from '../../../modules/locations';
import { attributeErrors, createValueError, InvalidRowError } from '../errors';
import type { CellParser } from '../import-row';
import { createIntegerParser, parseLatitude, parseLongitude } from './numbers';
import { parseLongText } from './text';

const CITY_COLUMN_COUNT = 19;
const POSTCODE_COLUMN_COUNT = 12;

export const POPULATION_COLUMN_INDEX = 14;

const parseInteger = createIntegerParser(0, 2 ** 31 - 1);

/** Reads a row of a city file or of a postcode file, as GeoNames' readme files define them. */
export function parseGeoNamesRow(cells: string[]): StoredLocation {
  // `ImportRow` would take "NA", which is Namibia, for an unknown value.
  function readCell<Value>(index: number, field: string, parseCell: CellParser<Value>): Value {
    return attributeErrors(field, () => parseCell(cells[index]?.trim() ?? ''));
  }

  if (cells.length === CITY_COLUMN_COUNT) {
    const name = readCell(1, 'name', parseName);
    const [, , asciiName = '', alternateNames = ''] = cells;
    return {
      id: String(readCell(0, 'geonameid', parseInteger)),
      name,
      // The code of a state is readable where it is an abbreviation, and is a number elsewhere.
      region: /^[A-Z]{2}$/.exec(cells[10] ?? '')?.[0] ?? null,
      countryCode: readCell(8, 'country code', parseCountryCode),
      lat: readCell(4, 'latitude', parseLatitude),
      lng: readCell(5, 'longitude', parseLongitude),
      population: readCell(POPULATION_COLUMN_INDEX, 'population', (text) =>
        parseInteger(text || '0'),
      ),
      searchKeys: uniq([name, asciiName, ...alternateNames.split(',')].map(getLocationKey)).filter(
        Boolean,
      ),
    };
  }
  if (cells.length === POSTCODE_COLUMN_COUNT) {
    const countryCode = readCell(0, 'country code', parseCountryCode);
    const postcode = readCell(1, 'postal code', parseName);
    const key = getLocationKey(postcode);
    return {
      id: `${countryCode}-${key}`,
      name: postcode,
      region: readCell(2, 'place name', parseLongText) || null,
      countryCode,
      lat: readCell(9, 'latitude', parseLatitude),
      lng: readCell(10, 'longitude', parseLongitude),
      population: 0,
      searchKeys: [key],
    };
  }
  throw new InvalidRowError(
    `Expected the ${CITY_COLUMN_COUNT} tab-separated columns of a GeoNames city file or the ${POSTCODE_COLUMN_COUNT} of a postcode file, found ${cells.length}.`,
  );
}

function parseName(text: string): string {
  if (text === '') throw new InvalidRowError('A value is required.');
  return parseLongText(text);
}

function parseCountryCode(text: string): string {
  if (!/^[A-Z]{2}$/.test(text)) throw createValueError(text, 'a two-letter country code');
  return text;
}
