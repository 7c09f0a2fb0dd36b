import { hash } from 'node:crypto';

import type { MediaStore } from '@combat/server/interfaces/media-store';
import { storeImage } from '@combat/server/modules/images';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';

import { type SceneName, SCENES } from './scenes';

export interface Artwork {
  /** Returns the URL of one variation of `scene`. The same `key` gives the same variation. */
  getImageUrl(scene: SceneName, key: string | number): Promise<string>;
}

export function createArtwork(mediaStore: MediaStore): Artwork {
  const storeSvg = memoize(async (svg: string) => {
    const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer();
    return (await storeImage(mediaStore, png)).url;
  });
  return {
    getImageUrl(scene, key) {
      const { variationCount, drawSvg } = SCENES[scene];
      const index = typeof key === 'number' ? key : hash('sha1', key, 'buffer').readUInt32BE();
      return storeSvg(drawSvg(index % variationCount));
    },
  };
}
