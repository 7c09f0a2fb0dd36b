import { expect, test } from 'vitest';

import { parseSourceFormat } from './source-format';

function parseVideoStream(stream: object, format: object = {}) {
  return parseSourceFormat({
    streams: [{ index: 0, codec_type: 'video', width: 1920, height: 1080, ...stream }],
    format: { format_name: 'mov,mp4', ...format },
  });
}

test.each([
  ['rotation', { side_data_list: [{}, { rotation: -90 }] }, { width: 1080, height: 1920 }],
  ['non-square pixels', { width: 720, height: 480, sample_aspect_ratio: '8:9' }, { width: 640 }],
  [
    'unknown ratios',
    { sample_aspect_ratio: '0:1', avg_frame_rate: '0/0' },
    { width: 1920, frameRate: 30 },
  ],
  ['a variable frame rate', { avg_frame_rate: '5700/119' }, { frameRate: 50 }],
  ['interlacing', { avg_frame_rate: '25/1', field_order: 'tt' }, { frameRate: 50 }],
  ['HLG', { color_transfer: 'arib-std-b67' }, { isHdr: true }],
  ['a Matroska duration', { tags: { DURATION: '01:02:03.500000000' } }, { durationSec: 3723.5 }],
])('reads a stream with %s', (_name, stream, expected) => {
  expect(parseVideoStream(stream)).toMatchObject(expected);
});

test('the duration of an MPEG-TS file is an estimate', () => {
  const format = { format_name: 'mpegts', start_time: '1.5' };
  expect(parseVideoStream({ start_time: '2.0', duration: '10.0' }, format)).toMatchObject({
    durationSec: 10.5,
    isDurationExact: false,
  });
});

test('cover art is not video', () => {
  expect(parseVideoStream({ disposition: { attached_pic: 1 } })).toBeUndefined();
});
