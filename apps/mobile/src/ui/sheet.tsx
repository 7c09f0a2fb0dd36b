import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { SectionHeader } from './section';
import { colors, radii, sizes, space } from './tokens';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog: at the bottom on a phone, centred in a wide window. Mount it to open it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const isWide = useWindowDimensions().width > sizes.narrowContent;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isWide && styles.centeredBackdrop]}
      >
        <View style={styles.sheet}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Row gap="sm">
              <Column grow>
                <SectionHeader title={title} />
              </Column>
              <IconButton icon={X} label="Close" onPress={onClose} style={styles.closeButton} />
            </Row>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    backgroundColor: colors.scrim,
  },
  centeredBackdrop: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 460,
    maxHeight: '88%',
    marginBottom: space.sm + (initialWindowMetrics?.insets.bottom ?? 0),
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  closeButton: { marginRight: -space.sm },
});
