import type { Article } from '@combat/contract';
import { MINUTE_MS } from '@combat/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDateFormatter } from '../hooks/use-date-formatter';
import { useNow } from '../hooks/use-now';
import { Column, radii, space, Text, Touchable, useIsStacked } from '../ui';
import { Poster } from './poster';

interface ArticleCardProps {
  article: Article;
  /** Puts the image above the headline instead of beside it. */
  isInGrid?: boolean;
}

export const ArticleCard = memo(function ArticleCard({
  article,
  isInGrid = false,
}: ArticleCardProps): ReactNode {
  const { formatTimeAgo } = useDateFormatter();
  const isStacked = useIsStacked() || isInGrid;
  const nowMs = useNow(MINUTE_MS);
  return (
    <Touchable href={`/articles/${article.id}`} style={isStacked ? styles.stack : styles.row}>
      <Poster
        url={article.imageUrl}
        variant={isStacked ? 'medium' : 'thumbnail'}
        style={isStacked ? styles.wideImage : styles.thumbnail}
      />
      <Column gap="xxs" grow={!isStacked}>
        <ArticleLabel article={article} />
        <Text variant="bodyStrong" numberOfLines={isStacked ? undefined : 4}>
          {article.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTimeAgo(article.publishedAt, nowMs)}
        </Text>
      </Column>
    </Touchable>
  );
});

/** "Breaking", or the article's first tag. */
export function ArticleLabel({ article }: { article: Article }): ReactNode {
  return (
    <Text variant="label" color={article.isBreaking ? 'accentText' : 'textSecondary'}>
      {article.isBreaking ? 'Breaking' : (article.tags[0] ?? 'News')}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.sm, paddingBottom: space.md },
  thumbnail: { width: 116, height: 80, borderRadius: radii.md },
  wideImage: { aspectRatio: 16 / 9, borderRadius: radii.md },
});
