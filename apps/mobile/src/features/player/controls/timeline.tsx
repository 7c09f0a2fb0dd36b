import type { VideoDetails } from '@combat/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockDuration } from '../../../formatting/durations';
import { Badge, Row, sizes, space, Text, Touchable } from '../../../ui';
import { usePlayer, usePlayerState } from '../player-context';
import { findChapter, isAtLiveEdge } from '../player-state';
import { SeekBar } from './seek-bar';

/** The live badge or the time, the current bout, and the seek bar. */
export function Timeline({ video }: { video: VideoDetails | undefined }): ReactNode {
  const player = usePlayer();
  const state = usePlayerState((currentState) => currentState);
  const [scrubSec, setScrubSec] = useState<number | null>(null);

  // A stream gets its final duration when it ends, which a rewound viewer has not reached yet.
  const isLiveStream = state.mode !== 'on_demand' && !video?.durationSec;
  const isLive = isAtLiveEdge(state);
  const durationSec = video?.durationSec ?? state.durationSec;
  const positionSec = scrubSec ?? state.positionSec;
  const chapters = video?.chapters ?? [];
  const showsLiveBadge = isLive && scrubSec === null;

  return (
    <View style={styles.timeline}>
      <Row gap="md" style={styles.labels}>
        {showsLiveBadge ? (
          <Badge label="Live" tone="live" />
        ) : (
          <Text variant="captionStrong" style={styles.time}>
            {isLiveStream
              ? `−${formatClockDuration(durationSec - positionSec)}`
              : `${formatClockDuration(positionSec)} / ${formatClockDuration(durationSec)}`}
          </Text>
        )}
        <Text variant="caption" numberOfLines={1} style={styles.chapterTitle}>
          {findChapter(chapters, positionSec)?.title}
        </Text>
        {isLiveStream && (
          <Touchable onPress={() => player.playFrom(isLive ? 0 : Infinity)} style={styles.link}>
            <Text variant="captionStrong">{isLive ? 'Watch from the start' : 'Back to live'}</Text>
          </Touchable>
        )}
      </Row>
      <SeekBar
        positionSec={showsLiveBadge ? durationSec : positionSec}
        durationSec={durationSec}
        chapters={chapters}
        onScrub={setScrubSec}
        onSeek={(targetSec) => player.seekTo(targetSec)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  labels: { minHeight: sizes.touchTarget, marginBottom: -14, pointerEvents: 'box-none' },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  chapterTitle: { flex: 1 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
