import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../stores/app-context';
import { colors, radii, space, Text } from '../../ui';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

export function Toast(): ReactNode {
  const message = useAppStore('toast', (state) => state.message);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <View role="alert" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Text variant="captionStrong" color="background" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
