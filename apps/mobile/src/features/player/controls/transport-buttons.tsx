import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, IconButton, Row, sizes, Text, Touchable } from '../../../ui';
import { usePlayer, usePlayerState } from '../player-context';
import { isAtLiveEdge } from '../player-state';
import { SKIP_SEC } from './use-keyboard-control';

export function TransportButtons(): ReactNode {
  const player = usePlayer();
  const isPaused = usePlayerState((state) => state.isPaused);
  return (
    <Row gap="xxl" justify="center" style={[StyleSheet.absoluteFill, styles.row]}>
      <SkipButton icon={RotateCcw} offsetSec={-SKIP_SEC} />
      <IconButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Play' : 'Pause'}
        isFilled
        hasBackdrop
        onPress={() => player.togglePlayback()}
        style={styles.playButton}
      />
      <SkipButton icon={RotateCw} offsetSec={SKIP_SEC} />
    </Row>
  );
}

function SkipButton({ icon: Icon, offsetSec }: { icon: LucideIcon; offsetSec: number }): ReactNode {
  const player = usePlayer();
  const isLive = usePlayerState(isAtLiveEdge);
  return (
    <Touchable
      aria-label={`${offsetSec < 0 ? 'Rewind' : 'Forward'} ${SKIP_SEC} seconds`}
      disabled={isLive && offsetSec > 0}
      onPress={() => player.seekBy(offsetSec)}
      style={styles.skipButton}
    >
      <Icon aria-hidden size={32} strokeWidth={1.5} color={colors.text} />
      <Text variant="label" style={styles.skipLabel}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  playButton: { width: 58, height: 58 },
  skipButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipLabel: { position: 'absolute', letterSpacing: 0 },
});
