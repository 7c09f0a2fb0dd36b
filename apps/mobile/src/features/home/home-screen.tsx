import { brand } from '@combat/domain';
import Bell from 'lucide-react-native/icons/bell';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';

import { ArticleCard } from '../../components/article-card';
import { QueryList } from '../../components/query-list';
import { Screen } from '../../components/screen';
import { useArticles } from '../../queries/articles';
import { Column, IconButton, SectionHeader, useContentLayout } from '../../ui';
import { EventBanner, EventBannerSkeleton } from './event-banner';
import { SpoilerOffer } from './spoiler-offer';
import { useFeaturedEvents } from './use-featured-events';

const MIN_COLUMN_WIDTH = 270;

export function HomeScreen(): ReactNode {
  const articlesQuery = useArticles();
  const { featuredEvents, isLoading, refetch } = useFeaturedEvents();
  const isGrid = useContentLayout().getColumnCount(MIN_COLUMN_WIDTH) > 1;
  return (
    <Screen
      title={brand.name}
      navigation="brand"
      actions={<IconButton icon={Bell} role="link" label="Alerts" href="/alerts" />}
    >
      <QueryList
        query={articlesQuery}
        getKey={(article) => article.id}
        renderItem={(article) => <ArticleCard article={article} isInGrid={isGrid} />}
        header={
          <Column gap="lg">
            {isLoading && <EventBannerSkeleton />}
            {featuredEvents.map((featuredEvent) => (
              <EventBanner key={featuredEvent.event.id} {...featuredEvent} />
            ))}
            {articlesQuery.data?.some((article) => article.containsResults) && <SpoilerOffer />}
            <SectionHeader title="Latest" />
          </Column>
        }
        onRefresh={refetch}
        minColumnWidth={MIN_COLUMN_WIDTH}
        rowGap="md"
        skeletonHeights={[272, 80, 80, 80]}
        empty={{
          icon: Newspaper,
          title: 'No news yet',
          message: 'Stories will appear here as soon as they are published.',
        }}
      />
    </Screen>
  );
}
