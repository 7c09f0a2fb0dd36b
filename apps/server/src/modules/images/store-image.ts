import { hash } from 'node:crypto';

import { getImageUrl, IMAGE_VARIANT_SIZES, type ImageVariant } from '@combat/domain';

import { createFieldError } from '../../http/errors';
import type { MediaStore } from '../../interfaces/media-store';

const MAX_MEGAPIXELS = 100;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export interface StoredImage {
  /** URL of the `full` variant. */
  url: string;
  /** Width divided by height, after rotation. */
  aspectRatio: number;
}

/** Stores each variant of `content`, rotated by its EXIF orientation and without metadata. */
export async function storeImage(mediaStore: MediaStore, content: Buffer): Promise<StoredImage> {
  // Loaded on first use: libvips adds about 30 MB to a process that may never handle an upload.
  const { default: sharp } = await import('sharp');
  const metadata = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw createFieldError('file', 'Expected a JPEG, PNG or WebP image');
  }
  const { width, height } = metadata.autoOrient;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw createFieldError(
      'file',
      `The image is ${width} × ${height} pixels; the limit is ${MAX_MEGAPIXELS} megapixels`,
    );
  }

  const imageId = hash('sha256', content).slice(0, 32);
  const variants = await Promise.all(
    Object.entries(IMAGE_VARIANT_SIZES).map(async ([variant, size]) => ({
      url: getImageUrl(imageId, variant as ImageVariant),
      content: await sharp(content)
        .autoOrient()
        .resize(size, size, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 82, effort: 2 })
        .toBuffer(),
    })),
  ).catch(() => {
    throw createFieldError('file', 'The image is damaged or incomplete');
  });
  await Promise.all(
    variants.map((variant) => mediaStore.putObject(variant.url.slice(1), variant.content)),
  );
  return { url: getImageUrl(imageId, 'full'), aspectRatio: width / height };
}
