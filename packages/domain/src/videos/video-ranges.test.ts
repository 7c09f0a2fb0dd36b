import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEGMENT_KINDS } from '../events';
import { HOUR_MS } from '../time';
import { adjustRange, getSegmentRange } from './video-ranges';

const hourArbitrary = fc.integer({ min: 0, max: 6 }).map((hour) => hour * HOUR_MS);
const rangeArbitrary = fc
  .tuple(hourArbitrary, hourArbitrary)
  .map((times) => ({ startMs: Math.min(...times), endMs: Math.max(...times) }));

test('the segments of an event never share media, whatever times staff enter', () => {
  const segmentsArbitrary = fc.tuple(
    ...SEGMENT_KINDS.map((kind) =>
      fc.record({
        kind: fc.constant(kind),
        broadcastAt: hourArbitrary,
        startedAt: fc.option(hourArbitrary),
      }),
    ),
  );
  fc.assert(
    fc.property(segmentsArbitrary, hourArbitrary, (segments, timeMs) => {
      const containingRanges = segments
        .map((segment) => getSegmentRange(segment, segments))
        .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
      expect(containingRanges.length).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an adjusted range stays inside its bounds', () => {
  const offsetArbitrary = fc.integer({ min: -30_000, max: 30_000 });
  const offsetsArbitrary = fc.record({
    startOffsetSec: offsetArbitrary,
    endOffsetSec: offsetArbitrary,
  });
  fc.assert(
    fc.property(rangeArbitrary, offsetsArbitrary, rangeArbitrary, (range, offsets, bounds) => {
      const { startMs, endMs } = adjustRange(range, offsets, bounds);
      expect(startMs).toBeGreaterThanOrEqual(bounds.startMs);
      expect(endMs).toBeGreaterThanOrEqual(startMs);
      expect(bounds.endMs).toBeGreaterThanOrEqual(endMs);
    }),
    { seed: 1 },
  );
});
