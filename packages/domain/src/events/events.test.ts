import { expect, test } from 'vitest';

import {
  formatBoutResult,
  getEventTitles,
  getSegmentStatus,
  groupCardBySegment,
  type ResultFields,
} from '.';

const FIGHTERS = [
  { id: 'red', name: 'Otávio dos Passos' },
  { id: 'blue', name: 'Gareth Marsh' },
];

test.each<[Partial<ResultFields>, string]>([
  [{ winnerId: 'red', method: 'ko_tko', round: 1, time: '0:58' }, 'dos Passos by KO/TKO · R1 0:58'],
  [{ winnerId: 'blue', method: 'decision', methodDetail: 'Split' }, 'Marsh by decision (Split)'],
  [{ winnerId: 'blue', time: '18:00' }, 'Marsh wins · 18:00'],
  [{ method: 'draw', round: 3 }, 'Draw · R3'],
  [{ method: 'no_contest' }, 'No contest'],
  [{}, 'Result not recorded'],
])('the result %j reads %j', (result, expected) => {
  const emptyResult = { winnerId: null, method: null, round: null, time: null };
  expect(formatBoutResult({ ...emptyResult, ...result }, FIGHTERS)).toBe(expected);
});

test('an event’s headline is its subtitle, else its main event, else its name', () => {
  const mainBout = { redName: 'Daria Volkova', blueName: null };
  expect([
    getEventTitles({ name: 'Open 2: No Retreat', mainBout }),
    getEventTitles({ name: 'Open 3', mainBout }),
    getEventTitles({ name: 'Open 4', mainBout: null }),
  ]).toEqual([
    { overline: 'Open 2', headline: 'No Retreat' },
    { overline: 'Open 3', headline: 'Volkova vs TBA' },
    { overline: null, headline: 'Open 4' },
  ]);
});

const SEGMENTS = [
  { id: 'early', broadcastAt: 1000, startedAt: null },
  { id: 'prelims', broadcastAt: 2000, startedAt: 1500 },
  { id: 'main', broadcastAt: 3000, startedAt: null },
];

test('a card lists the main card first, keeps an empty segment, and ends with unassigned bouts', () => {
  const bouts = [null, 'main', 'early', 'main'].map((segmentId) => ({ segmentId }));
  const sections = groupCardBySegment({ segments: SEGMENTS, bouts });
  expect(sections.map((section) => [section.segment?.id, section.bouts.length])).toEqual([
    ['main', 2],
    ['prelims', 0],
    ['early', 1],
    [undefined, 1],
  ]);
});

test.each([
  ['live', 1600, ['ended', 'live', 'upcoming']],
  ['live', 3000, ['ended', 'ended', 'live']],
  ['completed', 3000, ['ended', 'ended', 'ended']],
] as const)('the segments of a %s event at %i ms are %j', (status, nowMs, expected) => {
  const event = { status, segments: SEGMENTS };
  expect(SEGMENTS.map(({ id }) => getSegmentStatus(event, id, nowMs))).toEqual(expected);
});
