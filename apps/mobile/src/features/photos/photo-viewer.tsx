import type { Photo } from '@combat/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { RemoteImage } from '../../components/remote-image';
import { colors, Column, IconButton, Row, space, Text } from '../../ui';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Swipe to change photo; pinch or double-tap to zoom. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      statusBarTranslucent
      animationType="fade"
      aria-label="Photo viewer"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          windowSize={3}
          maxScale={4}
          onIndexChange={setIndex}
          renderItem={(photo) => (
            <RemoteImage
              url={photo.url}
              variant="full"
              alt={photo.caption ?? ''}
              contentFit="contain"
              draggable={false}
              style={{ width, height }}
            />
          )}
        />
        <IconButton
          icon={X}
          label="Close"
          hasBackdrop
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + space.sm }]}
        />
        <Row gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + space.lg }]}>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            disabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <Column grow role="status" aria-live="polite">
            <Text variant="label" color="textSecondary" align="center">
              {index + 1} of {photos.length}
            </Text>
            <Text align="center">{photos[index]?.caption}</Text>
          </Column>
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  closeButton: { position: 'absolute', left: space.sm },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.sm,
    backgroundColor: colors.scrim,
  },
});
