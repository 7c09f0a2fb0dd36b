import { randomBytes } from 'node:crypto';

import type { MediaStore } from '../../interfaces/media-store';
import { getAssetDirectory, getMediaSegmentKey } from '../media';
import type { EncodedMediaSegment } from './encode-media-segments';

/** Returns the file name. It is random, so a replaced worker cannot overwrite its successor's file. */
export async function storeMediaSegment(
  mediaStore: MediaStore,
  assetId: string,
  { contents }: EncodedMediaSegment,
): Promise<string> {
  const fileName = `${randomBytes(8).toString('hex')}.ts`;
  const directory = getAssetDirectory(assetId);
  await Promise.all(
    Object.entries(contents).map(([renditionName, content]) =>
      mediaStore.putObject(getMediaSegmentKey(directory, renditionName, fileName), content),
    ),
  );
  return fileName;
}
