import { formatCount, joinDetails } from '@combat/domain';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useGalleries } from '../../queries/photos';
import { CoverLink } from './cover-link';

export function GalleriesScreen(): ReactNode {
  const { formatDate } = useDateFormatter();
  return (
    <Screen title="Photos">
      <QueryList
        query={useGalleries()}
        getKey={(gallery) => gallery.id}
        renderItem={({ id, title, coverUrl, photoCount, publishedAt, isHidden }) => (
          <CoverLink
            href={`/photos/${id}`}
            imageUrl={coverUrl}
            aspectRatio={4 / 3}
            title={title}
            subtitle={joinDetails(
              isHidden ? 'Open to reveal' : formatCount(photoCount, 'photo'),
              formatDate(publishedAt),
            )}
          />
        )}
        minColumnWidth={240}
        minColumnCount={2}
        rowGap="lg"
        columnGap="md"
        skeletonHeights={[170, 170, 170]}
        empty={{
          icon: Images,
          title: 'No photos yet',
          message: 'Galleries appear here after each event.',
        }}
      />
    </Screen>
  );
}
