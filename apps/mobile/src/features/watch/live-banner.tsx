import type { Video } from '@combat/contract';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Poster } from '../../components/poster';
import { AccessMark, VideoLink } from '../../components/video-link';
import {
  AccessoryRow,
  Badge,
  colors,
  Column,
  FittedText,
  radii,
  space,
  useContentLayout,
} from '../../ui';

export function LiveBanner({ video }: { video: Video }): ReactNode {
  const { isWide } = useContentLayout();
  return (
    <VideoLink video={video}>
      <Poster
        url={video.imageUrl}
        variant={isWide ? 'full' : 'medium'}
        hasScrim
        style={[styles.poster, { minHeight: isWide ? 340 : 200 }]}
      >
        <AccessMark video={video} />
        <AccessoryRow
          align="flex-end"
          accessory={
            <View style={styles.playMark}>
              <Play aria-hidden size={20} color={colors.onAccent} fill={colors.onAccent} />
            </View>
          }
        >
          <Column gap="sm">
            <Badge label="Live" tone="live" />
            <FittedText variant={isWide ? 'hero' : 'title'}>{video.title}</FittedText>
          </Column>
        </AccessoryRow>
      </Poster>
    </VideoLink>
  );
}

const styles = StyleSheet.create({
  poster: { padding: space.lg, paddingTop: 80, borderRadius: radii.lg },
  playMark: { padding: space.md, borderRadius: radii.full, backgroundColor: colors.accent },
});
