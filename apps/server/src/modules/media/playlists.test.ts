import { range } from 'es-toolkit';
import { parse, type types } from 'hls-parser';
import { expect, test } from 'vitest';

import { formatMediaPlaylist, LIVE_WINDOW_SEGMENT_COUNT, type PlaylistType } from './playlists';

const START_MS = Date.UTC(2030, 0, 1);
const DURATION_MS = 1001;
const GAP_MS = 10_000;
const SEGMENTS_PER_GAP = 40;

function parsePlaylist(segmentCount: number, type: PlaylistType, isComplete = false) {
  const segments = range(segmentCount).map((sequence) => {
    const gapCount = Math.floor(sequence / SEGMENTS_PER_GAP);
    return {
      sequence,
      discontinuitySequence: gapCount,
      startsAt: new Date(START_MS + sequence * DURATION_MS + gapCount * GAP_MS),
      offsetMs: sequence * DURATION_MS,
      durationMs: DURATION_MS,
      fileName: `file-${sequence}`,
    };
  });
  return parse(formatMediaPlaylist({ segments, isComplete }, type)) as types.MediaPlaylist;
}

test('the live window counts the media segments and discontinuities that have left it', () => {
  const playlist = parsePlaylist(110, 'live');

  expect(playlist.segments).toHaveLength(LIVE_WINDOW_SEGMENT_COUNT);
  expect(playlist).toMatchObject({
    mediaSequenceBase: 50,
    discontinuitySequenceBase: 1,
    endlist: false,
  });
  expect(playlist.segments.filter((segment) => segment.discontinuity)).toMatchObject([
    { uri: '80.ts' },
  ]);
});

test('the media segment after a gap carries its wall-clock time', () => {
  const { segments } = parsePlaylist(50, 'full');

  expect(segments[0].programDateTime).toEqual(new Date(START_MS));
  expect(segments[40].programDateTime).toEqual(new Date(START_MS + 40 * DURATION_MS + GAP_MS));
});

test('a 29.97 fps feed keeps a target duration of 1 s', () => {
  expect(parsePlaylist(10, 'live').targetDuration).toBe(1);
});

test('a complete range is listed whole and ended', () => {
  const playlist = parsePlaylist(110, 'full', true);

  expect(playlist.segments).toHaveLength(110);
  expect(playlist.endlist).toBe(true);
});
