import fc from 'fast-check';
import { expect, test } from 'vitest';

import { broadcastConfigSchema } from '../../config/broadcast-config';
import { parseEnvironment } from '../../config/parse-environment';
import { planLadder } from './ladder';

const { VIDEO_LADDER } = broadcastConfigSchema.parse({});

function describeLadder(width: number, height: number, frameRate: number) {
  return planLadder(VIDEO_LADDER, { width, height, frameRate, hasAudio: true })
    .map((rendition) => `${rendition.width}x${rendition.height}@${rendition.frameRate}`)
    .join(' ');
}

test.each([
  [3840, 2160, 60, '480x270@30 854x480@30 1280x720@60 1920x1080@60'],
  [1280, 720, 25, '480x270@25 854x480@25 1280x720@25'],
  [1080, 1920, 30, '270x480@30 480x854@30 720x1280@30 1080x1920@30'],
  [768, 576, 50, '360x270@25 640x480@25 768x576@50'],
  [321, 181, 30, '320x180@30'],
])('a source of %i × %i at %i fps gets %s', (width, height, frameRate, expected) => {
  expect(describeLadder(width, height, frameRate)).toBe(expected);
});

test('no rendition is upscaled, larger than 1080p or of odd size', () => {
  const size = fc.integer({ min: 2, max: 8192 });
  const property = fc.property(size, size, (width, height) => {
    for (const rendition of planLadder(VIDEO_LADDER, {
      width,
      height,
      frameRate: 30,
      hasAudio: true,
    })) {
      expect(rendition.width).toBeLessThanOrEqual(width);
      expect(rendition.height).toBeLessThanOrEqual(height);
      expect(rendition.width * rendition.height).toBeLessThanOrEqual(1920 * 1080);
      expect([rendition.width % 2, rendition.height % 2]).toEqual([0, 0]);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a silent source declares no audio codec', () => {
  const ladder = planLadder(VIDEO_LADDER, {
    width: 1920,
    height: 1080,
    frameRate: 30,
    hasAudio: false,
  });
  expect(ladder.at(-1)).toMatchObject({ codecs: 'avc1.64002a', videoKbps: 6000, audioKbps: 0 });
});

test.each(['720', '2160:16000', '720:3000,'])('VIDEO_LADDER=%s is refused', (value) => {
  expect(() => parseEnvironment(broadcastConfigSchema, { VIDEO_LADDER: value })).toThrow(
    'VIDEO_LADDER',
  );
});
