import { useVideoPlayer, VideoAirPlayButton, VideoView } from 'expo-video';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors, sizes } from '../../../ui';
import type { VideoSurfaceProps } from './media-engine';
import { createNativeEngine } from './native-engine';

export { isPictureInPictureSupported } from 'expo-video';

export function VideoSurface({ controller }: VideoSurfaceProps): ReactNode {
  const player = useVideoPlayer(null);
  const viewRef = useRef<VideoView>(null);

  // A layout effect is cleaned up before `useVideoPlayer` releases the native player.
  useLayoutEffect(() => {
    const engine = createNativeEngine(player, controller);
    const detachEngine = controller.attachEngine({
      ...engine,
      startPictureInPicture: async () => viewRef.current?.startPictureInPicture(),
    });
    return () => {
      engine.removeListeners();
      detachEngine();
    };
  }, [player, controller]);

  return (
    <VideoView
      ref={viewRef}
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      allowsPictureInPicture
      startsPictureInPictureAutomatically
      onPictureInPictureStart={() => controller.onStatusChange({ isPictureInPicture: true })}
      onPictureInPictureStop={() => controller.onStatusChange({ isPictureInPicture: false })}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AirPlayButton(): ReactNode {
  if (Platform.OS !== 'ios') return null;
  return (
    <VideoAirPlayButton tint={colors.text} activeTint={colors.accentText} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
});
