import { expect, test } from 'vitest';

import { formatDistance, getDirectionsUrl } from './venue-formatting';

test('a short distance has one decimal, in the units of the locale', () => {
  expect(formatDistance(0.44, 'metric')).toBe('0.4 km');
  expect(formatDistance(2000, 'metric')).toBe('2,000 km');
  expect(formatDistance(12, 'imperial')).toBe('7.5 mi');
});

test('directions open the maps app of the platform, at the coordinates if the address has no locality', () => {
  const venue = { addressLine: 'Rua A & B 1', postcode: null, city: 'Porto', lat: 41.1, lng: -8.6 };

  expect(getDirectionsUrl(venue, 'ios')).toBe(
    'https://maps.apple.com/?daddr=Rua%20A%20%26%20B%201%2C%20Porto',
  );
  expect(getDirectionsUrl({ ...venue, city: null }, 'android')).toBe('geo:0,0?q=41.1%2C-8.6');
});
