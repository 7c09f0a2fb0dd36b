import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { usePresenters } from '../../queries/photos';
import { CoverLink } from './cover-link';

export function PresentersScreen(): ReactNode {
  return (
    <Screen title="Presenters">
      <QueryList
        query={usePresenters()}
        getKey={(presenter) => presenter.id}
        renderItem={({ id, name, hometown, photoUrls }) => (
          <CoverLink
            href={`/presenters/${id}`}
            imageUrl={photoUrls[0] ?? null}
            aspectRatio={3 / 4}
            title={name}
            subtitle={hometown}
          />
        )}
        minColumnWidth={210}
        minColumnCount={2}
        rowGap="lg"
        columnGap="md"
        skeletonHeights={[260, 260]}
        empty={{
          icon: Sparkles,
          title: 'No presenters yet',
          message: 'The ring-card team will be introduced here.',
        }}
      />
    </Screen>
  );
}
