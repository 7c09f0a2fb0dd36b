import { listLocations } from '@combat/contract';
import { expect, test } from 'vitest';

import {
  formatCityLine,
  formatPostcodeLine,
  importFile,
} from '../../../../../test/support/factories/imports';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const LOCATION_LINES = [
  formatCityLine(1, ['Lisbon'], { countryCode: 'US', region: 'ME', lat: 44.03, lng: -70.1 }),
  formatCityLine(2, ['Lisbon', 'Lisboa', 'Лиссабон'], {
    countryCode: 'PT',
    region: '14',
    lat: 38.72,
    lng: -9.13,
    population: 500_000,
  }),
  formatCityLine(3, ['Lisburn'], { countryCode: 'GB', lat: 54.52, lng: -6.04, population: 70_000 }),
  formatCityLine(4, ['Łódź'], { countryCode: 'PL', lat: 51.77, lng: 19.47 }),
  formatCityLine(5, ['Windhoek'], { countryCode: 'NA', lat: -22.56, lng: 17.08 }),
  formatPostcodeLine('10115', 'Berlin', { countryCode: 'DE', lat: 52.5, lng: 13.25 }),
  formatPostcodeLine('10115', 'Mitte', { countryCode: 'DE', lat: 52.75, lng: 13.5 }),
  formatPostcodeLine('10115', 'New York', { countryCode: 'US', lat: 40.81, lng: -73.96 }),
  formatPostcodeLine('02134', 'Allston', { countryCode: 'US', lat: 42.35, lng: -71.13 }),
  formatPostcodeLine('M1', 'Manchester', { countryCode: 'GB', lat: 53.48, lng: -2.23 }),
  formatPostcodeLine('M11', 'Manchester', { countryCode: 'GB', lat: 53.48, lng: -2.18 }),
];

const server = await setUpTestServer();
await importFile(server, 'locations', LOCATION_LINES);
await importFile(server, 'venues', [
  'name,addressLine,postcode,lat,lng',
  'First Bar,Nowy Świat 1,00-029,52.23,21.02',
  'Berlin Bar,Torstraße 2,10115,52.53,13.39',
  'Manchester Bar,1 Dale Street,M1 2HF,53.481,-2.232',
]);

async function searchLocations(query: string) {
  return (await server.guest.call(listLocations, { query: { query } })).items;
}

test.each([
  ['LISBOA', ['Lisbon (Portugal)']],
  ['лиссабон', ['Lisbon (Portugal)']],
  ['lodz', ['Łódź (Poland)']],
  ['windhoek', ['Windhoek (Namibia)']],
  ['Lisbon', ['Lisbon (Portugal)', 'Lisbon (ME, United States)']],
  ['Lisbon, me', ['Lisbon (ME, United States)']],
  ['li', ['Lisbon (Portugal)', 'Lisburn (United Kingdom)', 'Lisbon (ME, United States)']],
  ['10115', ['10115 (Berlin, Germany)', '10115 (New York, United States)']],
  ['10115 berlin', ['10115 (Berlin, Germany)']],
  ['02134-1234', ['02134 (Allston, United States)']],
  ['m11ae', ['M1 (Manchester, United Kingdom)']],
  [' M11  3FF', ['M11 (Manchester, United Kingdom)']],
  ['m1 2hf', ['M1 2HF (1 Dale Street)']],
  ['00029', ['00-029 (Nowy Świat 1)']],
  ['Atlantis', []],
  [`%_\\'"`, []],
])('the query %s finds %j', async (query, expected) => {
  const locations = await searchLocations(query);

  expect(locations.map(({ name, area }) => `${name} (${area})`)).toEqual(expected);
});

test('a postcode with several places is at their median', async () => {
  expect(await searchLocations('10115, Germany')).toMatchObject([
    { countryCode: 'DE', lat: 52.625, lng: 13.375, isExactMatch: true },
  ]);
});

test('the next page continues the matches', async () => {
  const { nextCursor } = await server.guest.call(listLocations, {
    query: { query: 'li', limit: 2 },
  });

  const secondPage = await server.guest.call(listLocations, {
    query: { query: 'li', limit: 2, cursor: String(nextCursor) },
  });

  expect(secondPage).toMatchObject({ items: [{ countryCode: 'US' }], nextCursor: null });
});

test('the same file changes nothing, and a newer one renames a city', async () => {
  const location = { countryCode: 'KZ', lat: 51.18, lng: 71.45 };
  await importFile(server, 'locations', [formatCityLine(6, ['Oldtown'], location)]);

  const report = await importFile(server, 'locations', [
    ...LOCATION_LINES,
    formatCityLine(6, ['Newtown'], location),
  ]);

  expect(report).toMatchObject({ createdCount: 0, updatedCount: 1 });
  expect(await searchLocations('Oldtown')).toEqual([]);
  expect(await searchLocations('Newtown')).toHaveLength(1);
});

test('a file that is not from GeoNames is reported', async () => {
  const report = await importFile(server, 'locations', [
    'name,lat,lng',
    formatCityLine(7, ['Nowhere'], { countryCode: 'PT', lat: 91, lng: 0 }),
  ]);

  expect(report.invalidRows).toMatchObject([
    { cause: expect.stringContaining('GeoNames') },
    { column: 'latitude' },
  ]);
});
