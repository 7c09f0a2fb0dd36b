import { describe, expect, test } from 'vitest';

import { createDateParser } from './dates';
import { createIntegerParser, parseBodyLength, parseLatitude, parseLongitude } from './numbers';
import { createMethodParser, createRoundTimeParser } from './results';
import { parseExternalId } from './text';
import { parseWeightClassLabel } from './weight-classes';

describe('dates', () => {
  function parseColumn(values: string[], dateOrder: 'dmy' | 'mdy' | null = null) {
    return values.map(createDateParser('date', values, dateOrder));
  }

  test.each([
    '2019-09-14',
    '2019/9/14',
    '20190914',
    '2019-09-14 00:00:00',
    '14/09/2019',
    '9/14/19',
    '14.09.2019',
    'September 14, 2019',
    'Sept. 14th, 2019',
    'SEP 14 2019',
    '14-Sep-19',
    'Saturday, 14 September 2019',
  ])('%s is a date without a time', (text) => {
    expect(parseColumn([text])).toEqual([{ date: '2019-09-14', instant: null }]);
  });

  test.each([
    ['2019-09-14T21:30:00.000Z', '2019-09-14T21:30Z'],
    ['2019-09-14T00:00:00Z', '2019-09-14T00:00Z'],
    ['2019-09-14 21:30', '2019-09-14T21:30Z'],
    ['2019-09-14 21:30:00-07', '2019-09-15T04:30Z'],
    ['14 Sep 2019, 21:30 UTC+02:00', '2019-09-14T19:30Z'],
    ['9/14/2019 12:05 AM', '2019-09-14T00:05Z'],
    ['9/14/2019 9:30 pm', '2019-09-14T21:30Z'],
  ])('%s is the instant %s', (text, expected) => {
    expect(parseColumn([text])[0].instant).toEqual(new Date(expected));
  });

  test.each([
    '2019-02-29',
    '31/04/2019',
    '43722',
    '2019-09-14 25:00',
    '2019-09-14 21:00 EST',
    'May 2019',
    'soon',
  ])('%s is refused', (text) => {
    expect(() => parseColumn([text])).toThrow(`found "${text}"`);
  });

  test('one unambiguous date decides the order for the whole column', () => {
    expect(parseColumn(['03/04/2019', '25/04/2019'])[0].date).toBe('2019-04-03');
    expect(parseColumn(['03/04/2019', '04/25/2019'])[0].date).toBe('2019-03-04');
  });

  test('an ambiguous or a contradictory column needs a stated order', () => {
    expect(() => parseColumn(['03/04/2019', '05/05/2019'])).toThrow('ambiguous in the whole file');
    expect(() => parseColumn(['25/04/2019', '04/25/2019'])).toThrow('starts with the day');
    expect(parseColumn(['03/04/2019'], 'mdy')[0].date).toBe('2019-03-04');
  });
});

describe('numbers', () => {
  test.each([
    `5' 11"`,
    `5'11`,
    '5’11”',
    `5'11''`,
    '5 ft 11 in (180 cm)',
    '5-11',
    '71"',
    '71 inches',
    '71',
    '180 cm',
    '180,3',
    '1.80 m',
    '1,8',
  ])('%s is 180 cm', (text) => {
    expect(parseBodyLength(text)).toBe(180);
  });

  test.each(['5.11', `5' 13"`, '180 in', '71 cm', '-180', 'tall'])(
    '%s is not a body length',
    (text) => {
      expect(() => parseBodyLength(text)).toThrow('Expected a length');
    },
  );

  test('a whole number may have a zero fraction, but no thousands separator', () => {
    const parseCount = createIntegerParser(0, 999);

    expect(['12', '12.0', '12,00', '1.2E+01'].map(parseCount)).toEqual([12, 12, 12, 12]);
    for (const text of ['1.000', '1,000', '1.5', '-1', '1000'])
      expect(() => parseCount(text)).toThrow('from 0 to 999');
  });

  test('a coordinate may have a decimal comma or a hemisphere', () => {
    expect(['-9.14', '−9,14', '9.14° W'].map(parseLongitude)).toEqual([-9.14, -9.14, -9.14]);
    for (const text of ['90.1', '9.14 W', '-9 S'])
      expect(() => parseLatitude(text)).toThrow('decimal degrees');
  });

  test('an id that a tool has formatted as a number is restored or refused', () => {
    expect(parseExternalId('1001.0')).toBe('1001');
    expect(() => parseExternalId('1.23457E+15')).toThrow('format the column as text');
  });
});

test.each([
  ['Interim Lightweight Title Bout', 'Lightweight', 'title'],
  ['LIGHT-HEAVYWEIGHT', 'Light Heavyweight', undefined],
  ['lhw', 'Light Heavyweight', undefined],
  ['Womens Strawweight Championship', "Women's Strawweight", 'title'],
  ['Season 3 Flyweight Tournament TitleBout', 'Flyweight', 'tournament'],
  ['Middleweight (non-title)', 'Middleweight', undefined],
  ['Catch Weight Bout', 'Catchweight', undefined],
  ["Men's Pound-for-Pound", 'Pound-for-Pound', undefined],
  ['Superfight Championship Bout', undefined, 'title'],
])('the label %s names the class %s', (text, name, stake) => {
  expect(parseWeightClassLabel(text)).toMatchObject({ name, stake });
});

test.each([
  ['KO/TKO', 'ko_tko', null],
  ['TKO (Submission to punches)', 'ko_tko', 'Submission to punches'],
  ["TKO - Doctor's Stoppage", 'ko_tko', "Doctor's Stoppage"],
  ['SUB (Rear-naked choke)', 'submission', 'Rear-naked choke'],
  ['Armbar', 'submission', 'Armbar'],
  ['U-DEC', 'decision', 'Unanimous'],
  ['Decision (split) (29-28, 28-29, 29-28)', 'decision', 'Split'],
  ['DQ (illegal knee)', 'disqualification', 'illegal knee'],
  ['Majority Draw', 'draw', 'Majority'],
  ['NC (eye poke)', 'no_contest', 'eye poke'],
  ['Overturned', null, 'Overturned'],
])('the method %s is %s', (text, method, methodDetail) => {
  expect(createMethodParser()(text)).toEqual({ method, methodDetail });
});

describe('round times', () => {
  const parseColumn = (values: string[]) => values.map(createRoundTimeParser(values));

  test('are the same as typed, as a spreadsheet time of day and as a duration', () => {
    expect(parseColumn(['4:35', '0:58', '18:00'])).toEqual([275, 58, 1080]);
    expect(parseColumn(['04:35:00', '00:58:00', '18:00:00'])).toEqual([275, 58, 1080]);
    expect(parseColumn(['0:04:35', '0:00:58', '0:18:00'])).toEqual([275, 58, 1080]);
  });

  test.each(['00:05:00', '4:75', '4.35'])('%s alone is refused', (text) => {
    expect(() => parseColumn([text])).toThrow('minutes and seconds');
  });
});
