import type { VideoChapter } from '@combat/contract';
import { clamp } from 'es-toolkit/math/clamp';
import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { formatClockDuration } from '../../../formatting/durations';
import { applyOpacity, colors, radii, sizes } from '../../../ui';
import { SKIP_SEC } from './use-keyboard-control';

const THUMB_SIZE = 13;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  chapters: readonly VideoChapter[];
  /** Called during a drag, and with null at its end. */
  onScrub: (positionSec: number | null) => void;
  onSeek: (positionSec: number) => void;
}

/** A slider with a gap at the start of each chapter. */
export function SeekBar({
  positionSec,
  durationSec,
  chapters,
  onScrub,
  onSeek,
}: SeekBarProps): ReactNode {
  const track = useRef({ pageX: 0, width: 1 });
  const startsSec = [
    0,
    ...chapters
      .map((chapter) => chapter.startSec)
      .filter((startSec) => startSec > 0 && startSec < durationSec),
  ];

  function getTargetSec({ nativeEvent }: GestureResponderEvent): number {
    const { pageX, width } = track.current;
    return getFraction(nativeEvent.pageX - pageX, width) * durationSec;
  }

  return (
    <View
      role="slider"
      accessible
      tabIndex={0}
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSec)}
      aria-valuenow={Math.round(positionSec)}
      aria-valuetext={`${formatClockDuration(positionSec)} of ${formatClockDuration(durationSec)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(positionSec + (nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
      }
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // `locationX` is relative to this view only at the start of a gesture.
        track.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onScrub(getTargetSec(event));
      }}
      onResponderMove={(event) => onScrub(getTargetSec(event))}
      onResponderRelease={(event) => {
        onSeek(getTargetSec(event));
        onScrub(null);
      }}
      onResponderTerminate={() => onScrub(null)}
      style={styles.touchTarget}
    >
      <View style={styles.track}>
        {startsSec.map((startSec, index) => {
          const lengthSec = (startsSec[index + 1] ?? durationSec) - startSec;
          const width = formatPercentage(positionSec - startSec, lengthSec);
          return (
            <View key={index} style={[styles.chapter, { flexGrow: Math.max(lengthSec, 1) }]}>
              <View style={[styles.played, { width }]} />
            </View>
          );
        })}
        <View style={[styles.thumb, { left: formatPercentage(positionSec, durationSec) }]} />
      </View>
    </View>
  );
}

function getFraction(part: number, total: number): number {
  return total > 0 ? clamp(part / total, 0, 1) : 0;
}

function formatPercentage(part: number, total: number): `${number}%` {
  return `${100 * getFraction(part, total)}%`;
}

const styles = StyleSheet.create({
  touchTarget: { height: sizes.touchTarget, justifyContent: 'center', cursor: 'pointer' },
  track: { flexDirection: 'row', alignItems: 'center', gap: 3, pointerEvents: 'none' },
  chapter: {
    flexBasis: 0,
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.text, 0.35),
  },
  played: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
