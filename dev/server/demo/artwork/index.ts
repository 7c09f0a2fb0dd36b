import type { MediaStore } from '@combat/server/interfaces/media-store';
import { storeImage } from '@combat/server/modules/images';
import { memoize, range } from 'es-toolkit';
import sharp from 'sharp';

import { getCyclicItem } from '../random';
import { type SceneName, SCENES } from './scenes';

export type { SceneName };

export interface Artwork {
  /** Returns the URL of one variation of `scene`. `variationIndex` wraps around. */
  getImageUrl(scene: SceneName, variationIndex: number): Promise<string>;
}

export function createArtwork(mediaStore: MediaStore): Artwork {
  async function storeSvg(svg: string): Promise<string> {
    const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer();
    return (await storeImage(mediaStore, png)).url;
  }

  // Seeds request one image at a time; rendering a whole scene at once uses every core.
  const storeVariations = memoize((scene: SceneName) => {
    const { variationCount, drawSvg } = SCENES[scene];
    return Promise.all(range(variationCount).map((index) => storeSvg(drawSvg(index))));
  });

  return {
    getImageUrl: async (scene, variationIndex) =>
      getCyclicItem(await storeVariations(scene), variationIndex),
  };
}
