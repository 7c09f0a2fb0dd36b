import type { Coordinates, NamedLocation } from '@combat/contract';
import { foldText } from '@combat/domain';
import { memoize, once, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../database/connection';
import { getLocationKey, listPostcodePrefixes } from './location-keys';

/** Sorts after every key that starts with the same text. */
const LAST_CHARACTER = '\u{10FFFF}';

/** Points this close, about 50 km, are in the same area for the purpose of a venue search. */
const SAME_AREA_DEGREES = 0.5;

const getCountryNames = once(() => new Intl.DisplayNames('en', { type: 'region' }));
const getCountryName = memoize((countryCode: string) => getCountryNames().of(countryCode));

interface Match extends Omit<NamedLocation, 'area'> {
  region: string | null;
  searchKey: string;
}

/**
 * Returns exact matches by population, then names that start with the query. Text after a comma,
 * as in "Paris, TX" or "London, Canada", keeps the matches in that area if there are any.
 */
export async function searchLocations(database: Database, query: string): Promise<NamedLocation[]> {
  const [name = '', ...areaNames] = query.split(',');
  const key = getLocationKey(name);
  if (key === '') return [];
  const matches = uniqBy(await selectMatches(database, key), ({ id }) => id);
  const lastSpaceIndex = name.lastIndexOf(' ');
  if (matches.length === 0 && areaNames.length === 0 && lastSpaceIndex > 0) {
    // "Paris TX" and "10115 Berlin" name their area without a comma.
    return searchLocations(
      database,
      `${name.slice(0, lastSpaceIndex)},${name.slice(lastSpaceIndex)}`,
    );
  }
  const locations = matches
    .filter((match, index) => !isRedundantPostcode(match, matches.slice(0, index)))
    .map(({ region, searchKey, ...location }) => ({
      ...location,
      area: [region, location.countryCode && getCountryName(location.countryCode)]
        .filter(Boolean)
        .join(', '),
    }));
  return areaNames.reduce(filterByArea, locations);
}

export function isSameArea(left: Coordinates, right: Coordinates): boolean {
  return Math.hypot(left.lat - right.lat, left.lng - right.lng) < SAME_AREA_DEGREES;
}

/** Each branch reads a bounded number of index entries, whatever the size of the tables. */
async function selectMatches(database: Database, key: string): Promise<Match[]> {
  const exactKeys = [key, ...listPostcodePrefixes(key)];
  const upperBound = key + LAST_CHARACTER;
  const { rows } = await sql<Match>`
    with matched_keys as (
      (
        select *, true as is_exact_match from location_keys
        where prominence = any('{0,1,2,3,4,5,6,7}') and search_key = any(${exactKeys})
        limit 300
      )
      union all
      (
        select completions.*, false
        from generate_series(0, 7) as levels (prominence), lateral (
          select * from location_keys
          where prominence = levels.prominence and search_key > ${key} and search_key < ${upperBound}
          order by search_key limit 10
        ) as completions
        order by completions.prominence desc, search_key limit 20
      )
    )
    select id, name, region, country_code, lat, lng, search_key, is_exact_match
    from (
      select id, name, region, country_code, lat, lng, search_key, is_exact_match, prominence, population
      from matched_keys, lateral (select * from locations where id = location_id limit 1) as location
      union all
      (
        select
          id::text, postcode, coalesce(city, address_line), null, lat, lng, postcode_key,
          postcode_key = ${key}, 0, -1
        from venues where postcode_key >= ${key} and postcode_key < ${upperBound}
        order by postcode_key limit 20
      )
    ) as matches
    order by
      is_exact_match desc,
      case when is_exact_match then length(search_key) else prominence end desc,
      population desc, search_key, id
  `.execute(database);
  return rows;
}

/** Venues repeat postcodes, and a full postcode makes the prefix that contains it superfluous. */
function isRedundantPostcode(match: Match, precedingMatches: Match[]): boolean {
  return (
    /\d/.test(match.searchKey) &&
    precedingMatches.some(
      (other) =>
        (other.searchKey === match.searchKey || match.isExactMatch) && isSameArea(other, match),
    )
  );
}

function filterByArea(locations: NamedLocation[], areaName: string): NamedLocation[] {
  const words = ` ${foldText(areaName)}`;
  const locationsInArea = locations.filter(({ area, countryCode }) =>
    ` ${foldText(`${area} ${countryCode ?? ''}`)}`.includes(words),
  );
  return locationsInArea.length > 0 ? locationsInArea : locations;
}
