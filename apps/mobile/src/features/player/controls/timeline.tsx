import type { VideoDetails } from '@combat/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockDuration } from '../../../formatting/durations';
import { type Masked, useHiddenOutcomes } from '../../../queries/spoilers';
import { Badge, Row, sizes, space, Text, Touchable } from '../../../ui';
import { usePlayer, usePlayerState } from '../player-context';
import { findChapter, isAtLiveEdge } from '../player-state';
import { SeekBar } from './seek-bar';

const LONG_SKIP_SEC = 60;

/** The live badge or the time, the current bout, and the seek bar. */
export function Timeline({ video }: { video: Masked<VideoDetails> | undefined }): ReactNode {
  const player = usePlayer();
  const state = usePlayerState((currentState) => currentState);
  const isSpoilerModeOn = useHiddenOutcomes() !== undefined;
  const [scrubSec, setScrubSec] = useState<number | null>(null);

  // A stream gets its final duration when it ends, which a rewound viewer has not reached yet.
  const isLiveStream =
    state.mode !== 'on_demand' && !video?.durationSec && video?.kind !== 'replay';
  const isLive = isAtLiveEdge(state);
  const durationSec = video?.durationSec ?? state.durationSec;
  const positionSec = scrubSec ?? state.positionSec;
  // Playback can start before the video's details say whether its length is hidden.
  const isLengthHidden = video ? video.isHidden : isSpoilerModeOn;
  const chapters = video && !isLengthHidden ? video.chapters : [];
  const showsLiveBadge = isLive && scrubSec === null;

  if (isLengthHidden && !isLiveStream) return <ElapsedTime positionSec={state.positionSec} />;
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

/** Replaces the duration and the seek bar, which would tell how soon a fight ends. */
function ElapsedTime({ positionSec }: { positionSec: number }): ReactNode {
  const player = usePlayer();
  return (
    <Row gap="md" style={styles.timeline}>
      <Text variant="captionStrong" style={styles.time}>
        {formatClockDuration(positionSec)}
      </Text>
      <Text variant="caption" numberOfLines={1} style={styles.chapterTitle}>
        Length hidden
      </Text>
      <Touchable onPress={() => player.seekBy(LONG_SKIP_SEC)} style={styles.link}>
        <Text variant="captionStrong">Skip 1 min</Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  labels: { minHeight: sizes.touchTarget, marginBottom: -14, pointerEvents: 'box-none' },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  chapterTitle: { flex: 1 },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
