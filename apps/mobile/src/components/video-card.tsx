import type { Video } from '@combat/contract';
import { getEventTitles, getVideoStatus, MINUTE_MS } from '@combat/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockDuration, formatTimeLeft } from '../formatting/durations';
import { useDateFormatter } from '../hooks/use-date-formatter';
import { useNow } from '../hooks/use-now';
import { getVideoHref, useIsVideoLocked } from '../hooks/use-open-video';
import { usePlayerPreload } from '../hooks/use-player-preload';
import { useIsOnline } from '../queries/online-status';
import { Badge, colors, Column, radii, space, Text, Touchable, type TouchableProps } from '../ui';
import { Poster } from './poster';

export interface VideoCardProps {
  /** With `positionSec`, the card shows how much is left to watch. */
  video: Video & { positionSec?: number };
  /** `row` puts the text beside the thumbnail. */
  layout?: 'tile' | 'row';
}

/** Fills the width of its parent. */
export function VideoCard({ video, layout = 'tile' }: VideoCardProps): ReactNode {
  const { formatDateTime } = useDateFormatter();
  const status = getVideoStatus(video, useNow(MINUTE_MS / 4));
  const isRow = layout === 'row';
  return (
    <VideoLink video={video} style={isRow ? styles.row : styles.tile}>
      <Poster
        url={video.imageUrl}
        variant="thumbnail"
        style={[styles.thumbnail, isRow && styles.rowThumbnail]}
      >
        <AccessMark video={video} />
        {status === 'live' && <Badge label="Live" tone="live" />}
        <PlayingTime video={video} />
      </Poster>
      <Column grow={isRow}>
        <Text variant={isRow ? 'bodyStrong' : 'captionStrong'} numberOfLines={2}>
          {video.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={isRow ? 2 : 1}>
          {status === 'upcoming' ? formatDateTime(video.startsAt) : getVideoSubtitle(video)}
        </Text>
      </Column>
    </VideoLink>
  );
}

/** The event's name, or the promotion's where the title already names the event. */
export function getVideoSubtitle({ title, eventName, promotion }: Video): string {
  if (eventName === null) return promotion;
  const { overline, headline } = getEventTitles({ name: eventName, mainBout: null });
  return [overline, headline].find((name) => name && !title.includes(name)) ?? promotion;
}

/** Opens the Player, or the Paywall for a locked video. Disabled while offline. */
export function VideoLink({ video, ...props }: TouchableProps & { video: Video }): ReactNode {
  const isLocked = useIsVideoLocked(video);
  const isOnline = useIsOnline();
  usePlayerPreload();
  return <Touchable {...props} href={getVideoHref(video, isLocked)} disabled={!isOnline} />;
}

/** A lock in the top corner of a poster, when the viewer has not paid for the video. */
export function AccessMark({ video }: { video: Video }): ReactNode {
  if (!useIsVideoLocked(video)) return null;
  const isPpv = video.access === 'ppv';
  return (
    <View
      role="img"
      accessible
      aria-label={isPpv ? 'Locked: pay-per-view' : 'Locked: subscription'}
      style={[styles.mark, styles.lock]}
    >
      <Lock aria-hidden size={14} color={colors.text} />
      {isPpv && <Text variant="label">PPV</Text>}
    </View>
  );
}

function PlayingTime({ video: { durationSec, positionSec } }: VideoCardProps): ReactNode {
  if (!durationSec) return null;
  return (
    <>
      <View style={[styles.mark, styles.duration]}>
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
  mark: { borderRadius: radii.sm, backgroundColor: colors.scrim },
  lock: {
    position: 'absolute',
    top: 6,
    right: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: 5,
  },
  duration: { alignSelf: 'flex-end', paddingHorizontal: 6, paddingVertical: 1 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent },
});
