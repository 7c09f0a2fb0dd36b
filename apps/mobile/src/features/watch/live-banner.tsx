import type { Video } from '@combat/contract';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Poster } from '../../components/poster';
import { AccessMark, VideoLink } from '../../components/video-card';
import { Badge, colors, Column, radii, Row, sizes, space, Text, useContentLayout } from '../../ui';

export function LiveBanner({ video }: { video: Video }): ReactNode {
  const isWide = useContentLayout().contentWidth > sizes.narrowContent;
  return (
    <VideoLink video={video}>
      <Poster
        url={video.imageUrl}
        variant={isWide ? 'full' : 'medium'}
        hasScrim
        style={[styles.poster, { minHeight: isWide ? 340 : 200 }]}
      >
        <AccessMark video={video} />
        <Row gap="md" align="flex-end">
          <Column grow gap="sm">
            <Badge label="Live" tone="live" />
            <Text variant={isWide ? 'hero' : 'title'}>{video.title}</Text>
          </Column>
          <View style={styles.playMark}>
            <Play aria-hidden size={20} color={colors.onAccent} fill={colors.onAccent} />
          </View>
        </Row>
      </Poster>
    </VideoLink>
  );
}

const styles = StyleSheet.create({
  poster: { padding: space.lg, borderRadius: radii.lg },
  playMark: { padding: space.md, borderRadius: radii.full, backgroundColor: colors.accent },
});
