import type { Photo } from '@combat/contract';
import { lazy, type ReactNode, Suspense, useState } from 'react';

import { Poster } from '../../components/poster';
import { Grid, radii, Touchable, useContentLayout } from '../../ui';

// The viewer brings the gesture and animation libraries, which no other screen needs.
const PhotoViewer = lazy(async () => ({ default: (await import('./photo-viewer')).PhotoViewer }));

const MIN_COLUMN_COUNT = 3;

export function PhotoGrid({
  photos,
  aspectRatio,
}: {
  photos: Photo[];
  aspectRatio: number;
}): ReactNode {
  const { getColumnCount } = useContentLayout();
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <>
      <Grid
        items={photos.map((photo, index) => ({ ...photo, index, id: String(index) }))}
        columnCount={Math.max(MIN_COLUMN_COUNT, getColumnCount(200))}
        gap="xs"
        renderItem={({ url, caption, index }) => (
          <Touchable
            aria-label={caption ?? `Photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
          >
            <Poster url={url} variant="thumbnail" style={{ aspectRatio, borderRadius: radii.sm }} />
          </Touchable>
        )}
      />
      <Suspense>
        {openIndex !== undefined && (
          <PhotoViewer
            photos={photos}
            initialIndex={openIndex}
            onClose={() => setOpenIndex(undefined)}
          />
        )}
      </Suspense>
    </>
  );
}
