import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../stores/app-context';
import { colors, radii, space, Text } from '../../ui';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

export function Toast(): ReactNode {
  const message = useAppStore('toast', (state) => state.message);
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + BOTTOM_OFFSET;

  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <View role="alert" style={[styles.toast, { bottom }]}>
      <Text variant="captionStrong" color="background" align="center">
        {message}
      </Text>
    </View>
  );
}

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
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
