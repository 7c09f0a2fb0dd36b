import type { Video } from '@combat/contract';
import { getVideoStatus, MINUTE_MS } from '@combat/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockDuration, formatTimeLeft } from '../formatting/durations';
import { getVideoSubtitle } from '../formatting/video-subtitle';
import { useDateFormatter } from '../hooks/use-date-formatter';
import { useNow } from '../hooks/use-now';
import { Badge, colors, Column, FixedSizeArea, radii, space, Text, useIsStacked } from '../ui';
import { Poster } from './poster';
import { AccessMark, VideoLink } from './video-link';

export interface VideoCardProps {
  /** With `positionSec`, the card shows how much is left to watch. */
  video: Video & { positionSec?: number };
  /** `row` puts the text beside the thumbnail, unless the text is large. */
  layout?: 'tile' | 'row';
}

/** Fills the width of its parent. */
export function VideoCard({ video, layout = 'tile' }: VideoCardProps): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const status = getVideoStatus(video, useNow(MINUTE_MS / 4));
  const isStacked = useIsStacked();
  const isRow = layout === 'row' && !isStacked;
  const titleLineCount = layout === 'row' || isStacked ? 3 : 2;
  return (
    <VideoLink video={video} style={isRow ? styles.row : styles.tile}>
      <Poster
        url={video.imageUrl}
        variant="thumbnail"
        style={[styles.thumbnail, isRow && styles.rowThumbnail]}
      >
        <FixedSizeArea>
          <AccessMark video={video} />
          {status === 'live' && <Badge label="Live" tone="live" />}
          <PlayingTime video={video} />
        </FixedSizeArea>
      </Poster>
      <Column grow={isRow}>
        <Text variant={isRow ? 'bodyStrong' : 'captionStrong'} numberOfLines={titleLineCount}>
          {video.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={titleLineCount - 1}>
          {status === 'upcoming' ? formatDateTime(video.startsAt) : getVideoSubtitle(video)}
        </Text>
      </Column>
    </VideoLink>
  );
}

function PlayingTime({ video: { durationSec, positionSec } }: VideoCardProps): ReactNode {
  if (!durationSec) return null;
  return (
    <>
      <View style={styles.duration}>
        <Text variant="caption">
          {positionSec === undefined
            ? formatClockDuration(durationSec)
            : formatTimeLeft(durationSec - positionSec)}
        </Text>
      </View>
      {positionSec !== undefined && (
        <View style={[styles.progress, { width: `${(100 * positionSec) / durationSec}%` }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { aspectRatio: 16 / 9, padding: 6, borderRadius: radii.md },
  rowThumbnail: { width: '42%' },
  duration: {
    alignSelf: 'flex-end',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent },
});
