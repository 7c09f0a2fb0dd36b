import type { ArticleDetail } from '@combat/contract';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArticleLabel } from '../../components/article-card';
import { FighterRow } from '../../components/fighter-row';
import { Poster } from '../../components/poster';
import { QueryView } from '../../components/query-view';
import { Screen, ScreenScrollView } from '../../components/screen';
import { SpoilerNotice } from '../../components/spoiler-notice';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useShareLink } from '../../hooks/use-share-link';
import { useArticle } from '../../queries/articles';
import {
  Button,
  Column,
  Content,
  FittedText,
  IconButton,
  Section,
  Text,
  useContentLayout,
} from '../../ui';
import { MarkdownBody } from './markdown-body';

const POSTER_HEIGHTS = { phone: 280, wide: 480 };

/** The headline covers this part of the image, where the scrim is nearly opaque. */
const HEADLINE_OVERLAP_RATIO = 0.22;

export function ArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id);
  const shareLink = useShareLink();
  const title = query.data?.title;
  return (
    <Screen
      title={title ?? 'News'}
      width="narrow"
      isHeaderFloating
      actions={
        title !== undefined && (
          <IconButton
            icon={Share}
            label="Share"
            hasBackdrop
            onPress={() => shareLink(title, `/articles/${id}`)}
          />
        )
      }
    >
      <QueryView query={query} width="narrow" skeletonHeights={[POSTER_HEIGHTS.phone, 96, 96]}>
        {(article) => (
          <ScreenScrollView>
            <ArticleHeader article={article} />
            <Content role="article" width="narrow" gap="xl">
              {article.isHidden ? (
                <SpoilerNotice message="This story gives away results." eventId={article.eventId} />
              ) : (
                <MarkdownBody markdown={article.body} />
              )}
              <RelatedLinks article={article} />
            </Content>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function ArticleHeader({ article }: { article: ArticleDetail }): ReactNode {
  const insets = useSafeAreaInsets();
  const { isWide } = useContentLayout('narrow');
  const { formatDateTime } = useDateFormatter();
  const height = insets.top + POSTER_HEIGHTS[isWide ? 'wide' : 'phone'];
  return (
    <Column>
      <Poster
        url={article.imageUrl}
        variant={isWide ? 'full' : 'medium'}
        hasScrim
        style={{ height }}
      />
      <Content width="narrow" gap="xs" style={{ marginTop: -height * HEADLINE_OVERLAP_RATIO }}>
        <ArticleLabel article={article} />
        <FittedText role="heading" aria-level={1} variant={isWide ? 'hero' : 'title'}>
          {article.title}
        </FittedText>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(article.publishedAt)}
        </Text>
      </Content>
    </Column>
  );
}

function RelatedLinks({ article }: { article: ArticleDetail }): ReactNode {
  return (
    <>
      {article.eventId !== null && (
        <Button
          variant="secondary"
          label="See the fight card"
          href={`/events/${article.eventId}`}
        />
      )}
      {article.fighters.length > 0 && (
        <Section title="Related fighters">
          <Column>
            {article.fighters.map((fighter) => (
              <FighterRow key={fighter.id} fighter={fighter} />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}
