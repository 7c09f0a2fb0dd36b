import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Column,
  Content,
  Grid,
  SectionHeader,
  sizes,
  space,
  Text,
  Touchable,
  useContentLayout,
  useFontScale,
} from '../ui';
import { VideoCard, type VideoCardProps } from './video-card';

const SCROLLING_CARD_WIDTH = 168;
const MIN_GRID_CARD_WIDTH = 210;

interface VideoCarouselProps {
  title: string;
  videos: readonly VideoCardProps['video'][];
  /** The screen that lists every video of this kind. */
  seeAllHref?: Href;
}

/** A titled row of videos, or nothing when there are none. Its parent must span the window. */
export function VideoCarousel({ title, videos, seeAllHref }: VideoCarouselProps): ReactNode {
  // A mouse cannot scroll sideways, so a wide window gets one line of a grid that expands.
  const { gutter, contentWidth, isWide: isGrid, getColumnCount } = useContentLayout();
  const cardWidth = Math.min(SCROLLING_CARD_WIDTH * useFontScale(), contentWidth - space.xl);
  const [isExpanded, setIsExpanded] = useState(false);
  if (videos.length === 0) return null;

  const columnCount = getColumnCount(MIN_GRID_CARD_WIDTH);
  const canExpand = isGrid && !isExpanded && videos.length > columnCount;
  const seeAllLink = (seeAllHref ?? canExpand) && (
    <Touchable
      aria-label={`See all: ${title}`}
      href={seeAllHref}
      onPress={seeAllHref ? undefined : () => setIsExpanded(true)}
      style={styles.seeAll}
    >
      <Text variant="caption" color="textSecondary">
        See all
      </Text>
    </Touchable>
  );

  return (
    <Column role="region" aria-label={title}>
      <Content justify="center" style={styles.header}>
        <SectionHeader title={title} accessory={seeAllLink} />
      </Content>
      {isGrid ? (
        <Content>
          <Grid
            items={isExpanded ? videos : videos.slice(0, columnCount)}
            columnCount={columnCount}
            gap="lg"
            renderItem={(video) => <VideoCard video={video} />}
          />
        </Content>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: space.md, paddingHorizontal: gutter }}
        >
          {videos.map((video) => (
            <View key={video.id} style={{ width: cardWidth }}>
              <VideoCard video={video} />
            </View>
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, paddingVertical: space.sm },
  seeAll: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -space.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
