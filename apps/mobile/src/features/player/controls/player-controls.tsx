import type { VideoDetails } from '@combat/contract';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { type ReactNode, useRef } from 'react';
import { type PointerEvent, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '../../../hooks/use-go-back';
import { applyOpacity, colors, IconButton, Row, space, Text } from '../../../ui';
import { usePlayer, usePlayerState } from '../player-context';
import { OptionButtons } from './option-buttons';
import { Timeline } from './timeline';
import { TransportButtons } from './transport-buttons';
import { useAutoHide } from './use-auto-hide';
import { useKeyboardControl } from './use-keyboard-control';

const SCRIM_COLORS = [
  applyOpacity(colors.background, 0.6),
  applyOpacity(colors.background, 0.2),
  applyOpacity(colors.background, 0.9),
] as const;

interface PlayerControlsProps {
  video: VideoDetails | undefined;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function PlayerControls({
  video,
  isFullScreen,
  onToggleFullScreen,
}: PlayerControlsProps): ReactNode {
  const player = usePlayer();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const hasMedia = usePlayerState(
    ({ sessionId, phase }) => sessionId !== undefined && ['loaded', 'opening'].includes(phase),
  );
  const isPlaying = usePlayerState((state) => state.hasPicture && !state.isPaused);
  const { isVisible, showControls, hideControls } = useAutoHide(!hasMedia || !isPlaying);
  const isMouseInput = useRef(false);
  useKeyboardControl(onToggleFullScreen, showControls);

  function trackPointer({ nativeEvent }: PointerEvent): void {
    isMouseInput.current = nativeEvent.pointerType === 'mouse';
    if (isMouseInput.current) showControls();
  }

  function handlePicturePress(): void {
    if (isMouseInput.current) player.togglePlayback();
    else if (isVisible) hideControls();
    else showControls();
  }

  return (
    <View
      onPointerMove={trackPointer}
      onPointerDown={trackPointer}
      style={[StyleSheet.absoluteFill, styles.passThrough]}
    >
      {hasMedia && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handlePicturePress}
          style={[StyleSheet.absoluteFill, styles.picture, !isVisible && styles.inFront]}
        >
          {isVisible && <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />}
        </Pressable>
      )}
      <View
        onTouchStart={showControls}
        onTouchMove={showControls}
        style={[
          StyleSheet.absoluteFill,
          styles.controls,
          styles.passThrough,
          isFullScreen && insets,
          !isVisible && styles.hidden,
        ]}
      >
        <Row style={[styles.topBar, styles.passThrough]}>
          <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
          <Text variant="name" numberOfLines={1} style={styles.title}>
            {isFullScreen && video?.title}
          </Text>
          {hasMedia && <OptionButtons />}
          <IconButton
            icon={isFullScreen ? Minimize : Maximize}
            label={isFullScreen ? 'Exit full screen' : 'Full screen'}
            onPress={onToggleFullScreen}
          />
        </Row>
        {hasMedia && <Timeline video={video} />}
        {hasMedia && <TransportButtons />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  picture: { cursor: 'auto', outlineWidth: 0 },
  controls: { justifyContent: 'space-between', userSelect: 'none' },
  // Covers the hidden controls, so that a tap shows them and presses none.
  inFront: { zIndex: 1 },
  hidden: { opacity: 0 },
  topBar: { padding: space.xs },
  title: { flex: 1 },
});
