import { HOUR_MS, MINUTE_MS } from '@combat/domain';
import { expect, test } from 'vitest';

import { createDateFormatter } from './date-formatter';

const warsaw = createDateFormatter({
  locale: 'en-GB',
  timeZone: 'Europe/Warsaw',
  uses24HourClock: null,
});
const auckland = createDateFormatter({
  locale: 'en-GB',
  timeZone: 'Pacific/Auckland',
  uses24HourClock: null,
});

test('a time is local, with the zone named, on both sides of a daylight-saving change', () => {
  expect(warsaw.formatTime('2027-03-27T20:00:00Z')).toBe('21:00 CET');
  expect(warsaw.formatTime('2027-03-28T20:00:00Z')).toBe('22:00 CEST');
});

test('a date without a time is the same day in every zone', () => {
  expect(auckland.formatDate('1993-11-12T12:00:00Z')).toBe('13 Nov 1993');
  expect(auckland.formatDate('1993-11-12T12:00:00Z', 'UTC')).toBe('12 Nov 1993');
});

test('a time zone name that Intl refuses falls back to the runtime’s own zone', () => {
  const formatInZone = (timeZone: string) =>
    createDateFormatter({ locale: 'en-GB', timeZone, uses24HourClock: null }).formatDateTime(
      '2020-01-01T12:00:00Z',
    );

  expect(formatInZone('Etc/Unknown')).toBe(
    formatInZone(new Intl.DateTimeFormat().resolvedOptions().timeZone),
  );
});

test.each([
  [-MINUTE_MS, 'Just now'],
  [4 * MINUTE_MS, '4 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [72 * HOUR_MS, '3 days ago'],
  [240 * HOUR_MS, '1 Jan 2020'],
])('%d ms after an instant is "%s"', (elapsedMs, expected) => {
  const instant = Date.parse('2020-01-01T12:00:00Z');
  expect(warsaw.formatTimeAgo(instant, instant + elapsedMs)).toBe(expected);
});
