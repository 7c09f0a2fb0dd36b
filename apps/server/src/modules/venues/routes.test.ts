import { getVenue, listVenues } from '@combat/contract';
import { expect, test } from 'vitest';

import { createEventWithCard } from '../../../../../test/support/factories/events';
import {
  formatCityLine,
  formatPostcodeLine,
  importFile,
} from '../../../../../test/support/factories/imports';
import { setUpTestServer } from '../../../../../test/support/server-fixture';

const HEADER = 'name,addressLine,lat,lng';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });
await importFile(server, 'locations', [
  formatCityLine(1, ['Berlin'], {
    countryCode: 'DE',
    lat: 52.52,
    lng: 13.41,
    population: 3_000_000,
  }),
  formatCityLine(2, ['Berlin'], { countryCode: 'US', region: 'NH', lat: 44.47, lng: -71.19 }),
  formatPostcodeLine('10115', 'Berlin', { countryCode: 'DE', lat: 52.53, lng: 13.38 }),
  formatPostcodeLine('10115', 'New York', { countryCode: 'US', lat: 40.81, lng: -73.96 }),
  formatPostcodeLine('SW1A', 'London', { countryCode: 'GB', lat: 51.5, lng: -0.14 }),
]);

async function postVenue(values: object) {
  const response = await server.fetch('/v1/admin/venues', {
    token: editor.token,
    json: { name: 'Test Bar', addressLine: '1 High Street', ...values },
  });
  return (await response.json()) as { id: string };
}

test('venues within the radius are listed by distance, also across the 180th meridian', async () => {
  await importFile(server, 'venues', [
    HEADER,
    'West Bar,1 Reef Road,0,179.5',
    'East Bar,2 Reef Road,0,-179.9',
    'Far Bar,3 Reef Road,1,179.9',
  ]);

  const nearPage = await server.guest.call(listVenues, { query: { lat: 0, lng: 179.9 } });
  const widePage = await server.guest.call(listVenues, {
    query: { lat: 0, lng: 179.9, radiusKm: 150 },
  });

  expect(nearPage.items).toMatchObject([
    { name: 'East Bar', distanceKm: expect.closeTo(22.24, 1) },
    { name: 'West Bar', distanceKm: expect.closeTo(44.48, 1) },
  ]);
  expect(widePage.items.map((venue) => venue.name)).toEqual(['East Bar', 'West Bar', 'Far Bar']);
});

test('paging returns each branch of a chain once, although they share a name and a position', async () => {
  const addresses = Array.from({ length: 7 }, (_, index) => `Unit ${index}`);
  const lines = [HEADER, ...addresses.map((address) => `Chain Bar,${address},10.1,10`)];
  await importFile(server, 'venues', lines);
  expect(await importFile(server, 'venues', lines)).toMatchObject({ unchangedCount: 7 });

  const listedAddresses: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await server.guest.call(listVenues, {
      query: { lat: 10, lng: 10, limit: 2, cursor },
    });
    listedAddresses.push(...page.items.map((venue) => venue.addressLine));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(listedAddresses.sort()).toEqual(addresses);
});

test('a venue shows its live and upcoming events, soonest first', async () => {
  const upcomingEvent = await createEventWithCard(server);
  const liveEvent = await createEventWithCard(server, { status: 'live', startsAt: new Date() });
  const cancelledEvent = await createEventWithCard(server, { status: 'cancelled' });

  const { id } = await postVenue({
    lat: -30,
    lng: 20,
    eventIds: [upcomingEvent.id, liveEvent.id, cancelledEvent.id],
  });

  expect(await server.guest.call(getVenue, { params: { id } })).toMatchObject({
    eventIds: [liveEvent.id, upcomingEvent.id],
    events: [{ name: liveEvent.name, status: 'live' }, { name: upcomingEvent.name }],
  });
});

test.each([
  [{ postcode: 'sw1a 1aa' }, { lat: 51.5, lng: -0.14 }],
  [
    { postcode: '10115', city: 'Berlin' },
    { lat: 52.53, lng: 13.38 },
  ],
  [
    { postcode: '03570', city: 'Berlin, NH' },
    { lat: 44.47, lng: -71.19 },
  ],
  [
    { city: 'Berlin', lat: 1, lng: 2 },
    { lat: 1, lng: 2 },
  ],
  [
    { city: 'Berlin' },
    { error: { fields: { city: expect.stringContaining('"Berlin, Germany"') } } },
  ],
  [
    { city: 'Atlantis' },
    { error: { fields: { lat: expect.stringContaining('known postcode or city') } } },
  ],
  [{ lat: 1 }, { error: { fields: { lng: 'Enter both coordinates, or neither' } } }],
])('the coordinates of a venue with %j are resolved or refused', async (values, expected) => {
  expect(await postVenue(values)).toMatchObject(expected);
});

test.each([
  ['lat=&lng=0', 'lat'],
  ['lat=91&lng=0', 'lat'],
  ['lat=0&lng=east', 'lng'],
  ['lat=0&lng=0&radiusKm=0', 'radiusKm'],
  ['lat=0&lng=0&cursor=abc', 'cursor'],
])('the query %s is refused for its %s', async (query, field) => {
  const response = await server.fetch(`/v1/venues?${query}`);

  expect(response.status).toBe(400);
  expect(await response.json()).toHaveProperty(['error', 'fields', field]);
});

test('coordinates that underflow a calculation are valid', async () => {
  await postVenue({ lat: 5e-324, lng: 0 });

  const { items } = await server.guest.call(listVenues, { query: { lat: 5e-324, lng: 1e-322 } });

  expect(items).toMatchObject([{ distanceKm: 0 }]);
});
