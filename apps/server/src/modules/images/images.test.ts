import { getImageVariantUrl } from '@combat/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/server-fixture';

const server = await setUpTestServer();
const editor = await server.createUser({ staffRole: 'editor' });

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

function uploadImage(payload: Buffer) {
  return server.app.inject({
    method: 'POST',
    url: '/v1/admin/images',
    payload,
    headers: {
      authorization: `Bearer ${editor.token}`,
      'content-type': 'application/octet-stream',
    },
  });
}

/** Overwrites the dimensions in the frame header of a small baseline JPEG. */
async function createJpegWithDimensions(width: number, height: number) {
  const jpeg = await createImage(8, 8).jpeg().toBuffer();
  const headerIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, headerIndex + 5);
  jpeg.writeUInt16BE(width, headerIndex + 7);
  return jpeg;
}

test('an upload is rotated by its EXIF orientation, resized and stripped of metadata', async () => {
  const photo = await createImage(3000, 1500)
    .withExif({ IFD0: { Artist: 'Photographer' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { url } = (await uploadImage(photo)).json();

  for (const [variant, height] of [
    ['thumbnail', 400],
    ['medium', 1000],
    ['full', 2000],
  ] as const) {
    const metadata = await sharp(
      await (await server.fetch(getImageVariantUrl(url, variant))).arrayBuffer(),
    ).metadata();
    expect([metadata.width, metadata.height, metadata.exif]).toEqual([
      height / 2,
      height,
      undefined,
    ]);
  }
});

test.each([
  ['an oversized file', async () => Buffer.alloc(26 * 1024 * 1024), 'The limit is 25 MB'],
  [
    'huge dimensions',
    () => createJpegWithDimensions(60_000, 60_000),
    'the limit is 100 megapixels',
  ],
  ['a document', async () => Buffer.from('%PDF-1.7'), 'Expected a JPEG, PNG or WebP image'],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'Expected a JPEG, PNG or WebP image',
  ],
  [
    'a truncated image',
    async () => (await createImage(900, 900).png().toBuffer()).subarray(0, 400),
    'damaged or incomplete',
  ],
  ['an empty file', async () => Buffer.alloc(0), 'The file is empty'],
])('%s is refused with its cause', async (_name, createFile, expectedMessage) => {
  const response = await uploadImage(await createFile());

  expect([400, 413]).toContain(response.statusCode);
  expect(response.json().error.message).toContain(expectedMessage);
});
